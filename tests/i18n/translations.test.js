import { LANGUAGES } from '@i18n/languages';

function flattenTexts(node, path = '') {
  if (typeof node === 'string') return [[path, node]];
  return Object.entries(node).flatMap(([key, child]) => flattenTexts(child, `${path}/${key}`));
}

function listParametersByKey(language) {
  const texts = flattenTexts(LANGUAGES[language].translations);
  return Object.fromEntries(
    texts.map(([key, text]) => [key, [...new Set(text.match(/{{\w+}}/g))].sort()]),
  );
}

describe.each(['fr', 'it'])('language %s', (language) => {
  test('has the same keys as English', () => {
    expect(Object.keys(listParametersByKey(language)).sort()).toEqual(
      Object.keys(listParametersByKey('en')).sort(),
    );
  });

  test('uses the same parameters as English', () => {
    expect(listParametersByKey(language)).toEqual(listParametersByKey('en'));
  });
});
