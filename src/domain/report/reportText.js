import { createPointText } from '@domain/pointText';

/** Describes the rows of a report in the app language, for the preview and the files alike. */
export function createReportText(t, formatter) {
  const { formatValue, formatValueWithUnit, formatFault } = createPointText(t, formatter);

  /** Empty without a reading. A fault replaces the value, whose raw count is then meaningless. */
  function formatReading({ point, reading }) {
    if (!reading) return '';
    return reading.fault ? formatFault(reading.fault) : formatValue(point, reading.rawValue);
  }

  function formatForcedValue({ point, force }) {
    return formatValueWithUnit(point, force.rawValue);
  }

  function formatForceState({ state }) {
    return t(state === 'confirmed' ? 'report:force.confirmed' : 'report:force.unknown');
  }

  function formatForceEnd({ expiresAt }) {
    if (expiresAt === null) return t('report:force.untilReleased');
    return t('report:force.until', { time: formatter.formatDateTime(expiresAt) });
  }

  function describeForce(force) {
    const parts = [
      formatForceState(force),
      formatForceEnd(force),
      !force.isOwn && t('report:force.foreign'),
    ];
    return parts.filter(Boolean).join(' · ');
  }

  function formatReadingPeriod(period) {
    if (!period) return t('report:readings.none');
    const min = formatter.formatDateTime(period.start);
    const max = formatter.formatDateTime(period.end);
    return min === max ? min : t('report:readings.period', { min, max });
  }

  return {
    formatReading,
    formatForcedValue,
    formatForceState,
    describeForce,
    formatReadingPeriod,
    formatStatus: (status) => t(`points:statuses.${status}`),
    formatKind: (kind) => `${kind} · ${t(`points:kinds.${kind}`)}`,
  };
}
