import { useTranslation } from 'react-i18next';
import { getPointName } from '@domain/points';
import { useDialogs } from '@hooks/useDialogs';
import { useSessionCommands } from '@hooks/useSessionCommands';

/** Returns `confirmAndRelease(force)`, which asks first when another phone set the force. */
export function useOutputRelease(deviceId, point) {
  const { t } = useTranslation('forcing');
  const { askConfirmation } = useDialogs();
  const { releaseOutput } = useSessionCommands();

  return async function confirmAndRelease({ isOwn }) {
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
    return isConfirmed && releaseOutput(deviceId, point.channel, { includeForeign: !isOwn });
  };
}
