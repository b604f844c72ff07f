import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Toolbar } from '@components/organisms/Toolbar';
import { useSessionState } from '@hooks/useDeviceSession';
import { useDevice } from '@hooks/useDevices';
import { describeEndpoint } from './describeEndpoint';
import { useSessionMenu } from './useSessionMenu';

/** The toolbar of a device's main screens: its name, its state and the session menu. */
export function SessionToolbar({ deviceId, actions = [], children }) {
  const { t } = useTranslation('connection');
  const navigation = useNavigation();
  const device = useDevice(deviceId);
  const state = useSessionState(deviceId, (session) => session.state);
  const openMenu = useSessionMenu(deviceId);

  return (
    <Toolbar
      title={device.name}
      subtitle={[device.model, describeEndpoint(t, device), t(`states.${state}`)].join(' · ')}
      onBack={navigation.goBack}
      actions={[...actions, { icon: 'dots-vertical', label: t('menu.open'), onPress: openMenu }]}
    >
      {children}
    </Toolbar>
  );
}
