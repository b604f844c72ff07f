// A stored log is `{ logId, cursor, events, hasDroppedEvents }`, with `events` newest first. An
// event has the protocol's properties with times as timestamps, its own `logId` and `byteCount`.

const MAX_EVENT_COUNT = 2_000;
/**
 * Android cannot read back a stored value over 2 MB. 2,000 events of the longest text fit in this
 * budget at up to 2 bytes per character; with wider characters, fewer events are kept.
 */
export const MAX_LOG_BYTES = 1_500_000;
/** The serialized size of an event without its texts, rounded up. */
const EVENT_OVERHEAD_BYTES = 180;

export const EMPTY_EVENT_LOG = { logId: null, cursor: null, events: [], hasDroppedEvents: false };

const textEncoder = new TextEncoder();

export function getRemoteId({ logId, eventId }) {
  return `${logId}:${eventId}`;
}

/** Converts an event of the protocol to its stored form. */
export function createEventRecord(logId, event) {
  const { eventId, occurredAt, severity, source, message, active, ackAt, ackBy } = event;
  const serializedTexts = JSON.stringify([logId, source, message, ackBy]);
  return {
    logId,
    eventId,
    occurredAt: Date.parse(occurredAt),
    severity,
    source,
    message,
    active,
    ackAt: ackAt === null ? null : Date.parse(ackAt),
    ackBy,
    byteCount: EVENT_OVERHEAD_BYTES + textEncoder.encode(serializedTexts).length,
  };
}

// After a log reset, the controller neither clears nor acknowledges the events of the old log.

export function isActive(event, currentLogId) {
  return event.logId === currentLogId && event.active;
}

export function isUnacknowledged(event, currentLogId) {
  return event.logId === currentLogId && event.ackAt === null;
}

/** The events of `log` by filter name. */
export function filterEvents({ events, logId }) {
  return {
    all: events,
    active: events.filter((event) => isActive(event, logId)),
    unacknowledged: events.filter((event) => isUnacknowledged(event, logId)),
  };
}

function compareNewestFirst(first, second) {
  return second.occurredAt - first.occurredAt || second.eventId - first.eventId;
}

/** The lowest priority is dropped first: inactive and acknowledged, then inactive, then active. */
function getRetentionPriority(event, currentLogId) {
  return 2 * Number(isActive(event, currentLogId)) + Number(isUnacknowledged(event, currentLogId));
}

/** Drops from `events`, oldest first within each priority, until both limits are met. */
function limitEvents(events, currentLogId) {
  const droppedEvents = new Set();
  let byteCount = events.reduce((sum, event) => sum + event.byteCount, 0);
  const dropOrder = events
    .map((event) => ({ event, priority: getRetentionPriority(event, currentLogId) }))
    .sort(
      (first, second) =>
        first.priority - second.priority || compareNewestFirst(second.event, first.event),
    );

  for (const { event } of dropOrder) {
    if (events.length - droppedEvents.size <= MAX_EVENT_COUNT && byteCount <= MAX_LOG_BYTES) break;
    droppedEvents.add(event);
    byteCount -= event.byteCount;
  }
  return events.filter((event) => !droppedEvents.has(event));
}

function copyAcknowledgment(event, { ackAt, ackBy }) {
  return { ...event, ackAt, ackBy };
}

/** Adds or updates the `events` that were read up to `cursor`. Returns `log` if nothing changed. */
export function mergeEvents(log, { logId, cursor, events }) {
  if (events.length === 0 && logId === log.logId && cursor === log.cursor) return log;

  const eventsByRemoteId = new Map(log.events.map((event) => [getRemoteId(event), event]));
  for (const event of events) {
    const remoteId = getRemoteId(event);
    const storedEvent = eventsByRemoteId.get(remoteId);
    // An acknowledgment is final, so a version without it was read before it was made.
    const isOutdated = storedEvent && storedEvent.ackAt !== null && event.ackAt === null;
    eventsByRemoteId.set(remoteId, isOutdated ? copyAcknowledgment(event, storedEvent) : event);
  }

  const keptEvents = limitEvents([...eventsByRemoteId.values()].sort(compareNewestFirst), logId);
  const hasDroppedEvents = log.hasDroppedEvents || keptEvents.length < eventsByRemoteId.size;
  return { logId, cursor, events: keptEvents, hasDroppedEvents };
}

export function applyAcknowledgment(log, acknowledgedEvent) {
  const remoteId = getRemoteId(acknowledgedEvent);
  const events = log.events.map((event) =>
    getRemoteId(event) === remoteId ? copyAcknowledgment(event, acknowledgedEvent) : event,
  );
  return { ...log, events };
}
