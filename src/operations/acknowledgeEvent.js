import { createEventRecord, getRemoteId } from '@domain/eventLog';

/**
 * Stores the acknowledgment that the controller confirms, which is someone else's if theirs came
 * first, and resolves to the acknowledged event. A failure stores nothing.
 */
export async function acknowledgeEvent({ repositories, sessions }, deviceId, event, initials) {
  const result = await sessions
    .getSession(deviceId)
    .sendRequest((link) => link.ack(getRemoteId(event), initials));
  const acknowledgedEvent = createEventRecord(event.logId, result);
  await repositories.eventLogs.saveAcknowledgment(deviceId, acknowledgedEvent);
  return acknowledgedEvent;
}
