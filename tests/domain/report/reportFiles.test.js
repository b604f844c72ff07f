import * as fc from 'fast-check';
import { createSampleReport } from '@dev/samples/createSampleReport';
import { buildReportFileName } from '@domain/report/reportFiles';

function buildFileName(options) {
  return buildReportFileName(createSampleReport(options), 'csv');
}

test.each([
  ['Bât. A/B', 'Bat-A-B_'],
  ['Sacré-Cœur', 'Sacre-Coeur_'],
  ['../..', ''],
  ['', ''],
])('the site "%s" gives the prefix "%s"', (site, expectedPrefix) => {
  expect(buildFileName({ site })).toBe(`${expectedPrefix}AHU-1-panel_2027-03-15_0942.csv`);
});

test('the serial replaces a device name without a Latin letter or digit', () => {
  expect(buildFileName({ site: '', deviceName: '冷却水' })).toBe('1A2B3C4D_2027-03-15_0942.csv');
});

test('any site and device name give a short ASCII name', () => {
  const text = fc.string({ unit: 'binary', maxLength: 200, size: 'max' });
  fc.assert(
    fc.property(text, text, (site, deviceName) => {
      expect(buildFileName({ site, deviceName })).toMatch(/^[A-Za-z0-9][\w-]{0,96}\.csv$/);
    }),
    { seed: 1 },
  );
});
