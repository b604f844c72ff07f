import { createTable } from './createTable';
import { hasShape, isArrayOfShape } from './recordShapes';

const FORCE_SHAPE = { channel: 'number', rawValue: 'number', isOwn: 'boolean' };

function isForceRecord(record) {
  return (
    hasShape(record, FORCE_SHAPE) &&
    (record.expiresAt === null || typeof record.expiresAt === 'number') &&
    isArrayOfShape(record.earlierForces, { rawValue: 'number' })
  );
}

export function createForceRepository(database) {
  return createTable(database, {
    recordType: 'forces',
    defaultValue: [],
    isValid: (records) => Array.isArray(records) && records.every(isForceRecord),
  });
}
