import { PermissionsAndroid, Platform } from 'react-native';
import { checkBluetoothPermission, requestBluetoothPermission } from '@services/native/bluetooth';

const SCAN = 'android.permission.BLUETOOTH_SCAN';
const CONNECT = 'android.permission.BLUETOOTH_CONNECT';
const LOCATION = 'android.permission.ACCESS_FINE_LOCATION';

function mockPhone({ os = 'android', apiLevel = 34, isGranted = false, results = {} }) {
  jest.replaceProperty(Platform, 'OS', os);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
  jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(isGranted);
  return jest.spyOn(PermissionsAndroid, 'requestMultiple').mockReset().mockResolvedValue(results);
}

test.each([
  [31, [SCAN, CONNECT]],
  [30, [LOCATION]],
])('Android API %d requests %j', async (apiLevel, expectedPermissions) => {
  const requestMultiple = mockPhone({ apiLevel });

  await requestBluetoothPermission();

  expect(requestMultiple).toHaveBeenCalledWith(expectedPermissions);
});

test.each([
  ['granted', true],
  ['denied', false],
  ['never_ask_again', false],
])('the result %s for one of the two permissions gives %s', async (result, expected) => {
  mockPhone({ results: { [SCAN]: 'granted', [CONNECT]: result } });

  expect(await requestBluetoothPermission()).toBe(expected);
});

test('a granted permission is not requested again', async () => {
  const requestMultiple = mockPhone({ isGranted: true });

  expect(await requestBluetoothPermission()).toBe(true);
  expect(requestMultiple).not.toHaveBeenCalled();
});

test('a check opens no dialog', async () => {
  const requestMultiple = mockPhone({});

  expect(await checkBluetoothPermission()).toBe(false);
  expect(requestMultiple).not.toHaveBeenCalled();
});

test('iOS leaves the question to the BleManager', async () => {
  const requestMultiple = mockPhone({ os: 'ios' });

  expect(await requestBluetoothPermission()).toBe(true);
  expect(requestMultiple).not.toHaveBeenCalled();
});
