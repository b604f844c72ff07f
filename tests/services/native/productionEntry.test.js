import { render, screen } from '@testing-library/react-native';
import { createElement } from 'react';
import { AppRegistry, NativeModules } from 'react-native';
import { advanceTime } from '@tests/support/renderApp';

// Native modules that the Expo preset does not mock.
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-webview/lib/NativeRNCWebViewModule', () => ({}));
jest.mock('expo-text-extractor/build/ExpoTextExtractorModule', () => ({}));
jest.mock('expo-constants', () => ({ expoConfig: require('../../../app.json').expo }));

const createClient = jest.fn();
let RootComponent;

beforeAll(() => {
  NativeModules.BlePlx = { createClient };
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  require('../../../index');
  RootComponent = registerComponent.mock.lastCall[1]();
});

async function bootApp() {
  render(createElement(RootComponent));
  await advanceTime(300);
}

test('the production entry boots to the Devices screen', async () => {
  await bootApp();

  expect(screen.getByText('No devices yet')).toBeOnTheScreen();
});

test('start-up does not touch Bluetooth, which would open the iOS permission prompt', async () => {
  await bootApp();

  expect(createClient).not.toHaveBeenCalled();
});
