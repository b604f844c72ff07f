import { useTranslation } from 'react-i18next';
import { TextField } from '@components/atoms/TextField';

/**
 * A TextField bound to the field `name` of the Formik `form`. A validation message is a
 * translation key, or `{ key, values }` when it has parameters.
 */
export function FormField({ form, name, onBlur, ...fieldProps }) {
  const { t } = useTranslation();
  const message = form.touched[name] ? form.errors[name] : undefined;

  function handleBlur() {
    form.setFieldTouched(name);
    onBlur?.();
  }

  return (
    <TextField
      value={form.values[name]}
      error={message && t(message.key ?? message, { replace: message.values })}
      onChangeText={(text) => form.setFieldValue(name, text)}
      onBlur={handleBlur}
      {...fieldProps}
    />
  );
}
