import NetInfo from '@react-native-community/netinfo';
import * as SecureStore from 'expo-secure-store';
import { AppState, Linking, Platform } from 'react-native';
import { appState } from '@services/native/appState';
import { createNetwork } from '@services/native/network';
import { secureStorage } from '@services/native/secureStorage';
import { systemSettings } from '@services/native/systemSettings';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-secure-store', () => ({
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'thisDeviceOnly',
  setItemAsync: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

test("NetInfo's internet probe is turned off before any subscription", () => {
  createNetwork();

  expect(NetInfo.configure.mock.calls[0][0].reachabilityShouldRun()).toBe(false);
  expect(NetInfo.addEventListener).not.toHaveBeenCalled();
});

test('a network listener receives the connection type only', () => {
  const listener = jest.fn();
  createNetwork().subscribe(listener);

  NetInfo.addEventListener.mock.calls[0][0]({ type: 'cellular', isInternetReachable: null });

  expect(listener).toHaveBeenCalledWith({ type: 'cellular' });
});

test('a password is stored for this phone only', async () => {
  await secureStorage.setItem('password.1', 'secret');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('password.1', 'secret', {
    keychainAccessible: 'thisDeviceOnly',
  });
});

test('unsubscribing from the app state removes the listener', () => {
  const remove = jest.fn();
  AppState.addEventListener.mockReturnValueOnce({ remove });

  appState.subscribe(jest.fn())();

  expect(remove).toHaveBeenCalledTimes(1);
});

test("Bluetooth settings open the system page on Android and the app's page on iOS", async () => {
  await systemSettings.openBluetoothSettings();

  const expectedCalls = Platform.select({
    android: { intents: ['android.settings.BLUETOOTH_SETTINGS'], appPageCount: 0 },
    ios: { intents: [], appPageCount: 1 },
  });
  expect({
    intents: Linking.sendIntent.mock.calls.map(([action]) => action),
    appPageCount: Linking.openSettings.mock.calls.length,
  }).toEqual(expectedCalls);
});
