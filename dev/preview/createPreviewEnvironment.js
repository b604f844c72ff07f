import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import { Platform } from 'react-native';
import { createStore } from 'zustand/vanilla';
import { createFakeEnvironment } from '@dev/fakes/createFakeEnvironment';
import { loadSampleRecords } from '@dev/samples/loadSampleRecords';
import { addPreviewViews } from './addPreviewViews';
import { presentSharedFile } from './presentSharedFile';

const KEY_PREFIX = 'preview/';

/** The fake environment, kept across reloads, and the commands of the dev panel. */
export function createPreviewEnvironment() {
  const environment = createFakeEnvironment({
    disk: AsyncStorage,
    keyPrefix: KEY_PREFIX,
    phone: { languageCode: getLocales()[0].languageCode },
  });
  if (Platform.OS === 'web') environment.subscribeToSharedFiles(presentSharedFile);
  const appStore = createStore(() => ({ isRunning: true }));

  /** Stops the app, runs `changeStorage`, and starts the app again, as a kill and a launch do. */
  async function restartApp(changeStorage) {
    appStore.setState({ isRunning: false });
    await new Promise((resolve) => setTimeout(resolve, 100));
    await changeStorage?.();
    appStore.setState({ isRunning: true });
  }

  async function eraseStorage() {
    const keys = await AsyncStorage.getAllKeys();
    await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(KEY_PREFIX)));
  }

  return {
    ...environment,
    services: addPreviewViews(environment),
    appStore,
    restartApp,
    resetToFreshInstall: () => restartApp(eraseStorage),
    loadSampleRecords: () =>
      restartApp(() => eraseStorage().then(() => loadSampleRecords(environment))),
  };
}
