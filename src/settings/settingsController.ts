import { createStore, type StoreApi } from 'zustand/vanilla';

import type { KeyValueStore } from '../services/keyValueStore';
import type { Toasts } from '../toasts/toasts';
import { parseSettingsRecord, serializeSettingsRecord } from './settingsRecord';
import { DEFAULT_SETTINGS, type Settings } from './settingsSchema';

export const SETTINGS_KEY = 'settings';

export interface SettingsController {
  readonly store: StoreApi<Settings>;
  getSettings(): Settings;
  /** Applies at once. A failed write shows a toast, and the next write includes the change. */
  updateSettings(changes: Partial<Settings>): void;
  resetSettings(): void;
}

export async function loadSettingsController(
  keyValueStore: KeyValueStore,
  toasts: Toasts,
): Promise<SettingsController> {
  const storedSettings = parseSettingsRecord(await keyValueStore.getItem(SETTINGS_KEY));
  const store = createStore<Settings>(() => storedSettings);

  function updateSettings(changes: Partial<Settings>): void {
    store.setState(changes);
    keyValueStore
      .setItem(SETTINGS_KEY, serializeSettingsRecord(store.getState()))
      .catch(() => toasts.showToast('settingsNotSaved'));
  }

  function resetSettings(): void {
    // A reset never turns sharing back on, and never repeats a once-per-install prompt.
    const { onboardingDone, analytics, healthWrite, healthRefusalShown, notificationPromptShown } =
      store.getState();
    updateSettings({
      ...DEFAULT_SETTINGS,
      onboardingDone,
      analytics,
      healthWrite,
      healthRefusalShown,
      notificationPromptShown,
    });
  }

  return { store, getSettings: store.getState, updateSettings, resetSettings };
}
