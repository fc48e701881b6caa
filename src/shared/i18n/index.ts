export { getDeviceLanguage, getLanguage, i18n, setLanguage } from './i18n';
export { languageNames, languages, type Language } from './resources';
export { translateError, translateFieldErrors } from './translateError';
