import { compareClocks } from '@domain/scheduleTime';

export async function readSchedule({ repositories, sessions }, deviceId) {
  const channels = await sessions.getSession(deviceId).sendRequest((link) => link.readSchedule());
  await repositories.schedules.saveReadChannels(deviceId, channels);
}

export async function readControllerClock({ sessions }, deviceId) {
  const { localTime } = await sessions.getSession(deviceId).sendRequest((link) => link.getStatus());
  return compareClocks(localTime, new Date());
}

/**
 * Writes the draft of `storedChannel` over that channel's `revision`. Resolves to 'written', or to
 * 'outdated' once the controller's newer revision is stored. Any failure keeps the draft.
 */
export async function writeScheduleDraft(runtime, deviceId, storedChannel) {
  const { schedules } = runtime.repositories;
  const { channel, revision: expectedRevision, draft } = storedChannel;
  const { slots, exceptions } = draft;
  try {
    const { revision } = await runtime.sessions
      .getSession(deviceId)
      .sendRequest((link) => link.writeSchedule({ channel, expectedRevision, slots, exceptions }));
    await schedules.confirmWrite(deviceId, channel, draft, revision);
    return 'written';
  } catch (error) {
    if (error.code !== 'conflict') throw error;
    await readSchedule(runtime, deviceId);
    if (schedules.getChannel(deviceId, channel)?.revision === expectedRevision) throw error;
    return 'outdated';
  }
}
