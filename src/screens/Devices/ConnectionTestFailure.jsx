import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Banner } from '@components/molecules/Banner';
import { useRuntime } from '@context/RuntimeContext';
import { usePhoneStatus } from '@hooks/usePhoneStatus';
import { describeError } from '@i18n/describeError';

export function ConnectionTestFailure({ error, kind = 'controller' }) {
  const { t } = useTranslation('connection');
  const { systemSettings } = useRuntime().services;
  const isOnLocalNetwork = usePhoneStatus((phone) => phone.isOnLocalNetwork);

  if (error.code !== 'timeout' && error.code !== 'unreachable') {
    return (
      <Banner
        tone="error"
        icon="alert-circle-outline"
        title={t('devices:address.notSaved')}
        message={describeError(t, error)}
      />
    );
  }

  // iOS gives no sign that the local-network permission is the cause.
  const mayLackPermission = Platform.OS === 'ios' && isOnLocalNetwork;
  const sentences = [
    t(isOnLocalNetwork ? 'sameNetwork.noResponse' : 'sameNetwork.offWifi'),
    mayLackPermission && t('sameNetwork.permission'),
  ];
  return (
    <Banner
      tone="warning"
      icon="wifi-off"
      title={t(`sameNetwork.title.${kind}`)}
      message={sentences.filter(Boolean).join(' ')}
      actions={
        mayLackPermission
          ? [{ label: t('common:openSettings'), onPress: systemSettings.openAppSettings }]
          : []
      }
    />
  );
}
