import {
  confirmWrite,
  discardDraft,
  editDraft,
  findChannel,
  mergeChannels,
} from '@domain/scheduleDraft';
import { createTable } from './createTable';
import { hasShape, isArrayOfShape } from './recordShapes';

const CHANNEL_SHAPE = { channel: 'number', name: 'string' };
const SLOT_SHAPE = { weekday: 'number', start: 'string', end: 'string' };
const EXCEPTION_SHAPE = { date: 'string', mode: 'string' };

function isContent(content) {
  return (
    hasShape(content, { revision: 'number' }) &&
    isArrayOfShape(content.slots, SLOT_SHAPE) &&
    isArrayOfShape(content.exceptions, EXCEPTION_SHAPE)
  );
}

function isSchedule(channels) {
  return (
    isArrayOfShape(channels, CHANNEL_SHAPE) &&
    channels.every((channel) => isContent(channel) && isContent(channel.draft ?? channel))
  );
}

function changeChannel(channelNumber, getNextChannel) {
  return (channels) =>
    channels
      .map((stored) => (stored.channel === channelNumber ? getNextChannel(stored) : stored))
      .filter(({ isRemoved, draft }) => !isRemoved || draft);
}

/** A controller's channels, as described in domain/scheduleDraft.js; null until the first read. */
export function createScheduleRepository(database) {
  const table = createTable(database, {
    recordType: 'schedule',
    defaultValue: null,
    isValid: isSchedule,
  });

  function saveReadChannels(deviceId, readChannels) {
    return table.updateCache(deviceId, (storedChannels) => {
      const channels = mergeChannels(storedChannels ?? [], readChannels);
      const isUnchanged = JSON.stringify(channels) === JSON.stringify(storedChannels);
      return isUnchanged ? storedChannels : channels;
    });
  }

  return {
    ...table,
    saveReadChannels,
    getChannel: (deviceId, channelNumber) => findChannel(table.getRecord(deviceId), channelNumber),
    /** Rejects with the AppError of `editContent` when the edit breaks a rule. */
    editDraft: (deviceId, channelNumber, editContent) =>
      table.updateRecord(
        deviceId,
        changeChannel(channelNumber, (channel) => editDraft(channel, editContent)),
      ),
    discardDraft: (deviceId, channelNumber) =>
      table.updateRecord(deviceId, changeChannel(channelNumber, discardDraft)),
    confirmWrite: (deviceId, channelNumber, content, revision) =>
      table.updateCache(
        deviceId,
        changeChannel(channelNumber, (channel) => confirmWrite(channel, content, revision)),
      ),
  };
}
