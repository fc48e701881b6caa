import { getLanguage } from '@/shared/i18n';

import { getFormatLocale } from './locale';

const NON_AMOUNT_PATTERN = /^[^\d.,-]+|[^\d.,]+$|[\s'’]/g;
const GROUPED_INTEGER_PATTERN = /^[1-9]\d{0,2}([.,])\d{3}(\1\d{3})*$/;
const DECIMAL_PATTERN = /^(.*)([.,])(\d*)$/;

function parseInteger(text: string): number | null {
  const isValid = /^\d*$/.test(text) || GROUPED_INTEGER_PATTERN.test(text);
  return isValid ? Number(text.replace(/[.,]/g, '')) : null;
}

/**
 * Return the minor units of a typed amount, such as `6,50`, `£6.50` or `1,500`, for a currency with
 * `decimals` decimals. Empty text is 0. Text that has no single reading, such as `6.505` with two
 * decimals, is null.
 */
export function parseMoneyInput(text: string, decimals: number): number | null {
  if (text.trim() === '') return 0;
  const amount = text.replace(NON_AMOUNT_PATTERN, '');
  if (!/\d/.test(amount)) return null;

  const [, whole = amount, separator, fraction = ''] = DECIMAL_PATTERN.exec(amount) ?? [];
  const isSeparatorRepeated = separator !== undefined && whole.includes(separator);
  const isGrouping = isSeparatorRepeated || (decimals === 0 && fraction.length === 3);
  if (!isGrouping && fraction.length > decimals) return null;
  const wholeUnits = parseInteger(isGrouping ? amount : whole);
  if (wholeUnits === null) return null;
  return wholeUnits * 10 ** decimals + (isGrouping ? 0 : Number(fraction.padEnd(decimals, '0')));
}

/** Return the text that `parseMoneyInput` reads as `amountMinor`, with the locale's separator. */
export function formatMoneyInput(amountMinor: number, decimals: number): string {
  if (amountMinor === 0) return '';
  return new Intl.NumberFormat(getFormatLocale(getLanguage()).tag, {
    useGrouping: false,
    minimumFractionDigits: decimals,
    maximumFractionDigits: decimals,
  }).format(amountMinor / 10 ** decimals);
}
