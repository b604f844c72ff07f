import './pluralRules';
import { createInstance } from 'i18next';
import { DEFAULT_LANGUAGE, LANGUAGES } from './languages';

export function createI18n(language) {
  const i18n = createInstance();
  i18n.init({
    lng: language,
    fallbackLng: DEFAULT_LANGUAGE,
    resources: Object.fromEntries(
      Object.entries(LANGUAGES).map(([code, { translations }]) => [code, translations]),
    ),
    defaultNS: 'common',
    initAsync: false,
    // React renders text as text; the HTML report escapes its own values.
    interpolation: { escapeValue: false },
  });
  return i18n;
}
