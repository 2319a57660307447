import { loadSettingsController } from '../../../src/settings/settingsController';
import { parseSettingsRecord } from '../../../src/settings/settingsRecord';
import { DEFAULT_SETTINGS } from '../../../src/settings/settingsSchema';
import { createToasts } from '../../../src/toasts/toasts';
import { createFakeKeyValueStore } from '../../fakes/fakeSystem';

async function loadSettings(keyValueStore = createFakeKeyValueStore()) {
  const toasts = createToasts();
  return { keyValueStore, toasts, settings: await loadSettingsController(keyValueStore, toasts) };
}

const reloadSettings = async (keyValueStore) =>
  (await loadSettings(keyValueStore)).settings.getSettings();

test('a fresh install has the documented defaults', () => {
  expect(parseSettingsRecord(null)).toMatchObject({
    onboardingDone: false,
    lastLength: 10,
    lastSpacing: 'normal',
    hrUpper: 120,
    voiceVol: 0.8,
    duckVol: 0.3,
    haptics: true,
    healthWrite: true,
    analytics: true,
    voice: 'builtIn',
    backgroundSound: null,
  });
});

test.each([
  ['hrUpper', 89],
  ['hrUpper', 161],
  ['hrUpper', 120.5],
  ['voiceVol', 1.01],
  ['duckVol', '0.5'],
  ['lastLength', 12],
  ['playlistId', 'removed'],
  ['heartSensor', { id: 1 }],
])('an invalid %s of %j falls back to its default, and the others are kept', (key, value) => {
  const json = JSON.stringify({ [key]: value, analytics: false });

  expect(parseSettingsRecord(json)).toEqual({ ...DEFAULT_SETTINGS, analytics: false });
});

test.each(['', '{"analytics":', 'null', '7'])(
  'the unreadable record %j gives the defaults',
  (json) => {
    expect(parseSettingsRecord(json)).toEqual(DEFAULT_SETTINGS);
  },
);

test('the open length survives a relaunch', async () => {
  const { settings, keyValueStore } = await loadSettings();
  settings.updateSettings({ lastLength: null });

  expect((await reloadSettings(keyValueStore)).lastLength).toBeNull();
});

test('a refused write shows a toast', async () => {
  const { settings, keyValueStore, toasts } = await loadSettings();
  keyValueStore.isFull = true;
  settings.updateSettings({ haptics: false });
  await reloadSettings(keyValueStore);

  expect(toasts.store.getState().queue).toEqual(['settingsNotSaved']);
});

test('a refused change is stored by the next write', async () => {
  const { settings, keyValueStore } = await loadSettings();
  keyValueStore.isFull = true;
  settings.updateSettings({ haptics: false });
  keyValueStore.isFull = false;
  settings.updateSettings({ hrUpper: 130 });

  expect((await reloadSettings(keyValueStore)).haptics).toBe(false);
});

test('a reset forgets the paired sensor', async () => {
  const { settings } = await loadSettings();
  settings.updateSettings({ heartSensor: { id: 'strap', name: 'Strap' } });
  settings.resetSettings();

  expect(settings.getSettings().heartSensor).toBeNull();
});

test('a reset neither turns sharing back on nor repeats onboarding', async () => {
  const keptSettings = { analytics: false, healthWrite: false, onboardingDone: true };
  const { settings } = await loadSettings();
  settings.updateSettings(keptSettings);
  settings.resetSettings();

  expect(settings.getSettings()).toMatchObject(keptSettings);
});
