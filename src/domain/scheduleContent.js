// The content of a schedule channel is `{ slots, exceptions }`. Each edit returns new content, or
// throws an AppError when the result would break a rule of the controller.
import { AppError } from './AppError';
import { DAY_END, DAY_START, formatMinutes, MINUTES_PER_DAY, parseTime } from './scheduleTime';

export const MAX_SLOTS_PER_DAY = 8;
export const MAX_EXCEPTION_COUNT = 64;

const DEFAULT_SLOT_TIMES = { start: '08:00', end: '17:00' };
const SUGGESTED_SLOT_MINUTES = 60;

export function compareSlots(first, second) {
  return first.weekday - second.weekday || parseTime(first.start) - parseTime(second.start);
}

export function compareExceptions(first, second) {
  return Date.parse(first.date) - Date.parse(second.date);
}

export function isSameSlot(first, second) {
  return compareSlots(first, second) === 0 && first.end === second.end;
}

export function isOverlapping(first, second) {
  return first.weekday === second.weekday && first.start < second.end && second.start < first.end;
}

export function filterByWeekday(slots, weekday) {
  return slots.filter((slot) => slot.weekday === weekday);
}

/** Sorts a copy and drops unknown properties, so that equal content serializes equally. */
export function normalizeContent({ slots, exceptions }) {
  return {
    slots: slots.map(({ weekday, start, end }) => ({ weekday, start, end })).sort(compareSlots),
    exceptions: exceptions.map(({ date, mode }) => ({ date, mode })).sort(compareExceptions),
  };
}

export function isSameContent(first, second) {
  return JSON.stringify(normalizeContent(first)) === JSON.stringify(normalizeContent(second));
}

function addSlot(content, slot) {
  const { weekday, start, end } = slot;
  if (end <= start) throw new AppError('emptySlot', `end=${end} is not after start=${start}`);

  const daySlots = filterByWeekday(content.slots, weekday);
  const otherSlot = daySlots.find((daySlot) => isOverlapping(daySlot, slot));
  if (otherSlot) {
    throw new AppError('slotOverlap', `start=${start} end=${end} overlaps on weekday=${weekday}`, {
      details: otherSlot,
    });
  }
  if (daySlots.length >= MAX_SLOTS_PER_DAY) {
    throw new AppError('slotLimit', `weekday=${weekday} has slotCount=${daySlots.length}`, {
      details: { weekday, limit: MAX_SLOTS_PER_DAY },
    });
  }
  return { ...content, slots: [...content.slots, slot] };
}

export function addSlots(content, slots) {
  return slots.reduce(addSlot, content);
}

export function removeSlot(content, slot) {
  return { ...content, slots: content.slots.filter((otherSlot) => !isSameSlot(otherSlot, slot)) };
}

/**
 * Returns the slots that express a picked period: two when it crosses midnight, otherwise one.
 * An `end` of 00:00 means the end of the day.
 */
export function splitAtMidnight({ weekday, start, end }) {
  if (end === DAY_START) return [{ weekday, start, end: DAY_END }];
  if (end >= start) return [{ weekday, start, end }];
  return [
    { weekday, start, end: DAY_END },
    { weekday: (weekday % 7) + 1, start: DAY_START, end },
  ];
}

/** The initial times of a new slot: the hour after the last slot of `weekday`, if there is one. */
export function suggestSlot({ slots }, weekday) {
  const lastSlot = filterByWeekday(slots, weekday).at(-1);
  if (!lastSlot || lastSlot.end === DAY_END) return { weekday, ...DEFAULT_SLOT_TIMES };
  const endMinutes = Math.min(parseTime(lastSlot.end) + SUGGESTED_SLOT_MINUTES, MINUTES_PER_DAY);
  return { weekday, start: lastSlot.end, end: formatMinutes(endMinutes) };
}

/** Replaces the slots of `targetWeekdays` with those of `sourceWeekday`. */
export function copyDay(content, sourceWeekday, targetWeekdays) {
  const sourceSlots = filterByWeekday(content.slots, sourceWeekday);
  const keptSlots = content.slots.filter(({ weekday }) => !targetWeekdays.includes(weekday));
  return addSlots(
    { ...content, slots: keptSlots },
    targetWeekdays.flatMap((weekday) => sourceSlots.map((slot) => ({ ...slot, weekday }))),
  );
}

export function removeExceptions(content, dates) {
  return { ...content, exceptions: content.exceptions.filter(({ date }) => !dates.includes(date)) };
}

/** Makes each of `dates` an exception day with `mode`, whether or not it already is one. */
export function setExceptions(content, dates, mode) {
  const exceptions = [
    ...removeExceptions(content, dates).exceptions,
    ...dates.map((date) => ({ date, mode })),
  ];
  if (exceptions.length > MAX_EXCEPTION_COUNT) {
    throw new AppError('exceptionLimit', `exceptionCount=${exceptions.length} is too high`, {
      details: { limit: MAX_EXCEPTION_COUNT },
    });
  }
  return { ...content, exceptions };
}
