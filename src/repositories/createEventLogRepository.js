import { createTable } from './createTable';

export function createEventLogRepository(database) {
  return createTable(database, {
    recordType: 'eventLog',
    defaultValue: null,
    isValid: (value) => typeof value === 'object',
  });
}
