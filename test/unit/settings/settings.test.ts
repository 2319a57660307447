import { loadSettingsController } from '../../../src/settings/settingsController';
import { parseSettingsRecord } from '../../../src/settings/settingsRecord';
import { DEFAULT_SETTINGS } from '../../../src/settings/settingsSchema';
import { createToasts } from '../../../src/toasts/toasts';
import { createFakeKeyValueStore } from '../../fakes/fakeSystem';
import { createVirtualClock } from '../../fakes/virtualClock';
import { MINUTE } from '../../support/walkHarness';

async function loadSettings(keyValueStore = createFakeKeyValueStore()) {
  const toasts = createToasts();
  const clock = createVirtualClock();
  const settings = await loadSettingsController({ keyValueStore, clock }, toasts);
  return { keyValueStore, clock, toasts, settings };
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

test.each([{}, { haptics: true }, { heartSensor: { id: 'strap', name: 'Strap' } }])(
  'the update %j, which changes nothing, writes nothing',
  async (changes) => {
    const { settings, keyValueStore } = await loadSettings();
    settings.updateSettings({ heartSensor: { id: 'strap', name: 'Strap' } });
    const setItem = jest.spyOn(keyValueStore, 'setItem');
    settings.updateSettings(changes);

    expect(setItem).not.toHaveBeenCalled();
  },
);

test('a change that is undone before its write ends is not kept', async () => {
  const { settings, keyValueStore } = await loadSettings();
  settings.updateSettings({ haptics: false });
  settings.updateSettings({ haptics: true });

  expect((await reloadSettings(keyValueStore)).haptics).toBe(true);
});

describe('a change that storage refuses', () => {
  async function makeRefusedChange() {
    const loaded = await loadSettings();
    loaded.keyValueStore.isFull = true;
    loaded.settings.updateSettings({ analytics: false });
    await loaded.clock.advanceBy(0);
    return loaded;
  }

  test('shows a toast', async () => {
    expect((await makeRefusedChange()).toasts.store.getState().queue).toEqual(['settingsNotSaved']);
  });

  test('shows no further toast while its retries fail', async () => {
    const { toasts, clock } = await makeRefusedChange();
    toasts.dismissToast('settingsNotSaved');
    await clock.advanceBy(MINUTE);

    expect(toasts.store.getState().queue).toEqual([]);
  });

  test.each([{ hrUpper: 130 }, { analytics: false }])(
    'is stored by the update %j',
    async (changes) => {
      const { settings, keyValueStore } = await makeRefusedChange();
      keyValueStore.isFull = false;
      settings.updateSettings(changes);

      expect((await reloadSettings(keyValueStore)).analytics).toBe(false);
    },
  );

  test('is stored without another update once there is space', async () => {
    const { keyValueStore, clock } = await makeRefusedChange();
    await clock.advanceBy(MINUTE);
    keyValueStore.isFull = false;
    await clock.advanceBy(MINUTE);

    expect((await reloadSettings(keyValueStore)).analytics).toBe(false);
  });

  test('leaves no retry timer once it is stored', async () => {
    const { settings, keyValueStore, clock } = await makeRefusedChange();
    keyValueStore.isFull = false;
    settings.updateSettings({ hrUpper: 130 });

    expect(clock.getTimerCount()).toBe(0);
  });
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
