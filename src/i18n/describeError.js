/**
 * Translates `error` by its `code` and `details.reason`. The `message` of an error is for
 * developers and is never shown.
 */
export function describeError(t, error) {
  const { code, details } = error;
  const keys = [`reasons.${details?.reason}`, `codes.${code}`, 'codes.unexpected'];
  return t(keys, { ns: 'errors', replace: details });
}
