import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Banner } from '@components/molecules/Banner';
import { useDevice } from '@hooks/useDevices';
import { hasCapability } from '@manufacturer/models';

/** Leads to Wi-Fi setup while a controller with Wi-Fi has no known IP address. */
export function WifiSetupBanner({ deviceId }) {
  const { t } = useTranslation('wifi');
  const navigation = useNavigation();
  const { model, ip } = useDevice(deviceId);
  if (ip || !hasCapability(model, 'wifi')) return null;

  const setUpAction = {
    label: t('connection:setUpWifi'),
    onPress: () => navigation.navigate('WifiSetup', { deviceId }),
  };
  return <Banner icon="wifi-cog" message={t('setupHint')} actions={[setUpAction]} />;
}
