import { format } from 'date-fns/format';
import { LANGUAGES } from './languages';

const MINUS_SIGN = '−';
const MAX_SIGNIFICANT_DIGITS = 12;

/** Writes `value` without exponent, floating-point residue or negative zero. */
function toPlainDecimal(value, fractionDigits) {
  const cleanValue = Number(value.toPrecision(MAX_SIGNIFICANT_DIGITS));
  let text = cleanValue.toFixed(fractionDigits ?? 0);
  if (fractionDigits === undefined) {
    for (let digits = 1; Number(text) !== cleanValue && digits <= 20; digits += 1) {
      text = cleanValue.toFixed(digits);
    }
  }
  return Number(text) === 0 ? text.replace('-', '') : text;
}

/** Number and date formats of `language`. A date is a Date, a timestamp or an ISO string. */
export function createFormatter(language) {
  const { dateLocale, decimalSeparator } = LANGUAGES[language];

  /** With an ASCII hyphen as the sign, as spreadsheets require. */
  function formatPlainNumber(value, fractionDigits) {
    return toPlainDecimal(value, fractionDigits).replace('.', decimalSeparator);
  }

  /** Without `fractionDigits`, uses as many digits as `value` needs. */
  function formatNumber(value, fractionDigits) {
    return formatPlainNumber(value, fractionDigits).replace('-', MINUS_SIGN);
  }

  function formatDate(date, pattern = 'PP') {
    return format(new Date(date), pattern, { locale: dateLocale });
  }

  return {
    formatNumber,
    formatPlainNumber,
    formatDate,
    formatTime: (date) => formatDate(date, 'p'),
    formatDateTime: (date) => formatDate(date, 'PP, p'),
  };
}
