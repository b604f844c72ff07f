import { useFormik } from 'formik';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { AppText } from '@components/atoms/AppText';
import { Button } from '@components/atoms/Button';
import { Card } from '@components/atoms/Card';
import { Row } from '@components/atoms/Row';
import { SegmentedToggle } from '@components/atoms/SegmentedToggle';
import { FormField } from '@components/molecules/FormField';
import { SectionHeader } from '@components/molecules/SectionHeader';
import { Screen } from '@components/organisms/Screen';
import { Toolbar } from '@components/organisms/Toolbar';
import { MAX_TITLE_LENGTH, parseWidgetForm, widgetFormSchema } from '@domain/widgetForm';
import {
  getDefaultRange,
  getRange,
  supportsRange,
  WIDGET_TYPES_BY_VARIABLE_TYPE,
} from '@domain/widgets';
import { useAsyncAction } from '@hooks/useAsyncAction';
import { useDialogs } from '@hooks/useDialogs';
import { useDiscardPrompt } from '@hooks/useDiscardPrompt';
import { useWidgetReadings } from '@hooks/useWidgetReadings';
import { useVariableRefresh, useWidgets } from '@hooks/useWidgets';
import { useFormatter } from '@i18n/useFormatter';
import { describeVariable } from './describeVariable';
import { WidgetCard } from './WidgetCard';
import { useStyles } from './WidgetEditorScreen.styles';

const LIMIT_FIELDS = ['min', 'max'];

function WidgetPreview({ deviceId, widget }) {
  const { getReading } = useWidgetReadings(deviceId);
  useVariableRefresh(deviceId, widget.variable.ref);
  return (
    <View>
      <WidgetCard widget={widget} {...getReading(widget)} />
    </View>
  );
}

/** Edits `widget`, or creates one for `variable` when `widget` is undefined. */
export function WidgetForm({ deviceId, widget, variable, onSaved, onBack }) {
  const { t } = useTranslation('dashboard');
  const { formatPlainNumber } = useFormatter();
  const styles = useStyles();
  const { saveWidget } = useWidgets(deviceId);
  const { reportFailure } = useDialogs();
  const types = WIDGET_TYPES_BY_VARIABLE_TYPE[variable.type];
  const variableName = variable.name || variable.ref;

  const formatLimits = (range) => ({
    min: range ? formatPlainNumber(range.min) : '',
    max: range ? formatPlainNumber(range.max) : '',
  });
  const formatDefaultLimits = (type) => formatLimits(getDefaultRange(variable, type));

  const form = useFormik({
    initialValues: {
      type: widget?.type ?? types[0],
      title: widget?.title ?? [...variableName].slice(0, MAX_TITLE_LENGTH).join(''),
      ...(widget ? formatLimits(getRange(widget)) : formatDefaultLimits(types[0])),
    },
    validationSchema: widgetFormSchema,
    onSubmit: saveValues,
  });
  const allowLeaving = useDiscardPrompt(form.dirty);
  const [submitForm, isSubmitting] = useAsyncAction(form.submitForm);
  const { type, min, max } = form.values;

  async function saveValues(values) {
    Keyboard.dismiss();
    const nextWidget = { id: widget?.id, ...parseWidgetForm(values, variable) };
    if (!(await reportFailure(t('common:saveFailed'), saveWidget(nextWidget)))) return;
    allowLeaving();
    onSaved();
  }

  /** Limits that the user has not changed follow the type. */
  function selectType(nextType) {
    const defaultLimits = formatDefaultLimits(type);
    const hasDefaultLimits = min === defaultLimits.min && max === defaultLimits.max;
    const limits = hasDefaultLimits ? formatDefaultLimits(nextType) : { min, max };
    form.setValues({ ...form.values, ...limits, type: nextType });
  }

  return (
    <Screen
      stickyFooter
      toolbar={
        <Toolbar
          title={t(widget ? 'form.editTitle' : 'addWidget')}
          subtitle={variableName}
          onBack={onBack}
        />
      }
      footer={
        <Button
          fill
          icon={widget ? 'check' : 'plus'}
          label={t(widget ? 'common:save' : 'form.add')}
          loading={isSubmitting}
          onPress={() => submitForm()}
        />
      }
    >
      {types.length > 1 ? (
        <SegmentedToggle
          label={t('form.type')}
          options={types.map((value) => ({ value, label: t(`types.${value}`) }))}
          value={type}
          onChange={selectType}
        />
      ) : null}
      <Card gap="md">
        <FormField form={form} name="title" label={t('form.title')} />
        {supportsRange(type) ? (
          <>
            <Row gap="md" align="flex-start">
              {LIMIT_FIELDS.map((name) => (
                <FormField
                  key={name}
                  form={form}
                  name={name}
                  type="decimal"
                  label={t(`form.${name}`)}
                  suffix={variable.unit}
                  style={styles.limitField}
                />
              ))}
            </Row>
            <AppText variant="caption" color="textSecondary">
              {t(`form.rangeHints.${type}`)}
            </AppText>
          </>
        ) : null}
      </Card>
      <SectionHeader title={t('form.preview')} />
      <WidgetPreview deviceId={deviceId} widget={parseWidgetForm(form.values, variable)} />
      <AppText variant="caption" color="textSecondary" align="center">
        {describeVariable(t, variable)}
      </AppText>
    </Screen>
  );
}
