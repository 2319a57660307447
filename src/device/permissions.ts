import type { PermissionResponse } from 'expo';
import type * as Location from 'expo-location';
import type { Pedometer } from 'expo-sensors';

import type { PermissionKind, Permissions, PermissionStatus } from '../services/permissions';

/** One permission on one platform. Its methods can reject. */
export interface PermissionProvider {
  getStatus(): Promise<PermissionStatus>;
  /** Called only while the status is `requestable`. */
  requestPermission(): Promise<PermissionStatus>;
}

interface PermissionsDependencies {
  providers: Record<PermissionKind, PermissionProvider>;
  openAppSettings(): Promise<unknown>;
  /** The health store keeps its permissions outside the app's settings page. */
  openHealthSettings(): Promise<unknown>;
}

export function createPermissions({
  providers,
  openAppSettings,
  openHealthSettings,
}: PermissionsDependencies): Permissions {
  function getStatus(kind: PermissionKind): Promise<PermissionStatus> {
    return providers[kind].getStatus().catch(() => 'unavailable');
  }

  return {
    getStatus,

    async requestPermission(kind) {
      const status = await getStatus(kind);
      if (status !== 'requestable') return status;
      return providers[kind].requestPermission().catch(() => 'unavailable');
    },

    async openSystemSettings(kind) {
      const openSettings = kind === 'health' ? openHealthSettings : openAppSettings;
      await openSettings().catch(() => {});
    },
  };
}

function convertToStatus({ granted, canAskAgain }: PermissionResponse): PermissionStatus {
  if (granted) return 'granted';
  return canAskAgain ? 'requestable' : 'blocked';
}

export function createLocationPermission(
  location: Pick<
    typeof Location,
    'getForegroundPermissionsAsync' | 'requestForegroundPermissionsAsync'
  >,
): PermissionProvider {
  return {
    getStatus: () => location.getForegroundPermissionsAsync().then(convertToStatus),
    requestPermission: () => location.requestForegroundPermissionsAsync().then(convertToStatus),
  };
}

export function createMotionPermission(
  pedometer: Pick<
    typeof Pedometer,
    'isAvailableAsync' | 'getPermissionsAsync' | 'requestPermissionsAsync'
  >,
): PermissionProvider {
  return {
    async getStatus() {
      if (!(await pedometer.isAvailableAsync())) return 'unavailable';
      return convertToStatus(await pedometer.getPermissionsAsync());
    },
    requestPermission: () => pedometer.requestPermissionsAsync().then(convertToStatus),
  };
}
