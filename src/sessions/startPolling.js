import { DeviceLinkError } from '@services/deviceLink';

/**
 * Runs `task` every `intervalMs` while the session is connected and the app is in the foreground,
 * at once when that becomes true, and never two at a time. Returns the function that stops it.
 */
export function startPolling({ slice, phoneStore }, task, intervalMs) {
  let timer = null;
  let isEnabled = false;
  let isRunning = false;

  async function runTask() {
    if (isRunning) return;
    isRunning = true;
    const startTime = Date.now();
    try {
      await task();
    } catch (error) {
      // The session state already shows a link failure.
      if (!(error instanceof DeviceLinkError)) throw error;
    } finally {
      isRunning = false;
      const elapsedMs = Math.max(0, Date.now() - startTime);
      if (isEnabled) scheduleTask(intervalMs - elapsedMs);
    }
  }

  function scheduleTask(delayMs) {
    clearTimeout(timer);
    timer = setTimeout(runTask, Math.max(0, delayMs));
  }

  function setEnabled(shouldPoll) {
    if (shouldPoll === isEnabled) return;
    isEnabled = shouldPoll;
    if (isEnabled) scheduleTask(0);
    else clearTimeout(timer);
  }

  function followState() {
    setEnabled(slice.getState().state === 'connected' && phoneStore.getState().isForeground);
  }

  const unsubscribers = [slice.subscribe(followState), phoneStore.subscribe(followState)];
  followState();
  return () => {
    unsubscribers.forEach((unsubscribe) => unsubscribe());
    setEnabled(false);
  };
}
