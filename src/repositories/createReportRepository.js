import { createTable } from './createTable';
import { isArrayOfShape } from './recordShapes';

const REPORT_SHAPE = { id: 'string', filePath: 'string', format: 'string' };

/** Relative to the document directory. Deleting a device removes it whole. */
export function getReportDirectory(deviceId) {
  return `reports/${deviceId}`;
}

export function createReportRepository(database) {
  return createTable(database, {
    recordType: 'reports',
    defaultValue: [],
    isValid: (reports) => isArrayOfShape(reports, REPORT_SHAPE),
  });
}
