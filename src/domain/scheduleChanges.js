// What a write would change. Each entry has a `status`: 'synced', 'unsynced' or 'removed'.
import { compareExceptions, compareSlots, isOverlapping, isSameSlot } from './scheduleContent';
import { getEditedContent } from './scheduleDraft';

function subtractSlots(slots, otherSlots) {
  return slots.filter((slot) => !otherSlots.some((otherSlot) => isSameSlot(slot, otherSlot)));
}

/** A controller's slot that an unsynced slot overlaps is in that entry's `replacedSlots`. */
export function listSlotEntries(channel) {
  const { slots } = getEditedContent(channel);
  const addedSlots = subtractSlots(slots, channel.slots);
  const missingSlots = subtractSlots(channel.slots, slots);

  const editedEntries = slots.map((slot) => ({
    ...slot,
    status: addedSlots.includes(slot) ? 'unsynced' : 'synced',
    replacedSlots: missingSlots.filter((missingSlot) => isOverlapping(missingSlot, slot)),
  }));
  const removedEntries = missingSlots
    .filter((missingSlot) => !addedSlots.some((slot) => isOverlapping(missingSlot, slot)))
    .map((slot) => ({ ...slot, status: 'removed', replacedSlots: [] }));
  return [...editedEntries, ...removedEntries].sort(compareSlots);
}

export function findExceptionMode({ exceptions }, date) {
  return exceptions.find((exception) => exception.date === date)?.mode;
}

export function listExceptionEntries(channel) {
  const content = getEditedContent(channel);
  const editedEntries = content.exceptions.map(({ date, mode }) => ({
    date,
    mode,
    status: findExceptionMode(channel, date) === mode ? 'synced' : 'unsynced',
  }));
  const removedEntries = channel.exceptions
    .filter(({ date }) => !findExceptionMode(content, date))
    .map((exception) => ({ ...exception, status: 'removed' }));
  return [...editedEntries, ...removedEntries].sort(compareExceptions);
}

export function isChanged({ status }) {
  return status !== 'synced';
}

export function isKept({ status }) {
  return status !== 'removed';
}

export function countChanges(channel) {
  return [...listSlotEntries(channel), ...listExceptionEntries(channel)].filter(isChanged).length;
}
