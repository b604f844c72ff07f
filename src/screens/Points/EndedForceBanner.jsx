import { useTranslation } from 'react-i18next';
import { Banner } from '@components/molecules/Banner';
import { findByChannel, getPointName } from '@domain/points';
import { useDeviceSession, useSessionState } from '@hooks/useDeviceSession';

/** Tells, until dismissed, which of this phone's forces ended without a release from it. */
export function EndedForceBanner({ deviceId, points, style }) {
  const { t } = useTranslation('forcing');
  const session = useDeviceSession(deviceId);
  const endedForces = useSessionState(deviceId, (state) => state.endedForces);
  if (endedForces.length === 0) return null;

  function describeEnd({ channel, reason }) {
    const point = findByChannel(points, channel);
    return t(`ended.${reason}`, {
      name: point ? getPointName(point) : t('points:channel', { channel }),
    });
  }

  return (
    <Banner
      icon="timer-check-outline"
      message={endedForces.map(describeEnd).join('\n')}
      actions={[{ label: t('common:dismiss'), onPress: session.dismissEndedForces }]}
      style={style}
    />
  );
}
