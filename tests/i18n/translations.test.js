import { LANGUAGES } from '@i18n/languages';
import { listTranslations } from '@tests/support/listTranslations';

function listParametersByKey(language) {
  const texts = listTranslations(LANGUAGES[language].translations);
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
