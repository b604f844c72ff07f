import { useTranslation } from 'react-i18next';
import { AppText } from '@components/atoms/AppText';
import { ValueText } from '@components/molecules/ValueText';
import { isAnalog } from '@domain/points';
import { usePointText } from '@hooks/usePoints';

const NO_VALUE = '—';
// A longer value takes a smaller variant, so that it never breaks across lines on a narrow phone.
const MAX_FULL_SIZE_LENGTH = 7;
const COMPACT_VARIANTS = { display: 'metric', value: 'label', heading: 'label' };

/** The scaled value, greyed when stale. A device fault takes the place of the number. */
export function PointValue({ point, reading, variant, faultVariant, ...textProps }) {
  const { t } = useTranslation('points');
  const { formatValue, formatFault } = usePointText();

  if (!reading) {
    return (
      <ValueText
        variant={variant}
        color="textSecondary"
        value={NO_VALUE}
        aria-label={t('noReading')}
        {...textProps}
      />
    );
  }
  if (reading.fault) {
    return (
      <AppText
        variant={faultVariant}
        color={reading.isStale ? 'textSecondary' : 'error'}
        {...textProps}
      >
        {formatFault(reading.fault)}
      </AppText>
    );
  }
  const value = formatValue(point, reading.rawValue);
  return (
    <ValueText
      variant={value.length > MAX_FULL_SIZE_LENGTH ? COMPACT_VARIANTS[variant] : variant}
      color={reading.isStale ? 'textSecondary' : 'text'}
      value={value}
      unit={isAnalog(point) ? point.unit : undefined}
      {...textProps}
    />
  );
}
