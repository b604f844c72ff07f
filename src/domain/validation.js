import { string } from 'yup';
import { parseIpv4, parsePort } from './ipv4';
import { hasAmbiguousSeparator, parseDecimal } from './numbers';

// Building blocks of the form schemas. Messages are translation keys; see FormField.

/** Trimmed text of at most `maxLength` characters, counted in code points. */
export function createTextSchema(maxLength) {
  const message = { key: 'common:validation.tooLong', values: { count: maxLength } };
  return string()
    .trim()
    .test('maxLength', message, (text = '') => [...text].length <= maxLength);
}

function createParsedSchema(parseText, message) {
  return string().test('parses', message, (text = '') => parseText(text) !== null);
}

export const ipv4Schema = createParsedSchema(parseIpv4, 'common:validation.ipAddress');
export const portSchema = createParsedSchema(parsePort, 'common:validation.port');

/** The message for `text` in a number field, or null when it is valid. */
export function findDecimalError(text = '') {
  if (parseDecimal(text) === null) return 'common:validation.decimal';
  return hasAmbiguousSeparator(text) ? 'common:validation.ambiguousNumber' : null;
}

export const decimalSchema = string().test('decimal', (text, { createError }) => {
  const message = findDecimalError(text);
  return message === null || createError({ message });
});
