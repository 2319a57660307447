import { fireEvent, screen } from 'expo-router/testing-library';

import {
  STAND_IN_CONNECTION_MS,
  STAND_IN_DISCOVERY_MS,
  STAND_IN_SEARCH_MS,
  STAND_IN_SENSORS,
} from '../../dev/standIns/heartSensorPairing';
import { WatchRow } from '../../src/screens/watch/WatchRow';
import { createFakeServices } from '../fakes/fakeServices';
import { advanceAnimations, renderComponent } from './renderApp';
import { pressButton } from './walkActions';

const SENSOR = STAND_IN_SENSORS[0];

async function renderRow({
  situation = 'sensorsNearby',
  isSupported = true,
  settings,
  languageTag,
} = {}) {
  const services = createFakeServices({ languageTag });
  services.heartSensorPairing.setSituation(situation);
  services.watchCompanion.isSupported = isSupported;
  const searchSensors = jest.spyOn(services.heartSensorPairing, 'searchSensors');
  const app = await renderComponent(() => <WatchRow />, { services, settings });
  return { ...app, searchSensors, getSettings: app.application.settings.getSettings };
}

async function openSheet(options) {
  const app = await renderRow(options);
  pressButton(/^(Watch|워치)/);
  await app.advanceClock(0);
  await advanceAnimations();
  return app;
}

async function completeSearch(situation) {
  const app = await openSheet({ situation });
  pressButton('Search for devices');
  await app.advanceClock(STAND_IN_SEARCH_MS);
  return app;
}

test.each([
  ['Not connected', {}],
  ['Apple Watch', { situation: 'watchAppInstalled' }],
  ['Not connected', { situation: 'watchAppInstalled', settings: { useAppleWatch: false } }],
  [SENSOR.name, { settings: { heartSensor: SENSOR } }],
  ['Heart-rate sensor', { settings: { heartSensor: { id: 'unnamed', name: '' } } }],
])('the row shows %s for %j', async (expectedValue, options) => {
  await renderRow(options);
  expect(screen.getByText(expectedValue)).toBeOnTheScreen();
});

test('opening the sheet starts no search', async () => {
  const { searchSensors } = await openSheet();
  expect(searchSensors).not.toHaveBeenCalled();
});

test('the switch turns useAppleWatch off', async () => {
  const { getSettings } = await openSheet();
  fireEvent.press(screen.getByRole('switch', { name: /Use Apple Watch/, checked: true }));
  expect(getSettings().useAppleWatch).toBe(false);
});

test('the switch is absent where Apple Watch is unsupported', async () => {
  await openSheet({ isSupported: false });
  expect(screen.queryByRole('switch')).toBeNull();
});

test('lists sensors while the search continues', async () => {
  const { advanceClock } = await openSheet();
  pressButton('Search for devices');
  await advanceClock(STAND_IN_DISCOVERY_MS);
  expect(screen.getByText('Searching')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: SENSOR.name })).toBeOnTheScreen();
});

test.each([
  ['noneNearby', 'No devices found'],
  ['bluetoothOff', 'Bluetooth is off'],
  ['permissionRefused', "Bluetooth isn't allowed"],
  ['unavailable', "Couldn't use Bluetooth"],
])('explains %s and recovers with a new search', async (situation, expectedTitle) => {
  const { services, advanceClock } = await completeSearch(situation);
  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();

  services.heartSensorPairing.setSituation('sensorsNearby');
  pressButton('Search again');
  await advanceClock(STAND_IN_SEARCH_MS);
  expect(screen.getByText('Choose your device')).toBeOnTheScreen();
});

test('a refused permission leads to the system settings', async () => {
  const { services } = await completeSearch('permissionRefused');
  pressButton('Open settings');
  expect(services.permissions.openedSettings).toEqual(['bluetooth']);
});

test('stores the chosen sensor only after it connects', async () => {
  const { advanceClock, getSettings } = await completeSearch();
  pressButton(SENSOR.name);
  expect(screen.getByText('Connecting')).toBeOnTheScreen();
  expect(getSettings().heartSensor).toBeNull();

  await advanceClock(STAND_IN_CONNECTION_MS);
  expect(screen.getByText(/^Connected/)).toBeOnTheScreen();
  expect(getSettings().heartSensor).toEqual(SENSOR);
});

test('a failed connection can be retried', async () => {
  const { services, advanceClock, getSettings } = await completeSearch('connectionFails');
  pressButton(SENSOR.name);
  await advanceClock(STAND_IN_CONNECTION_MS);
  expect(screen.getByText("Couldn't connect")).toBeOnTheScreen();

  services.heartSensorPairing.setSituation('sensorsNearby');
  pressButton('Try again');
  await advanceClock(STAND_IN_CONNECTION_MS);
  expect(getSettings().heartSensor).toEqual(SENSOR);
});

test('a cancelled connection stores nothing', async () => {
  const { advanceClock, getSettings } = await completeSearch();
  pressButton(SENSOR.name);
  pressButton('Cancel');
  await advanceClock(STAND_IN_CONNECTION_MS);
  expect(getSettings().heartSensor).toBeNull();
});

test('closing the sheet stops the search', async () => {
  const { services } = await openSheet();
  pressButton('Search for devices');
  expect(services.clock.getTimerCount()).toBeGreaterThan(0);
  pressButton('Close');
  await advanceAnimations();
  expect(services.clock.getTimerCount()).toBe(0);
});

test('forgetting a sensor returns to the start without a search', async () => {
  const { getSettings, searchSensors } = await openSheet({ settings: { heartSensor: SENSOR } });
  pressButton('Forget this device');
  expect(getSettings().heartSensor).toBeNull();
  expect(screen.getByText('Add a device')).toBeOnTheScreen();
  expect(searchSensors).not.toHaveBeenCalled();
});

test('shows the sheet in Korean', async () => {
  const { advanceClock } = await openSheet({ situation: 'bluetoothOff', languageTag: 'ko-KR' });
  pressButton('기기 찾기');
  await advanceClock(STAND_IN_SEARCH_MS);
  expect(screen.getByText('블루투스가 꺼져 있어요')).toBeOnTheScreen();
});
