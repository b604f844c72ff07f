import { useFormik } from 'formik';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Button } from '@components/atoms/Button';
import { Row } from '@components/atoms/Row';
import { FormField } from '@components/molecules/FormField';
import { parseDecimal } from '@domain/numbers';
import { createForceValueSchema } from '@domain/pointSchemas';
import { convertToRawValue, getScaledRange } from '@domain/scaling';
import { usePointText } from '@hooks/usePoints';
import { useStyles } from './PointDetailScreen.styles';

/** Takes a value in the point's unit, and calls `onSubmit(rawValue)` when it is within range. */
export function AnalogForceForm({ point, disabled, onSubmit }) {
  const { t } = useTranslation('forcing');
  const styles = useStyles();
  const rangeText = usePointText().formatRange(point, getScaledRange(point));
  const form = useFormik({
    initialValues: { value: '' },
    validationSchema: createForceValueSchema(point, rangeText),
    async onSubmit({ value }) {
      Keyboard.dismiss();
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
        hint={rangeText}
        onSubmitEditing={disabled ? undefined : form.submitForm}
        style={styles.field}
      />
      <Button
        variant="outlined"
        icon="hand-back-right"
        label={t('force')}
        disabled={disabled}
        onPress={form.submitForm}
        style={styles.fieldButton}
      />
    </Row>
  );
}
