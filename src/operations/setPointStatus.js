import { AppError } from '@domain/AppError';
import { findByChannel, getOkBlocker } from '@domain/points';

/** Stores `status`, and with it the readings on which the technician judged the point. */
export async function setPointStatus({ repositories, sessions }, deviceId, channel, status) {
  const session = sessions.getSession(deviceId);
  const point = findByChannel(repositories.points.getRecord(deviceId), channel);
  const blocker = status === 'ok' && getOkBlocker(point, session.getState().readings[channel]);
  if (blocker) throw new AppError('okNotAllowed', `channel=${channel} cannot be OK: ${blocker}`);
  await repositories.points.savePoint(deviceId, channel, { status });
  await session.saveReadings();
}
