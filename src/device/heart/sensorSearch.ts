import type { BleScanMode, Peripheral } from 'react-native-ble-manager';

import type { HeartSensor, SensorSearch } from '../../services/heartSensorPairing';
import type { Unsubscribe } from '../../services/subscription';
import { HEART_RATE_SERVICE, type AdapterState, type BluetoothCentral } from './bluetoothCentral';

export const SCAN_SECONDS = 15;

const LOW_LATENCY_SCAN: BleScanMode = 2;
/** Statuses of the library's stop event. Any other is an Android scan error code. */
const STOP_STATUS = { requested: 0, timedOut: 10 };

/** `null` for a transient state; iOS reports `unknown` while its permission prompt is open. */
const STATUS_BY_ADAPTER_STATE: Record<AdapterState, SensorSearch['status'] | null> = {
  on: 'searching',
  off: 'bluetoothOff',
  turning_off: 'bluetoothOff',
  unauthorized: 'permissionRefused',
  unsupported: 'unavailable',
  turning_on: null,
  resetting: null,
  unknown: null,
};

export function startSensorSearch(
  central: BluetoothCentral,
  requestPermission: () => Promise<boolean>,
  onChange: (search: SensorSearch) => void,
): Unsubscribe {
  const { library } = central;
  const sensorsById = new Map<string, HeartSensor>();
  let listeners: { remove(): void }[] = [];
  let adapterState: AdapterState | null = null;
  let status: SensorSearch['status'] | null = null;
  let isCancelled = false;

  function reportStatus(nextStatus: SensorSearch['status']): void {
    status = nextStatus;
    if (!isCancelled) onChange({ status, sensors: [...sensorsById.values()] });
  }

  function handleAdapterState(nextState: AdapterState): void {
    // checkState() delivers the state twice: as its result and as an event.
    if (isCancelled || nextState === adapterState) return;
    adapterState = nextState;
    const nextStatus = STATUS_BY_ADAPTER_STATE[nextState];
    if (nextStatus === null) return;

    sensorsById.clear();
    reportStatus(nextStatus);
    if (nextStatus === 'searching') {
      library
        .scan({
          serviceUUIDs: [HEART_RATE_SERVICE],
          seconds: SCAN_SECONDS,
          scanMode: LOW_LATENCY_SCAN,
        })
        .catch(() => reportStatus('unavailable'));
    }
  }

  function handleDiscovery({ id, name, advertising }: Peripheral): void {
    if (status !== 'searching') return;
    // Android reports every advertisement, and only some of them carry the name.
    const knownName = sensorsById.get(id)?.name;
    const sensorName = advertising.localName?.trim() || name?.trim() || knownName || '';
    if (sensorName === knownName) return;
    sensorsById.set(id, { id, name: sensorName });
    reportStatus('searching');
  }

  function handleScanStop(stopStatus: number | undefined): void {
    if (status !== 'searching' || stopStatus === STOP_STATUS.requested) return;
    reportStatus(stopStatus === STOP_STATUS.timedOut ? 'finished' : 'unavailable');
  }

  async function observeAdapter(): Promise<void> {
    if (!(await requestPermission())) return reportStatus('permissionRefused');
    if (isCancelled) return;
    listeners = [
      library.onDidUpdateState((event) => handleAdapterState(event.state)),
      library.onDiscoverPeripheral(handleDiscovery),
      library.onStopScan((event) => handleScanStop(event.status)),
    ];
    handleAdapterState(await central.getAdapterState());
  }

  observeAdapter().catch(() => reportStatus('unavailable'));

  return () => {
    isCancelled = true;
    listeners.forEach((listener) => listener.remove());
    // A scan that fails to stop still ends after SCAN_SECONDS.
    if (status === 'searching') library.stopScan().catch(() => {});
  };
}
