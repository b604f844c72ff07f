import { isAnalog } from './points';
import { getElectricalValue, getFractionDigits, scaleRawValue } from './scaling';

/** Describes points in the app language, for screens and reports alike. */
export function createPointText(t, { formatNumber }) {
  /** On or Off, or the scaled number without its unit. */
  function formatValue(point, rawValue) {
    if (!isAnalog(point)) return t(rawValue === 0 ? 'common:off' : 'common:on');
    return formatNumber(scaleRawValue(point, rawValue), getFractionDigits(point));
  }

  function appendUnit(point, text) {
    return isAnalog(point) && point.unit ? `${text}\u00A0${point.unit}` : text;
  }

  function formatValueWithUnit(point, rawValue) {
    return appendUnit(point, formatValue(point, rawValue));
  }

  function formatRange(point, { min, max }) {
    const digits = getFractionDigits(point);
    return appendUnit(
      point,
      t('common:range', { min: formatNumber(min, digits), max: formatNumber(max, digits) }),
    );
  }

  function formatElectrical(point, rawValue, fractionDigits) {
    const electrical = getElectricalValue(point, rawValue);
    return (
      electrical && `${formatNumber(electrical.value, fractionDigits)}\u00A0${electrical.unit}`
    );
  }

  /** For example "Raw 500 · 5.00 V". */
  function formatRaw(point, rawValue) {
    const parts = [
      t('points:raw', { value: formatNumber(rawValue) }),
      formatElectrical(point, rawValue, 2),
    ];
    return parts.filter(Boolean).join(' · ');
  }

  /** For example "0.1 × 500 − 5 = 45.0 °C". */
  function formatFormula(point, rawValue) {
    const product = `${formatNumber(point.coefA)} × ${formatNumber(rawValue)}`;
    const offset = `${point.coefB < 0 ? '−' : '+'} ${formatNumber(Math.abs(point.coefB))}`;
    return `${product} ${offset} = ${formatValueWithUnit(point, rawValue)}`;
  }

  function formatFault(fault) {
    return t([`points:faults.${fault}`, 'points:faults.other']);
  }

  function formatSignal({ signal }) {
    return t(`points:signals.${signal}`, { defaultValue: signal });
  }

  return {
    formatValue,
    formatValueWithUnit,
    formatRange,
    formatElectrical,
    formatRaw,
    formatFormula,
    formatFault,
    formatSignal,
  };
}
