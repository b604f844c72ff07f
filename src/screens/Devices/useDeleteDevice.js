import { useTranslation } from 'react-i18next';
import { useRuntime } from '@context/RuntimeContext';
import { useDialogs } from '@hooks/useDialogs';
import { useSessionCommands } from '@hooks/useSessionCommands';
import { deleteDevice } from '@operations/deleteDevice';

export function useDeleteDevice() {
  const { t } = useTranslation('devices');
  const runtime = useRuntime();
  const { askConfirmation, reportFailure, showToast } = useDialogs();
  const { resolveForces } = useSessionCommands();

  return async function confirmAndDelete({ id, name, kind }) {
    const isConfirmed = await askConfirmation({
      icon: 'trash-can-outline',
      tone: 'error',
      title: t('delete.title', { name }),
      message: t(`delete.${kind}`),
      confirmLabel: t('common:delete'),
      variant: 'danger',
    });
    if (!isConfirmed || !(await resolveForces([id], 'delete'))) return;
    if (await reportFailure(t('delete.failed'), deleteDevice(runtime, id))) {
      showToast(t('delete.done', { name }));
    }
  };
}
