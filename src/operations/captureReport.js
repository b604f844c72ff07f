import { buildReport } from '@domain/report/buildReport';
import { DeviceLinkError } from '@services/deviceLink';

/** Resolves to false when the module is disconnected or does not answer. */
async function refreshReadings(session) {
  try {
    await session.readPoints();
    return true;
  } catch (error) {
    if (error instanceof DeviceLinkError) return false;
    throw error;
  }
}

/**
 * Reads the module once more and resolves to its report as of now. Without an answer, the report
 * holds the last readings and `isLive` is false. `details` is `{ site, initials, notes }`.
 */
export async function captureReport(
  { repositories, sessions },
  deviceId,
  { details, includesUntested },
) {
  const session = sessions.getSession(deviceId);
  await session.loadReadings();
  const points = await repositories.points.loadRecord(deviceId);
  const isLive = await refreshReadings(session);
  const { readings, forces } = session.getState();

  return {
    ...buildReport({ points, readings, forces, includesUntested }),
    ...details,
    device: repositories.devices.getRecord(deviceId),
    createdAt: Date.now(),
    isLive,
  };
}
