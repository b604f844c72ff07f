import { string } from 'yup';
import { parseIpv4, parsePort } from './ipv4';
import { parseDecimal } from './numbers';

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
export const decimalSchema = createParsedSchema(parseDecimal, 'common:validation.decimal');
