import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';

import { PAIRING_SITUATIONS } from './standIns/heartSensorPairing';

export const PERMISSION_STATUSES = ['requestable', 'granted', 'blocked', 'unavailable'] as const;

/** The values of each condition of the simulated phone. The first value is the default. */
export const CONDITION_VALUES = {
  panel: ['on', 'off'],
  screen: ['390x844', '320x568', '430x932'],
  language: ['en', 'ko'],
  lock: ['unlocked', 'locked'],
  network: ['online', 'offline'],
  speed: ['1', '10', '60', '0'],
  route: ['on', 'off'],
  steps: ['on', 'off'],
  heartRate: ['none', 'calm', 'high'],
  pairing: PAIRING_SITUATIONS,
  appleWatch: ['supported', 'unsupported'],
  audio: ['real', 'silent', 'fails'],
  voices: ['both', 'korean', 'english', 'none', 'networkOnly', 'loading', 'fails'],
  speech: ['works', 'fails'],
  call: ['none', 'active'],
  health: PERMISSION_STATUSES,
  location: PERMISSION_STATUSES,
  motion: PERMISSION_STATUSES,
  notifications: PERMISSION_STATUSES,
  promptResult: ['granted', 'blocked'],
  storage: ['works', 'full', 'unreadable', 'slow', 'failsToOpen'],
  healthStore: ['works', 'fails'],
} as const;

export type ConditionName = keyof typeof CONDITION_VALUES;
export type Conditions = { [Name in ConditionName]: (typeof CONDITION_VALUES)[Name][number] };

const DEFAULT_CONDITIONS = Object.fromEntries(
  Object.entries(CONDITION_VALUES).map(([name, values]) => [name, values[0]]),
) as Conditions;

/** Kept in session storage, which outlives a reload and which the panel shares with its iframe. */
export function createConditionStore() {
  const store = createStore<Conditions>()(
    persist(() => DEFAULT_CONDITIONS, {
      name: 'previewConditions',
      storage: createJSONStorage(() => sessionStorage),
    }),
  );
  window.addEventListener('storage', () => void store.persist.rehydrate());
  return store;
}

export type ConditionStore = ReturnType<typeof createConditionStore>;
