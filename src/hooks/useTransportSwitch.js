import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '@context/RuntimeContext';
import { switchTransport } from '@operations/switchTransport';
import { useAsyncAction } from './useAsyncAction';
import { useDialogs } from './useDialogs';
import { useSessionCommands } from './useSessionCommands';

/** Returns `[switchTo(transport), isSwitching]`. Asks for the IP address when it is not known. */
export function useTransportSwitch(deviceId) {
  const { t } = useTranslation('connection');
  const runtime = useRuntime();
  const navigation = useNavigation();
  const { reportFailure } = useDialogs();
  const { connectDevice } = useSessionCommands();

  return useAsyncAction(async (transport) => {
    if (transport === 'ip' && !runtime.repositories.devices.getRecord(deviceId).ip) {
      navigation.navigate('DeviceAddress', { deviceId });
    } else if (
      await reportFailure(t('switchFailed'), switchTransport(runtime, deviceId, transport))
    ) {
      connectDevice(deviceId);
    }
  });
}
