import { startPolling } from './startPolling';

const STATUS_INTERVAL_MS = 15_000;
const TICK_INTERVAL_MS = 1000;
const SAVE_INTERVAL_MS = 90_000;

/**
 * The periodic work of a session: a status check when no screen has made one for 15 s, and one of
 * `saveTasks` at a time, so that polling writes to storage less than once a minute.
 */
export function startPeriodicTasks({
  slice,
  phoneStore,
  connection,
  saveTasks,
  getLastCheckTime,
  checkStatus,
  onResume,
}) {
  let lastSaveTime = Date.now();
  let saveCount = 0;
  let isCheckRequested = false;

  function hasElapsed(sinceTime, durationMs) {
    return Math.abs(Date.now() - sinceTime) >= durationMs;
  }

  async function runDueWork() {
    if (isCheckRequested || hasElapsed(getLastCheckTime(), STATUS_INTERVAL_MS)) {
      isCheckRequested = false;
      await connection.sendRequest(checkStatus);
    }
    if (hasElapsed(lastSaveTime, SAVE_INTERVAL_MS)) {
      lastSaveTime = Date.now();
      saveCount += 1;
      await saveTasks[saveCount % saveTasks.length]();
    }
  }

  function saveAll() {
    return Promise.all(saveTasks.map((saveTask) => saveTask()));
  }

  function handlePhoneChange(phone, previousPhone) {
    const hasResumed = phone.isForeground && !previousPhone.isForeground;
    const hasNetworkChanged = phone.networkChangedAt !== previousPhone.networkChangedAt;
    if (hasResumed) onResume();
    if (hasResumed || hasNetworkChanged) {
      isCheckRequested = slice.getState().state === 'connected';
      connection.retryIfLost();
    }
    // The system can end a background app without notice.
    if (!phone.isForeground && previousPhone.isForeground) saveAll();
  }

  const stopFollowingPhone = phoneStore.subscribe(handlePhoneChange);
  const stopPolling = startPolling({ slice, phoneStore }, runDueWork, TICK_INTERVAL_MS);

  function stopTasks() {
    stopFollowingPhone();
    stopPolling();
  }

  return { saveAll, stopTasks };
}
