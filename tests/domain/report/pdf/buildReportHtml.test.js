import {
  createLargeReport,
  createSampleForce,
  createSampleReading,
  createSampleReport,
  createSmallReport,
  SAMPLE_REPORT_TIME,
} from '@dev/samples/createSampleReport';
import { buildReportHtml } from '@domain/report/pdf/buildReportHtml';
import { createI18n } from '@i18n/createI18n';

const i18n = createI18n('en');

/** The text of the document's body, with one space between elements. */
function buildText(report) {
  const [, body] = buildReportHtml(report, i18n).split('<body>');
  return body.replace(/<[^>]*>/g, ' ').replace(/\s+/g, ' ');
}

test.each([
  'Site Riverside Library',
  'Device AHU 1 panel',
  'Model IO-16',
  'Serial number 1A2B3C4D',
  'Firmware 1.4.2',
  'Date 15 Mar 2027, 09:42',
  'Technician JM',
  '16 Points in total 3 OK 0 Fault 13 Untested 0 Not used',
  'Points listed All except untested points',
  '11 AI 1 Supply water 0.1 −5 45.0 °C OK',
  'Notes Sensor replaced.',
  'Customer Name, date and signature',
])('the document states "%s"', (expectedText) => {
  expect(buildText(createSmallReport({ notes: 'Sensor replaced.' }))).toContain(expectedText);
});

test.each([
  [{}, 'On Forced · until released'],
  [{ state: 'unknown' }, 'On Possibly forced · until released'],
  [{ isOwn: false }, 'On Forced · until released · set by another phone'],
  [{ expiresAt: SAMPLE_REPORT_TIME + 900_000 }, 'On Forced · until 15 Mar 2027, 09:57'],
])('the force %j is listed as "%s"', (overrides, expectedText) => {
  const report = createSmallReport({ forces: [createSampleForce(8, overrides)] });

  expect(buildText(report)).toContain(`8 DO 2 DO 2 ${expectedText} Device faults`);
});

test('the value of a forced output is marked in its table', () => {
  const report = createSmallReport({ forces: [createSampleForce(7, { rawValue: 0 })] });

  expect(buildText(report)).toContain('7 DO 1 Supply fan Off Forced OK');
});

test('the device fault of an untested point is listed', () => {
  const readings = { 12: createSampleReading(0, { fault: 'openLoop' }) };

  expect(buildText(createSmallReport({ readings }))).toContain('12 AI 2 AI 2 Open loop Untested');
});

test('a report of a disconnected module does not claim that no output is forced', () => {
  expect(buildText(createSmallReport({ isLive: false }))).toContain(
    'Outputs still forced None known when the module was last connected.',
  );
});

test('readings from different times are dated as a period', () => {
  const readings = {
    1: createSampleReading(0, { readAt: SAMPLE_REPORT_TIME - 3_600_000 }),
    7: createSampleReading(0),
  };

  expect(buildText(createSmallReport({ readings }))).toContain(
    'From 15 Mar 2027, 08:42 to 15 Mar 2027, 09:42',
  );
});

test('a coefficient of 12 digits stays on one line', () => {
  const report = createSampleReport({ settings: { 11: { status: 'ok', coefA: -1 / 30 } } });

  expect(buildText(report)).toContain(' −0.0333333333333 ');
});

test('no text from the user becomes markup', () => {
  expect(buildReportHtml(createLargeReport('<i>'), i18n)).not.toContain('<i>');
});

test('every table has a header, also where it continues on a new page', () => {
  const html = buildReportHtml(createLargeReport('W'), i18n);

  expect(html).toContain('(continued)</h2><table><thead>');
  expect(html).not.toMatch(/<table>(?!<thead>)/);
});

test('each of 64 points has exactly one row across the pages', () => {
  const text = buildText(createLargeReport('W', { forcedRows: [], faultRows: [] }));

  const channels = text.match(/\d+(?= [DA][IO] \d)/g).map(Number);
  expect(channels).toEqual(Array.from({ length: 64 }, (_, index) => index + 1));
});
