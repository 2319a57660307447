import { createStore, type StoreApi } from 'zustand/vanilla';

import { SECOND_MS } from '../model/time';
import type { Services } from '../services';
import type { CancelTimer } from '../services/clock';
import type { Toasts } from '../toasts/toasts';
import { parseSettingsRecord, serializeSettingsRecord } from './settingsRecord';
import { DEFAULT_SETTINGS, type Settings } from './settingsSchema';

export const SETTINGS_KEY = 'settings';
const RETRY_DELAY_MS = 5 * SECOND_MS;

export interface SettingsController {
  readonly store: StoreApi<Settings>;
  getSettings(): Settings;
  /** Applies at once. A failed write shows a toast, and is retried until it succeeds. */
  updateSettings(changes: Partial<Settings>): void;
  resetSettings(): void;
}

export async function loadSettingsController(
  { clock, keyValueStore }: Pick<Services, 'clock' | 'keyValueStore'>,
  toasts: Toasts,
): Promise<SettingsController> {
  /** The record that is stored or being written; `null` when there is none or a write failed. */
  let writtenJson = await keyValueStore.getItem(SETTINGS_KEY);
  let cancelRetry: CancelTimer | null = null;
  const store = createStore<Settings>(() => parseSettingsRecord(writtenJson));

  async function saveSettings(onFailure?: () => void): Promise<void> {
    const json = serializeSettingsRecord(store.getState());
    if (json === writtenJson) return;
    writtenJson = json;
    cancelRetry?.();
    cancelRetry = null;
    try {
      await keyValueStore.setItem(SETTINGS_KEY, json);
    } catch {
      writtenJson = null;
      cancelRetry ??= clock.startTimeout(RETRY_DELAY_MS, () => void saveSettings());
      onFailure?.();
    }
  }

  function updateSettings(changes: Partial<Settings>): void {
    store.setState(changes);
    void saveSettings(() => toasts.showToast('settingsNotSaved'));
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
