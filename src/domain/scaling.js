import { countFractionDigits, roundResidue } from './numbers';

const ELECTRICAL_UNITS = { '0-10V': 'V', '4-20mA': 'mA' };
const RAW_COUNTS_PER_ELECTRICAL_UNIT = 100;
const MIN_FRACTION_DIGIT_LIMIT = 2;

export function scaleRawValue({ coefA, coefB }, rawValue) {
  return roundResidue(roundResidue(coefA * rawValue) + coefB);
}

/** Returns the raw value nearest to the scaled `value`, or null outside the point's raw range. */
export function convertToRawValue({ coefA, coefB, rawMin, rawMax }, value) {
  const rawValue = Math.round(roundResidue((value - coefB) / coefA));
  if (!(rawValue >= rawMin && rawValue <= rawMax)) return null;
  return rawValue === 0 ? 0 : rawValue;
}

/** The scaled values at the two ends of the raw range, lowest first. */
export function getScaledRange(point) {
  const ends = [scaleRawValue(point, point.rawMin), scaleRawValue(point, point.rawMax)];
  return { min: Math.min(...ends), max: Math.max(...ends) };
}

/** The digits that the coefficients produce, limited to those that tell two raw counts apart. */
export function getFractionDigits({ coefA, coefB }) {
  const exactDigits = Math.max(countFractionDigits(coefA), countFractionDigits(coefB));
  const resolutionDigits = Math.ceil(roundResidue(-Math.log10(Math.abs(coefA) / 2)));
  return Math.min(exactDigits, Math.max(MIN_FRACTION_DIGIT_LIMIT, resolutionDigits));
}

/** The coefficients that map `rawMin` to `valueAtMin` and `rawMax` to `valueAtMax`. */
export function calculateCoefficients({ rawMin, rawMax }, valueAtMin, valueAtMax) {
  const coefA = roundResidue(roundResidue(valueAtMax - valueAtMin) / (rawMax - rawMin));
  return { coefA, coefB: roundResidue(valueAtMin - roundResidue(coefA * rawMin)) };
}

/** What a multimeter shows on the terminal, as `{ value, unit }`; null for a digital signal. */
export function getElectricalValue({ signal }, rawValue) {
  const unit = ELECTRICAL_UNITS[signal];
  return unit ? { value: rawValue / RAW_COUNTS_PER_ELECTRICAL_UNIT, unit } : null;
}
