import { string } from 'yup';

/**
 * The schema of a text field whose rule depends on other fields. `findError(formValues)` returns
 * a message, or null when the field is valid. Formik passes an empty field as undefined.
 */
export function createRuleSchema(findError) {
  return string().test('rule', (text, { parent, createError }) => {
    const message = findError(parent);
    return message === null || createError({ message });
  });
}
