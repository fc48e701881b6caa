// Hermes has no Intl.PluralRules, which i18next requires.
import 'intl-pluralrules';

import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { languages, namespaces, resources, type Language } from './resources';

const FALLBACK_LANGUAGE: Language = 'en';

function isLanguage(code: string | null): code is Language {
  return languages.some((language) => language === code);
}

/** Return the first of the phone's preferred languages that the app has. */
export function getDeviceLanguage(): Language {
  const codes = getLocales().map((locale) => locale.languageCode);
  return codes.find(isLanguage) ?? FALLBACK_LANGUAGE;
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources,
  lng: getDeviceLanguage(),
  fallbackLng: FALLBACK_LANGUAGE,
  ns: namespaces,
  defaultNS: 'common',
  initAsync: false,
  // React renders strings as text, so HTML escaping would show entities.
  interpolation: { escapeValue: false },
});

export function getLanguage(): Language {
  return isLanguage(i18n.language) ? i18n.language : FALLBACK_LANGUAGE;
}

/** Switch the app to `language`, or to the phone's language if it is null. */
export function setLanguage(language: Language | null): void {
  void i18n.changeLanguage(language ?? getDeviceLanguage());
}
