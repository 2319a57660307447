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
import { createDatabaseActivity } from './databaseActivity';

interface PreviewStorage extends Pick<Services, 'keyValueStore' | 'openDatabase'> {
  waitUntilDatabaseIdle(): Promise<void>;
}

async function openDatabase(): Promise<Database> {
  const database = await openDatabaseAsync('osol-preview.db');
  // SQLite in a browser has no shared memory, so its WAL mode needs an exclusive lock.
  await database.execAsync('PRAGMA locking_mode = EXCLUSIVE');
  return database;
}

async function replaceHistory(records: readonly WalkRecord[]): Promise<void> {
  const database = await openDatabase();
  const repository = await openWalkRepository(database);
  await repository.deleteAllWalks();
  for (const record of records) await repository.saveDraft(createWalkDraft(record));
  await database.closeAsync();
}

export async function applySetup(
  { history, onboarding, settings }: Setup,
  clock: Clock,
): Promise<void> {
  if (history !== undefined) await replaceHistory(createSampleHistory(history, clock));
  if (!onboarding && !settings) return;
  const record = serializeSettingsRecord({
    ...parseSettingsRecord(await AsyncStorage.getItem(SETTINGS_KEY)),
    ...(onboarding && { onboardingDone: onboarding === 'done' }),
    ...settings,
  });
  await AsyncStorage.setItem(SETTINGS_KEY, record);
}

/** Real SQLite and async-storage, which fail as the `storage` condition says. */
export function createPreviewStorage(conditionStore: ConditionStore): PreviewStorage {
  const activity = createDatabaseActivity();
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
      const database = activity.trackDatabase(await openDatabase());
      return addReadFaults(addWriteFaults(database, () => getCondition() === 'full'));
    },
    waitUntilDatabaseIdle: activity.waitUntilIdle,
    keyValueStore: {
      getItem: (key) => AsyncStorage.getItem(key),
      async setItem(key, value) {
        if (getCondition() === 'full') throw new Error(`Disk is full; "${key}" was not written`);
        await AsyncStorage.setItem(key, value);
      },
    },
  };
}
