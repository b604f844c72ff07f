import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@components/atoms/AppText';
import { Row } from '@components/atoms/Row';
import { TrendChart } from '@components/molecules/TrendChart';
import { getValueRange } from '@domain/trend';
import { TREND_MAX_GAP_MS, TREND_WINDOW_MS } from '@domain/widgetReadings';
import { getRange } from '@domain/widgets';
import { useFormatter } from '@i18n/useFormatter';
import { useWidgetText } from './useWidgetText';
import { useStyles } from './WidgetCard.styles';
import { WidgetValue } from './WidgetValue';

const CHART_HEIGHT = 112;
const MIN_LINE_SAMPLE_COUNT = 3;

export function TrendBody({ widget, samples, endTime, status, text, unit, textColor, graphColor }) {
  const { t } = useTranslation('dashboard');
  const { formatTime } = useFormatter();
  const { formatValue, formatRange } = useWidgetText();
  const styles = useStyles();
  const { variable } = widget;
  const startTime = endTime - TREND_WINDOW_MS;
  const plottedSamples = samples.filter(({ time, value }) => time >= startTime && value !== null);
  const fixedRange = getRange(widget);
  const hasLine = plottedSamples.length >= MIN_LINE_SAMPLE_COUNT;
  const isCollecting = status !== 'unread' && status !== 'stale' && status !== 'missing';

  function describeAxis() {
    if (fixedRange) return formatRange(fixedRange, variable.unit);
    if (!hasLine) return null;
    const formatLimit = (limit) => formatValue(variable, limit);
    return formatRange(getValueRange(plottedSamples), variable.unit, formatLimit);
  }

  return (
    <>
      <Row>
        <WidgetValue value={text} unit={unit} color={textColor} style={styles.fill} />
        <AppText variant="caption" color="textSecondary" align="right" style={styles.trendAxis}>
          {describeAxis()}
        </AppText>
      </Row>
      <View style={styles.trendChart}>
        <TrendChart
          label={t('trend.label', { title: widget.title })}
          samples={samples}
          endTime={endTime}
          windowMs={TREND_WINDOW_MS}
          maxGapMs={TREND_MAX_GAP_MS}
          range={fixedRange}
          height={CHART_HEIGHT}
          color={graphColor}
        />
        {hasLine ? null : (
          <View style={styles.trendOverlay}>
            <AppText
              variant="caption"
              color="textSecondary"
              align="center"
              style={styles.trendNote}
            >
              {t(isCollecting ? 'trend.collecting' : 'trend.empty')}
            </AppText>
          </View>
        )}
      </View>
      <Row justify="space-between">
        {[startTime, endTime].map((time) => (
          <AppText key={time} variant="caption" color="textSecondary">
            {formatTime(time)}
          </AppText>
        ))}
      </Row>
    </>
  );
}
