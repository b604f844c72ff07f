import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { AppText } from '@components/atoms/AppText';
import { Badge } from '@components/atoms/Badge';
import { Row } from '@components/atoms/Row';
import { Stack } from '@components/atoms/Stack';
import { StatusStripe } from '@components/atoms/StatusStripe';
import { isForceOverridden } from '@domain/forces';
import { getTerminalName } from '@domain/points';
import { useForce, useReading } from '@hooks/useLivePoints';
import { usePointText } from '@hooks/usePoints';
import { ForceBadge } from './ForceBadge';
import { useStyles } from './PointListScreen.styles';
import { PointValue } from './PointValue';

const STATUS_BADGES = {
  untested: { tone: 'neutral', icon: 'circle-outline' },
  ok: { tone: 'success', icon: 'check' },
  fault: { tone: 'error', icon: 'alert' },
  notUsed: { tone: 'neutral', icon: 'minus' },
};
const STATUS_STRIPE_COLORS = { ok: 'success', fault: 'error' };

/** Subscribes to its own channel, so that a refresh renders only the rows that changed. */
export const PointRow = memo(function PointRow({ deviceId, point, onOpen }) {
  const { t } = useTranslation('points');
  const styles = useStyles();
  const { formatSignal } = usePointText();
  const reading = useReading(deviceId, point.channel);
  const force = useForce(deviceId, point.channel);
  const stripeColor = force ? 'force' : STATUS_STRIPE_COLORS[point.status];

  return (
    <TouchableRipple role="button" onPress={() => onOpen(point.channel)}>
      <Row gap="md" style={styles.row}>
        <View style={styles.terminal}>
          <AppText variant="label" color="primary">
            {getTerminalName(point)}
          </AppText>
        </View>
        <Stack fill gap="xs">
          <AppText variant="bodyStrong" color={point.label ? 'text' : 'textSecondary'}>
            {point.label || formatSignal(point)}
          </AppText>
          <Row wrap gap="xs">
            <Badge label={t(`statuses.${point.status}`)} {...STATUS_BADGES[point.status]} />
            {force ? <ForceBadge force={force} /> : null}
            {isForceOverridden(force, reading) ? (
              <Badge tone="error" icon="alert" label={t('forcing:overriddenBadge')} />
            ) : null}
          </Row>
        </Stack>
        <Stack style={styles.value}>
          <PointValue
            point={point}
            reading={reading}
            variant="value"
            faultVariant="label"
            align="right"
          />
          {reading?.isStale ? (
            <AppText variant="badge" color="textSecondary" align="right">
              {t('common:stale')}
            </AppText>
          ) : null}
        </Stack>
        {stripeColor ? <StatusStripe color={stripeColor} /> : null}
      </Row>
    </TouchableRipple>
  );
});
