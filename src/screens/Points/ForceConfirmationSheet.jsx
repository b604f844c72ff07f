import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@components/atoms/AppText';
import { Button } from '@components/atoms/Button';
import { Card } from '@components/atoms/Card';
import { Row } from '@components/atoms/Row';
import { SegmentedToggle } from '@components/atoms/SegmentedToggle';
import { Stack } from '@components/atoms/Stack';
import { Banner } from '@components/molecules/Banner';
import { SectionHeader } from '@components/molecules/SectionHeader';
import { ValueText } from '@components/molecules/ValueText';
import { Sheet } from '@components/organisms/Sheet';
import { FORCE_DURATIONS_SECONDS } from '@domain/forces';
import { getPointName, getTerminalName, isAnalog } from '@domain/points';
import { usePointText } from '@hooks/usePoints';
import { useStyles } from './PointDetailScreen.styles';

export function ForceConfirmationSheet({
  device,
  point,
  reading,
  force,
  rawValue,
  canForce,
  onConfirm,
  onCancel,
}) {
  const { t } = useTranslation('forcing');
  const styles = useStyles();
  const { formatValue, formatValueWithUnit, formatRaw } = usePointText();
  const [durationSeconds, setDurationSeconds] = useState(FORCE_DURATIONS_SECONDS[0]);
  const hasCurrentValue = reading?.isStale === false && !reading.fault;
  const change = [
    hasCurrentValue && formatValue(point, reading.rawValue),
    formatValue(point, rawValue),
  ]
    .filter(Boolean)
    .join(' → ');

  return (
    <Sheet
      icon="hand-back-right"
      tone="warning"
      title={t('confirm.title', {
        name: getPointName(point),
        value: formatValueWithUnit(point, rawValue),
      })}
      onDismiss={onCancel}
      footer={
        <>
          <Button fill variant="outlined" label={t('common:cancel')} onPress={onCancel} />
          <Button
            fill
            variant="force"
            icon="hand-back-right"
            label={t('force')}
            disabled={!canForce}
            onPress={() => onConfirm(durationSeconds)}
          />
        </>
      }
    >
      {canForce ? null : (
        <Banner tone="error" icon="link-variant-off" message={t('explanation.disconnected')} />
      )}
      {force?.isOwn === false ? (
        <Banner
          tone="warning"
          icon="account-alert-outline"
          message={t('confirm.replacesForeign')}
        />
      ) : null}
      <AppText color="textSecondary">{t('confirm.warning')}</AppText>
      <Card style={styles.summary}>
        <Row wrap justify="space-between">
          <Stack style={styles.shrinkingText}>
            <AppText variant="heading">{`${getTerminalName(point)} · ${device.name}`}</AppText>
            <AppText variant="caption" color="textSecondary">
              {t('confirm.serial', { serial: device.serial })}
            </AppText>
            <AppText variant="caption" color="textSecondary">
              {formatRaw(point, rawValue)}
            </AppText>
          </Stack>
          <ValueText value={change} unit={isAnalog(point) ? point.unit : undefined} />
        </Row>
      </Card>
      <Stack gap="sm">
        <SectionHeader title={t('confirm.duration')} />
        <SegmentedToggle
          label={t('confirm.duration')}
          options={FORCE_DURATIONS_SECONDS.map((value) => ({
            value,
            label: t(`durations.${value ?? 'never'}`),
          }))}
          value={durationSeconds}
          onChange={setDurationSeconds}
        />
      </Stack>
    </Sheet>
  );
}
