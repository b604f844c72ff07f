import { createEventRecord } from '@domain/eventLog';

/** Each save rewrites the whole stored log, so a long backlog is saved several pages at a time. */
const PAGES_PER_BATCH = 5;

/** Reads and saves one batch of pages. Resolves to true when the controller has more. */
async function syncBatch({ repositories, sessions }, deviceId) {
  const { logId, cursor } = await repositories.eventLogs.loadRecord(deviceId);
  const batch = { startCursor: cursor, logId, cursor, events: [] };
  try {
    for (let pageIndex = 0; pageIndex < PAGES_PER_BATCH; pageIndex += 1) {
      const page = await sessions
        .getSession(deviceId)
        .sendRequest((link) => link.readEvents(batch.cursor));
      batch.logId = page.logId;
      batch.cursor = page.nextCursor;
      batch.events.push(...page.events.map((event) => createEventRecord(page.logId, event)));
      if (!page.hasMore) return false;
    }
    return true;
  } finally {
    // Also after a failure, so that an unstable connection still makes progress.
    await repositories.eventLogs.saveBatch(deviceId, batch);
  }
}

/**
 * Reads the events created or changed since the stored cursor, for as long as `shouldContinue()`.
 * Resolves to true when the stored log is up to date.
 */
export async function syncEvents(runtime, deviceId, { shouldContinue = () => true } = {}) {
  while (await syncBatch(runtime, deviceId)) {
    if (!shouldContinue()) return false;
  }
  return true;
}
