import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@components/atoms/AppText';
import { Badge } from '@components/atoms/Badge';
import { Card } from '@components/atoms/Card';
import { Row } from '@components/atoms/Row';
import { GaugeBody } from './GaugeBody';
import { TileBody } from './TileBody';
import { TrendBody } from './TrendBody';
import { useWidgetText } from './useWidgetText';
import { useStyles } from './WidgetCard.styles';

const BODIES = { gauge: GaugeBody, trend: TrendBody };

const MUTED = { textColor: 'textSecondary', graphColor: 'textSecondary' };
const WARNING = { textColor: 'warning', graphColor: 'warning' };

/** By reading status; see getReadingStatus. */
const APPEARANCES = {
  live: { textColor: 'text', graphColor: 'primary' },
  unread: MUTED,
  stale: { ...MUTED, badge: { icon: 'clock-outline', tone: 'neutral' } },
  missing: { ...MUTED, badge: { icon: 'help-circle-outline', tone: 'warning' } },
  belowRange: { ...WARNING, badge: { icon: 'arrow-down', tone: 'warning' } },
  aboveRange: { ...WARNING, badge: { icon: 'arrow-up', tone: 'warning' } },
};

/** One widget with its reading, as `getReading` of useWidgetReadings gives it. */
export const WidgetCard = memo(function WidgetCard({ widget, samples, status, endTime }) {
  const { t } = useTranslation('dashboard');
  const { formatValue } = useWidgetText();
  const styles = useStyles();
  const Body = BODIES[widget.type] ?? TileBody;
  const { badge, ...colorProps } = APPEARANCES[status];
  const value = samples.at(-1)?.value ?? null;
  const text = formatValue(widget.variable, value);
  const unit = widget.variable.type === 'analog' ? widget.variable.unit : '';
  const statusText = status === 'live' ? '' : t(`statuses.${status}`);
  const spokenValue = value === null ? '' : `${text} ${unit}`.trim();

  return (
    <Card
      accessible
      role="group"
      aria-label={[widget.title, spokenValue, statusText].filter(Boolean).join(', ')}
      gap="xs"
      style={styles.card}
    >
      <AppText variant="caption" color="textSecondary">
        {widget.title}
      </AppText>
      <Body {...{ widget, samples, status, endTime, value, text, unit }} {...colorProps} />
      {badge ? (
        <Row justify={widget.type === 'gauge' ? 'center' : 'flex-start'}>
          <Badge label={statusText} {...badge} />
        </Row>
      ) : null}
    </Card>
  );
});
