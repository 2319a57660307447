import { PermissionsAndroid, Platform } from 'react-native';

import { requestAndroidBluetoothPermission } from './androidBluetoothPermission';
import type { AppleWatch } from './appleWatch';
import type { HeartPlatform } from './heartServices';

const unsupportedAppleWatch: AppleWatch = {
  isSupported: false,
  openSession: () => ({ updateDisplay() {}, playHaptic() {}, close() {} }),
  isAppInstalled: async () => false,
  subscribeToHeartRate: () => () => {},
};

export function createHeartPlatform(): HeartPlatform {
  return {
    appleWatch: unsupportedAppleWatch,
    requestBluetoothPermission: () =>
      requestAndroidBluetoothPermission(PermissionsAndroid, Number(Platform.Version)),
  };
}
