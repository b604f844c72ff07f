import { markUnknown, settleForce } from '@domain/forces';
import { findByChannel } from '@domain/points';

/** Every record loads as unknown, so a change of `state` alone is not worth a write. */
function serializeWithoutState(records) {
  return JSON.stringify(records.map(({ state, ...record }) => record));
}

/** One device's force records: shown from the session state, and mirrored in storage. */
export function createForceRecords({ deviceId, slice, repository }) {
  function findRecord(channel) {
    return findByChannel(slice.getState().forces, channel);
  }

  /** Replaces the record of `channel`; a null `record` removes it. */
  function putRecord(channel, record) {
    const otherRecords = slice.getState().forces.filter((other) => other.channel !== channel);
    const forces = record ? [...otherRecords, record] : otherRecords;
    slice.setState({ forces: forces.sort((first, second) => first.channel - second.channel) });
  }

  function getValueToStore(storedRecords) {
    const { forces } = slice.getState();
    return serializeWithoutState(forces) === serializeWithoutState(storedRecords)
      ? storedRecords
      : forces;
  }

  /** Rejects when the records could not be written. */
  function storeRecords() {
    return repository.updateRecord(deviceId, () => slice.getState().forces);
  }

  /** For changes that must go on although storage fails, such as a release. */
  function storeIfPossible() {
    return repository.updateCache(deviceId, getValueToStore);
  }

  /** Repeats a read that failed at start-up, or this phone's forces would count as foreign. */
  async function loadIfMissing() {
    if (slice.getState().forces.length > 0) return;
    const records = await repository.loadRecord(deviceId);
    if (records.length > 0) slice.setState({ forces: markUnknown(records) });
  }

  /** The protocol session that could still deliver a write, also one from before a restart. */
  function findUnsettledSessionId() {
    return slice.getState().forces.find((record) => record.unsettledWrite)?.sessionId;
  }

  /** Rejects when a force that is about to be sent in `sessionId` could not be stored. */
  async function moveUnsettledWrites(sessionId) {
    if (!findUnsettledSessionId()) return;
    const forces = slice
      .getState()
      .forces.map((record) => (record.unsettledWrite ? { ...record, sessionId } : record));
    slice.setState({ forces });
    const hasPendingForce = forces.some(
      ({ state, unsettledWrite }) => state === 'pending' && unsettledWrite === 'force',
    );
    await (hasPendingForce ? storeRecords() : storeIfPossible());
  }

  function markAllPrompted() {
    slice.setState({
      forces: slice.getState().forces.map((record) => ({ ...record, hasPrompted: true })),
    });
    return storeIfPossible();
  }

  /** Applies the device's report for `channel`, and returns whether the record changed. */
  function settleRecord(channel, deviceForce) {
    const previousRecord = findRecord(channel) ?? null;
    const { record, endReason } = settleForce({
      channel,
      record: previousRecord,
      deviceForce,
      now: Date.now(),
    });
    if (record === previousRecord) return false;
    putRecord(channel, record);
    if (endReason) {
      slice.setState({
        endedForces: [...listOtherEndedForces(channel), { channel, reason: endReason }],
      });
    }
    return true;
  }

  function listOtherEndedForces(channel) {
    return slice.getState().endedForces.filter((endedForce) => endedForce.channel !== channel);
  }

  return {
    findRecord,
    putRecord,
    storeRecords,
    storeIfPossible,
    loadIfMissing,
    findUnsettledSessionId,
    moveUnsettledWrites,
    markAllPrompted,
    settleRecord,
    dismissEndedForce: (channel) => slice.setState({ endedForces: listOtherEndedForces(channel) }),
    markAllUnknown: () => slice.setState({ forces: markUnknown(slice.getState().forces) }),
  };
}
