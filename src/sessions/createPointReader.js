import { findByChannel } from '@domain/points';

/** Reads a module's points and forces through a link, into the session state. */
export function createPointReader({
  deviceId,
  slice,
  pointRepository,
  readingTracker,
  forceRecords,
  writeGate,
}) {
  /** An output may be marked OK once it has followed a force from this phone. */
  async function verifyForce({ channel, rawValue, fault }) {
    const record = forceRecords.findRecord(channel);
    const hasFollowed =
      record?.isOwn && record.state === 'confirmed' && record.rawValue === rawValue && !fault;
    if (
      hasFollowed &&
      !findByChannel(pointRepository.getRecord(deviceId) ?? [], channel)?.forceVerifiedAt
    ) {
      await pointRepository.markForceVerified(deviceId, channel);
    }
  }

  /** `reports` holds `{ channel, force }` for the channels that the response may settle. */
  function settleForces(reports) {
    const changedReports = reports.filter(({ channel, force }) =>
      forceRecords.settleRecord(channel, force),
    );
    return changedReports.length > 0 ? forceRecords.storeIfPossible() : Promise.resolve();
  }

  async function applyReadings(readings, readAt) {
    readingTracker.recordReadings(readings, readAt);
    const stored = settleForces(readings);
    await Promise.all([stored, ...readings.filter(({ force }) => force).map(verifyForce)]);
  }

  async function runRead(fetchReadings) {
    const canSettle = writeGate.beginRead();
    const readAt = Date.now();
    const readings = await fetchReadings();
    await applyReadings(
      readings.filter(({ channel }) => canSettle(channel)),
      readAt,
    );
  }

  async function readForces(link) {
    const canSettle = writeGate.beginRead();
    const { forces } = await link.getStatus();
    const channels = new Set([
      ...slice.getState().forces.map(({ channel }) => channel),
      ...Object.keys(forces).map(Number),
    ]);
    await settleForces(
      [...channels]
        .filter(canSettle)
        .map((channel) => ({ channel, force: forces[channel] ?? null })),
    );
  }

  return {
    applyReadings,
    readForces,
    readPoints: (link) => runRead(() => link.readPoints()),
    readPoint: (link, channel) => runRead(async () => [await link.readPoint(channel)]),
  };
}
