import * as healthKit from '@kingstinct/react-native-healthkit';
import { Pedometer } from 'expo-sensors';
import { Linking } from 'react-native';

import { walkRuntime as runtime } from '../../modules/walk-runtime';
import type { AppLifecycle } from '../services/appLifecycle';
import { createClock } from './clock';
import { createBackgroundTaskRuntime } from './ios/backgroundRuntime';
import { createHealthKitPermission, createHealthKitStore } from './ios/healthKit';
import { createLocalNotifier } from './ios/notifier';
import { createHistoryStepCounter } from './ios/stepCounter';
import type { PlatformServices } from './platformContract';

export function createPlatformServices(appLifecycle: AppLifecycle): PlatformServices {
  const clock = createClock({
    getMonotonicMs: () => runtime.getMonotonicMs(),
    // JavaScript timers run for as long as the process does.
    startTimer(delayMs, onTimer) {
      const timer = setTimeout(onTimer, delayMs);
      return () => clearTimeout(timer);
    },
  });

  return {
    clock,
    backgroundRuntime: createBackgroundTaskRuntime({ runtime, clock }),
    notifier: createLocalNotifier({ runtime, appLifecycle }),
    stepCounter: createHistoryStepCounter({ pedometer: Pedometer, clock }),
    healthStore: createHealthKitStore({ healthKit, clock }),
    healthPermission: createHealthKitPermission(healthKit),
    // The notice uses provisional authorization, so there is nothing to ask for.
    notificationPermission: {
      getStatus: async () => 'unavailable',
      requestPermission: async () => 'unavailable',
    },
    openHealthSettings: () => Linking.openURL('x-apple-health://'),
    excludeDirectoryFromBackup: (path) => runtime.excludeDirectoryFromBackup(path),
  };
}
