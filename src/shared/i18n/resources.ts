import * as en from './locales/en';
import * as es from './locales/es';
import * as pt from './locales/pt';

export const resources = { en, es, pt };

export type Language = keyof typeof resources;
type Namespace = keyof typeof en;

export const languages = Object.keys(resources) as Language[];
export const namespaces = Object.keys(en) as Namespace[];

/** Each language's name in that language, as a language picker lists it. */
export const languageNames: Record<Language, string> = {
  en: 'English',
  es: 'Español',
  pt: 'Português',
};
