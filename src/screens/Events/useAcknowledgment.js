import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '@context/RuntimeContext';
import { getRemoteId } from '@domain/eventLog';
import { useAsyncAction } from '@hooks/useAsyncAction';
import { useDialogs } from '@hooks/useDialogs';
import { useDoubleTapGuard } from '@hooks/useDoubleTapGuard';
import { useSettings } from '@hooks/useSettings';
import { acknowledgeEvent } from '@operations/acknowledgeEvent';
import { useWriteFailureDialog } from '@screens/Session/useWriteFailureDialog';

/** Acknowledges one event at a time, and first asks for initials when none are set. */
export function useAcknowledgment(deviceId) {
  const { t } = useTranslation('events');
  const runtime = useRuntime();
  const settings = useSettings();
  const { showToast } = useDialogs();
  const showWriteFailure = useWriteFailureDialog('events');
  const [eventAwaitingInitials, setEventAwaitingInitials] = useState(null);
  const [pendingRemoteId, setPendingRemoteId] = useState(null);
  const tapGuard = useDoubleTapGuard();

  const [sendAcknowledgment] = useAsyncAction(async (event, initials) => {
    setPendingRemoteId(getRemoteId(event));
    try {
      const { ackBy } = await acknowledgeEvent(runtime, deviceId, event, initials);
      showToast(t(ackBy === initials ? 'acknowledged' : 'alreadyAcknowledged'));
    } catch (error) {
      showWriteFailure(error);
    } finally {
      setPendingRemoteId(null);
    }
  });

  function requestAcknowledgment(event) {
    // An acknowledged card shrinks or leaves the list, so the second tap of a double tap can land
    // on the button of another event.
    if (tapGuard.isBlocking()) return;
    tapGuard.startBlocking();
    if (settings.initials) sendAcknowledgment(event, settings.initials);
    else setEventAwaitingInitials(event);
  }

  async function submitInitials(initials) {
    await runtime.repositories.settings.saveSettings({ initials });
    setEventAwaitingInitials(null);
    await sendAcknowledgment(eventAwaitingInitials, initials);
  }

  return {
    pendingRemoteId,
    isAskingInitials: eventAwaitingInitials !== null,
    requestAcknowledgment,
    submitInitials,
    cancelInitials: () => setEventAwaitingInitials(null),
  };
}
