import { replaceImpossibleTime } from './dates';
import { DeviceLinkError } from './DeviceLinkError';
import { MAX_EVENTS_PER_PAGE, MAX_REFS_PER_REQUEST } from './protocol';

/** Ends a listing whose cursors never repeat and never reach null. */
const MAX_VARIABLE_PAGE_COUNT = 1_000;

function assertResponse(condition, message) {
  if (!condition) throw new DeviceLinkError('invalidResponse', message);
}

/** Keeps an event with an impossible time: refusing its page would block every later event. */
function normalizeEventTimes(event) {
  return {
    ...event,
    occurredAt: replaceImpossibleTime(event.occurredAt),
    ackAt: event.ackAt === null ? null : replaceImpossibleTime(event.ackAt),
  };
}

/** The methods of a controller, on top of `callMethod(method, params)`. */
export function createControllerMethods(callMethod) {
  async function listVariables() {
    const variables = [];
    const seenCursors = new Set();
    let cursor;
    while (cursor !== null) {
      assertResponse(
        !seenCursors.has(cursor) && seenCursors.size < MAX_VARIABLE_PAGE_COUNT,
        `listVariables has not ended after pageCount=${seenCursors.size}`,
      );
      seenCursors.add(cursor);
      const page = await callMethod('listVariables', { cursor });
      variables.push(...page.variables);
      cursor = page.nextCursor;
    }
    return variables;
  }

  async function readVariables(refs) {
    const uniqueRefs = [...new Set(refs)];
    const entries = [];
    for (let index = 0; index < uniqueRefs.length; index += MAX_REFS_PER_REQUEST) {
      const batch = uniqueRefs.slice(index, index + MAX_REFS_PER_REQUEST);
      const { values } = await callMethod('readVariables', { refs: batch });
      for (const ref of batch) {
        assertResponse(Object.hasOwn(values, ref), `The values lack ref=${ref}`);
        entries.push([ref, values[ref]]);
      }
    }
    return Object.fromEntries(entries);
  }

  function writeSchedule({ channel, expectedRevision, slots, exceptions }) {
    return callMethod('writeSchedule', {
      channel,
      expectedRevision,
      slots: slots.map(({ weekday, start, end }) => ({ weekday, start, end })),
      exceptions: exceptions.map(({ date, mode }) => ({ date, mode })),
    });
  }

  async function readEvents(cursor) {
    const page = await callMethod('readEvents', { cursor: cursor ?? undefined });
    const eventCount = page.events.length;
    assertResponse(eventCount <= MAX_EVENTS_PER_PAGE, `A page has eventCount=${eventCount}`);
    assertResponse(!page.hasMore || page.nextCursor !== cursor, 'nextCursor did not advance');
    return { ...page, events: page.events.map(normalizeEventTimes) };
  }

  /** `remoteId` is `<logId>:<eventId>`; a logId can itself contain a colon. */
  async function ack(remoteId, initials) {
    const separatorIndex = remoteId.lastIndexOf(':');
    const logId = remoteId.slice(0, separatorIndex);
    const eventId = Number(remoteId.slice(separatorIndex + 1));
    const { event } = await callMethod('acknowledgeEvent', { logId, eventId, initials });
    assertResponse(
      event.eventId === eventId && event.ackAt !== null,
      `The result does not acknowledge eventId=${eventId}`,
    );
    return normalizeEventTimes(event);
  }

  return {
    listVariables,
    readVariables,
    readSchedule: async () => (await callMethod('readSchedule')).channels,
    writeSchedule,
    readEvents,
    ack,
    listWifiNetworks: async () => (await callMethod('listWifiNetworks')).networks,
    setWifi: ({ ssid, password = '', addressing }) =>
      callMethod('setWifi', { ssid, password, addressing }),
    getWifiStatus: () => callMethod('getWifiStatus'),
  };
}
