import { useTranslation } from 'react-i18next';
import { useRuntime } from '@context/RuntimeContext';
import { countChanges } from '@domain/scheduleChanges';
import { hasConflict } from '@domain/scheduleDraft';
import { useAsyncAction } from '@hooks/useAsyncAction';
import { useDialogs } from '@hooks/useDialogs';
import { writeScheduleDraft } from '@operations/syncSchedule';
import { useWriteFailureDialog } from '@screens/Session/useWriteFailureDialog';
import { useConflictDialog } from './useConflictDialog';
import { useScheduleText } from './useScheduleText';

/** What the user can do with the draft of the stored `channel`. */
export function useDraftCommands(deviceId, channel) {
  const { t } = useTranslation('schedule');
  const runtime = useRuntime();
  const { schedules } = runtime.repositories;
  const { askConfirmation, reportFailure, showToast } = useDialogs();
  const { describeChannel } = useScheduleText();
  const askConflictChoice = useConflictDialog();
  const showWriteFailure = useWriteFailureDialog('schedule');

  function removeDraft() {
    return reportFailure(t('common:saveFailed'), schedules.discardDraft(deviceId, channel.channel));
  }

  const [discardDraft] = useAsyncAction(async () => {
    const isConfirmed = await askConfirmation({
      icon: 'undo-variant',
      title: t('discard.title', { count: countChanges(channel) }),
      message: t(channel.isRemoved ? 'removed.discardMessage' : 'discard.message', {
        name: describeChannel(channel),
      }),
      confirmLabel: t('common:discard.confirm'),
      variant: 'danger',
    });
    if (isConfirmed) await removeDraft();
  });

  /** Replaces only a revision that the user has seen, and asks again if there is a newer one. */
  async function writeStoredDraft() {
    const storedChannel = schedules.getChannel(deviceId, channel.channel);
    if (!storedChannel?.draft || storedChannel.isRemoved) return;
    if (hasConflict(storedChannel)) {
      const choice = await askConflictChoice(storedChannel);
      if (choice === 'controller') await removeDraft();
      if (choice !== 'draft') return;
    }
    const outcome = await writeScheduleDraft(runtime, deviceId, storedChannel);
    if (outcome === 'outdated') await writeStoredDraft();
    else showToast(t('written', { name: describeChannel(storedChannel) }));
  }

  const [writeDraft, isWriting] = useAsyncAction(() => writeStoredDraft().catch(showWriteFailure));

  return {
    editDraft: (editContent) => schedules.editDraft(deviceId, channel.channel, editContent),
    discardDraft,
    writeDraft,
    isWriting,
  };
}
