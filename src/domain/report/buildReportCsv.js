import Papa from 'papaparse';
import { getPointName, isAnalog } from '@domain/points';
import { createFormatter } from '@i18n/createFormatter';
import { LANGUAGES } from '@i18n/languages';
import { createReportText } from './reportText';

const COLUMNS = ['channel', 'kind', 'label', 'unit', 'coefA', 'coefB', 'value', 'status'];
const BYTE_ORDER_MARK = '\uFEFF';
const NEWLINE = '\r\n';
const FORMULA_PATTERN = /^\s*[=+\-@]/;

/** Papa's `escapeFormulae` cannot be limited to columns, and would turn the offset "-5" into text. */
function escapeFormula(text) {
  return FORMULA_PATTERN.test(text) ? `'${text}` : text;
}

/** The rows of `report` as CSV text in `language`, with the separators of its spreadsheets. */
export function buildReportCsv(report, { t, language }) {
  const formatter = createFormatter(language);
  const formatNumber = formatter.formatPlainNumber;
  const { formatReading, formatStatus } = createReportText(t, { ...formatter, formatNumber });

  function listCells(row) {
    const { point } = row;
    const scalingCells = isAnalog(point)
      ? [escapeFormula(point.unit), formatNumber(point.coefA), formatNumber(point.coefB)]
      : ['', '', ''];
    return [
      String(point.channel),
      point.kind,
      escapeFormula(getPointName(point)),
      ...scalingCells,
      formatReading(row),
      formatStatus(point.status),
    ];
  }

  const header = COLUMNS.map((column) => t(`report:columns.${column}`));
  const table = Papa.unparse([header, ...report.rows.map(listCells)], {
    delimiter: LANGUAGES[language].decimalSeparator === ',' ? ';' : ',',
    newline: NEWLINE,
    // Some spreadsheets split a comma-separated file at semicolons too.
    quotes: (cell) => cell.includes(';'),
  });
  return BYTE_ORDER_MARK + table + NEWLINE;
}
