import { formatDistanceToNowStrict } from 'date-fns/formatDistanceToNowStrict';
import { enUS } from 'date-fns/locale/en-US';
import { es } from 'date-fns/locale/es';
import { ptBR } from 'date-fns/locale/pt-BR';

import { i18n, type Language } from '@/shared/i18n';

import { getDaysFromToday, getWallClock, type Instant } from './instant';
import type { FormatLocale } from './locale';

const RELATIVE_TIME_LOCALES = { en: enUS, es, pt: ptBR };
const JUST_NOW_MILLISECONDS = 60_000;

function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function createDateFormatters(language: Language, locale: FormatLocale) {
  const t = i18n.getFixedT(language, 'common');

  function createInlineFormatter(options: Intl.DateTimeFormatOptions) {
    const dateTimeFormat = new Intl.DateTimeFormat(locale.tag, { ...options, timeZone: 'UTC' });
    return (instant: Instant) => dateTimeFormat.format(getWallClock(instant));
  }

  function createFormatter(options: Intl.DateTimeFormatOptions) {
    const formatInline = createInlineFormatter(options);
    return (instant: Instant) => capitalizeText(formatInline(instant));
  }

  function getRelativeDayName(instant: Instant): string | undefined {
    const names: Record<number, string> = { [-1]: t('yesterday'), 0: t('today'), 1: t('tomorrow') };
    return names[getDaysFromToday(instant)];
  }

  const isTwelveHourClock =
    locale.isTwelveHourClock ??
    new Intl.DateTimeFormat(locale.tag, { hour: 'numeric' }).resolvedOptions().hour12;
  const formatTime = createFormatter(
    isTwelveHourClock
      ? { hour: 'numeric', minute: '2-digit', hourCycle: 'h12' }
      : { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' },
  );
  const formatShortDate = createInlineFormatter({
    weekday: 'short',
    day: 'numeric',
    month: 'short',
  });
  const formatLongDate = createFormatter({ weekday: 'long', day: 'numeric', month: 'long' });
  const formatShortDay = (instant: Instant) =>
    getRelativeDayName(instant) ?? capitalizeText(formatShortDate(instant));

  return {
    /** `19:00` */
    formatTime,
    /** `19:00–20:30` */
    formatTimeRange: (start: Instant, end: Instant) => `${formatTime(start)}–${formatTime(end)}`,
    /** `Tue 12 Jan`, in the case that it has inside a sentence */
    formatShortDate,
    /** `Tuesday 12 January` */
    formatLongDate,
    /** `12 Jan 2027` */
    formatFullDate: createFormatter({ day: 'numeric', month: 'short', year: 'numeric' }),
    /** `12 Jan` */
    formatDayAndMonth: createFormatter({ day: 'numeric', month: 'short' }),
    /** `January 2027` */
    formatMonth: createFormatter({ month: 'long', year: 'numeric' }),
    /** `Tue` */
    formatWeekday: createFormatter({ weekday: 'short' }),
    /** `12` */
    formatDayOfMonth: createFormatter({ day: 'numeric' }),
    /** `Today`, `Tomorrow`, `Yesterday` or `Tue 12 Jan` */
    formatShortDay,
    /** `Today`, `Tomorrow`, `Yesterday` or `Tuesday 12 January` */
    formatLongDay: (instant: Instant) => getRelativeDayName(instant) ?? formatLongDate(instant),
    /** `Today, 19:00` or `Tue 12 Jan, 19:00` */
    formatDayAndTime: (instant: Instant) => `${formatShortDay(instant)}, ${formatTime(instant)}`,
    /** `2 hours ago` or `in 3 days` */
    formatRelativeTime: (instant: Instant) =>
      Math.abs(Date.now() - new Date(instant).getTime()) < JUST_NOW_MILLISECONDS
        ? t('justNow')
        : formatDistanceToNowStrict(instant, {
            addSuffix: true,
            locale: RELATIVE_TIME_LOCALES[language],
          }),
  };
}
