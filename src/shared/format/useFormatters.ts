import { useTranslation } from 'react-i18next';

import type { Language } from '@/shared/i18n';

import { createDateFormatters } from './dateFormatters';
import { getFormatLocale } from './locale';
import { createNumberFormatters } from './numberFormatters';

type Formatters = ReturnType<typeof createDateFormatters> &
  ReturnType<typeof createNumberFormatters>;

// Constructing an Intl formatter is slow on Hermes, and every list row needs several.
const formattersByLanguage = new Map<Language, Formatters>();

function getFormatters(language: Language): Formatters {
  const cachedFormatters = formattersByLanguage.get(language);
  if (cachedFormatters) return cachedFormatters;
  const locale = getFormatLocale(language);
  const formatters = {
    ...createDateFormatters(language, locale),
    ...createNumberFormatters(language, locale),
  };
  formattersByLanguage.set(language, formatters);
  return formatters;
}

/** Return the formatters for the current language, and re-render when it changes. */
export function useFormatters(): Formatters {
  const { i18n } = useTranslation();
  return getFormatters(i18n.language as Language);
}
