import { useTranslation } from 'react-i18next';
import { isSameDay } from 'date-fns/isSameDay';
import { AppIcon } from '@components/atoms/AppIcon';
import { AppText } from '@components/atoms/AppText';
import { Badge } from '@components/atoms/Badge';
import { Button } from '@components/atoms/Button';
import { Card } from '@components/atoms/Card';
import { Row } from '@components/atoms/Row';
import { Stack } from '@components/atoms/Stack';
import { isActive, isUnacknowledged } from '@domain/eventLog';
import { useFormatter } from '@i18n/useFormatter';

const SEVERITY_STYLES = {
  alarm: { tone: 'error', icon: 'bell-ring' },
  warning: { tone: 'warning', icon: 'alert' },
  info: { tone: 'primary', icon: 'information' },
};

function Acknowledgment({ event: { occurredAt, ackAt, ackBy } }) {
  const { t } = useTranslation('events');
  const { formatDate, formatTime } = useFormatter();
  const values = { date: formatDate(ackAt), time: formatTime(ackAt) };
  const timeText = t(isSameDay(occurredAt, ackAt) ? 'acknowledgedAt' : 'acknowledgedOn', values);
  return (
    <Row gap="xs" align="flex-start">
      <AppIcon name="check-all" size={18} />
      <Stack fill>
        <AppText variant="caption" color="textSecondary">
          {ackBy ? t('acknowledgedBy', { timeText, initials: ackBy }) : timeText}
        </AppText>
      </Stack>
    </Row>
  );
}

export function EventCard({ event, currentLogId, isPending, canAcknowledge, onAcknowledge }) {
  const { t } = useTranslation('events');
  const { formatTime } = useFormatter();
  const { tone, icon } = SEVERITY_STYLES[event.severity];
  const severity = t(`severities.${event.severity}`);
  const isEventActive = isActive(event, currentLogId);
  const isInCurrentLog = event.logId === currentLogId;

  return (
    <Card gap="sm" stripeColor={isInCurrentLog ? tone : 'border'}>
      <Row>
        <Row fill wrap gap="xs">
          <Badge
            tone={tone}
            icon={icon}
            label={isEventActive ? t('activeSeverity', { severity }) : severity}
          />
          {isInCurrentLog ? null : <Badge icon="history" label={t('previousLog')} />}
        </Row>
        <AppText variant="caption" color="textSecondary">
          {formatTime(event.occurredAt)}
        </AppText>
      </Row>
      <Stack>
        <AppText variant="heading">{event.message}</AppText>
        <AppText variant="caption" color="textSecondary">
          {event.source}
        </AppText>
      </Stack>
      {event.ackAt === null ? null : <Acknowledgment event={event} />}
      {isUnacknowledged(event, currentLogId) ? (
        <Button
          variant="outlined"
          icon="check"
          label={t('acknowledge')}
          accessibilityHint={event.message}
          loading={isPending}
          disabled={!canAcknowledge}
          onPress={onAcknowledge}
        />
      ) : null}
    </Card>
  );
}
