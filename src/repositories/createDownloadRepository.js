import { createTable } from './createTable';

export function createDownloadRepository(database) {
  return createTable(database, {
    recordType: 'downloads',
    defaultValue: [],
    isValid: (value) => typeof value === 'object',
  });
}
