import { useFormik } from 'formik';
import { useTranslation } from 'react-i18next';
import { Button } from '@components/atoms/Button';
import { Row } from '@components/atoms/Row';
import { FormField } from '@components/molecules/FormField';
import { parseDecimal } from '@domain/numbers';
import { createForceValueSchema } from '@domain/pointSchemas';
import { convertToRawValue, getScaledRange } from '@domain/scaling';
import { usePointText } from '@hooks/usePoints';
import { useStyles } from './PointDetailScreen.styles';

/**
 * Takes a value in the point's unit, and calls `onSubmit(rawValue)` when it is within range. The
 * value is converted with the scaling that `pointForm` shows, which is stored first.
 */
export function AnalogForceForm({ point: storedPoint, pointForm, canForce, onSubmit }) {
  const { t } = useTranslation('forcing');
  const styles = useStyles();
  const point = pointForm.draftPoint ?? storedPoint;
  const isDisabled = !canForce || !pointForm.draftPoint;
  const rangeText = usePointText().formatRange(point, getScaledRange(point));
  const form = useFormik({
    initialValues: { value: '' },
    validationSchema: createForceValueSchema(point, rangeText),
    async onSubmit({ value }) {
      if (!(await pointForm.saveValues())) return;
      onSubmit(convertToRawValue(point, parseDecimal(value)));
    },
  });

  return (
    <Row gap="md" align="flex-start">
      <FormField
        form={form}
        name="value"
        type="decimal"
        label={t('value')}
        suffix={point.unit}
        hint={pointForm.draftPoint ? rangeText : t('invalidSettings')}
        onSubmitEditing={isDisabled ? undefined : form.submitForm}
        style={styles.field}
      />
      <Button
        variant="outlined"
        icon="hand-back-right"
        label={t('force')}
        disabled={isDisabled}
        onPress={form.submitForm}
        style={styles.fieldButton}
      />
    </Row>
  );
}
