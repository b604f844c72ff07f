import { AppError } from '@domain/AppError';
import { createPendingForce, selectOwnForces } from '@domain/forces';

/** Forces and releases outputs. A write is recorded before it is sent, and is never sent again. */
export function createOutputWriter({ slice, connection, forceRecords, writeGate, pointReader }) {
  function restoreRecord(channel, record) {
    const state = slice.get().state === 'connected' ? record?.state : 'unknown';
    forceRecords.put(channel, record && { ...record, state });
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
      else forceRecords.put(channel, { ...forceRecords.find(channel), state: 'unknown' });
      throw error;
    }
    await pointReader.applyReadings([reading], readAt);
  }

  async function writeForce(link, { channel, rawValue, durationSeconds }) {
    const previousRecord = forceRecords.find(channel);
    const sessionId = link.getSessionId();
    forceRecords.dismissEndedForce(channel);
    forceRecords.put(
      channel,
      createPendingForce(previousRecord, {
        channel,
        rawValue,
        durationSeconds,
        sessionId,
        now: Date.now(),
      }),
    );
    try {
      await forceRecords.store();
    } catch (error) {
      await restoreRecord(channel, previousRecord);
      throw error;
    }
    await sendWrite(channel, previousRecord, () =>
      link.force(channel, rawValue, { durationSeconds }),
    );
  }

  async function writeRelease(link, channel, includeForeign) {
    const previousRecord = forceRecords.find(channel);
    if (!previousRecord || (!previousRecord.isOwn && !includeForeign)) return;
    const sessionId = link.getSessionId();
    forceRecords.put(channel, {
      ...previousRecord,
      state: 'pending',
      unsettledWrite: 'release',
      sessionId,
    });
    await forceRecords.storeIfPossible();
    await sendWrite(channel, previousRecord, () => link.release(channel));
    if (forceRecords.find(channel))
      throw new AppError('stillForced', `channel=${channel} is still forced after its release`);
  }

  function force(channel, rawValue, durationSeconds) {
    return writeGate.runWrite(channel, `force:${rawValue}:${durationSeconds}`, () =>
      connection.request((link) => writeForce(link, { channel, rawValue, durationSeconds })),
    );
  }

  function sendRelease(channel, includeForeign) {
    return writeGate.runWrite(channel, `release:${includeForeign}`, () =>
      connection.request((link) => writeRelease(link, channel, includeForeign)),
    );
  }

  /** Reconnects first if needed. Another phone's force is released only with `includeForeign`. */
  async function release(channel, { includeForeign = false } = {}) {
    await connection.connect();
    await sendRelease(channel, includeForeign);
  }

  /**
   * Releases this phone's forces one by one. Resolves to the `remainingChannels` that may still be
   * forced, and the last `error`.
   */
  async function releaseAll() {
    const listOwnChannels = () => selectOwnForces(slice.get().forces).map(({ channel }) => channel);
    let lastError = null;
    try {
      for (const channel of listOwnChannels()) {
        await connection.connect();
        // One refused output must not keep the others forced; a failed reconnect ends the loop.
        lastError = await sendRelease(channel, false).then(
          () => lastError,
          (error) => error,
        );
      }
    } catch (error) {
      lastError = error;
    }
    return { remainingChannels: listOwnChannels(), error: lastError };
  }

  return { force, release, releaseAll };
}
