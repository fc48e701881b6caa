import { createDateFormatters } from './dateFormatters';
import { formatCountdown, getForeignZoneLabel, getLocalDate } from './instant';
import { createNumberFormatters } from './numberFormatters';

const BRITISH = { tag: 'en-GB', isTwelveHourClock: false, usesMiles: false };
const AMERICAN = { tag: 'en-US', isTwelveHourClock: true, usesMiles: true };
const BRAZILIAN = { tag: 'pt-BR', isTwelveHourClock: false, usesMiles: false };

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-12T22:00:00Z') }));
afterEach(() => jest.useRealTimers());

describe('dates', () => {
  const { formatTime, formatShortDay, formatRelativeTime } = createDateFormatters('en', BRITISH);

  it.each(['Z', '+09:00', '-03:00', '+05:45'])('shows the venue time at offset %s', (offset) => {
    expect(formatTime(`2027-01-12T19:00:00${offset}`)).toBe('19:00');
  });

  it('pads the hour on a 24-hour clock', () => {
    expect(formatTime('2027-01-12T00:30:00Z')).toBe('00:30');
  });

  it('follows a 12-hour clock', () => {
    expect(createDateFormatters('en', AMERICAN).formatTime('2027-01-12T19:00:00Z')).toMatch(
      /^7:00\sPM$/,
    );
  });

  it.each([
    ['2027-01-13T19:00:00+09:00', 'Today'],
    ['2027-01-13T19:00:00Z', 'Tomorrow'],
    ['2027-01-11T23:30:00-03:00', 'Yesterday'],
  ])('names %s by the venue’s today', (instant, expectedLabel) => {
    expect(formatShortDay(instant)).toBe(expectedLabel);
  });

  it('keeps the venue date when the UTC date differs', () => {
    expect(getLocalDate('2027-01-12T23:30:00-03:00')).toBe('2027-01-12');
  });

  it('labels an offset that differs from the phone’s', () => {
    expect(getForeignZoneLabel('2027-01-12T19:00:00-09:30')).toBe('UTC−9:30');
  });

  it('does not label the phone’s own offset', () => {
    expect(getForeignZoneLabel(new Date())).toBeNull();
  });

  it.each([
    ['2027-01-12T21:59:40Z', 'just now'],
    ['2027-01-12T20:00:00Z', '2 hours ago'],
  ])('shows %s as %s', (instant, expectedText) => {
    expect(formatRelativeTime(instant)).toBe(expectedText);
  });

  it.each([
    [-5, '0:00'],
    [522, '8:42'],
    [600, '10:00'],
    [7199, '1:59:59'],
  ])('shows a countdown of %i seconds as %s', (seconds, expectedText) => {
    expect(formatCountdown(seconds)).toBe(expectedText);
  });
});

describe('numbers', () => {
  it.each([
    [650, 'GBP', 2, /^£6\.50$/],
    [1500, 'JPY', 0, /¥1,500$/],
    [1250, 'KWD', 3, /1\.250$/],
    [0, 'GBP', 2, /^Free$/],
  ])('shows a price of %i %s', (amountMinor, currency, currencyDecimals, expectedText) => {
    const { formatPrice } = createNumberFormatters('en', BRITISH);

    expect(formatPrice(amountMinor, { currency, currencyDecimals })).toMatch(expectedText);
  });

  it.each([
    [52, '50\u00a0m', BRITISH],
    [998, '1\u00a0km', BRITISH],
    [1240, '1,2\u00a0km', BRAZILIAN],
    [25_400, '25\u00a0km', BRITISH],
    [50, '160\u00a0ft', AMERICAN],
    [2414, '1.5\u00a0mi', AMERICAN],
  ])('shows %i meters as %s', (meters, expectedText, locale) => {
    expect(createNumberFormatters('en', locale).formatDistance(meters)).toBe(expectedText);
  });
});
