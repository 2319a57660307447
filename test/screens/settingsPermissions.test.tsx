import { act, fireEvent, screen } from 'expo-router/testing-library';

import { createFakePermissions } from '../fakes/fakePermissions';
import { createFakeServices } from '../fakes/fakeServices';
import { renderApp } from './renderApp';

const ROWS = [
  ['health', /^(Apple Health|Health Connect)/],
  ['location', /^Location/],
  ['motion', /^Motion/],
  ['notifications', /^Notifications/],
];

async function renderSettings(status, settings) {
  const services = { ...createFakeServices(), permissions: createFakePermissions(status) };
  await renderApp({ initialUrl: '/settings', services, settings });
  return services;
}

const getRow = (name) => screen.getByRole('button', { name });
const getHealthSwitch = () => screen.getByRole('switch', { name: /^Save to/ });
const pressElement = (element) => act(async () => fireEvent.press(element));

test.each(ROWS)('the %s row prompts for a permission left for later', async (kind, name) => {
  const { permissions } = await renderSettings('requestable');

  await pressElement(getRow(name));

  expect(permissions.requestedKinds).toEqual([kind]);
  expect(getRow(name)).toHaveTextContent(/Allowed/);
});

test.each(['blocked', 'granted'])('a %s permission opens the system settings', async (status) => {
  const { permissions } = await renderSettings(status);

  await pressElement(getRow(/^Location/));

  expect(permissions.openedSettings).toEqual(['location']);
  expect(permissions.requestedKinds).toEqual([]);
});

test('a refused prompt points to the system settings', async () => {
  const { permissions } = await renderSettings('requestable');
  permissions.promptResult = 'blocked';

  await pressElement(getRow(/^Motion/));

  expect(getRow(/^Motion/)).toHaveTextContent(/Off in phone settings/);
});

test('an unavailable permission is text, not a button', async () => {
  await renderSettings('unavailable');

  expect(screen.getByText('Motion')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Motion/ })).toBeNull();
});

test('an unavailable notifications permission is not mentioned', async () => {
  await renderSettings('unavailable');

  expect(screen.queryByText(/notification/i)).toBeNull();
});

test('a status is read again on return to the foreground', async () => {
  const { permissions, appLifecycle } = await renderSettings('blocked');

  await act(async () => appLifecycle.setForeground(false));
  permissions.statuses.location = 'granted';
  await act(async () => appLifecycle.setForeground(true));

  expect(getRow(/^Location/)).toHaveTextContent(/Allowed/);
});

test('turning health writing on prompts for the permission', async () => {
  const { permissions } = await renderSettings('requestable', { healthWrite: false });

  await pressElement(getHealthSwitch());

  expect(permissions.requestedKinds).toEqual(['health']);
});

test('turning health writing off prompts for nothing', async () => {
  const { permissions } = await renderSettings('requestable');

  await pressElement(getHealthSwitch());

  expect(permissions.requestedKinds).toEqual([]);
});

test('the health switch says that nothing is saved while the permission is blocked', async () => {
  await renderSettings('blocked');

  expect(getHealthSwitch()).toHaveTextContent(/Nothing is saved until you allow it/);
});

test('an explanation replaces the health switch where the store is unavailable', async () => {
  await renderSettings('unavailable');

  expect(screen.getByText('Not available on this phone')).toBeOnTheScreen();
  expect(screen.queryByRole('switch', { name: /^Save to/ })).toBeNull();
});
