import { createTable } from './createTable';
import { isArrayOfShape, isPlainObject } from './recordShapes';

const READING_SHAPE = { rawValue: 'number', readAt: 'number' };

/** The last reading of each channel, apart from the points so that polling never rewrites edits. */
export function createReadingRepository(database) {
  return createTable(database, {
    recordType: 'readings',
    defaultValue: {},
    isValid: (readings) =>
      isPlainObject(readings) && isArrayOfShape(Object.values(readings), READING_SHAPE),
  });
}
