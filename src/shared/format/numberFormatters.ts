import { i18n, type Language } from '@/shared/i18n';

import type { FormatLocale } from './locale';

const METERS_PER_MILE = 1609.344;
const METERS_PER_FOOT = 0.3048;

/** The two fields that the server sends beside every amount. */
export type CurrencyFields = { currency: string; currencyDecimals: number };

function roundToTen(value: number): number {
  return Math.round(value / 10) * 10;
}

export function createNumberFormatters(language: Language, locale: FormatLocale) {
  const t = i18n.getFixedT(language, 'common');
  const decimalFormat = new Intl.NumberFormat(locale.tag, { maximumFractionDigits: 1 });
  const percentFormat = new Intl.NumberFormat(locale.tag, { style: 'percent' });
  const currencyFormats = new Map<string, Intl.NumberFormat>();

  /** `£6.50` */
  function formatMoney(
    amountMinor: number,
    { currency, currencyDecimals }: CurrencyFields,
  ): string {
    const currencyFormat =
      currencyFormats.get(currency) ??
      new Intl.NumberFormat(locale.tag, {
        style: 'currency',
        currency,
        minimumFractionDigits: currencyDecimals,
        maximumFractionDigits: currencyDecimals,
      });
    currencyFormats.set(currency, currencyFormat);
    return currencyFormat.format(amountMinor / 10 ** currencyDecimals);
  }

  function formatLargeUnit(value: number): string {
    return decimalFormat.format(value < 10 ? value : Math.round(value));
  }

  /** `50 m`, `1.2 km` or `0.7 mi` */
  function formatDistance(meters: number): string {
    if (locale.usesMiles) {
      return meters < METERS_PER_MILE / 10
        ? t('units.feet', { value: roundToTen(meters / METERS_PER_FOOT) })
        : t('units.miles', { value: formatLargeUnit(meters / METERS_PER_MILE) });
    }
    return roundToTen(meters) < 1000
      ? t('units.meters', { value: roundToTen(meters) })
      : t('units.kilometers', { value: formatLargeUnit(meters / 1000) });
  }

  return {
    formatMoney,
    formatDistance,
    /** As `formatMoney`, but `Free` for 0. */
    formatPrice: (amountMinor: number, currencyFields: CurrencyFields) =>
      amountMinor === 0 ? t('free') : formatMoney(amountMinor, currencyFields),
    formatNumber: (value: number) => decimalFormat.format(value),
    /** `82%` for a `ratio` of 0.82 */
    formatPercent: (ratio: number) => percentFormat.format(ratio),
    /** `Level 2–4`, `Level 3` or `All levels` */
    formatSkillRange(min: number, max: number): string {
      if (min === 1 && max === 5) return t('skillRange.all');
      return min === max ? t('skillRange.single', { min }) : t('skillRange.range', { min, max });
    },
    /** `Advanced` for a `skill` of 4 */
    formatSkill: (skill: number) => t(`skill.${skill as 1 | 2 | 3 | 4 | 5}`),
  };
}
