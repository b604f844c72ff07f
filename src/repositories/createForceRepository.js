import { createTable } from './createTable';
import { isArrayOfShape } from './recordShapes';

const FORCE_SHAPE = {
  channel: 'number',
  rawValue: 'number',
  isOwn: 'boolean',
  earlierForces: 'object',
};

export function createForceRepository(database) {
  return createTable(database, {
    recordType: 'forces',
    defaultValue: [],
    isValid: (records) => isArrayOfShape(records, FORCE_SHAPE),
  });
}
