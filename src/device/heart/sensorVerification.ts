import { SECOND_MS } from '../../model/time';
import type { Clock } from '../../services/clock';
import type { Unsubscribe } from '../../services/subscription';
import type { BluetoothCentral } from './bluetoothCentral';

export const VERIFICATION_TIMEOUT_MS = 15 * SECOND_MS;

/** Call after a search, which starts the Bluetooth stack. */
export function verifySensorConnection(
  central: BluetoothCentral,
  clock: Clock,
  sensorId: string,
  onResult: (isVerified: boolean) => void,
): Unsubscribe {
  let isActive = true;

  /** Disconnects once only, since a later connection to `sensorId` belongs to another caller. */
  function releaseSensor(): void {
    if (!isActive) return;
    isActive = false;
    cancelTimeout();
    central.disconnectSensor(sensorId);
  }

  function reportResult(isVerified: boolean): void {
    if (!isActive) return;
    releaseSensor();
    onResult(isVerified);
  }

  const cancelTimeout = clock.startTimeout(VERIFICATION_TIMEOUT_MS, () => reportResult(false));
  central.connectSensor(sensorId).then(
    () => reportResult(true),
    () => reportResult(false),
  );
  return releaseSensor;
}
