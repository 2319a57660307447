import { SECOND_MS } from '../../model/time';
import type { Clock } from '../../services/clock';
import type { Unsubscribe } from '../../services/subscription';
import { HEART_RATE_MEASUREMENT, type BluetoothCentral } from './bluetoothCentral';
import { parseHeartRateMeasurement } from './heartRateMeasurement';

export const RECONNECT_PERIOD_MS = 5 * SECOND_MS;
export const PACKET_TIMEOUT_MS = 30 * SECOND_MS;

/** iOS events carry the 16-bit UUID and Android events the 128-bit one, both in lower case. */
const MEASUREMENT_UUIDS = [
  HEART_RATE_MEASUREMENT,
  `0000${HEART_RATE_MEASUREMENT}-0000-1000-8000-00805f9b34fb`,
];

/** Connects to `sensorId`, and reconnects after every failure until unsubscribed. */
export function subscribeToSensor(
  central: BluetoothCentral,
  clock: Clock,
  sensorId: string,
  onBpm: (bpm: number) => void,
): Unsubscribe {
  let isSubscribed = true;
  /** When the current connection or attempt times out; `null` while disconnected. */
  let deadlineMs: number | null = null;

  function extendDeadline(): void {
    deadlineMs = clock.getMonotonicMs() + PACKET_TIMEOUT_MS;
  }

  async function connectWhenPoweredOn(): Promise<void> {
    extendDeadline();
    try {
      const adapterState = await central.getAdapterState();
      if (adapterState === 'on' && isSubscribed) {
        await central.connectSensor(sensorId);
        extendDeadline();
      } else {
        deadlineMs = null;
      }
    } catch {
      deadlineMs = null;
    }
  }

  function maintainConnection(): void {
    if (deadlineMs === null) {
      void connectWhenPoweredOn();
    } else if (clock.getMonotonicMs() >= deadlineMs) {
      // Connect on the next tick: the disconnect event would reject an attempt made now.
      deadlineMs = null;
      central.disconnectSensor(sensorId);
    }
  }

  const listeners = [
    central.library.onDidUpdateValueForCharacteristic(({ peripheral, characteristic, value }) => {
      if (peripheral !== sensorId || !MEASUREMENT_UUIDS.includes(characteristic)) return;
      extendDeadline();
      const bpm = parseHeartRateMeasurement(value);
      if (bpm !== null) onBpm(bpm);
    }),
    central.library.onDisconnectPeripheral(({ peripheral }) => {
      if (peripheral === sensorId) deadlineMs = null;
    }),
  ];
  const cancelInterval = clock.startInterval(RECONNECT_PERIOD_MS, maintainConnection);
  maintainConnection();

  return () => {
    if (!isSubscribed) return;
    isSubscribed = false;
    cancelInterval();
    listeners.forEach((listener) => listener.remove());
    central.disconnectSensor(sensorId);
  };
}
