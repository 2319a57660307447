import { requestAndroidBluetoothPermission } from '../../../src/device/heart/androidBluetoothPermission';
import { SCAN_SECONDS } from '../../../src/device/heart/sensorSearch';
import { VERIFICATION_TIMEOUT_MS } from '../../../src/device/heart/sensorVerification';
import { PLATFORMS, SENSOR_ID } from './bluetoothSpy';
import { createHeartFixture } from './heartFixture';

const SCAN_MS = SCAN_SECONDS * 1000;

describe.each(PLATFORMS)('pairing on %s', (platform) => {
  async function startSearch(arrange = (_fixture) => {}) {
    const fixture = createHeartFixture({ platform });
    arrange(fixture);
    const onChange = jest.fn();
    const cancelSearch = fixture.services.heartSensorPairing.searchSensors(onChange);
    await fixture.clock.advanceBy(100);
    return { ...fixture, onChange, cancelSearch, getSearch: () => onChange.mock.lastCall?.[0] };
  }

  test('scans once, for the heart-rate service only', async () => {
    const { bluetooth } = await startSearch();
    expect(bluetooth.library.scan.mock.calls).toEqual([
      [expect.objectContaining({ serviceUUIDs: ['180d'] })],
    ]);
  });

  test('lists each sensor once, in order of discovery', async () => {
    const { bluetooth, getSearch } = await startSearch();
    bluetooth.advertise('strap', 'Strap');
    bluetooth.advertise('unnamed');
    bluetooth.advertise('strap', 'Strap');
    expect(getSearch().sensors).toEqual([
      { id: 'strap', name: 'Strap' },
      { id: 'unnamed', name: '' },
    ]);
  });

  test('keeps a name that only one advertisement carries', async () => {
    const { bluetooth, getSearch } = await startSearch();
    bluetooth.advertise('strap');
    bluetooth.advertise('strap', null, 'Strap ');
    bluetooth.advertise('strap');
    expect(getSearch().sensors).toEqual([{ id: 'strap', name: 'Strap' }]);
  });

  test('finishes with no sensors when the scan times out', async () => {
    const { clock, getSearch } = await startSearch();
    await clock.advanceBy(SCAN_MS);
    expect(getSearch()).toEqual({ status: 'finished', sensors: [] });
  });

  test.each([
    ['off', 'bluetoothOff'],
    ['unauthorized', 'permissionRefused'],
    ['unsupported', 'unavailable'],
  ])('reports adapter state %s as %s, without a scan', async (adapterState, expectedStatus) => {
    const { bluetooth, getSearch } = await startSearch((fixture) =>
      fixture.bluetooth.setAdapterState(adapterState),
    );
    expect(getSearch().status).toBe(expectedStatus);
    expect(bluetooth.library.scan).not.toHaveBeenCalled();
  });

  test('leaves the library unused when the permission request is refused', async () => {
    const { bluetooth, getSearch } = await startSearch((fixture) =>
      fixture.requestBluetoothPermission.mockResolvedValue(false),
    );
    expect(getSearch().status).toBe('permissionRefused');
    expect(bluetooth.getCallCount()).toBe(0);
  });

  test('scans when Bluetooth is turned on', async () => {
    const { bluetooth, getSearch } = await startSearch((fixture) =>
      fixture.bluetooth.setAdapterState('off'),
    );
    bluetooth.setAdapterState('turning_on');
    bluetooth.setAdapterState('on');
    expect(getSearch().status).toBe('searching');
    expect(bluetooth.isScanning()).toBe(true);
  });

  test('keeps bluetoothOff when the interrupted scan times out', async () => {
    const { bluetooth, clock, getSearch } = await startSearch();
    bluetooth.advertise('strap', 'Strap');
    bluetooth.setAdapterState('off');
    await clock.advanceBy(SCAN_MS);
    expect(getSearch()).toEqual({ status: 'bluetoothOff', sensors: [] });
  });

  test.each(['start', 'scan'])('reports unavailable when %s rejects', async (methodName) => {
    const { getSearch } = await startSearch(({ bluetooth }) =>
      bluetooth.library[methodName].mockRejectedValue('No bluetooth support'),
    );
    expect(getSearch().status).toBe('unavailable');
  });

  test('reports unavailable when the scan stops with an error code', async () => {
    const { bluetooth, getSearch } = await startSearch();
    bluetooth.endScan(2);
    expect(getSearch().status).toBe('unavailable');
  });

  test('stops the scan and removes its listeners on cancel', async () => {
    const { bluetooth, cancelSearch } = await startSearch();
    cancelSearch();
    expect(bluetooth.isScanning()).toBe(false);
    expect(bluetooth.getListenerCount()).toBe(0);
  });

  test('does nothing more after a cancel during the permission request', async () => {
    const { services, bluetooth, clock } = createHeartFixture({ platform });
    const onChange = jest.fn();
    services.heartSensorPairing.searchSensors(onChange)();
    await clock.advanceBy(SCAN_MS);
    expect(onChange).not.toHaveBeenCalled();
    expect(bluetooth.getCallCount()).toBe(0);
  });

  test.each([
    ['a heart-rate sensor', {}, true],
    ['a sensor out of range', { isInRange: false }, false],
    ['a device without the service', { hasHeartRateService: false }, false],
  ])('verifies %s and disconnects', async (_name, sensorState, expectedResult) => {
    const { services, bluetooth, clock } = await startSearch();
    Object.assign(bluetooth.sensor, sensorState);
    const onResult = jest.fn();
    services.heartSensorPairing.verifySensor(SENSOR_ID, onResult);
    await clock.advanceBy(VERIFICATION_TIMEOUT_MS);
    expect(onResult.mock.calls).toEqual([[expectedResult]]);
    expect(bluetooth.getConnection()).toBe('disconnected');
  });

  test('disconnects without a result when a verification is cancelled', async () => {
    const { services, bluetooth, clock } = await startSearch();
    bluetooth.setInRange(false);
    const onResult = jest.fn();
    const cancelVerification = services.heartSensorPairing.verifySensor(SENSOR_ID, onResult);
    cancelVerification();
    expect(bluetooth.getConnection()).toBe('disconnected');
    await clock.advanceBy(VERIFICATION_TIMEOUT_MS);
    expect(onResult).not.toHaveBeenCalled();
  });

  test('keeps the next verification connected past the timeout of a cancelled one', async () => {
    const { services, bluetooth, clock } = await startSearch();
    bluetooth.setInRange(false);
    const cancelVerification = services.heartSensorPairing.verifySensor(SENSOR_ID, jest.fn());
    await clock.advanceBy(VERIFICATION_TIMEOUT_MS - 1000);
    cancelVerification();

    const onResult = jest.fn();
    services.heartSensorPairing.verifySensor(SENSOR_ID, onResult);
    await clock.advanceBy(2000);
    bluetooth.setInRange(true);
    await clock.advanceBy(0);
    expect(onResult.mock.calls).toEqual([[true]]);
  });
});

describe('requestAndroidBluetoothPermission', () => {
  const SCAN = 'android.permission.BLUETOOTH_SCAN';
  const CONNECT = 'android.permission.BLUETOOTH_CONNECT';
  const LOCATION = 'android.permission.ACCESS_FINE_LOCATION';

  test.each([
    [31, { [SCAN]: 'granted', [CONNECT]: 'granted' }, true],
    [31, { [SCAN]: 'granted', [CONNECT]: 'never_ask_again' }, false],
    [30, { [LOCATION]: 'granted' }, true],
    [30, { [LOCATION]: 'denied' }, false],
  ])('on API level %d, %j resolves to %s', async (apiLevel, results, expectedResult) => {
    const requestMultiple = jest.fn(async () => results);
    const result = await requestAndroidBluetoothPermission({ requestMultiple }, apiLevel);
    expect(requestMultiple).toHaveBeenCalledWith(Object.keys(results));
    expect(result).toBe(expectedResult);
  });
});
