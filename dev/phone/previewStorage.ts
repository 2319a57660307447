import AsyncStorage from '@react-native-async-storage/async-storage';
import { openDatabaseAsync } from 'expo-sqlite';

import type { WalkRecord } from '../../src/model/walk';
import type { Services } from '../../src/services';
import type { Clock } from '../../src/services/clock';
import type { Database } from '../../src/services/database';
import { SETTINGS_KEY } from '../../src/settings/settingsController';
import { parseSettingsRecord, serializeSettingsRecord } from '../../src/settings/settingsRecord';
import { createWalkDraft } from '../../src/storage/walkDraft';
import { openWalkRepository } from '../../src/storage/walkRepository';
import { addWriteFaults } from '../../test/fakes/faultyDatabase';
import type { ConditionStore } from '../conditions';
import { createSampleHistory } from '../sampleData/sampleHistory';
import type { Setup } from '../urlParameters';

const DATABASE_NAME = 'osol-preview.db';

async function replaceHistory(records: readonly WalkRecord[]): Promise<void> {
  const database = await openDatabaseAsync(DATABASE_NAME);
  const repository = await openWalkRepository(database);
  await repository.deleteAllWalks();
  for (const record of records) await repository.saveDraft(createWalkDraft(record));
  await database.closeAsync();
}

export async function applySetup(
  { history, onboarding, settings }: Setup,
  clock: Clock,
): Promise<void> {
  if (history) await replaceHistory(createSampleHistory(history, clock));
  if (!onboarding && !settings) return;
  const record = serializeSettingsRecord({
    ...parseSettingsRecord(await AsyncStorage.getItem(SETTINGS_KEY)),
    ...(onboarding && { onboardingDone: onboarding === 'done' }),
    ...settings,
  });
  await AsyncStorage.setItem(SETTINGS_KEY, record);
}

/** Real SQLite and async-storage, which fail as the `storage` condition says. */
export function createPreviewStorage(
  conditionStore: ConditionStore,
): Pick<Services, 'keyValueStore' | 'openDatabase'> {
  const getCondition = () => conditionStore.getState().storage;

  function waitForConditionChange(): Promise<void> {
    return new Promise((resolve) => {
      const unsubscribe = conditionStore.subscribe(() => {
        unsubscribe();
        resolve();
      });
    });
  }

  function addReadFaults(database: Database): Database {
    return {
      ...database,
      async getAllAsync(sql, parameters) {
        while (getCondition() === 'slow') await waitForConditionChange();
        if (getCondition() === 'unreadable') throw new Error('SQLITE_IOERR: disk I/O error');
        return database.getAllAsync(sql, parameters);
      },
    };
  }

  return {
    async openDatabase() {
      if (getCondition() === 'failsToOpen') {
        throw new Error('SQLITE_CANTOPEN: unable to open database');
      }
      const database = await openDatabaseAsync(DATABASE_NAME);
      return addReadFaults(addWriteFaults(database, () => getCondition() === 'full'));
    },
    keyValueStore: {
      getItem: (key) => AsyncStorage.getItem(key),
      async setItem(key, value) {
        if (getCondition() === 'full') throw new Error(`Disk is full; "${key}" was not written`);
        await AsyncStorage.setItem(key, value);
      },
    },
  };
}
