import { act, fireEvent, screen } from 'expo-router/testing-library';
import { BackHandler, Platform } from 'react-native';

import { DOUBLE_TAP_MS } from '../../src/screens/onboarding/onboardingPages';
import { SETTINGS_KEY } from '../../src/settings/settingsController';
import { parseSettingsRecord } from '../../src/settings/settingsRecord';
import { createFakePermissions } from '../fakes/fakePermissions';
import { createFakeServices } from '../fakes/fakeServices';
import { advanceAnimations, renderApp } from './renderApp';

function renderFreshInstall({ status = 'requestable', languageTag, initialUrl } = {}) {
  const services = {
    ...createFakeServices({ languageTag }),
    permissions: createFakePermissions(status),
  };
  return renderApp({ services, initialUrl, settings: { onboardingDone: false } });
}

async function pressButtonAsync(name) {
  await act(async () => fireEvent.press(screen.getByRole('button', { name })));
}

/** Presses each button after a pause that is longer than a double tap. */
async function pressInTurn(...names) {
  for (const name of names) {
    await advanceAnimations();
    await pressButtonAsync(name);
  }
  await advanceAnimations();
}

test('acceptance 1: with every permission set to Later, Home has the length picker and History is empty', async () => {
  const { services } = await renderFreshInstall();

  await pressInTurn('Continue', 'Later', 'Later', 'Later');

  expect(services.permissions.requestedKinds).toEqual([]);
  expect(screen.getByLabelText('Walk length')).toBeOnTheScreen();
  await pressInTurn('History');
  expect(screen.getByText('No walks yet.')).toBeOnTheScreen();
});

test('a first launch opens the safety note', async () => {
  await renderFreshInstall();

  expect(screen).toHavePathname('/onboarding');
  expect(screen.getByText('Not a medical device')).toBeOnTheScreen();
  expect(screen.getByText(/Watch for traffic. Keep the volume low/)).toBeOnTheScreen();
});

test('a Korean phone shows the safety note in Korean', async () => {
  await renderFreshInstall({ languageTag: 'ko-KR' });

  expect(screen.getByRole('heading', { name: '걷기 전에' })).toBeOnTheScreen();
});

test('statistics can be turned off on the first page', async () => {
  const { application } = await renderFreshInstall();

  fireEvent.press(screen.getByRole('switch', { name: /Anonymous statistics/, checked: true }));

  expect(application.settings.getSettings().analytics).toBe(false);
});

test("the health page names the platform's store and what is written to it", async () => {
  await renderFreshInstall();

  await pressInTurn('Continue');

  const expectedStore = Platform.OS === 'ios' ? 'Apple Health' : 'Health Connect';
  expect(screen.getByRole('heading', { name: `Save to ${expectedStore}` })).toBeOnTheScreen();
  expect(screen.getByText('A walking workout')).toBeOnTheScreen();
  expect(screen.getByText('Mindful minutes')).toBeOnTheScreen();
});

test('Allow requests health, location and motion in that order', async () => {
  const { services } = await renderFreshInstall();

  await pressInTurn('Continue', 'Allow', 'Allow', 'Allow');

  expect(services.permissions.requestedKinds).toEqual(['health', 'location', 'motion']);
});

test.each(['blocked', 'unavailable'])('a %s permission moves on to Home', async (promptResult) => {
  const { services } = await renderFreshInstall();
  services.permissions.promptResult = promptResult;

  await pressInTurn('Continue', 'Allow', 'Allow', 'Allow');

  expect(screen).toHavePathname('/');
});

test('onboardingDone is stored only after the last page', async () => {
  const { services } = await renderFreshInstall();
  const getStoredSettings = () =>
    parseSettingsRecord(services.keyValueStore.items.get(SETTINGS_KEY) ?? null);

  await pressInTurn('Continue', 'Later', 'Later');
  expect(getStoredSettings().onboardingDone).toBe(false);

  await pressInTurn('Later');
  expect(getStoredSettings().onboardingDone).toBe(true);
});

test('finishing leaves Home as the only screen in the stack', async () => {
  await renderFreshInstall();

  await pressInTurn('Continue', 'Later', 'Later', 'Later');

  const rootStack = screen.getRouterState().routes[0].state;
  expect(rootStack.routes.map((route) => route.name)).toEqual(['index']);
});

test('the second tap of a double tap does not answer the next page', async () => {
  await renderFreshInstall();
  await pressInTurn('Continue');

  await pressButtonAsync('Later');
  await advanceAnimations(150);
  await pressButtonAsync('Later');

  expect(screen).toHavePathname('/onboarding/location');
});

test.each(['Allow', 'Later'])(
  '%s is disabled only while a double tap could reach it',
  async (name) => {
    await renderFreshInstall();
    await advanceAnimations();

    await pressButtonAsync('Continue');
    expect(screen.getByRole('button', { name })).toBeDisabled();

    await advanceAnimations(DOUBLE_TAP_MS);
    expect(screen.getByRole('button', { name })).toBeEnabled();
  },
);

test('a double tap on the last page does not reach Home', async () => {
  await renderFreshInstall({ status: 'unavailable' });
  await pressInTurn('Continue', 'Later', 'Later');

  await pressButtonAsync('Allow');
  await advanceAnimations(300);

  expect(screen.queryByRole('button', { name: 'Start' })).toBeNull();
});

test('taps are ignored while the system prompt is pending', async () => {
  const { services } = await renderFreshInstall();
  services.permissions.requestPermission = jest.fn(() => new Promise(() => {}));

  await pressInTurn('Continue', 'Allow', 'Allow', 'Later');

  expect(services.permissions.requestPermission).toHaveBeenCalledTimes(1);
  expect(screen).toHavePathname('/onboarding/health');
});

test('Android back returns to the previous page, which can be answered again', async () => {
  const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
  await renderFreshInstall();
  await pressInTurn('Continue', 'Later');

  const [, onBackPress] = addBackListener.mock.lastCall;
  act(() => void onBackPress());
  expect(screen).toHavePathname('/onboarding/health');

  await pressInTurn('Allow');
  expect(screen).toHavePathname('/onboarding/location');
});

test('the privacy page opens from the first page and returns to it', async () => {
  await renderFreshInstall();

  await pressInTurn('How your data is handled');
  expect(screen).toHavePathname('/information/privacy');

  await pressInTurn('Back');
  expect(screen).toHavePathname('/onboarding');
});

test('a link opens the privacy page before onboarding is done', async () => {
  await renderFreshInstall({ initialUrl: '/information/privacy' });
  await advanceAnimations();

  expect(screen.getByRole('heading', { name: 'Privacy policy' })).toBeOnTheScreen();
});

test('a link to onboarding opens Home once onboarding is done', async () => {
  await renderApp({ initialUrl: '/onboarding' });
  await advanceAnimations();

  expect(screen).toHavePathname('/');
});
