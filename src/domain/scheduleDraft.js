// A stored channel is `{ channel, name, revision, slots, exceptions, draft }`: the controller's
// last known content, and the user's unwritten `{ revision, slots, exceptions }` or null. The
// draft's `revision` is the one that its edits are based on. A channel that the controller no longer
// has stays stored, with `isRemoved`, for as long as it has a draft.
import { isSameContent, normalizeContent } from './scheduleContent';

/** The content that the user sees and edits. */
export function getEditedContent(channel) {
  return normalizeContent(channel.draft ?? channel);
}

export function hasConflict({ draft, revision }) {
  return draft !== null && draft.revision !== revision;
}

export function findChannel(channels, channelNumber) {
  return channels?.find(({ channel }) => channel === channelNumber);
}

/** A draft that equals the controller's content has nothing left to write. */
function setDraft(channel, draft) {
  return { ...channel, draft: draft && !isSameContent(draft, channel) ? draft : null };
}

export function editDraft(channel, editContent) {
  const { revision } = channel.draft ?? channel;
  const content = normalizeContent(editContent(getEditedContent(channel)));
  return setDraft(channel, { revision, ...content });
}

export function discardDraft(channel) {
  return setDraft(channel, null);
}

/** Records that the controller now holds `content` as `revision`. Later edits stay in the draft. */
export function confirmWrite(channel, content, revision) {
  return setDraft(
    { ...channel, ...normalizeContent(content), revision },
    channel.draft && { ...channel.draft, revision },
  );
}

/**
 * Combines the channel that was just read with the `storedChannel`, if any. A write whose response
 * was lost resolves here, because the controller's content then equals the draft.
 */
export function mergeChannel(storedChannel, { channel, name, revision, ...content }) {
  const readChannel = { channel, name, revision, ...normalizeContent(content) };
  if (!storedChannel?.draft) return setDraft(readChannel, null);

  // A new revision with the same content, as after a reboot, is not a conflict.
  const isBaseUnchanged = !hasConflict(storedChannel) && isSameContent(storedChannel, readChannel);
  const { draft } = storedChannel;
  return setDraft(readChannel, isBaseUnchanged ? { ...draft, revision } : draft);
}

/**
 * Returns the channels to store after a read of all `readChannels`. A removed channel with a draft
 * comes first, so that the screen opens on its notice.
 */
export function mergeChannels(storedChannels, readChannels) {
  const removedChannels = storedChannels
    .filter(({ channel, draft }) => draft && !findChannel(readChannels, channel))
    .map((storedChannel) => ({ ...storedChannel, isRemoved: true }));
  const mergedChannels = readChannels.map((readChannel) =>
    mergeChannel(findChannel(storedChannels, readChannel.channel), readChannel),
  );
  return [...removedChannels, ...mergedChannels];
}
