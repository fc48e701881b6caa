// The server sends a game's times with the venue's UTC offset, as in
// `2027-01-12T19:00:00-03:00`. Reading that offset needs no time zone database.

const MILLISECONDS_PER_MINUTE = 60_000;
const MILLISECONDS_PER_DAY = 86_400_000;
const OFFSET_PATTERN = /T.*([+-])(\d{2}):(\d{2})$/;

/**
 * An ISO 8601 string is shown at its own offset. A `Date`, epoch milliseconds and a
 * `yyyy-MM-dd` date are shown in the phone's zone.
 */
export type Instant = string | number | Date;

function isCalendarDate(instant: Instant): instant is string {
  return typeof instant === 'string' && !instant.includes('T');
}

function getDeviceOffsetMinutes(instant: Instant): number {
  return -new Date(instant).getTimezoneOffset();
}

export function getOffsetMinutes(instant: Instant): number {
  if (isCalendarDate(instant)) return getDeviceOffsetMinutes(new Date());
  if (typeof instant !== 'string') return getDeviceOffsetMinutes(instant);
  const [, sign, hours = 0, minutes = 0] = OFFSET_PATTERN.exec(instant) ?? [];
  return (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes));
}

/** Return a `Date` whose UTC fields are the local date and time of `instant`. */
export function getWallClock(instant: Instant): Date {
  if (isCalendarDate(instant)) return new Date(instant);
  return new Date(
    new Date(instant).getTime() + getOffsetMinutes(instant) * MILLISECONDS_PER_MINUTE,
  );
}

/** Return the date at `offsetMinutes` from UTC at `epochMilliseconds`, as `yyyy-MM-dd`. */
export function getDateAtOffset(epochMilliseconds: number, offsetMinutes: number): string {
  return new Date(epochMilliseconds + offsetMinutes * MILLISECONDS_PER_MINUTE)
    .toISOString()
    .slice(0, 10);
}

/** Return the `yyyy-MM-dd` date that is `dayCount` days after `date`. */
export function addDaysToDate(date: string, dayCount: number): string {
  return getDateAtOffset(Date.parse(date) + dayCount * MILLISECONDS_PER_DAY, 0);
}

/** Return the local date of `instant` as `yyyy-MM-dd`. */
export function getLocalDate(instant: Instant): string {
  return getWallClock(instant).toISOString().slice(0, 10);
}

/** Return the local time of `instant` as `HH:mm`. */
export function getLocalTime(instant: Instant): string {
  return getWallClock(instant).toISOString().slice(11, 16);
}

/** Return the days from today to `instant`, both taken at the offset of `instant`. */
export function getDaysFromToday(instant: Instant): number {
  const localNow = Date.now() + getOffsetMinutes(instant) * MILLISECONDS_PER_MINUTE;
  return (
    Math.floor(getWallClock(instant).getTime() / MILLISECONDS_PER_DAY) -
    Math.floor(localNow / MILLISECONDS_PER_DAY)
  );
}

/** Return a label such as `UTC−3`, or null if the phone has the offset of `instant`. */
export function getForeignZoneLabel(instant: Instant): string | null {
  const offsetMinutes = getOffsetMinutes(instant);
  if (offsetMinutes === getDeviceOffsetMinutes(instant)) return null;
  if (offsetMinutes === 0) return 'UTC';
  const sign = offsetMinutes < 0 ? '−' : '+';
  const hours = Math.floor(Math.abs(offsetMinutes) / 60);
  const minutes = Math.abs(offsetMinutes) % 60;
  return `UTC${sign}${hours}${minutes ? `:${minutes}` : ''}`;
}

/** Return `totalSeconds` as `m:ss`, or `h:mm:ss` from one hour. Negative values give `0:00`. */
export function formatCountdown(totalSeconds: number): string {
  const clock = new Date(Math.max(0, totalSeconds) * 1000).toISOString().slice(11, 19);
  return clock.replace(/^(00:)?0?/, '');
}
