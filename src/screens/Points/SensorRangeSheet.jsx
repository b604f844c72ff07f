import { useFormik } from 'formik';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@components/atoms/AppText';
import { Row } from '@components/atoms/Row';
import { FormButtons } from '@components/molecules/FormButtons';
import { FormField } from '@components/molecules/FormField';
import { Sheet } from '@components/organisms/Sheet';
import { parseDecimal } from '@domain/numbers';
import { createSensorRangeSchema } from '@domain/pointSchemas';
import { calculateCoefficients } from '@domain/scaling';
import { usePointText } from '@hooks/usePoints';
import { useFormatter } from '@i18n/useFormatter';
import { useStyles } from './PointDetailScreen.styles';

function SensorRangeForm({ point, onApply, onCancel }) {
  const { t } = useTranslation('points');
  const styles = useStyles();
  const { formatNumber } = useFormatter();
  const { formatElectrical, formatRaw } = usePointText();
  const schema = createSensorRangeSchema(point);
  const getCoefficients = ({ valueAtMin, valueAtMax }) =>
    calculateCoefficients(point, parseDecimal(valueAtMin), parseDecimal(valueAtMax));
  const form = useFormik({
    initialValues: { valueAtMin: '', valueAtMax: '' },
    validationSchema: schema,
    onSubmit: async (values) => onApply(getCoefficients(values)),
  });
  const coefficients = schema.isValidSync(form.values) && getCoefficients(form.values);
  const getLabel = (rawValue) =>
    t('sensorRange.valueAt', {
      signal: formatElectrical(point, rawValue) ?? formatRaw(point, rawValue),
    });
  const fieldProps = { form, type: 'decimal', suffix: point.unit, style: styles.field };

  return (
    <>
      <Row gap="md" align="flex-start">
        <FormField {...fieldProps} name="valueAtMin" autoFocus label={getLabel(point.rawMin)} />
        <FormField
          {...fieldProps}
          name="valueAtMax"
          label={getLabel(point.rawMax)}
          onSubmitEditing={form.submitForm}
        />
      </Row>
      {coefficients ? (
        <View style={styles.formula}>
          <AppText variant="bodyStrong" color="primary" align="center">
            {t('sensorRange.result', {
              coefA: formatNumber(coefficients.coefA),
              coefB: formatNumber(coefficients.coefB),
            })}
          </AppText>
        </View>
      ) : null}
      <FormButtons form={form} submitLabel={t('sensorRange.apply')} onCancel={onCancel} />
    </>
  );
}

export function SensorRangeSheet(props) {
  const { t } = useTranslation('points');
  return (
    <Sheet
      icon="ruler"
      title={t('sensorRange.title')}
      message={t('sensorRange.message')}
      onDismiss={props.onCancel}
    >
      <SensorRangeForm {...props} />
    </Sheet>
  );
}
