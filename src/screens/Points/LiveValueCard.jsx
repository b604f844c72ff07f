import { useTranslation } from 'react-i18next';
import { AppText } from '@components/atoms/AppText';
import { Badge } from '@components/atoms/Badge';
import { Card } from '@components/atoms/Card';
import { IconTile } from '@components/atoms/IconTile';
import { Row } from '@components/atoms/Row';
import { TrendChart } from '@components/molecules/TrendChart';
import { isAnalog } from '@domain/points';
import { scaleRawValue } from '@domain/scaling';
import { getValueRange, widenRange } from '@domain/trend';
import { useSessionState } from '@hooks/useDeviceSession';
import { POINT_TREND_WINDOW_MS, useRawSamples } from '@hooks/useLivePoints';
import { useNow } from '@hooks/useNow';
import { usePointText } from '@hooks/usePoints';
import { useStyles } from './PointDetailScreen.styles';
import { PointValue } from './PointValue';

const MAX_SAMPLE_GAP_MS = 5000;
const DIGITAL_RANGE = { min: 0, max: 1 };
// Without a minimum height of the axis, one count of noise would look like a large swing.
const MIN_AXIS_RAW_COUNTS = 20;

function FreshnessBadge({ deviceId, reading }) {
  const { t } = useTranslation('points');
  const isConnected = useSessionState(deviceId, ({ state }) => state === 'connected');
  if (reading?.isStale) return <Badge icon="clock-alert-outline" label={t('common:stale')} />;
  return reading && isConnected ? <Badge tone="success" icon="pulse" label={t('live')} /> : null;
}

function PointTrend({ deviceId, point, isStale, hasFault }) {
  const { t } = useTranslation('points');
  const { formatRange } = usePointText();
  const now = useNow(1000);
  const rawSamples = useRawSamples(deviceId, point.channel);
  const endTime = Math.max(now, rawSamples.at(-1)?.time ?? 0);
  const samples = rawSamples
    .filter(({ time }) => endTime - time <= POINT_TREND_WINDOW_MS)
    .map(({ time, value }) => ({
      time,
      value: value === null ? null : scaleRawValue(point, value),
    }));
  const valueRange = isAnalog(point) && getValueRange(samples);
  const axisRange = valueRange
    ? widenRange(valueRange, Math.abs(point.coefA) * MIN_AXIS_RAW_COUNTS)
    : DIGITAL_RANGE;
  if (hasFault && !valueRange) return null;

  return (
    <>
      <TrendChart
        label={t('lastMinute')}
        samples={samples}
        endTime={endTime}
        windowMs={POINT_TREND_WINDOW_MS}
        maxGapMs={MAX_SAMPLE_GAP_MS}
        range={axisRange}
        height={isAnalog(point) ? 64 : 32}
        color={isStale ? 'textSecondary' : 'primary'}
      />
      <Row wrap justify="space-between">
        <AppText variant="caption" color="textSecondary">
          {t('lastMinute')}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {valueRange?.max > valueRange?.min ? formatRange(point, valueRange) : null}
        </AppText>
      </Row>
    </>
  );
}

export function LiveValueCard({ deviceId, point, reading }) {
  const { t } = useTranslation('points');
  const styles = useStyles();
  const { formatRaw } = usePointText();
  const isOn = reading?.isStale === false && reading.rawValue !== 0;

  return (
    <Card gap="xs">
      <Row justify="space-between">
        <AppText variant="caption" color="textSecondary" style={styles.shrinkingText}>
          {reading ? formatRaw(point, reading.rawValue) : t('noReading')}
        </AppText>
        <FreshnessBadge deviceId={deviceId} reading={reading} />
      </Row>
      <Row justify="space-between">
        <PointValue
          point={point}
          reading={reading}
          variant="display"
          faultVariant="metric"
          style={styles.shrinkingText}
        />
        {isAnalog(point) ? null : (
          <IconTile round icon="power" tone={isOn ? 'success' : 'neutral'} />
        )}
      </Row>
      {reading?.fault ? (
        <AppText color="textSecondary">
          {t([`faultAdvice.${reading.fault}`, 'faultAdvice.other'])}
        </AppText>
      ) : null}
      <PointTrend
        deviceId={deviceId}
        point={point}
        isStale={reading?.isStale}
        hasFault={Boolean(reading?.fault)}
      />
    </Card>
  );
}
