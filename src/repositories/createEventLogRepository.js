import { applyAcknowledgment, EMPTY_EVENT_LOG, mergeEvents } from '@domain/eventLog';
import { createTable } from './createTable';
import { hasShape, isArrayOfShape } from './recordShapes';

const SEVERITIES = ['info', 'warning', 'alarm'];
const LOG_SHAPE = { logId: 'string', hasDroppedEvents: 'boolean' };
const EVENT_SHAPE = {
  logId: 'string',
  eventId: 'number',
  occurredAt: 'number',
  source: 'string',
  message: 'string',
  active: 'boolean',
  byteCount: 'number',
};

function isEventLog(log) {
  return (
    hasShape(log, LOG_SHAPE) &&
    isArrayOfShape(log.events, EVENT_SHAPE) &&
    log.events.every(
      ({ severity, ackAt }) =>
        SEVERITIES.includes(severity) && (ackAt === null || typeof ackAt === 'number'),
    )
  );
}

/** A controller's events with their cursor, as described in domain/eventLog.js. */
export function createEventLogRepository(database) {
  const table = createTable(database, {
    recordType: 'eventLog',
    defaultValue: EMPTY_EVENT_LOG,
    isValid: isEventLog,
  });

  /** Ignores a `batch` whose `startCursor` another sync has already moved past. */
  function saveBatch(deviceId, batch) {
    return table.updateCache(deviceId, (log) =>
      log.cursor === batch.startCursor ? mergeEvents(log, batch) : log,
    );
  }

  return {
    ...table,
    saveBatch,
    saveAcknowledgment: (deviceId, event) =>
      table.updateCache(deviceId, (log) => applyAcknowledgment(log, event)),
  };
}
