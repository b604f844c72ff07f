import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDeviceSession } from '@hooks/useDeviceSession';
import { useDevice } from '@hooks/useDevices';
import { useDialogs } from '@hooks/useDialogs';
import { useSessionCommands } from '@hooks/useSessionCommands';
import { hasCapability } from '@manufacturer/models';
import { isActive } from '@sessions/sessionState';

export function useSessionMenu(deviceId) {
  const { t } = useTranslation('connection');
  const navigation = useNavigation();
  const device = useDevice(deviceId);
  const session = useDeviceSession(deviceId);
  const { askQuestion } = useDialogs();
  const { connectDevice, disconnectDevice } = useSessionCommands();

  return async function openMenu() {
    const items = [
      {
        icon: 'information-outline',
        title: t('details.title'),
        value: () => navigation.navigate('DeviceDetails', { deviceId }),
      },
      hasCapability(device.model, 'wifi') && {
        icon: 'wifi-cog',
        title: t('menu.wifiSetup'),
        value: () => navigation.navigate('WifiSetup', { deviceId }),
      },
      isActive(session.getState())
        ? {
            icon: 'link-variant-off',
            tone: 'error',
            title: t('disconnect'),
            value: () => disconnectDevice(deviceId),
          }
        : { icon: 'link-variant', title: t('connect'), value: () => connectDevice(deviceId) },
    ];
    const runCommand = await askQuestion({ title: device.name, items: items.filter(Boolean) });
    runCommand?.();
  };
}
