import AsyncStorage from '@react-native-async-storage/async-storage';
import { fetch } from 'expo/fetch';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { useKeepAwake } from 'expo-keep-awake';
import { getLocales } from 'expo-localization';
import * as SplashScreen from 'expo-splash-screen';
import { appState } from './appState';
import { checkBluetoothPermission, getBleManager, requestBluetoothPermission } from './bluetooth';
import { camera } from './camera';
import { downloader } from './downloader';
import { fileReader } from './fileReader';
import { files } from './files';
import { createNetwork } from './network';
import { PdfView } from './PdfView';
import { photos } from './photos';
import { printToPdf } from './print';
import { recognizeText } from './recognizeText';
import { secureStorage } from './secureStorage';
import { shareFile } from './share';
import { systemSettings } from './systemSettings';

/** Everything that touches the phone or the outside. */
export function createNativeServices() {
  SplashScreen.preventAutoHideAsync();
  return {
    appState,
    appVersion: Constants.expoConfig.version,
    camera,
    checkBluetoothPermission,
    createUuid: randomUUID,
    downloader,
    // Not the global, which a build setting can turn into a fetch that always follows redirects.
    fetch,
    fileReader,
    files,
    getBleManager,
    getLanguageCodes: () => getLocales().map(({ languageCode }) => languageCode),
    hideSplashScreen: SplashScreen.hide,
    network: createNetwork(),
    PdfView,
    photos,
    printToPdf,
    recognizeText,
    requestBluetoothPermission,
    secureStorage,
    shareFile,
    storage: AsyncStorage,
    systemSettings,
    useKeepAwake,
  };
}
