import { SECOND_MS } from '../../model/time';
import type { Clock } from '../../services/clock';
import type { BluetoothCentral } from './bluetoothCentral';

export const VERIFICATION_TIMEOUT_MS = 15 * SECOND_MS;

/** Call after a search, which starts the Bluetooth stack. */
export async function verifySensorConnection(
  central: BluetoothCentral,
  clock: Clock,
  sensorId: string,
): Promise<boolean> {
  const isVerified = await new Promise<boolean>((resolve) => {
    const cancelTimeout = clock.startTimeout(VERIFICATION_TIMEOUT_MS, () => resolve(false));
    central
      .connectSensor(sensorId)
      .then(
        () => resolve(true),
        () => resolve(false),
      )
      .finally(cancelTimeout);
  });
  central.disconnectSensor(sensorId);
  return isVerified;
}
