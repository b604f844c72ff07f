import { useTranslation } from 'react-i18next';
import { EmptyState } from '@components/molecules/EmptyState';
import { useRuntime } from '@context/RuntimeContext';

/** Why the scan cannot run, for each scanner `status` other than starting and scanning. */
export function ScanBlockedState({ status, onRetry }) {
  const { t } = useTranslation('devices');
  const { systemSettings } = useRuntime().services;
  const retry = { label: t('common:retry'), onPress: onRetry };
  const createSettingsAction = (labelKey, onPress) => ({
    label: t(labelKey),
    icon: 'cog-outline',
    onPress,
  });

  const propsByStatus = {
    unauthorized: {
      icon: 'shield-lock-outline',
      actions: [createSettingsAction('common:openSettings', systemSettings.openAppSettings), retry],
    },
    bluetoothOff: {
      icon: 'bluetooth-off',
      actions: [
        createSettingsAction('connection:turnOnBluetooth', systemSettings.openBluetoothSettings),
      ],
    },
    locationOff: {
      icon: 'map-marker-off-outline',
      actions: [
        createSettingsAction('common:openSettings', systemSettings.openLocationSettings),
        retry,
      ],
    },
    unsupported: { icon: 'bluetooth-off', tone: 'neutral' },
    failed: { icon: 'alert-circle-outline', tone: 'error', actions: [retry] },
  };

  return (
    <EmptyState
      title={t(`scan.${status}.title`)}
      message={t(`scan.${status}.message`)}
      {...propsByStatus[status]}
    />
  );
}
