import type { Permission, PermissionsAndroid } from 'react-native';

const ANDROID_12_API_LEVEL = 31;

/** Resolves to true when scanning and connecting are both allowed. */
export async function requestAndroidBluetoothPermission(
  permissionsAndroid: Pick<typeof PermissionsAndroid, 'requestMultiple'>,
  apiLevel: number,
): Promise<boolean> {
  const permissions: Permission[] =
    apiLevel >= ANDROID_12_API_LEVEL
      ? ['android.permission.BLUETOOTH_SCAN', 'android.permission.BLUETOOTH_CONNECT']
      : ['android.permission.ACCESS_FINE_LOCATION'];
  const results = await permissionsAndroid.requestMultiple(permissions);
  return permissions.every((permission) => results[permission] === 'granted');
}
