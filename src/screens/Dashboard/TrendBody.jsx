import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@components/atoms/AppText';
import { Row } from '@components/atoms/Row';
import { TrendChart } from '@components/molecules/TrendChart';
import { fitAxisRange, TREND_MAX_GAP_MS, TREND_WINDOW_MS } from '@domain/widgetReadings';
import { getRange } from '@domain/widgets';
import { useFormatter } from '@i18n/useFormatter';
import { useWidgetText } from './useWidgetText';
import { useStyles } from './WidgetCard.styles';
import { WidgetValue } from './WidgetValue';

const CHART_HEIGHT = 112;
/** Until then, the line is a sliver at the right edge, clear of the note. */
const MIN_LINE_SAMPLE_COUNT = 9;

export function TrendBody({ widget, samples, endTime, status, text, unit, textColor, graphColor }) {
  const { t } = useTranslation('dashboard');
  const { formatTime } = useFormatter();
  const { formatRange } = useWidgetText();
  const styles = useStyles();
  const startTime = endTime - TREND_WINDOW_MS;
  const plottedSamples = samples.filter(({ time, value }) => time >= startTime && value !== null);
  const axisRange = getRange(widget) ?? fitAxisRange(plottedSamples);
  const isEmpty = plottedSamples.length === 0;
  const isStarting = status !== 'stale' && plottedSamples.length < MIN_LINE_SAMPLE_COUNT;

  return (
    <>
      <Row>
        <WidgetValue value={text} unit={unit} color={textColor} style={styles.fill} />
        <AppText variant="caption" color="textSecondary" align="right" style={styles.trendAxis}>
          {axisRange && formatRange(axisRange, unit)}
        </AppText>
      </Row>
      <View style={styles.trendChart}>
        <TrendChart
          label={t('trend.label', { title: widget.title })}
          samples={samples}
          endTime={endTime}
          windowMs={TREND_WINDOW_MS}
          maxGapMs={TREND_MAX_GAP_MS}
          range={axisRange}
          height={CHART_HEIGHT}
          color={graphColor}
        />
        {isEmpty || isStarting ? (
          <View style={styles.trendOverlay}>
            <AppText
              variant="caption"
              color="textSecondary"
              align="center"
              style={styles.trendNote}
            >
              {t(isEmpty ? 'trend.empty' : 'trend.collecting')}
            </AppText>
          </View>
        ) : null}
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
