import { PermissionsAndroid, Platform } from 'react-native';
import * as healthConnect from 'react-native-health-connect';

import { walkRuntime as runtime } from '../../modules/walk-runtime';
import type { AppLifecycle } from '../services/appLifecycle';
import { createForegroundService } from './android/foregroundService';
import {
  createHealthConnectPermission,
  createHealthConnectStore,
  openHealthConnectSettings,
} from './android/healthConnect';
import { createNativeTimers } from './android/nativeTimers';
import { createNotificationPermission } from './android/notificationPermission';
import { createSensorStepCounter } from './android/stepCounter';
import { createClock } from './clock';
import type { PlatformServices } from './platformContract';

export function createPlatformServices(appLifecycle: AppLifecycle): PlatformServices {
  const clock = createClock({
    getMonotonicMs: () => runtime.getMonotonicMs(),
    startTimer: createNativeTimers(runtime),
  });
  const foregroundService = createForegroundService({ runtime, appLifecycle, clock });

  return {
    clock,
    backgroundRuntime: foregroundService,
    notifier: foregroundService,
    stepCounter: createSensorStepCounter(runtime),
    healthStore: createHealthConnectStore(healthConnect),
    healthPermission: createHealthConnectPermission(healthConnect),
    notificationPermission: createNotificationPermission({
      permissionsAndroid: PermissionsAndroid,
      apiLevel: Number(Platform.Version),
    }),
    openHealthSettings: () => openHealthConnectSettings(healthConnect),
    // The manifest already excludes every file of the app.
    excludeDirectoryFromBackup: async () => {},
  };
}
