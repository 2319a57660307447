import type { PermissionsAndroidStatic } from 'react-native';

import type { PermissionProvider } from '../permissions';

const PERMISSION = 'android.permission.POST_NOTIFICATIONS';
const ANDROID_13_API_LEVEL = 33;

interface NotificationPermissionDependencies {
  permissionsAndroid: Pick<PermissionsAndroidStatic, 'check' | 'request'>;
  apiLevel: number;
}

export function createNotificationPermission({
  permissionsAndroid,
  apiLevel,
}: NotificationPermissionDependencies): PermissionProvider {
  // Only the result of a request tells that Android has stopped showing the prompt.
  let refusedStatus: 'requestable' | 'blocked' = 'requestable';

  return {
    async getStatus() {
      if (apiLevel < ANDROID_13_API_LEVEL) return 'unavailable';
      return (await permissionsAndroid.check(PERMISSION)) ? 'granted' : refusedStatus;
    },

    async requestPermission() {
      const result = await permissionsAndroid.request(PERMISSION);
      if (result === 'never_ask_again') refusedStatus = 'blocked';
      return result === 'granted' ? 'granted' : refusedStatus;
    },
  };
}
