import type BleManager from 'react-native-ble-manager';
import type { BleState } from 'react-native-ble-manager';

export const HEART_RATE_SERVICE = '180d';
export const HEART_RATE_MEASUREMENT = '2a37';

export type AdapterState = `${BleState}`;

export type BluetoothLibrary = Pick<
  typeof BleManager,
  | 'start'
  | 'checkState'
  | 'scan'
  | 'stopScan'
  | 'connect'
  | 'disconnect'
  | 'retrieveServices'
  | 'startNotification'
  | 'onDidUpdateState'
  | 'onDiscoverPeripheral'
  | 'onStopScan'
  | 'onDisconnectPeripheral'
  | 'onDidUpdateValueForCharacteristic'
>;

/** The steps that pairing and a walk share. */
export interface BluetoothCentral {
  readonly library: BluetoothLibrary;
  /** The first call starts the Bluetooth stack, which on iOS shows the permission prompt. */
  getAdapterState(): Promise<AdapterState>;
  /** Enables measurement notifications. On iOS it stays pending while the sensor is out of range. */
  connectSensor(sensorId: string): Promise<void>;
  /** Also cancels a pending connection. */
  disconnectSensor(sensorId: string): void;
}

export function createBluetoothCentral(library: BluetoothLibrary): BluetoothCentral {
  let startPromise: Promise<void> | undefined;

  return {
    library,
    async getAdapterState() {
      // A second start() replaces the iOS central manager and drops its connections.
      startPromise ??= library.start({ showAlert: false });
      await startPromise;
      return library.checkState();
    },
    async connectSensor(sensorId) {
      await library.connect(sensorId);
      await library.retrieveServices(sensorId, [HEART_RATE_SERVICE]);
      await library.startNotification(sensorId, HEART_RATE_SERVICE, HEART_RATE_MEASUREMENT);
    },
    disconnectSensor(sensorId) {
      // Rejects only for a sensor that the library has no record of, which is not connected.
      library.disconnect(sensorId).catch(() => {});
    },
  };
}
