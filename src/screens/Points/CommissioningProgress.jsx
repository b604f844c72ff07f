import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@components/atoms/AppText';
import { Row } from '@components/atoms/Row';
import { Stack } from '@components/atoms/Stack';
import { useStyles } from './PointListScreen.styles';

export function CommissioningProgress({ counts: { ok, fault, untested, inUse } }) {
  const { t } = useTranslation('points');
  const styles = useStyles();
  const summary = t('progress.validated', { count: ok, total: inUse });
  const remainder = [
    fault > 0 && t('progress.faults', { count: fault }),
    untested > 0 && t('progress.untested', { count: untested }),
  ];

  return (
    <Stack gap="sm">
      <Row wrap justify="space-between" style={styles.progressText}>
        <AppText variant="button" color="onHeader" maxFontSizeMultiplier={1.3}>
          {summary}
        </AppText>
        <AppText variant="caption" color="onHeaderSecondary" maxFontSizeMultiplier={1.3}>
          {remainder.filter(Boolean).join(' · ')}
        </AppText>
      </Row>
      <View
        role="progressbar"
        aria-label={summary}
        aria-valuemin={0}
        aria-valuemax={inUse}
        aria-valuenow={ok}
        style={styles.progressTrack}
      >
        <View style={[styles.progressOk, { flexGrow: ok }]} />
        <View style={[styles.progressFault, { flexGrow: fault }]} />
        <View style={{ flexGrow: untested }} />
      </View>
    </Stack>
  );
}
