const DECIMAL_PATTERN = /^[+-]?(\d+\.?\d*|\.\d+)$/;
const DASH_PATTERN = /[\u2010-\u2015\u2212]/g;
const SPACE_AFTER_SIGN_PATTERN = /^([+-])\s+/;
const THOUSANDS_SPACE_PATTERN = /(\d)\s(?=\d{3}(\D|$))/g;

/** Reads a number typed with a decimal point or comma. Returns a finite number or null. */
export function parseDecimal(text) {
  const normalizedText = text
    .trim()
    .replace(DASH_PATTERN, '-')
    .replace(SPACE_AFTER_SIGN_PATTERN, '$1')
    .replace(THOUSANDS_SPACE_PATTERN, '$1')
    .replace(',', '.');
  if (!DECIMAL_PATTERN.test(normalizedText)) return null;
  const value = Number(normalizedText);
  if (!Number.isFinite(value)) return null;
  return value === 0 ? 0 : value;
}

/**
 * True for "2,000" or "2.500", which parseDecimal reads as decimals although the last zero
 * suggests a thousands separator.
 */
export function hasAmbiguousSeparator(text) {
  return /^[^\d.,]*[1-9]\d{0,2}[.,]\d\d0\s*$/.test(text);
}

/** Removes floating-point residue: 45.300000000000004 becomes 45.3. */
export function roundResidue(value) {
  return Number(value.toPrecision(12));
}

export function countFractionDigits(value) {
  const [mantissa, exponent] = roundResidue(value).toExponential().split('e');
  return Math.max(0, (mantissa.split('.')[1]?.length ?? 0) - Number(exponent));
}
