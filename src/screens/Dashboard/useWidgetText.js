import { useTranslation } from 'react-i18next';
import { getDisplayDigits } from '@domain/widgetReadings';
import { useFormatter } from '@i18n/useFormatter';

const NO_VALUE = '—';

export function useWidgetText() {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();

  /** `value` of `variable` without its unit; a dash when `value` is null. */
  function formatValue(variable, value) {
    if (value === null) return NO_VALUE;
    if (variable.type === 'binary') return t(value === 0 ? 'off' : 'on');
    return formatNumber(value, variable.type === 'alarmCount' ? 0 : getDisplayDigits(value));
  }

  function formatRange({ min, max }, unit) {
    const text = t('range', { min: formatNumber(min), max: formatNumber(max) });
    return unit ? `${text}\u00A0${unit}` : text;
  }

  return { formatValue, formatRange };
}
