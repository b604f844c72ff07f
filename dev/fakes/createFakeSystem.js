import { useEffect } from 'react';
import { createRandomHex } from '@dev/simulator/createRandomHex';
import { isWifiConnected } from './createPhoneState';

function getNetworkType(phoneState) {
  if (isWifiConnected(phoneState)) return 'wifi';
  return phoneState.isAirplaneMode ? 'none' : 'cellular';
}

function subscribeToValue(phone, getValue, listener) {
  return phone.subscribe((state, previousState) => {
    if (getValue(state) !== getValue(previousState)) listener(getValue(state));
  });
}

function createUuid() {
  return 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x+/g, ({ length }) =>
    createRandomHex(length),
  );
}

/** The operating system's services, driven by `phone`. `systemLog` records what the app asked. */
export function createFakeSystem(phone) {
  const systemLog = { openedSettings: [], keepAwakeCount: 0 };
  const createSettingsOpener = (page) => async () => void systemLog.openedSettings.push(page);
  const checkBluetoothPermission = async () => phone.getState().hasBluetoothPermission;

  function useKeepAwake() {
    useEffect(() => {
      systemLog.keepAwakeCount += 1;
      return () => {
        systemLog.keepAwakeCount -= 1;
      };
    }, []);
  }

  const systemServices = {
    appState: {
      getState: () => phone.getState().appState,
      subscribe: (listener) => subscribeToValue(phone, (state) => state.appState, listener),
    },
    network: {
      subscribe(listener) {
        listener({ type: getNetworkType(phone.getState()) });
        return subscribeToValue(phone, getNetworkType, (type) => listener({ type }));
      },
    },
    systemSettings: {
      openAppSettings: createSettingsOpener('app'),
      openBluetoothSettings: createSettingsOpener('bluetooth'),
      openLocationSettings: createSettingsOpener('location'),
    },
    checkBluetoothPermission,
    requestBluetoothPermission: checkBluetoothPermission,
    createUuid,
    getLanguageCodes: () => [phone.getState().languageCode],
    hideSplashScreen: () => {},
    useKeepAwake,
  };

  return { systemServices, systemLog };
}
