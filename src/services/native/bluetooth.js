import { PermissionsAndroid, Platform } from 'react-native';
import { BleManager } from 'react-native-ble-plx';

const FIRST_API_LEVEL_WITH_BLUETOOTH_PERMISSIONS = 31;

function listAndroidPermissions() {
  const { ACCESS_FINE_LOCATION, BLUETOOTH_CONNECT, BLUETOOTH_SCAN } =
    PermissionsAndroid.PERMISSIONS;
  return Platform.Version >= FIRST_API_LEVEL_WITH_BLUETOOTH_PERMISSIONS
    ? [BLUETOOTH_SCAN, BLUETOOTH_CONNECT]
    : [ACCESS_FINE_LOCATION];
}

// iOS asks when the BleManager is constructed, and reports a refusal as the state Unauthorized.

export async function checkBluetoothPermission() {
  if (Platform.OS === 'ios') return true;
  const results = await Promise.all(
    listAndroidPermissions().map((name) => PermissionsAndroid.check(name)),
  );
  return results.every(Boolean);
}

export async function requestBluetoothPermission() {
  if (await checkBluetoothPermission()) return true;
  const results = await PermissionsAndroid.requestMultiple(listAndroidPermissions());
  return listAndroidPermissions().every(
    (name) => results[name] === PermissionsAndroid.RESULTS.GRANTED,
  );
}

/** The constructor returns the library's one shared instance. */
export function getBleManager() {
  return new BleManager();
}
