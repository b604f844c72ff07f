import { useTranslation } from 'react-i18next';
import { AppIcon } from '@components/atoms/AppIcon';
import { AppText } from '@components/atoms/AppText';
import { Row } from '@components/atoms/Row';
import { SegmentedToggle } from '@components/atoms/SegmentedToggle';
import { Stack } from '@components/atoms/Stack';
import { POINT_STATUSES } from '@domain/points';
import { useStyles } from './PointDetailScreen.styles';
import { useStatusSetter } from './useStatusSetter';

export function StatusToggle({ deviceId, point, okBlocker }) {
  const { t } = useTranslation('points');
  const styles = useStyles();
  const setStatus = useStatusSetter(deviceId, point.channel);
  const blockerText = okBlocker && t(`okBlockers.${okBlocker}`);
  const options = POINT_STATUSES.map((status) => ({
    value: status,
    label: t(`statuses.${status}`),
    ...(status === 'ok' && okBlocker && { disabled: true, hint: blockerText }),
  }));

  return (
    <Stack gap="sm">
      <SegmentedToggle
        label={t('status')}
        options={options}
        value={point.status}
        onChange={setStatus}
      />
      {okBlocker ? (
        <Row align="flex-start" style={styles.hint}>
          <AppIcon name="information-outline" size={18} />
          <AppText variant="caption" color="textSecondary" style={styles.shrinkingText}>
            {blockerText}
          </AppText>
        </Row>
      ) : null}
    </Stack>
  );
}
