// Hermes has no Intl.PluralRules, which i18next requires.
import 'intl-pluralrules';

import { LOCALES, type Locale } from '@centilitre/domain';
import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { buildTranslation, type Translation } from './translations';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Translation };
  }
}

/** Returns the first of the phone's languages that the app has, or else English. */
export function pickLocale(systemLocales: { languageCode: string | null }[]): Locale {
  const supportedLocales = systemLocales.flatMap(({ languageCode }) =>
    LOCALES.filter((locale) => locale === languageCode),
  );
  return supportedLocales[0] ?? 'en';
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: pickLocale(getLocales()),
  resources: {
    fr: { translation: buildTranslation('fr') },
    en: { translation: buildTranslation('en') },
  },
  initAsync: false,
  // React Native renders strings as text, never as markup.
  interpolation: { escapeValue: false },
});

// French elides the article before E10 and E85: `{{fuel, le}}` gives "le SP95" or "l’E85".
const VOWEL_PATTERN = /^[AEIOU]/;
i18n.services.formatter?.add('le', (name: string) =>
  VOWEL_PATTERN.test(name) ? `l’${name}` : `le ${name}`,
);
i18n.services.formatter?.add('du', (name: string) =>
  VOWEL_PATTERN.test(name) ? `de l’${name}` : `du ${name}`,
);
