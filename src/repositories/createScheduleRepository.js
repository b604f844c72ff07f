import { createTable } from './createTable';

export function createScheduleRepository(database) {
  return createTable(database, {
    recordType: 'schedule',
    defaultValue: [],
    isValid: (value) => typeof value === 'object',
  });
}
