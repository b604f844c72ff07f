import { useTranslation } from 'react-i18next';
import { DeviceIllustration } from '@components/molecules/DeviceIllustration';
import { EmptyState } from '@components/molecules/EmptyState';
import { useSessionState } from '@hooks/useDeviceSession';
import { ConnectionBanner } from '@screens/Session/ConnectionBanner';

/** The body of the Points list until the module's points have been read once. */
export function NoPointsState({ deviceId, isLoading }) {
  const { t } = useTranslation('points');
  const isConnecting = useSessionState(deviceId, ({ state }) => state === 'connecting');
  if (isLoading || isConnecting) return <EmptyState busy title={t('loading')} />;
  return (
    <>
      <ConnectionBanner deviceId={deviceId} />
      <EmptyState
        illustration={<DeviceIllustration width={160} />}
        title={t('empty.title')}
        message={t('empty.message')}
      />
    </>
  );
}
