import { useTranslation } from 'react-i18next';
import { ListRow } from '@components/molecules/ListRow';
import { countWifiBars, hasOuterSpace } from '@domain/wifi';
import { useFormatter } from '@i18n/useFormatter';

/** A scanned network, or the chosen one, which has no `rssi`. */
export function NetworkRow({ network: { ssid, security, rssi }, ...rowProps }) {
  const { t } = useTranslation('wifi');
  const { formatNumber } = useFormatter();
  const hasSignal = rssi !== undefined;
  const details = [
    t(`security.${security}`),
    hasSignal && t('common:signalStrength', { value: formatNumber(rssi, 0) }),
    hasOuterSpace(ssid) && t('outerSpace'),
  ];
  const lockSuffix = security === 'open' ? '' : '-lock';
  return (
    <ListRow
      icon={hasSignal ? `wifi-strength-${countWifiBars(rssi)}${lockSuffix}` : 'wifi'}
      title={ssid}
      description={details.filter(Boolean).join(' · ')}
      {...rowProps}
    />
  );
}
