import * as Linking from 'expo-linking';
import { Platform } from 'react-native';

/** iOS lets an app open only its own page of Settings. */
function openSettingsPage(androidAction) {
  return Platform.OS === 'android' ? Linking.sendIntent(androidAction) : Linking.openSettings();
}

export const systemSettings = {
  openAppSettings: () => Linking.openSettings(),
  openBluetoothSettings: () => openSettingsPage('android.settings.BLUETOOTH_SETTINGS'),
  openLocationSettings: () => openSettingsPage('android.settings.LOCATION_SOURCE_SETTINGS'),
};
