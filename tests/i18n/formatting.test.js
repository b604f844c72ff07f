import { createFormatter } from '@i18n/createFormatter';
import { createI18n } from '@i18n/createI18n';
import { describeError } from '@i18n/describeError';
import { selectLanguage } from '@i18n/languages';

test.each([
  ['en', 45, 1, '45.0'],
  ['fr', 45, 1, '45,0'],
  ['it', -5.25, undefined, '−5,25'],
  ['en', 0.1 + 0.2, undefined, '0.3'],
  ['en', 0.0000001, undefined, '0.0000001'],
  ['en', -0.04, 1, '0.0'],
])('%s formats %d with %s digits as %s', (language, value, fractionDigits, expected) => {
  expect(createFormatter(language).formatNumber(value, fractionDigits)).toBe(expected);
});

test('dates follow the language', () => {
  expect(createFormatter('fr').formatDateTime(new Date(2027, 1, 3, 14, 5))).toBe(
    '3 févr. 2027, 14:05',
  );
});

test('zero takes the singular in French', () => {
  expect(createI18n('fr').t('forcing:forcedCount', { count: 0 })).toBe('0 sortie forcée');
});

test("a user's text is never interpreted as a translation template", () => {
  expect(createI18n('en').t('devices:delete.title', { name: '$t(cancel) {{count}} <b>' })).toBe(
    'Delete $t(cancel) {{count}} <b>?',
  );
});

test.each([
  [['de', 'it'], 'it'],
  [['de'], 'en'],
  [[null], 'en'],
])('phone languages %j select %s', (codes, expected) => {
  expect(selectLanguage(codes)).toBe(expected);
});

test("an unexpected error never shows the developer's message", () => {
  expect(describeError(createI18n('en').t, new Error('secret'))).toBe(
    'Something went wrong on the phone. Try again.',
  );
});
