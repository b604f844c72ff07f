import { markUnknown, settleForce } from '@domain/forces';
import { findByChannel } from '@domain/points';

/** Every record loads as unknown, so a change of `state` alone is not worth a write. */
function serializeWithoutState(records) {
  return JSON.stringify(records.map(({ state, ...record }) => record));
}

/** One device's force records: shown from the session state, and mirrored in storage. */
export function createForceRecords({ deviceId, slice, repository }) {
  function find(channel) {
    return findByChannel(slice.get().forces, channel);
  }

  /** Replaces the record of `channel`; a null `record` removes it. */
  function put(channel, record) {
    const otherRecords = slice.get().forces.filter((other) => other.channel !== channel);
    const forces = record ? [...otherRecords, record] : otherRecords;
    slice.set({ forces: forces.sort((first, second) => first.channel - second.channel) });
  }

  function getValueToStore(storedRecords) {
    const { forces } = slice.get();
    return serializeWithoutState(forces) === serializeWithoutState(storedRecords)
      ? storedRecords
      : forces;
  }

  /** Rejects when the records could not be written. */
  function store() {
    return repository.update(deviceId, () => slice.get().forces);
  }

  /** For changes that must go on although storage fails, such as a release. */
  function storeIfPossible() {
    return repository.updateCache(deviceId, getValueToStore);
  }

  /** Repeats a read that failed at start-up, or this phone's forces would count as foreign. */
  async function loadIfMissing() {
    if (slice.get().forces.length > 0) return;
    const records = await repository.load(deviceId);
    if (records.length > 0) slice.set({ forces: markUnknown(records) });
  }

  /** The protocol session that could still deliver a write, also one from before a restart. */
  function findUnsettledSessionId() {
    return slice.get().forces.find((record) => record.unsettledWrite)?.sessionId;
  }

  /** Rejects when a force that is about to be sent in `sessionId` could not be stored. */
  async function moveUnsettledWrites(sessionId) {
    if (!findUnsettledSessionId()) return;
    const forces = slice
      .get()
      .forces.map((record) => (record.unsettledWrite ? { ...record, sessionId } : record));
    slice.set({ forces });
    const hasPendingForce = forces.some(
      ({ state, unsettledWrite }) => state === 'pending' && unsettledWrite === 'force',
    );
    await (hasPendingForce ? store() : storeIfPossible());
  }

  function markAllPrompted() {
    slice.set({ forces: slice.get().forces.map((record) => ({ ...record, hasPrompted: true })) });
    return storeIfPossible();
  }

  /** Applies the device's report for `channel`, and returns whether the record changed. */
  function settle(channel, deviceForce) {
    const previousRecord = find(channel) ?? null;
    const { record, endReason } = settleForce({
      channel,
      record: previousRecord,
      deviceForce,
      now: Date.now(),
    });
    if (record === previousRecord) return false;
    put(channel, record);
    if (endReason)
      slice.set({
        endedForces: [...listOtherEndedForces(channel), { channel, reason: endReason }],
      });
    return true;
  }

  function listOtherEndedForces(channel) {
    return slice.get().endedForces.filter((endedForce) => endedForce.channel !== channel);
  }

  return {
    find,
    put,
    store,
    storeIfPossible,
    loadIfMissing,
    findUnsettledSessionId,
    moveUnsettledWrites,
    markAllPrompted,
    settle,
    dismissEndedForce: (channel) => slice.set({ endedForces: listOtherEndedForces(channel) }),
    markAllUnknown: () => slice.set({ forces: markUnknown(slice.get().forces) }),
  };
}
