import { useTranslation } from 'react-i18next';
import { Banner } from '@components/molecules/Banner';
import { selectOwnForces } from '@domain/forces';
import { useAsyncAction } from '@hooks/useAsyncAction';
import { useSessionState } from '@hooks/useDeviceSession';
import { useSessionCommands } from '@hooks/useSessionCommands';

/** Counts this phone's forces and offers Release all. Hidden when only `shownChannel` is forced. */
export function ForceBanner({ deviceId, shownChannel, style }) {
  const { t } = useTranslation('forcing');
  const forces = useSessionState(deviceId, (session) => selectOwnForces(session.forces));
  const [releaseAll, isReleasing] = useAsyncAction(useSessionCommands().releaseAll);
  if (forces.every(({ channel }) => channel === shownChannel)) return null;

  const isUnknown = forces.some(({ state }) => state === 'unknown');
  return (
    <Banner
      tone="warning"
      icon="hand-back-right"
      message={[t('forcedCount', { count: forces.length }), isUnknown && t('unknown')]
        .filter(Boolean)
        .join(' · ')}
      actions={[
        { label: t('releaseAll'), loading: isReleasing, onPress: () => releaseAll(deviceId) },
      ]}
      style={style}
    />
  );
}
