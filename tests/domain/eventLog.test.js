import {
  createEventRecord,
  EMPTY_EVENT_LOG,
  filterEvents,
  MAX_LOG_BYTES,
  mergeEvents,
} from '@domain/eventLog';

const ACKNOWLEDGED = { ackAt: '2027-03-15T09:00:00Z', ackBy: 'ML' };
const UNACKNOWLEDGED = { ackAt: null, ackBy: null };

/** An inactive, acknowledged event; a higher `eventId` is newer. */
function createEvent(eventId, overrides) {
  return {
    eventId,
    occurredAt: new Date(Date.UTC(2027, 0, 1, 0, eventId)).toISOString(),
    severity: 'warning',
    source: 'Boiler 2',
    message: 'Burner lockout',
    active: false,
    ...ACKNOWLEDGED,
    ...overrides,
  };
}

function createEvents(firstEventId, length, overrides) {
  return Array.from({ length }, (_, index) => createEvent(firstEventId + index, overrides));
}

function receiveEvents(log, events, logId = '00C42A17-1') {
  const records = events.map((event) => createEventRecord(logId, event));
  return mergeEvents(log, { logId, cursor: 'cursor', events: records });
}

const createLog = (events) => receiveEvents(EMPTY_EVENT_LOG, events);
const listEventIds = (events) => events.map(({ eventId }) => eventId);

describe('merging', () => {
  const activeAlarm = createEvent(1, { active: true, ...UNACKNOWLEDGED });

  test('orders events newest first', () => {
    const log = createLog([createEvent(2), createEvent(3), createEvent(1)]);

    expect(listEventIds(log.events)).toEqual([3, 2, 1]);
  });

  test('updates a known event in place', () => {
    const log = receiveEvents(createLog([activeAlarm]), [createEvent(1)]);

    expect(log.events).toMatchObject([{ eventId: 1, active: false, ackBy: 'ML' }]);
  });

  test('never undoes an acknowledgment', () => {
    const log = receiveEvents(createLog([createEvent(1)]), [activeAlarm]);

    expect(log.events).toMatchObject([{ ackBy: 'ML' }]);
  });

  test('treats an event number of a new log as a new, unacknowledged event', () => {
    const log = receiveEvents(createLog([createEvent(1)]), [activeAlarm], 'new');

    expect(filterEvents(log).unacknowledged).toMatchObject([{ logId: 'new', eventId: 1 }]);
  });

  test('lists the events of an old log under "all" only', () => {
    const log = receiveEvents(createLog([activeAlarm]), [], 'new');

    expect(filterEvents(log)).toEqual({
      all: [expect.objectContaining({ eventId: 1 })],
      active: [],
      unacknowledged: [],
    });
  });
});

describe('retention', () => {
  test('keeps 2,000 events without reporting a drop', () => {
    expect(createLog(createEvents(1, 2_000)).hasDroppedEvents).toBe(false);
  });

  test('reports the drop caused by event 2,001', () => {
    expect(createLog(createEvents(1, 2_001)).hasDroppedEvents).toBe(true);
  });

  test('drops the oldest inactive, acknowledged event first', () => {
    const log = createLog([
      createEvent(1, { active: true }),
      createEvent(2, UNACKNOWLEDGED),
      ...createEvents(3, 1_999),
    ]);

    expect(listEventIds(log.events.slice(-3))).toEqual([4, 2, 1]);
  });

  test('drops an inactive, unacknowledged event before an active one', () => {
    const log = createLog([
      createEvent(1, { active: true }),
      ...createEvents(2, 2_000, UNACKNOWLEDGED),
    ]);

    expect(listEventIds(log.events.slice(-2))).toEqual([3, 1]);
  });

  function createLogOfLongestTexts(character) {
    const texts = { source: character.repeat(48), message: character.repeat(200) };
    return createLog(createEvents(1_000_000, 2_000, texts));
  }

  test('keeps 2,000 events of the longest accented text', () => {
    expect(createLogOfLongestTexts('é').events).toHaveLength(2_000);
  });

  test.each(['é', '"', '€', '🔥', '\u0001'])(
    'stays within the byte budget with the longest text made of %j',
    (character) => {
      const storedText = JSON.stringify(createLogOfLongestTexts(character));

      expect(Buffer.byteLength(storedText)).toBeLessThan(MAX_LOG_BYTES);
    },
  );
});
