import AsyncStorage from '@react-native-async-storage/async-storage';
import { getRandomValues, randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import * as location from 'expo-location';
import { getNetworkStateAsync } from 'expo-network';
import { Pedometer } from 'expo-sensors';
import { defaultDatabaseDirectory, openDatabaseAsync } from 'expo-sqlite';
import * as taskManager from 'expo-task-manager';
import { AppState, Linking } from 'react-native';

import { walkRuntime } from '../../modules/walk-runtime';
import type { Services } from '../services';
import { createAppLifecycle } from './appLifecycle';
import { createDeviceAudio } from './audio/deviceAudio';
import { createAudioInterruptions } from './audioInterruptions';
import { createDeviceHeart } from './heart';
import { createLocationFeed } from './locationFeed';
import { createMusicLauncher } from './musicLauncher';
import { createLocationPermission, createMotionPermission, createPermissions } from './permissions';
import { createPlatformServices } from './platformServices';
import { createStatisticsClient } from './statisticsClient';

const DATABASE_NAME = 'osol.db';

/** Runs at module scope, also in a headless Android launch, so it awaits and prompts for nothing. */
export function createDeviceServices(): Services {
  const appLifecycle = createAppLifecycle(AppState);
  const platform = createPlatformServices(appLifecycle);
  const { clock } = platform;

  return {
    ...createDeviceAudio(appLifecycle),
    ...createDeviceHeart(clock),
    appLifecycle,
    audioInterruptions: createAudioInterruptions({ runtime: walkRuntime, clock }),
    backgroundRuntime: platform.backgroundRuntime,
    clock,
    healthStore: platform.healthStore,
    keyValueStore: AsyncStorage,
    languageTag: getLocales()[0].languageTag,
    locationFeed: createLocationFeed({ location, taskManager, appLifecycle }),
    musicLauncher: createMusicLauncher({
      openUrl: (url) => Linking.openURL(url),
      getNetworkState: getNetworkStateAsync,
    }),
    notifier: platform.notifier,
    async openDatabase() {
      await platform.excludeDirectoryFromBackup(defaultDatabaseDirectory);
      return openDatabaseAsync(DATABASE_NAME);
    },
    permissions: createPermissions({
      providers: {
        health: platform.healthPermission,
        location: createLocationPermission(location),
        motion: createMotionPermission(Pedometer),
        notifications: platform.notificationPermission,
      },
      openAppSettings: () => Linking.openSettings(),
      openHealthSettings: platform.openHealthSettings,
    }),
    randomSource: {
      createUuid: randomUUID,
      createSeed: () => getRandomValues(new Int32Array(1))[0]!,
    },
    statisticsClient: createStatisticsClient({
      url: process.env.EXPO_PUBLIC_STATISTICS_URL,
      clock,
      // The global is a lazy getter, which this defers until the first request.
      fetch: (url, request) => fetch(url, request),
    }),
    stepCounter: platform.stepCounter,
  };
}
