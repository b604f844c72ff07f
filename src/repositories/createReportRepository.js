import { EXPORT_FORMATS } from '@domain/report/reportFiles';
import { createTable } from './createTable';
import { isArrayOfShape } from './recordShapes';

const REPORT_SHAPE = {
  id: 'string',
  site: 'string',
  initials: 'string',
  notes: 'string',
  createdAt: 'number',
  format: 'string',
  filePath: 'string',
};

/** Relative to the document directory. Deleting a device removes it whole. */
export function getReportDirectory(deviceId) {
  return `reports/${deviceId}`;
}

/** The exported reports of each device, newest first. */
export function createReportRepository(database) {
  const table = createTable(database, {
    recordType: 'reports',
    defaultValue: [],
    isValid: (records) =>
      isArrayOfShape(records, REPORT_SHAPE) &&
      records.every(({ format }) => format in EXPORT_FORMATS),
  });

  return {
    ...table,
    addReport: (deviceId, record) =>
      table.updateRecord(deviceId, (records) => [record, ...records]),
    removeReport: (deviceId, reportId) =>
      table.updateRecord(deviceId, (records) => records.filter(({ id }) => id !== reportId)),
  };
}
