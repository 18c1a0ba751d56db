import { PermissionsAndroid, Platform, type Permission } from 'react-native';

const ANDROID_12_API_LEVEL = 31;

/** Empty on iOS, which prompts by itself when the link is first activated. */
function getRuntimePermissions(): Permission[] {
  if (Platform.OS !== 'android') return [];
  return Platform.Version >= ANDROID_12_API_LEVEL
    ? [
        'android.permission.BLUETOOTH_SCAN',
        'android.permission.BLUETOOTH_CONNECT',
      ]
    : ['android.permission.ACCESS_FINE_LOCATION'];
}

export async function hasBluetoothPermission(): Promise<boolean> {
  const grants = await Promise.all(
    getRuntimePermissions().map((permission) =>
      PermissionsAndroid.check(permission),
    ),
  );
  return grants.every(Boolean);
}

export async function requestBluetoothPermission(): Promise<void> {
  if (!(await hasBluetoothPermission()))
    await PermissionsAndroid.requestMultiple(getRuntimePermissions());
}
