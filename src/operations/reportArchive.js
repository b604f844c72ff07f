import { AppError } from '@domain/AppError';
import { buildReportCsv } from '@domain/report/buildReportCsv';
import { buildReportHtml } from '@domain/report/pdf/buildReportHtml';
import { buildReportFileName, EXPORT_FORMATS } from '@domain/report/reportFiles';
import { getReportDirectory } from '@repositories/createReportRepository';

/** One directory per report, because two exports within a minute have the same file name. */
function getFileDirectory(deviceId, reportId) {
  return `${getReportDirectory(deviceId)}/${reportId}`;
}

/** Awaits the `promise` of a phone service, and gives its failure the `code` that the UI shows. */
function rejectWithCode(code, path, promise) {
  return promise.catch((cause) => {
    throw new AppError(code, `Report operation failed with code=${code} path=${path}`, { cause });
  });
}

async function writeReportFile({ services, i18n }, report, { format, filePath }) {
  const { files, printToPdf } = services;
  if (format === 'csv') {
    const csv = buildReportCsv(report, i18n);
    await rejectWithCode('fileWriteFailed', filePath, files.writeText(filePath, csv));
  } else {
    const html = buildReportHtml(report, i18n);
    const uri = await rejectWithCode('printFailed', filePath, printToPdf(html));
    await rejectWithCode('fileWriteFailed', filePath, files.importFile(uri, filePath));
  }
}

/** Writes `report` as a file in `format` and resolves to its record. A failure leaves no file. */
export async function saveReport(runtime, report, format) {
  const { services, repositories } = runtime;
  const { device, site, initials, notes, createdAt } = report;
  const id = services.createUuid();
  const directory = getFileDirectory(device.id, id);
  const filePath = `${directory}/${buildReportFileName(report, format)}`;
  const record = { id, site, initials, notes, createdAt, format, filePath };

  try {
    await writeReportFile(runtime, report, record);
    await repositories.reports.addReport(device.id, record);
  } catch (error) {
    // A failed clean-up must not hide the first error.
    await Promise.allSettled([services.files.deleteDirectory(directory)]);
    throw error;
  }
  return record;
}

export async function shareReport({ services, i18n }, { filePath: path, format }) {
  if (!(await services.files.hasFile(path))) {
    throw new AppError('fileMissing', `No report file at path=${path}`);
  }
  const { mimeType } = EXPORT_FORMATS[format];
  const title = i18n.t('report:title');
  await rejectWithCode('shareFailed', path, services.shareFile({ path, mimeType, title }));
}

/** The record goes last, so that an interrupted deletion can be repeated. */
export async function deleteReport({ services, repositories }, deviceId, reportId) {
  await services.files.deleteDirectory(getFileDirectory(deviceId, reportId));
  await repositories.reports.removeReport(deviceId, reportId);
}
