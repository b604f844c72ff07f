import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '@context/RuntimeContext';
import { useSessionCommands } from '@hooks/useSessionCommands';
import { useTransportSwitch } from '@hooks/useTransportSwitch';
import { hasCapability, hasTransport } from '@manufacturer/models';

const WRONG_ADDRESS_CODES = ['serialMismatch', 'foreignDevice'];

/** The next steps, as Button props, for a session that is not usable. */
export function useRecoveryActions({
  device,
  state,
  error,
  networkProblem,
  requiresIp,
  onEnterPassword,
}) {
  const { t } = useTranslation('connection');
  const navigation = useNavigation();
  const { systemSettings } = useRuntime().services;
  const { connectDevice } = useSessionCommands();
  const [switchTo, isSwitching] = useTransportSwitch(device.id);
  const params = { deviceId: device.id };

  function createConnectAction(labelKey) {
    return {
      label: t(labelKey),
      loading: state === 'connecting',
      onPress: () => connectDevice(device.id),
    };
  }

  function listSwitchActions(transport) {
    if (!hasTransport(device.model, transport)) return [];
    return [
      {
        label: t(`switchTo.${transport}`),
        loading: isSwitching,
        onPress: () => switchTo(transport),
      },
    ];
  }

  const retry = createConnectAction('common:retry');
  const editAddress = {
    label: t('editAddress'),
    onPress: () => navigation.navigate('DeviceAddress', params),
  };

  if (networkProblem === 'bluetoothSession') {
    const setUpWifi = {
      label: t('setUpWifi'),
      onPress: () => navigation.navigate('WifiSetup', params),
    };
    return [
      ...(hasCapability(device.model, 'wifi') ? [setUpWifi] : []),
      ...listSwitchActions('ip'),
    ];
  }
  if (networkProblem === 'offWifi') {
    return [...(requiresIp ? [] : listSwitchActions('ble')), createConnectAction('tryAnyway')];
  }
  if (networkProblem === 'noResponse') return [retry, editAddress];
  if (state === 'idle') return [createConnectAction('connect')];
  if (!error) return [];
  if (error.code === 'unauthorized') {
    return [{ label: t('password.enter'), onPress: onEnterPassword }];
  }
  if (WRONG_ADDRESS_CODES.includes(error.code) && device.transport === 'ip') {
    return [retry, editAddress];
  }
  if (error.details?.reason === 'bluetoothOff') {
    return [{ label: t('turnOnBluetooth'), onPress: systemSettings.openBluetoothSettings }];
  }
  if (error.details?.reason === 'bluetoothUnauthorized') {
    return [retry, { label: t('common:openSettings'), onPress: systemSettings.openAppSettings }];
  }
  return [state === 'lost' ? retry : createConnectAction('reconnect')];
}
