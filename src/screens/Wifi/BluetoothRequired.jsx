import { useTranslation } from 'react-i18next';
import { EmptyState } from '@components/molecules/EmptyState';
import { useTransportSwitch } from '@hooks/useTransportSwitch';

export function BluetoothRequired({ deviceId }) {
  const { t } = useTranslation('wifi');
  const [switchTo, isSwitching] = useTransportSwitch(deviceId);
  const switchAction = {
    icon: 'bluetooth',
    label: t('connection:switchTo.ble'),
    loading: isSwitching,
    onPress: () => switchTo('ble'),
  };
  return (
    <EmptyState
      icon="bluetooth-connect"
      title={t('bluetoothRequired.title')}
      message={t('bluetoothRequired.message')}
      actions={[switchAction]}
    />
  );
}
