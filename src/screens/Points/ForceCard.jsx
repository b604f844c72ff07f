import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@components/atoms/AppText';
import { Button } from '@components/atoms/Button';
import { Card } from '@components/atoms/Card';
import { Row } from '@components/atoms/Row';
import { Banner } from '@components/molecules/Banner';
import { getRemainingMinutes, isForceOverridden } from '@domain/forces';
import { isAnalog } from '@domain/points';
import { useAsyncAction } from '@hooks/useAsyncAction';
import { useDeviceSession, useSessionState } from '@hooks/useDeviceSession';
import { useDialogs } from '@hooks/useDialogs';
import { useNow } from '@hooks/useNow';
import { usePointText } from '@hooks/usePoints';
import { AnalogForceForm } from './AnalogForceForm';
import { FORCE_CLOCK_INTERVAL_MS, ForceBadge } from './ForceBadge';
import { ForceConfirmationSheet } from './ForceConfirmationSheet';
import { useStyles } from './PointDetailScreen.styles';
import { useOutputRelease } from './useOutputRelease';

const DIGITAL_FORCES = [
  { rawValue: 0, labelKey: 'forceOff' },
  { rawValue: 1, labelKey: 'forceOn' },
];

function ForceExplanation({ force, isConnected }) {
  const { t } = useTranslation('forcing');
  const now = useNow(FORCE_CLOCK_INTERVAL_MS);

  function getText() {
    if (!force) return t(isConnected ? 'explanation.automatic' : 'explanation.disconnected');
    if (force.state !== 'confirmed') return t(`explanation.${force.state}`);
    if (force.expiresAt === null) return t('explanation.untimed');
    return t('explanation.timed', { minutes: getRemainingMinutes(force, now) });
  }

  return (
    <AppText variant="caption" color="textSecondary">
      {getText()}
    </AppText>
  );
}

export function ForceCard({ device, point, reading, force, pointForm, onSheetClose }) {
  const { t } = useTranslation('forcing');
  const styles = useStyles();
  const { formatValueWithUnit } = usePointText();
  const { reportFailure } = useDialogs();
  const session = useDeviceSession(device.id);
  const isConnected = useSessionState(device.id, ({ state }) => state === 'connected');
  const [requestedRawValue, setRequestedRawValue] = useState(null);
  const [releaseOutput, isReleasing] = useAsyncAction(useOutputRelease(device.id, point));
  const canForce = isConnected && force?.state !== 'pending';

  function closeSheet() {
    setRequestedRawValue(null);
    onSheetClose();
  }

  const [sendForce] = useAsyncAction(async (durationSeconds) => {
    closeSheet();
    await reportFailure(
      t('forceFailed'),
      session.forceOutput(point.channel, requestedRawValue, durationSeconds),
    );
  });

  const digitalButtons = DIGITAL_FORCES.filter(({ rawValue }) => rawValue !== force?.rawValue).map(
    ({ rawValue, labelKey }) => (
      <Button
        key={rawValue}
        fill
        variant="outlined"
        label={t(labelKey)}
        disabled={!canForce}
        onPress={() => setRequestedRawValue(rawValue)}
      />
    ),
  );

  return (
    <Card gap="md" style={force && styles.forcedCard}>
      <Row wrap justify="space-between">
        <AppText role="heading" variant="heading">
          {t('title')}
        </AppText>
        {force ? (
          <ForceBadge force={force} valueText={formatValueWithUnit(point, force.rawValue)} />
        ) : null}
      </Row>
      <ForceExplanation force={force} isConnected={isConnected} />
      {isForceOverridden(force, reading) ? (
        <Banner
          tone="error"
          icon="alert"
          message={t('overridden', { value: formatValueWithUnit(point, force.rawValue) })}
        />
      ) : null}
      {isAnalog(point) ? (
        <AnalogForceForm
          point={point}
          pointForm={pointForm}
          canForce={canForce}
          onSubmit={setRequestedRawValue}
        />
      ) : null}
      {!isAnalog(point) || force ? (
        <Row gap="md" align="stretch">
          {isAnalog(point) ? null : digitalButtons}
          {force ? (
            <Button
              fill
              icon="backup-restore"
              label={t('release')}
              loading={isReleasing}
              onPress={() => releaseOutput(force)}
            />
          ) : null}
        </Row>
      ) : null}
      {requestedRawValue === null ? null : (
        <ForceConfirmationSheet
          device={device}
          point={point}
          reading={reading}
          force={force}
          rawValue={requestedRawValue}
          canForce={canForce}
          onConfirm={sendForce}
          onCancel={closeSheet}
        />
      )}
    </Card>
  );
}
