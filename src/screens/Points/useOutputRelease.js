import { useTranslation } from 'react-i18next';
import { getPointName } from '@domain/points';
import { useDialogs } from '@hooks/useDialogs';
import { useSessionCommands } from '@hooks/useSessionCommands';

/** Returns `releaseOutput(force)`, which asks first when another phone set the force. */
export function useOutputRelease(deviceId, point) {
  const { t } = useTranslation('forcing');
  const { askConfirmation } = useDialogs();
  const { release } = useSessionCommands();

  return async function releaseOutput({ isOwn }) {
    const isConfirmed =
      isOwn ||
      (await askConfirmation({
        icon: 'account-alert-outline',
        tone: 'warning',
        title: t('foreign.title', { name: getPointName(point) }),
        message: t('foreign.message'),
        confirmLabel: t('foreign.confirm'),
        variant: 'force',
      }));
    return isConfirmed && release(deviceId, point.channel, { includeForeign: !isOwn });
  };
}
