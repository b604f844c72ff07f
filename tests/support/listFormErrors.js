/** Returns the message of each invalid field of `values` under the Yup `schema`. */
export function listFormErrors(schema, values) {
  try {
    schema.validateSync(values, { abortEarly: false });
    return {};
  } catch (error) {
    return Object.fromEntries(error.inner.map(({ path, message }) => [path, message]));
  }
}
