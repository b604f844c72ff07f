import { normalizeSearchText } from '@domain/searchText';

test.each([
  ['letter case', 'PUMP', 'pump'],
  ['accents', 'Température', 'temperature'],
  ['decomposed accents', 'de\u0301part', 'depart'],
  ['spaces', ' fc\u00A0300 ', 'fc300'],
  ['hyphens', 'io-16\u2011e', 'io16e'],
])('normalization ignores %s', (name, text, expectedText) => {
  expect(normalizeSearchText(text)).toBe(expectedText);
});
