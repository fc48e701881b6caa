// Arithmetic on `yyyy-MM-dd` dates and `HH:mm` times at the venue. The server applies the zone.

import { addDaysToDate } from '@/shared/format';

const MINUTES_PER_DAY = 24 * 60;

export type LocalSchedule = { date: string; startTime: string; endTime: string };

function getMinuteOfDay(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

export function addMinutesToTime(time: string, minuteCount: number): string {
  return new Date((getMinuteOfDay(time) + minuteCount) * 60_000).toISOString().slice(11, 16);
}

export function isOvernight({ startTime, endTime }: Omit<LocalSchedule, 'date'>): boolean {
  return endTime <= startTime;
}

export function getDurationMinutes(times: Omit<LocalSchedule, 'date'>): number {
  const difference = getMinuteOfDay(times.endTime) - getMinuteOfDay(times.startTime);
  return isOvernight(times) ? difference + MINUTES_PER_DAY : difference;
}

/** Return `yyyy-MM-ddTHH:mm` strings, which compare in order of time. */
export function getLocalRange(schedule: LocalSchedule): { localStart: string; localEnd: string } {
  const { date, startTime, endTime } = schedule;
  const endDate = isOvernight(schedule) ? addDaysToDate(date, 1) : date;
  return { localStart: `${date}T${startTime}`, localEnd: `${endDate}T${endTime}` };
}

/** Return 1 for Monday to 7 for Sunday. */
export function getIsoWeekday(date: string): number {
  return new Date(date).getUTCDay() || 7;
}

/** Return the first date after `afterDate` that falls on the weekday of `date`. */
export function getNextSameWeekday(date: string, afterDate: string): string {
  const dayCount = (getIsoWeekday(date) - getIsoWeekday(afterDate) + 7) % 7;
  return addDaysToDate(afterDate, dayCount || 7);
}
