import { AppError } from '@domain/AppError';
import { createPendingForce, FORCE_DURATIONS_SECONDS, selectOwnForces } from '@domain/forces';
import { createCommandQueue } from './createCommandQueue';

// Equipment must not start long after the user's confirmation, as when the app was suspended.
const MAX_FORCE_DELAY_MS = 10_000;

function assertValidForce({ rawValue, durationSeconds }) {
  if (
    Number.isInteger(rawValue) &&
    (durationSeconds === null || Number.isInteger(durationSeconds))
  ) {
    return;
  }
  throw new AppError(
    'invalidForce',
    `rawValue=${rawValue} or durationSeconds=${durationSeconds} is not an integer`,
  );
}

function assertRecentForce({ channel, requestedAt }) {
  const delayMs = Date.now() - requestedAt;
  if (delayMs > MAX_FORCE_DELAY_MS) {
    throw new AppError('forceDelayed', `channel=${channel} not forced after delayMs=${delayMs}`);
  }
}

/** Forces and releases outputs. A write is recorded before it is sent, and is never sent again. */
export function createOutputWriter({ slice, connection, forceRecords, writeGate, pointReader }) {
  const { enqueueCommand } = createCommandQueue();

  function requestWrite(channel, write) {
    return writeGate.trackWrite(channel, () => connection.sendRequest(write));
  }

  function restoreRecord(channel, record) {
    const state = slice.getState().state === 'connected' ? record?.state : 'unknown';
    forceRecords.putRecord(channel, record && { ...record, state });
    return forceRecords.storeIfPossible();
  }

  /** Any failure but a refusal leaves the record unknown: the device may have executed the write. */
  async function sendWrite(channel, previousRecord, callLink) {
    const readAt = Date.now();
    let reading;
    try {
      reading = await callLink();
    } catch (error) {
      if (error.code === 'rejected') await restoreRecord(channel, previousRecord);
      else {
        forceRecords.putRecord(channel, { ...forceRecords.findRecord(channel), state: 'unknown' });
      }
      throw error;
    }
    await pointReader.applyReadings([reading], readAt);
  }

  async function writeForce(link, command) {
    const { channel, rawValue, durationSeconds } = command;
    const previousRecord = forceRecords.findRecord(channel);
    const sessionId = link.getSessionId();
    forceRecords.dismissEndedForce(channel);
    forceRecords.putRecord(
      channel,
      createPendingForce(previousRecord, { ...command, sessionId, now: Date.now() }),
    );
    try {
      await forceRecords.storeRecords();
      assertRecentForce(command);
    } catch (error) {
      await restoreRecord(channel, previousRecord);
      throw error;
    }
    await sendWrite(channel, previousRecord, () =>
      link.force(channel, rawValue, { durationSeconds }),
    );
  }

  async function writeRelease(link, channel) {
    const previousRecord = forceRecords.findRecord(channel);
    const sessionId = link.getSessionId();
    forceRecords.putRecord(channel, {
      ...previousRecord,
      state: 'pending',
      unsettledWrite: 'release',
      sessionId,
    });
    await forceRecords.storeIfPossible();
    await sendWrite(channel, previousRecord, () => link.release(channel));
  }

  /** `durationSeconds` is null for a force that lasts until released. Needs a connected session. */
  async function forceOutput(channel, rawValue, durationSeconds = FORCE_DURATIONS_SECONDS[0]) {
    const command = { channel, rawValue, durationSeconds, requestedAt: Date.now() };
    assertValidForce(command);
    await enqueueCommand(channel, `force:${rawValue}:${durationSeconds}`, () =>
      requestWrite(channel, (link) => writeForce(link, command)),
    );
  }

  /**
   * Reconnects first if needed, and resolves only when the output is no longer forced. Another
   * phone's force is released only with `includeForeign`.
   */
  function releaseOutput(channel, { includeForeign = false } = {}) {
    return enqueueCommand(channel, `release:${includeForeign}`, async () => {
      await connection.connectDevice();
      const record = forceRecords.findRecord(channel);
      if (record && (record.isOwn || includeForeign)) {
        await requestWrite(channel, (link) => writeRelease(link, channel));
      }
      if (forceRecords.findRecord(channel)) {
        throw new AppError('stillForced', `channel=${channel} is still forced after its release`);
      }
    });
  }

  function listOwnChannels() {
    return selectOwnForces(slice.getState().forces).map(({ channel }) => channel);
  }

  /**
   * Releases this phone's forces one by one. Resolves to the `remainingChannels` that may still be
   * forced, and the last `error`.
   */
  async function releaseAll() {
    let lastError = null;
    try {
      for (const channel of listOwnChannels()) {
        // A failed reconnect ends the loop, but one refused output must not keep the others forced.
        await connection.connectDevice();
        if (!forceRecords.findRecord(channel)?.isOwn) continue;
        await releaseOutput(channel).catch((error) => {
          lastError = error;
        });
        const wasDisconnected = slice.getState().state === 'idle';
        if (wasDisconnected) break;
      }
    } catch (error) {
      lastError = error;
    }
    return { remainingChannels: listOwnChannels(), error: lastError };
  }

  return { forceOutput, releaseOutput, releaseAll };
}
