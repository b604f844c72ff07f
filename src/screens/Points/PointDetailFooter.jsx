import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '@components/atoms/Button';
import { IconButton } from '@components/atoms/IconButton';
import { findNextUntested } from '@domain/points';
import { useAsyncAction } from '@hooks/useAsyncAction';
import { useDialogs } from '@hooks/useDialogs';
import { useOutputRelease } from './useOutputRelease';
import { useStatusSetter } from './useStatusSetter';

/** The main button releases a forced output, marks an untested point OK, then moves on. */
export function PointDetailFooter({
  deviceId,
  points,
  point,
  force,
  okBlocker,
  tapGuard,
  finishEditing,
}) {
  const { t } = useTranslation('points');
  const navigation = useNavigation();
  const { showToast } = useDialogs();
  const releaseOutput = useOutputRelease(deviceId, point);
  const setStatus = useStatusSetter(deviceId, point.channel);
  const shouldMarkOk = point.status === 'untested';
  const isBlocked = shouldMarkOk && okBlocker !== null;
  const nextUntested = findNextUntested(points, point.channel);

  async function openAdjacentPoint(offset) {
    const { channel } = points.at((points.indexOf(point) + offset) % points.length);
    if (await finishEditing()) navigation.setParams({ channel });
  }

  const [advance, isAdvancing] = useAsyncAction(async () => {
    if (tapGuard.isBlocking() || !(await finishEditing())) return;
    if (force && !(await releaseOutput(force))) return;
    if (shouldMarkOk && !(await setStatus('ok'))) return;
    if (!navigation.isFocused()) return;
    tapGuard.restart();
    if (nextUntested) {
      navigation.setParams({ channel: nextUntested.channel });
    } else {
      showToast(t('allChecked'));
      navigation.goBack();
    }
  });

  const icon = shouldMarkOk ? 'check' : 'arrow-right';
  const labelKey = [
    'advance',
    force && 'release',
    shouldMarkOk && 'markOk',
    nextUntested ? 'next' : 'finish',
  ]
    .filter(Boolean)
    .join('.');
  return (
    <>
      <IconButton
        outlined
        icon="chevron-left"
        label={t('previousPoint')}
        disabled={isAdvancing}
        onPress={() => openAdjacentPoint(-1)}
      />
      <Button
        fill
        icon={isBlocked ? undefined : icon}
        label={t(labelKey)}
        accessibilityHint={isBlocked ? t(`okBlockers.${okBlocker}`) : undefined}
        disabled={isBlocked}
        loading={isAdvancing}
        onPress={advance}
      />
      {isBlocked ? (
        <IconButton
          outlined
          icon="chevron-right"
          label={t('nextPoint')}
          onPress={() => openAdjacentPoint(1)}
        />
      ) : null}
    </>
  );
}
