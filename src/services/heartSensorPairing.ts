import type { Unsubscribe } from './subscription';

export interface HeartSensor {
  id: string;
  /** The advertised name; empty when the sensor advertises none. */
  name: string;
}

/** `unavailable` is a phone without Bluetooth Low Energy, or a failure of its Bluetooth stack. */
export type SearchObstacle = 'bluetoothOff' | 'permissionRefused' | 'unavailable';

export interface SensorSearch {
  status: 'searching' | 'finished' | SearchObstacle;
  /** In order of discovery. */
  sensors: readonly HeartSensor[];
}

export interface HeartSensorPairing {
  /**
   * The only call that asks for Bluetooth permission. The search ends by itself, and starts again
   * when Bluetooth is turned on. `onChange` is never called synchronously.
   */
  searchSensors(onChange: (search: SensorSearch) => void): Unsubscribe;
  /**
   * Connects, subscribes to the heart rate and disconnects. `onResult` gets false on any failure.
   * Unsubscribing disconnects at once, without a result.
   */
  verifySensor(sensorId: string, onResult: (isVerified: boolean) => void): Unsubscribe;
  /** True when the paired Apple Watch has the companion app. Never rejects. */
  isWatchAppInstalled(): Promise<boolean>;
}
