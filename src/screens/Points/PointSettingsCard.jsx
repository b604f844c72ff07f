import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@components/atoms/AppText';
import { Button } from '@components/atoms/Button';
import { Card } from '@components/atoms/Card';
import { Row } from '@components/atoms/Row';
import { Banner } from '@components/molecules/Banner';
import { FormField } from '@components/molecules/FormField';
import { isAnalog } from '@domain/points';
import { usePointText } from '@hooks/usePoints';
import { describeError } from '@i18n/describeError';
import { useStyles } from './PointDetailScreen.styles';
import { SensorRangeSheet } from './SensorRangeSheet';

/** Previews the typed coefficients on the current reading, before they are saved. */
function ScalingFormula({ draftPoint, reading }) {
  const styles = useStyles();
  const { formatFormula } = usePointText();
  if (!draftPoint || !reading || reading.fault) return null;
  return (
    <View style={styles.formula}>
      <AppText
        variant="bodyStrong"
        color={reading.isStale ? 'textSecondary' : 'primary'}
        align="center"
      >
        {formatFormula(draftPoint, reading.rawValue)}
      </AppText>
    </View>
  );
}

export function PointSettingsCard({
  point,
  reading,
  pointForm: { form, draftPoint, saveError, saveValues, applyCoefficients },
}) {
  const { t } = useTranslation('points');
  const styles = useStyles();
  const [isRangeSheetOpen, setIsRangeSheetOpen] = useState(false);
  const fieldProps = {
    form,
    returnKeyType: 'done',
    onBlur: () => saveValues(),
    style: styles.field,
  };

  function handleApply(coefficients) {
    setIsRangeSheetOpen(false);
    applyCoefficients(coefficients);
  }

  return (
    <Card gap="md">
      <AppText role="heading" variant="heading">
        {t(isAnalog(point) ? 'settings.analogTitle' : 'fields.label')}
      </AppText>
      {saveError ? (
        <Banner
          tone="error"
          icon="alert-circle-outline"
          message={describeError(t, saveError)}
          actions={[{ label: t('common:retry'), onPress: () => saveValues() }]}
        />
      ) : null}
      <Row gap="md" align="flex-start">
        <FormField
          {...fieldProps}
          name="label"
          label={t('fields.label')}
          style={styles.wideField}
        />
        {isAnalog(point) ? (
          <FormField {...fieldProps} name="unit" type="verbatim" label={t('fields.unit')} />
        ) : null}
      </Row>
      {isAnalog(point) ? (
        <>
          <Row gap="md" align="flex-start">
            <FormField {...fieldProps} name="coefA" type="decimal" label={t('fields.coefA')} />
            <FormField {...fieldProps} name="coefB" type="decimal" label={t('fields.coefB')} />
          </Row>
          <ScalingFormula draftPoint={draftPoint} reading={reading} />
          <Button
            variant="text"
            icon="ruler"
            label={t('sensorRange.open')}
            onPress={() => setIsRangeSheetOpen(true)}
            style={styles.link}
          />
        </>
      ) : null}
      <AppText variant="caption" color="textSecondary">
        {t(isAnalog(point) ? 'settings.analogNote' : 'settings.digitalNote')}
      </AppText>
      {isRangeSheetOpen ? (
        <SensorRangeSheet
          point={point}
          onApply={handleApply}
          onCancel={() => setIsRangeSheetOpen(false)}
        />
      ) : null}
    </Card>
  );
}
