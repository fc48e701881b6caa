import { getCalendars, getLocales } from 'expo-localization';

export type FormatLocale = {
  /** A BCP 47 tag, such as `es-MX`. */
  tag: string;
  /** Undefined when the phone does not say, so that the tag decides. */
  isTwelveHourClock: boolean | undefined;
  usesMiles: boolean;
};

/** Combine the app's `language` with the phone's region, clock and unit settings. */
export function getFormatLocale(language: string): FormatLocale {
  const [{ regionCode, measurementSystem }] = getLocales();
  const [{ uses24hourClock }] = getCalendars();
  return {
    tag: regionCode ? `${language}-${regionCode}` : language,
    isTwelveHourClock: uses24hourClock === null ? undefined : !uses24hourClock,
    usesMiles: measurementSystem === 'us' || measurementSystem === 'uk',
  };
}
