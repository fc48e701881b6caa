export {
  addDaysToDate,
  formatCountdown,
  getDateAtOffset,
  getOffsetMinutes,
  getDaysFromToday,
  getForeignZoneLabel,
  getLocalDate,
  getLocalTime,
  type Instant,
} from './instant';
export { joinDetails } from './joinDetails';
export { formatMoneyInput, parseMoneyInput } from './moneyInput';
export type { CurrencyFields } from './numberFormatters';
export { useFormatters } from './useFormatters';
