import { matchArray } from '@services/deviceLink/predicates';
import { isException, isSlot } from '@services/deviceLink/resultShapes';
import { assertParams, assertRange, ProtocolError } from './ProtocolError';

const MAX_SLOTS_PER_DAY = 8;
const MAX_EXCEPTION_COUNT = 64;

/** Sorts a copy and drops unknown properties, so that equal content serializes equally. */
function normalizeContent({ slots = [], exceptions = [] }) {
  return {
    slots: slots
      .map(({ weekday, start, end }) => ({ weekday, start, end }))
      .sort(
        (first, second) =>
          first.weekday - second.weekday || first.start.localeCompare(second.start),
      ),
    exceptions: exceptions
      .map(({ date, mode }) => ({ date, mode }))
      .sort((first, second) => first.date.localeCompare(second.date)),
  };
}

function validateContent({ slots, exceptions }) {
  slots.forEach(({ weekday, start, end }, index) => {
    const previous = slots[index - 1];
    const slotCount = slots.filter((slot) => slot.weekday === weekday).length;
    assertParams(start < end, `end=${end} is not after start=${start}`);
    assertParams(previous?.weekday !== weekday || previous.end <= start, `start=${start} overlaps`);
    assertRange('slotCount', slotCount, 1, MAX_SLOTS_PER_DAY);
  });
  exceptions.forEach(({ date }, index) => {
    assertParams(exceptions[index - 1]?.date !== date, `date=${date} is repeated`);
  });
  assertRange('exceptionCount', exceptions.length, 0, MAX_EXCEPTION_COUNT);
}

/** A controller's schedule channels, numbered from 1, from `[{ name, slots, exceptions }]`. */
export function createSchedules({ schedules = [{ name: 'Heating' }] }) {
  // Seeded from the clock, so that a restarted simulator does not repeat a revision.
  let lastRevision = Date.now();
  const channels = new Map();

  function storeChannel(channel, name, content) {
    lastRevision += 1;
    channels.set(channel, { channel, name, revision: lastRevision, ...normalizeContent(content) });
  }

  function getSchedule(channel) {
    assertParams(channels.has(channel), `Unknown channel=${channel}`);
    return channels.get(channel);
  }

  function writeSchedule({ channel, expectedRevision, slots, exceptions }) {
    const stored = getSchedule(channel);
    assertParams(Number.isInteger(expectedRevision), 'expectedRevision is not an integer');
    assertParams(matchArray(isSlot)(slots), 'slots is malformed');
    assertParams(matchArray(isException)(exceptions), 'exceptions is malformed');
    const content = normalizeContent({ slots, exceptions });
    validateContent(content);

    if (JSON.stringify(content) !== JSON.stringify(normalizeContent(stored))) {
      if (expectedRevision !== stored.revision) {
        throw new ProtocolError('revisionConflict', `channel=${channel} has another revision`);
      }
      storeChannel(channel, stored.name, content);
    }
    return { revision: getSchedule(channel).revision };
  }

  schedules.forEach(({ name, ...content }, index) => storeChannel(index + 1, name, content));

  return {
    methods: { readSchedule: () => ({ channels: [...channels.values()] }), writeSchedule },
    controls: {
      getSchedule,
      removeSchedule: (channel) => channels.delete(channel),
      setSchedule(channel, content) {
        const stored = getSchedule(channel);
        storeChannel(channel, stored.name, { ...stored, ...content });
      },
    },
  };
}
