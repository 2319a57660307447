import { createEmitter } from '../../fakes/emitter';

export const PLATFORMS = ['ios', 'android'] as const;
export const SENSOR_ID = 'paired-sensor';

const ANDROID_CONNECT_TIMEOUT_MS = 30_000;
const MEASUREMENT_UUID = { ios: '2a37', android: '00002a37-0000-1000-8000-00805f9b34fb' };

/**
 * react-native-ble-manager with one sensor, after SwiftBleManager.swift, BleManager.java and
 * Peripheral.java. Like them it rejects with strings, and leaves some calls pending for ever.
 */
export function createBluetoothSpy(platform, clock) {
  const events = {
    state: createEmitter(),
    discovery: createEmitter(),
    scanStop: createEmitter(),
    disconnect: createEmitter(),
    value: createEmitter(),
  };
  const sensor = { isInRange: true, hasHeartRateService: true };
  const knownIds = new Set();
  let adapterState = 'on';
  let isStateKnown = platform === 'android';
  let connection = 'disconnected';
  const pendingConnects = [];
  let cancelScan = null;

  const neverSettle = () => new Promise(() => {});
  const listenTo = (emitter) => jest.fn((listener) => ({ remove: emitter.subscribe(listener) }));
  const isConnected = () => connection === 'connected' || connection === 'notifying';

  function completeConnection() {
    if (connection !== 'connecting' || !sensor.isInRange || adapterState !== 'on') return;
    connection = 'connected';
    pendingConnects.splice(0).forEach(({ resolve }) => resolve());
  }

  function dropConnection() {
    if (connection === 'disconnected') return;
    connection = 'disconnected';
    pendingConnects.splice(0).forEach(({ reject }) => reject('Device disconnected'));
    events.disconnect.emit({ peripheral: SENSOR_ID });
  }

  function endScan(status) {
    cancelScan?.();
    cancelScan = null;
    events.scanStop.emit({ status });
  }

  const library = {
    start: jest.fn(async () => {
      if (isStateKnown) return;
      clock.startTimeout(50, () => {
        isStateKnown = true;
        events.state.emit({ state: adapterState });
      });
    }),
    checkState: jest.fn(async () => {
      const state = isStateKnown ? adapterState : 'unknown';
      events.state.emit({ state });
      return state;
    }),
    scan: jest.fn(async ({ seconds }) => {
      if (platform === 'android' && adapterState !== 'on') return neverSettle();
      cancelScan?.();
      cancelScan = clock.startTimeout(seconds * 1000, () => endScan(10));
    }),
    stopScan: jest.fn(async () => endScan(0)),
    connect: jest.fn(async (sensorId) => {
      knownIds.add(sensorId);
      if (isConnected()) return;
      connection = 'connecting';
      const promise = new Promise((resolve, reject) => pendingConnects.push({ resolve, reject }));
      completeConnection();
      if (platform === 'android' && connection === 'connecting') {
        const cancelTimeout = clock.startTimeout(ANDROID_CONNECT_TIMEOUT_MS, dropConnection);
        promise.then(cancelTimeout, cancelTimeout);
      }
      return promise;
    }),
    disconnect: jest.fn(async (sensorId) => {
      if (!knownIds.has(sensorId)) throw 'Peripheral not found';
      dropConnection();
    }),
    retrieveServices: jest.fn(async () => {
      if (!isConnected()) throw 'Peripheral not connected';
      if (platform === 'ios' && !sensor.hasHeartRateService) return neverSettle();
    }),
    startNotification: jest.fn(async () => {
      if (!isConnected()) throw 'Peripheral not connected';
      if (!sensor.hasHeartRateService) throw 'Characteristic 2a37 not found';
      connection = 'notifying';
    }),
    onDidUpdateState: listenTo(events.state),
    onDiscoverPeripheral: listenTo(events.discovery),
    onStopScan: listenTo(events.scanStop),
    onDisconnectPeripheral: listenTo(events.disconnect),
    onDidUpdateValueForCharacteristic: listenTo(events.value),
  };

  return {
    library,
    sensor,
    endScan,
    getConnection: () => connection,
    isScanning: () => cancelScan !== null,
    getCallCount: () => Object.values(library).flatMap((method) => method.mock.calls).length,
    getListenerCount: () =>
      Object.values(events).reduce((sum, emitter) => sum + emitter.getSubscriberCount(), 0),
    setAdapterState(state) {
      adapterState = state;
      events.state.emit({ state });
      if (state !== 'on' && isConnected()) dropConnection();
    },
    setInRange(isInRange) {
      sensor.isInRange = isInRange;
      if (isInRange) completeConnection();
      else if (isConnected()) dropConnection();
    },
    advertise(id, name = null, localName = undefined) {
      if (cancelScan) events.discovery.emit({ id, name, rssi: -60, advertising: { localName } });
    },
    sendPacket(value, overrides = {}) {
      if (connection !== 'notifying') return;
      const characteristic = MEASUREMENT_UUID[platform];
      events.value.emit({ peripheral: SENSOR_ID, characteristic, value, ...overrides });
    },
  };
}
