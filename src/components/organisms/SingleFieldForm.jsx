import { useFormik } from 'formik';
import { useTranslation } from 'react-i18next';
import { Banner } from '@components/molecules/Banner';
import { FormButtons } from '@components/molecules/FormButtons';
import { FormField } from '@components/molecules/FormField';
import { describeError } from '@i18n/describeError';

/** The body of a Sheet that asks for one text. A rejected `onSubmit(text)` is shown in place. */
export function SingleFieldForm({
  name,
  initialValue = '',
  schema,
  submitLabel,
  onSubmit,
  onCancel,
  ...fieldProps
}) {
  const { t } = useTranslation();
  const form = useFormik({
    initialValues: { [name]: initialValue },
    validationSchema: schema,
    async onSubmit(values, { setStatus }) {
      setStatus(undefined);
      await onSubmit(schema.cast(values)[name]).catch(setStatus);
    },
  });

  return (
    <>
      <FormField
        form={form}
        name={name}
        autoFocus
        returnKeyType="done"
        onSubmitEditing={form.submitForm}
        {...fieldProps}
      />
      {form.status ? (
        <Banner tone="error" icon="alert-circle-outline" message={describeError(t, form.status)} />
      ) : null}
      <FormButtons form={form} submitLabel={submitLabel} onCancel={onCancel} />
    </>
  );
}
