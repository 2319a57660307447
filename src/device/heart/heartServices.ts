import type { Services } from '../../services';
import type { Clock } from '../../services/clock';
import type { AppleWatch } from './appleWatch';
import { createBluetoothCentral, type BluetoothLibrary } from './bluetoothCentral';
import { createHeartFeed } from './heartFeed';
import { startSensorSearch } from './sensorSearch';
import { verifySensorConnection } from './sensorVerification';

export type HeartServices = Pick<Services, 'heartFeed' | 'heartSensorPairing' | 'watchCompanion'>;

/** The parts that differ between iOS and Android. */
export interface HeartPlatform {
  appleWatch: AppleWatch;
  requestBluetoothPermission(): Promise<boolean>;
}

export function createHeartServices(
  bluetoothLibrary: BluetoothLibrary,
  { appleWatch, requestBluetoothPermission }: HeartPlatform,
  clock: Clock,
): HeartServices {
  const central = createBluetoothCentral(bluetoothLibrary);
  return {
    heartFeed: createHeartFeed(appleWatch, central, clock),
    heartSensorPairing: {
      searchSensors: (onChange) => startSensorSearch(central, requestBluetoothPermission, onChange),
      verifySensor: (sensorId, onResult) =>
        verifySensorConnection(central, clock, sensorId, onResult),
      isWatchAppInstalled: appleWatch.isAppInstalled,
    },
    watchCompanion: appleWatch,
  };
}
