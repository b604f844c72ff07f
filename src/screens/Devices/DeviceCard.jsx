import { useTranslation } from 'react-i18next';
import { TouchableRipple } from 'react-native-paper';
import { AppIcon } from '@components/atoms/AppIcon';
import { AppText } from '@components/atoms/AppText';
import { Card } from '@components/atoms/Card';
import { IconTile } from '@components/atoms/IconTile';
import { Row } from '@components/atoms/Row';
import { Stack } from '@components/atoms/Stack';
import { getDeviceIcon, TRANSPORT_ICONS } from '@domain/devices';
import { useSessionState } from '@hooks/useDeviceSession';
import { useNow } from '@hooks/useNow';
import { describeElapsedTime } from '@i18n/describeElapsedTime';
import { describeEndpoint } from '@screens/Session/describeEndpoint';
import { SESSION_STATE_STYLES, SessionBadge } from '@screens/Session/SessionBadge';
import { useStyles } from './DevicesScreen.styles';

const CLOCK_INTERVAL_MS = 30_000;

export function DeviceCard({ device, ...touchableProps }) {
  const { t } = useTranslation('devices');
  const styles = useStyles();
  const now = useNow(CLOCK_INTERVAL_MS);
  const { state, elapsedTime } = useSessionState(device.id, (session) => ({
    state: session.state,
    elapsedTime: describeElapsedTime(t, now - (session.lastSeenAt ?? device.lastSeenAt)),
  }));

  return (
    <Card padded={false} stripeColor={SESSION_STATE_STYLES[state].stripeColor}>
      <TouchableRipple role="button" {...touchableProps}>
        <Row gap="md" style={styles.rowContent}>
          <IconTile icon={getDeviceIcon(device)} />
          <Stack fill style={styles.rowText}>
            <Row wrap justify="space-between" style={styles.nameLine}>
              <AppText variant="heading" style={styles.shrinkingText}>
                {device.name}
              </AppText>
              <SessionBadge state={state} />
            </Row>
            <AppText variant="caption" color="textSecondary">
              {`${t(`connection:kinds.${device.kind}`)} · ${device.model}`}
            </AppText>
            <Row gap="xs">
              <AppIcon name={TRANSPORT_ICONS[device.transport]} size={14} />
              <AppText variant="caption" color="textSecondary" style={styles.shrinkingText}>
                {`${describeEndpoint(t, device)} · ${t('seen', { time: elapsedTime })}`}
              </AppText>
            </Row>
          </Stack>
        </Row>
      </TouchableRipple>
    </Card>
  );
}
