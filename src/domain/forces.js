/*
 * A force record is:
 *   channel, rawValue
 *   state           pending (a write is under way), confirmed or unknown (no current read)
 *   expiresAt       timestamp, or null for a force that lasts until released
 *   isOwn           false for a force set by another phone
 *   unsettledWrite  'force' or 'release' until the device has reported the outcome, else null
 *   earlierForces   this phone's forces that may still hold if the unsettled force was not executed
 *   sessionId       the protocol session in which an unsettled write could still be delivered
 *   hasPrompted     whether the user was asked about it on a return to the app
 */

export const FORCE_DURATIONS_SECONDS = [900, 3600, null];

// Two reports of one force differ by the request latency.
const SETTLED_EXPIRY_TOLERANCE_MS = 30_000;
// A force without a response can be delivered until its protocol session expires, after 300 s.
const UNSETTLED_EXPIRY_TOLERANCE_MS = 330_000;

function calculateExpiry(seconds, now) {
  return seconds === null ? null : now + seconds * 1000;
}

function isSameForce(first, second, toleranceMs) {
  if (first.rawValue !== second.rawValue) return false;
  if (first.expiresAt === null || second.expiresAt === null) {
    return first.expiresAt === second.expiresAt;
  }
  return Math.abs(first.expiresAt - second.expiresAt) <= toleranceMs;
}

function listOwnCandidates(record) {
  if (!record?.isOwn) return [];
  return [{ rawValue: record.rawValue, expiresAt: record.expiresAt }, ...record.earlierForces];
}

function getEndReason(record, now) {
  if (!record?.isOwn || record.unsettledWrite === 'release') return null;
  const hasExpired =
    record.expiresAt !== null && record.expiresAt <= now + SETTLED_EXPIRY_TOLERANCE_MS;
  if (hasExpired) return 'expired';
  return record.unsettledWrite === 'force' ? 'notApplied' : 'cleared';
}

export function createPendingForce(
  previousRecord,
  { channel, rawValue, durationSeconds, sessionId, now },
) {
  return {
    channel,
    rawValue,
    state: 'pending',
    expiresAt: calculateExpiry(durationSeconds, now),
    isOwn: true,
    unsettledWrite: 'force',
    earlierForces: listOwnCandidates(previousRecord),
    sessionId,
    hasPrompted: false,
  };
}

/**
 * Reconciles `record` (or undefined) with `deviceForce`, the device's report for `channel` (or
 * null). Returns the next record or null, and `endReason` when this phone's force ended without a
 * release from this phone: expired, notApplied, cleared or replaced.
 *
 * The device does not report who set a force, so ownership follows from its value and its expiry.
 */
export function settleForce({ channel, record, deviceForce, now }) {
  if (!deviceForce) return { record: null, endReason: getEndReason(record, now) };

  const reportedForce = {
    rawValue: deviceForce.rawValue,
    expiresAt: calculateExpiry(deviceForce.remainingSeconds, now),
  };
  const isUnchanged =
    record &&
    !record.unsettledWrite &&
    isSameForce(record, reportedForce, SETTLED_EXPIRY_TOLERANCE_MS);
  if (isUnchanged) {
    const isConfirmed = record.state === 'confirmed';
    return { record: isConfirmed ? record : { ...record, state: 'confirmed' }, endReason: null };
  }

  const toleranceMs = record?.unsettledWrite
    ? UNSETTLED_EXPIRY_TOLERANCE_MS
    : SETTLED_EXPIRY_TOLERANCE_MS;
  const isOwn = listOwnCandidates(record).some((candidate) =>
    isSameForce(candidate, reportedForce, toleranceMs),
  );
  return {
    record: {
      channel,
      ...reportedForce,
      state: 'confirmed',
      isOwn,
      unsettledWrite: null,
      earlierForces: [],
      sessionId: null,
      hasPrompted: isOwn && record.hasPrompted,
    },
    endReason: record?.isOwn && !isOwn ? 'replaced' : null,
  };
}

export function markUnknown(records) {
  return records.map((record) => ({ ...record, state: 'unknown' }));
}

export function selectOwnForces(records) {
  return records.filter((record) => record.isOwn);
}

/** Whole minutes left, rounded up; at least 1, since only the device can report the end. */
export function getRemainingMinutes({ expiresAt }, now) {
  const latencyAllowanceMs = 10_000;
  return Math.max(1, Math.ceil((expiresAt - now - latencyAllowanceMs) / 60_000));
}

/** True when the terminal does not drive the forced value, as under a manual switch. */
export function isForceOverridden(record, reading) {
  return (
    record?.state === 'confirmed' &&
    reading?.isStale === false &&
    reading.rawValue !== record.rawValue
  );
}
