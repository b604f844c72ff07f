import { enGB } from 'date-fns/locale/en-GB';
import { fr } from 'date-fns/locale/fr';
import { it } from 'date-fns/locale/it';
import { translations as english } from './locales/en';
import { translations as french } from './locales/fr';
import { translations as italian } from './locales/it';

export const DEFAULT_LANGUAGE = 'en';

export const LANGUAGES = {
  fr: { nativeName: 'Français', translations: french, dateLocale: fr, decimalSeparator: ',' },
  en: { nativeName: 'English', translations: english, dateLocale: enGB, decimalSeparator: '.' },
  it: { nativeName: 'Italiano', translations: italian, dateLocale: it, decimalSeparator: ',' },
};

/** Returns the first supported language among `preferredCodes`, else English. */
export function selectLanguage(preferredCodes) {
  return preferredCodes.find((code) => code in LANGUAGES) ?? DEFAULT_LANGUAGE;
}
