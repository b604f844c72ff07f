import { useTranslation } from 'react-i18next';
import { AppText } from '@components/atoms/AppText';
import { ValueText } from '@components/molecules/ValueText';
import { isAnalog } from '@domain/points';
import { usePointText } from '@hooks/usePoints';

const NO_VALUE = '—';

/** The scaled value, greyed when stale. A device fault takes the place of the number. */
export function PointValue({ point, reading, variant, faultVariant, ...textProps }) {
  const { t } = useTranslation('points');
  const { formatValue, formatFault } = usePointText();

  if (!reading)
    return (
      <ValueText
        variant={variant}
        color="textSecondary"
        value={NO_VALUE}
        aria-label={t('noReading')}
        {...textProps}
      />
    );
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
  return (
    <ValueText
      variant={variant}
      color={reading.isStale ? 'textSecondary' : 'text'}
      value={formatValue(point, reading.rawValue)}
      unit={isAnalog(point) ? point.unit : undefined}
      {...textProps}
    />
  );
}
