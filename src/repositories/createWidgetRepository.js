import { createTable } from './createTable';

export function createWidgetRepository(database) {
  return createTable(database, {
    recordType: 'widgets',
    defaultValue: [],
    isValid: (value) => typeof value === 'object',
  });
}
