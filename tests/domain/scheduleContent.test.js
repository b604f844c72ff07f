import * as fc from 'fast-check';
import {
  addSlots,
  copyDay,
  filterByWeekday,
  setExceptions,
  splitAtMidnight,
  suggestSlot,
} from '@domain/scheduleContent';
import { formatMinutes, MINUTES_PER_DAY, parseTime } from '@domain/scheduleTime';

const PROPERTY_OPTIONS = { seed: 20270315, numRuns: 300 };
const EMPTY_CONTENT = { slots: [], exceptions: [] };
const MINUTES_PER_WEEK = 7 * MINUTES_PER_DAY;

const createSlot = (weekday, start, end) => ({ weekday, start, end });
const createContent = (...slots) => ({ slots, exceptions: [] });
const matchError = (code, properties) => expect.objectContaining({ code, ...properties });

const weekdayArbitrary = fc.integer({ min: 1, max: 7 });
const slotArbitrary = fc
  .tuple(
    fc.integer({ min: 1, max: 2 }),
    fc.uniqueArray(fc.integer({ min: 0, max: 48 }), { minLength: 2, maxLength: 2 }),
  )
  .map(([weekday, halfHours]) =>
    createSlot(weekday, ...halfHours.map((halfHour) => formatMinutes(halfHour * 30)).sort()),
  );

/** The minutes of the week that `slot` covers, from Monday 00:00. */
function listWeekMinutes({ weekday, start, end }) {
  const firstMinute = (weekday - 1) * MINUTES_PER_DAY + parseTime(start);
  const length = parseTime(end) - parseTime(start);
  return Array.from({ length }, (_, index) => firstMinute + index);
}

function getRefusalCode(content, slot) {
  try {
    addSlots(content, [slot]);
    return null;
  } catch (error) {
    return error.code;
  }
}

describe('addSlots', () => {
  test('refuses a slot exactly when it shares a minute with another', () => {
    const property = fc.property(slotArbitrary, slotArbitrary, (first, second) => {
      const firstMinutes = new Set(listWeekMinutes(first));
      const sharesMinute = listWeekMinutes(second).some((minute) => firstMinutes.has(minute));
      expect(getRefusalCode(createContent(first), second)).toBe(
        sharesMinute ? 'slotOverlap' : null,
      );
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  test('accepts the first eight slots of a day and refuses the rest, in any order', () => {
    const hoursArbitrary = fc.uniqueArray(fc.integer({ min: 0, max: 23 }), { minLength: 9 });
    const property = fc.property(weekdayArbitrary, hoursArbitrary, (weekday, hours) => {
      const slots = hours.map((hour) =>
        createSlot(weekday, formatMinutes(hour * 60), formatMinutes(hour * 60 + 60)),
      );
      const fullContent = addSlots(EMPTY_CONTENT, slots.slice(0, 8));
      expect(getRefusalCode(fullContent, slots[8])).toBe('slotLimit');
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  test('names the other slot of an overlap', () => {
    const otherSlot = createSlot(1, '08:00', '12:00');

    expect(() => addSlots(createContent(otherSlot), [createSlot(1, '11:00', '14:00')])).toThrow(
      matchError('slotOverlap', { details: otherSlot }),
    );
  });

  test('accepts adjacent slots up to 24:00', () => {
    const slots = [createSlot(1, '00:00', '12:00'), createSlot(1, '12:00', '24:00')];

    expect(addSlots(EMPTY_CONTENT, slots).slots).toEqual(slots);
  });

  test('refuses a slot that ends at its start', () => {
    expect(getRefusalCode(EMPTY_CONTENT, createSlot(1, '08:00', '08:00'))).toBe('emptySlot');
  });
});

describe('splitAtMidnight', () => {
  test('covers exactly the picked minutes', () => {
    const minuteArbitrary = fc.integer({ min: 0, max: MINUTES_PER_DAY - 1 });
    const lengthArbitrary = fc.integer({ min: 1, max: MINUTES_PER_DAY - 1 });
    const property = fc.property(
      weekdayArbitrary,
      minuteArbitrary,
      lengthArbitrary,
      (weekday, startMinute, length) => {
        const end = formatMinutes((startMinute + length) % MINUTES_PER_DAY);
        const slots = splitAtMidnight(createSlot(weekday, formatMinutes(startMinute), end));
        const expectedMinutes = Array.from(
          { length },
          (_, index) => ((weekday - 1) * MINUTES_PER_DAY + startMinute + index) % MINUTES_PER_WEEK,
        );
        expect(addSlots(EMPTY_CONTENT, slots).slots.flatMap(listWeekMinutes)).toEqual(
          expectedMinutes,
        );
      },
    );
    fc.assert(property, PROPERTY_OPTIONS);
  });

  test('continues Sunday night on Monday', () => {
    expect(splitAtMidnight(createSlot(7, '22:00', '06:00'))).toEqual([
      createSlot(7, '22:00', '24:00'),
      createSlot(1, '00:00', '06:00'),
    ]);
  });

  test('reads an end of 00:00 as 24:00', () => {
    expect(splitAtMidnight(createSlot(3, '18:00', '00:00'))).toEqual([
      createSlot(3, '18:00', '24:00'),
    ]);
  });
});

test('suggestSlot never ends after 24:00', () => {
  const content = createContent(createSlot(1, '20:00', '23:30'));

  expect(suggestSlot(content, 1)).toEqual(createSlot(1, '23:30', '24:00'));
});

describe('copyDay', () => {
  const content = createContent(
    createSlot(1, '08:00', '12:00'),
    createSlot(2, '09:00', '18:00'),
    createSlot(3, '05:00', '06:00'),
  );

  test('replaces the slots of a target day', () => {
    expect(filterByWeekday(copyDay(content, 1, [2]).slots, 2)).toEqual([
      createSlot(2, '08:00', '12:00'),
    ]);
  });

  test('keeps the slots of the other days', () => {
    expect(filterByWeekday(copyDay(content, 1, [2]).slots, 3)).toEqual([content.slots[2]]);
  });
});

describe('setExceptions', () => {
  const dates = Array.from({ length: 64 }, (_, index) => `${2027 + index}-12-25`);
  const fullContent = setExceptions(EMPTY_CONTENT, dates, 'off');

  test('refuses a 65th exception day', () => {
    expect(() => setExceptions(fullContent, ['2027-01-01'], 'off')).toThrow(
      matchError('exceptionLimit'),
    );
  });

  test('changes the mode of a listed date, even in a full list', () => {
    const { exceptions } = setExceptions(fullContent, [dates[0]], 'on');

    expect(exceptions.filter(({ date }) => date === dates[0])).toEqual([
      { date: dates[0], mode: 'on' },
    ]);
  });
});
