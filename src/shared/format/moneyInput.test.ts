import { setLanguage } from '@/shared/i18n';

import { formatMoneyInput, parseMoneyInput } from './moneyInput';

afterEach(() => setLanguage('en'));

it.each([
  ['6,50', 2, 650],
  ['6.50', 2, 650],
  ['6.5', 2, 650],
  ['6', 2, 600],
  ['6.', 2, 600],
  ['.5', 2, 50],
  [' £6.50 ', 2, 650],
  ['6,50 €', 2, 650],
  ['1,234.50', 2, 123450],
  ['1.234,50', 2, 123450],
  ['1 234,50', 2, 123450],
  ['1.234.567', 2, 123456700],
  ['1500', 0, 1500],
  ['1,500', 0, 1500],
  ['1.500', 3, 1500],
  ['', 2, 0],
])('reads %j with %i decimals as %i', (text, decimals, expected) => {
  expect(parseMoneyInput(text, decimals)).toBe(expected);
});

it.each([
  ['6.505', 2],
  ['1,500', 2],
  ['15.5', 0],
  ['-5', 2],
  ['1e3', 2],
  ['1.2.3', 2],
  ['six', 2],
])('refuses %j with %i decimals', (text, decimals) => {
  expect(parseMoneyInput(text, decimals)).toBeNull();
});

it.each([
  ['en', '1234.50'],
  ['pt', '1234,50'],
])('formats an amount in %s as %s', (language, expectedText) => {
  setLanguage(language);

  expect(formatMoneyInput(123450, 2)).toBe(expectedText);
});

it.each([
  ['en', 0],
  ['en', 2],
  ['en', 3],
  ['pt', 2],
  ['pt', 3],
])('reads back every amount that it formats in %s with %i decimals', (language, decimals) => {
  setLanguage(language);
  const amounts = Array.from({ length: 2000 }, (_, index) => index * 499_979);

  const parsedAmounts = amounts.map((amount) =>
    parseMoneyInput(formatMoneyInput(amount, decimals), decimals),
  );

  expect(parsedAmounts).toEqual(amounts);
});
