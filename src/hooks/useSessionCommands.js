import { useTranslation } from 'react-i18next';
import { useRuntime } from '@context/RuntimeContext';
import { describeError } from '@i18n/describeError';
import { useDialogs } from './useDialogs';
import { useForceList } from './useForceList';
import { useSessionSlot } from './useSessionSlot';

/**
 * Session commands together with the questions that they need. Each resolves to true when it was
 * carried out, and never rejects.
 */
export function useSessionCommands() {
  const { t } = useTranslation('forcing');
  const { sessions } = useRuntime();
  const { askQuestion, askConfirmation, reportFailure, showToast } = useDialogs();
  const listForces = useForceList();
  const requestSlot = useSessionSlot();

  /** A failure is not announced here: the session state shows it. */
  async function connectDevice(deviceId) {
    if (!(await requestSlot(deviceId, disconnectDevice))) return false;
    return sessions
      .getSession(deviceId)
      .connectDevice()
      .then(
        () => true,
        () => false,
      );
  }

  async function releaseOutput(deviceId, channel, options) {
    if (!(await requestSlot(deviceId, disconnectDevice))) return false;
    return reportFailure(
      t('releaseFailed'),
      sessions.getSession(deviceId).releaseOutput(channel, options),
    );
  }

  async function releaseAll(deviceId) {
    if (!(await requestSlot(deviceId, disconnectDevice))) return false;
    const { remainingChannels, error } = await sessions.getSession(deviceId).releaseAll();
    if (remainingChannels.length === 0) {
      showToast(t('allReleased'));
      return true;
    }
    const shouldRetry = await askConfirmation({
      icon: 'alert-outline',
      tone: 'error',
      title: t('stillForced', { count: remainingChannels.length }),
      message: error && describeError(t, error),
      items: await listForces([deviceId]),
      confirmLabel: t('common:retry'),
    });
    return shouldRetry && releaseAll(deviceId);
  }

  /**
   * Asks whether to release or keep this phone's forces on `deviceIds`, if there are any.
   * `occasion` selects the message: leave, disconnect, delete, exit or resume.
   */
  async function resolveForces(deviceIds, occasion) {
    const items = await listForces(deviceIds);
    if (items.length === 0) return true;
    const count = items.length;
    const answer = await askQuestion({
      icon: 'hand-back-right',
      tone: 'warning',
      title: t('prompt.title', { count }),
      message: t(`prompt.${occasion}`),
      items,
      actions: [
        {
          value: 'release',
          label: t(count === 1 ? 'release' : 'releaseAll'),
          icon: 'backup-restore',
        },
        { value: 'keep', label: t('prompt.keep', { count }), variant: 'outlined' },
        ...(occasion === 'resume'
          ? []
          : [{ value: null, label: t('common:cancel'), variant: 'text' }]),
      ],
    });
    if (answer !== 'release') return answer === 'keep';
    let isAllReleased = true;
    for (const deviceId of deviceIds) isAllReleased = (await releaseAll(deviceId)) && isAllReleased;
    return isAllReleased;
  }

  async function disconnectDevice(deviceId) {
    if (!(await resolveForces([deviceId], 'disconnect'))) return false;
    await sessions.getSession(deviceId).disconnectDevice();
    return true;
  }

  return { connectDevice, disconnectDevice, releaseOutput, releaseAll, resolveForces };
}
