import { isString } from '@services/deviceLink/predicates';
import { MAX_EVENTS_PER_PAGE } from '@services/deviceLink/protocol';
import { createRandomHex } from './createRandomHex';
import { fitItems } from './fitItems';
import { assertParams } from './ProtocolError';

const MINUTE_MS = 60_000;

const formatUtcTime = (time = Date.now()) => new Date(time).toISOString();

function generateEvents(eventCount) {
  return Array.from({ length: eventCount }, (_, index) => {
    const occurredAt = formatUtcTime(Date.now() - (eventCount - index) * MINUTE_MS);
    return {
      occurredAt,
      severity: ['info', 'warning', 'alarm'][index % 3],
      source: `Zone ${(index % 40) + 1}`,
      message: 'Room temperature outside its comfort band',
      active: false,
      ackAt: occurredAt,
      ackBy: 'ML',
    };
  });
}

/** A controller's event log: `events`, oldest first, or `eventCount` generated past events. */
export function createEventLog({ serial, eventCount = 0, events = generateEvents(eventCount) }) {
  let logNumber = 0;
  let eventsById;
  /** Every version of every event, in order. A cursor is an index into it. */
  let versions;
  /** Differs after a reset and after a restart of the simulator, which voids earlier cursors. */
  let cursorPrefix;

  const getLogId = () => `${serial}-${logNumber}`;
  const listEvents = () => [...eventsById.values()];

  function storeEvent(event) {
    eventsById.set(event.eventId, event);
    versions.push(event);
    return event;
  }

  function getEvent(eventId) {
    assertParams(eventsById.has(eventId), `Unknown eventId=${eventId}`);
    return eventsById.get(eventId);
  }

  function raiseEvent(properties = {}) {
    return storeEvent({
      occurredAt: formatUtcTime(),
      severity: 'alarm',
      source: 'Pump 2',
      message: 'Motor overload tripped',
      active: true,
      ackAt: null,
      ackBy: null,
      ...properties,
      eventId: eventsById.size + 1,
    });
  }

  function startLog(initialEvents) {
    logNumber += 1;
    eventsById = new Map();
    versions = [];
    cursorPrefix = `${createRandomHex(8)}.`;
    initialEvents.forEach((event) => raiseEvent(event));
  }

  function resetLog() {
    const activeEvents = listEvents().filter((event) => event.active);
    startLog(activeEvents.map(({ severity, source, message }) => ({ severity, source, message })));
  }

  function acknowledgeEvent(eventId, initials) {
    const event = getEvent(eventId);
    return event.ackAt ? event : storeEvent({ ...event, ackAt: formatUtcTime(), ackBy: initials });
  }

  function readEvents({ cursor = '' }, { transport }) {
    assertParams(isString(cursor), 'cursor is not a string');
    const startIndex = cursor.startsWith(cursorPrefix) ? Number(cursor.split('.')[1]) : 0;
    const page = fitItems(versions.slice(startIndex, startIndex + MAX_EVENTS_PER_PAGE), transport);
    const endIndex = startIndex + page.length;
    return {
      logId: getLogId(),
      events: page.filter((version) => eventsById.get(version.eventId) === version),
      nextCursor: `${cursorPrefix}${endIndex}`,
      hasMore: endIndex < versions.length,
    };
  }

  startLog(events);

  return {
    methods: {
      readEvents,
      acknowledgeEvent({ logId, eventId, initials }) {
        assertParams(logId === getLogId(), `Unknown logId=${logId}`);
        assertParams(isString(initials) && initials !== '', 'initials is empty');
        return { event: acknowledgeEvent(eventId, initials) };
      },
    },
    getStatus: () => ({
      activeAlarmCount: listEvents().filter(({ active, severity }) => active && severity !== 'info')
        .length,
    }),
    controls: {
      getLogId,
      listEvents,
      raiseEvent,
      clearEvent: (eventId) => storeEvent({ ...getEvent(eventId), active: false }),
      acknowledgeEvent,
      resetLog,
    },
  };
}
