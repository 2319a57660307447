import { createAppleWatch } from '../../../src/device/heart/appleWatch';
import { createHeartServices } from '../../../src/device/heart/heartServices';
import { createVirtualClock } from '../../fakes/virtualClock';
import { createBluetoothSpy, SENSOR_ID } from './bluetoothSpy';
import { createWatchSpy } from './watchSpy';

/** The real heart services on spies of their libraries. */
export function createHeartFixture({
  platform = 'ios',
  language = 'en',
  clock = createVirtualClock(),
  watch = createWatchSpy(clock),
} = {}) {
  const bluetooth = createBluetoothSpy(platform, clock);
  const requestBluetoothPermission = jest.fn(async () => true);
  const appleWatch = createAppleWatch(watch.library, clock, () => language);
  const services = createHeartServices(
    bluetooth.library,
    { appleWatch, requestBluetoothPermission },
    clock,
  );

  function subscribeToFeed({ useAppleWatch = false, sensorId = SENSOR_ID } = {}) {
    const samples = [];
    const startEpochMs = clock.getEpochMs();
    const unsubscribe = services.heartFeed.subscribe(
      { useAppleWatch, sensorId, convertToElapsedMs: (epochMs) => epochMs - startEpochMs },
      (sample) => samples.push(sample),
    );
    return { samples, unsubscribe, getRates: () => samples.map(({ bpm }) => bpm) };
  }

  return { services, clock, bluetooth, watch, requestBluetoothPermission, subscribeToFeed };
}
