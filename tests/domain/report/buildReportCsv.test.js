import Papa from 'papaparse';
import {
  createSampleReading,
  createSampleReport,
  createSmallReport,
} from '@dev/samples/createSampleReport';
import { buildReportCsv } from '@domain/report/buildReportCsv';
import { createI18n } from '@i18n/createI18n';

const ANALOG_CHANNEL = 11;

/** The CSV line of one analog point that is marked OK. */
function buildLine({ language = 'en', reading, ...settings }) {
  const report = createSampleReport({
    settings: { [ANALOG_CHANNEL]: { status: 'ok', ...settings } },
    readings: { [ANALOG_CHANNEL]: reading },
  });
  return buildReportCsv(report, createI18n(language)).split('\r\n')[1];
}

function buildCells(options) {
  const [, , label, unit, coefA, coefB, value] = Papa.parse(buildLine(options), { delimiter: ',' })
    .data[0];
  return { label, unit, coefA, coefB, value };
}

test('the file has a byte order mark, one header row and CRLF line ends', () => {
  expect(buildReportCsv(createSmallReport(), createI18n('en'))).toBe(
    '\uFEFFChannel,Kind,Label,Unit,Coefficient a,Coefficient b,Value,Status\r\n' +
      '1,DI,Supply fan running,,,,On,OK\r\n' +
      '7,DO,Supply fan,,,,Off,OK\r\n' +
      '11,AI,Supply water,°C,0.1,-5,45.0,OK\r\n',
  );
});

test.each([
  ['fr', 'Voie;Type;Libellé;Unité;Coefficient a;Coefficient b;Valeur;Statut'],
  ['it', 'Canale;Tipo;Etichetta;Unità;Coefficiente a;Coefficiente b;Valore;Stato'],
])('the header is translated in language %s', (language, expectedHeader) => {
  const [header] = buildReportCsv(createSmallReport(), createI18n(language)).split('\r\n');

  expect(header).toBe(`\uFEFF${expectedHeader}`);
});

test.each([
  ['en', '11,AI,"Départ; été",,0.1,0,22.5,OK'],
  ['fr', '11;AI;"Départ; été";;0,1;0;22,5;OK'],
  ['it', '11;AI;"Départ; été";;0,1;0;22,5;OK'],
])('a semicolon and a decimal survive in language %s', (language, expectedLine) => {
  const reading = createSampleReading(225);

  expect(buildLine({ language, label: 'Départ; été', coefA: 0.1, reading })).toBe(expectedLine);
});

test('quotes and commas in a label survive', () => {
  expect(buildCells({ label: 'Valve 1", north' }).label).toBe('Valve 1", north');
});

test.each(['=1+1', '+24V', '-5', '@SUM(A1)'])('the label %s stays text', (label) => {
  expect(buildCells({ label }).label).toBe(`'${label}`);
});

test('a unit that looks like a formula stays text', () => {
  expect(buildCells({ unit: '=A1' }).unit).toBe("'=A1");
});

test('a negative offset and value stay numbers', () => {
  const reading = createSampleReading(0);

  expect(buildLine({ language: 'fr', coefB: -5.5, reading })).toBe('11;AI;AI 1;;1;-5,5;-5,5;OK');
});

test('a small coefficient has no exponent', () => {
  expect(buildCells({ coefA: 0.000001 }).coefA).toBe('0.000001');
});

test('a point without a reading has an empty value', () => {
  expect(buildCells({}).value).toBe('');
});

test('a device fault replaces the value', () => {
  const reading = createSampleReading(0, { fault: 'openLoop' });

  expect(buildCells({ reading }).value).toBe('Open loop');
});

test('a point without a label has its terminal name', () => {
  expect(buildCells({}).label).toBe('AI 1');
});
