import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { AppIcon } from '@components/atoms/AppIcon';
import { AppText } from '@components/atoms/AppText';
import { Badge } from '@components/atoms/Badge';
import { Stack } from '@components/atoms/Stack';
import { ListRow } from '@components/molecules/ListRow';
import { getDeviceIcon } from '@domain/devices';
import { useFormatter } from '@i18n/useFormatter';

function countSignalBars(rssi) {
  if (rssi >= -65) return 3;
  return rssi >= -80 ? 2 : 1;
}

export function ScanRow({ resultStore, bleId, savedSerials, onSelect }) {
  const { t } = useTranslation('devices');
  const { formatNumber } = useFormatter();
  const result = useStore(resultStore, ({ devices }) =>
    devices.find((device) => device.bleId === bleId),
  );
  if (!result) return null;

  const { model, kind, serial, rssi, supportStatus, reason } = result;

  if (supportStatus === 'unsupported') {
    return (
      <ListRow
        icon="help"
        tone="neutral"
        title={t(`scan.newer.${kind}`)}
        description={`${serial} · ${t(`scan.reasons.${reason}`)}`}
      />
    );
  }
  return (
    <ListRow
      icon={getDeviceIcon(result)}
      title={model}
      badge={
        savedSerials.has(serial) ? (
          <Badge tone="primary" icon="check" label={t('scan.saved')} />
        ) : null
      }
      description={`${t(`connection:kinds.${kind}`)} · ${serial}`}
      onPress={() => onSelect(result)}
      right={
        rssi === null ? null : (
          <Stack align="center">
            <AppIcon name={`signal-cellular-${countSignalBars(rssi)}`} color="primary" />
            <AppText variant="caption" color="textSecondary">
              {t('common:signalStrength', { value: formatNumber(rssi, 0) })}
            </AppText>
          </Stack>
        )
      }
    />
  );
}
