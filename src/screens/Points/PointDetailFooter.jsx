import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '@components/atoms/Button';
import { IconButton } from '@components/atoms/IconButton';
import { findNextUntested } from '@domain/points';
import { useAsyncAction } from '@hooks/useAsyncAction';
import { useDialogs } from '@hooks/useDialogs';
import { useOutputRelease } from './useOutputRelease';
import { useStatusSetter } from './useStatusSetter';

const MARK_LABEL_KEYS = { ok: 'markOk', fault: 'markFault' };

/** The status that the main button gives to `point`, or null when it has one already. */
function getProposedStatus(point, okBlocker) {
  if (point.status !== 'untested') return null;
  return okBlocker === 'deviceFault' ? 'fault' : 'ok';
}

/** The main button releases a forced output, marks an untested point, then moves on. */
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
  const proposedStatus = getProposedStatus(point, okBlocker);
  const isBlocked = proposedStatus === 'ok' && okBlocker !== null;
  const nextUntested = findNextUntested(points, point.channel);

  async function openAdjacentPoint(offset) {
    const { channel } = points.at((points.indexOf(point) + offset) % points.length);
    if (await finishEditing()) navigation.setParams({ channel });
  }

  const [advance, isAdvancing] = useAsyncAction(async () => {
    if (tapGuard.isBlocking() || !(await finishEditing())) return;
    if (force && !(await releaseOutput(force))) return;
    if (proposedStatus && !(await setStatus(proposedStatus))) return;
    if (!navigation.isFocused()) return;
    tapGuard.startBlocking();
    if (nextUntested) {
      navigation.setParams({ channel: nextUntested.channel });
    } else {
      showToast(t('allChecked'));
      navigation.goBack();
    }
  });

  const labelKey = [
    'advance',
    force && 'release',
    MARK_LABEL_KEYS[proposedStatus],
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
        variant={proposedStatus === 'fault' ? 'danger' : 'primary'}
        label={t(labelKey)}
        accessibilityHint={isBlocked ? t(`okBlockers.${okBlocker}`) : undefined}
        disabled={isBlocked}
        loading={isAdvancing}
        onPress={advance}
      />
      <IconButton
        outlined
        icon="chevron-right"
        label={t('nextPoint')}
        disabled={isAdvancing}
        onPress={() => openAdjacentPoint(1)}
      />
    </>
  );
}
