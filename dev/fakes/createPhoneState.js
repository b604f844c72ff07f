import { createStore } from 'zustand/vanilla';

/** The switches of the simulated phone. Fakes read them; the dev panel and tests set them. */
export function createPhoneState(overrides = {}) {
  return createStore(() => ({
    isWifiOn: true,
    isBluetoothOn: true,
    isAirplaneMode: false,
    hasBluetoothPermission: true,
    hasCameraPermission: true,
    isDiskFull: false,
    appState: 'active',
    languageCode: 'en',
    ...overrides,
  }));
}

export function isWifiConnected({ isWifiOn, isAirplaneMode }) {
  return isWifiOn && !isAirplaneMode;
}

export function isBluetoothPowered({ isBluetoothOn, isAirplaneMode }) {
  return isBluetoothOn && !isAirplaneMode;
}
