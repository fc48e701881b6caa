import type { SeriesDetail, TimeslotDetail, TimeslotKind } from '@/shared/api/generated';
import {
  addDaysToDate,
  formatMoneyInput,
  getLocalDate,
  getLocalTime,
  type Instant,
} from '@/shared/format';

import { addMinutesToTime, getNextSameWeekday, type LocalSchedule } from './wallClock';

const DEFAULT_START_TIME = '19:00';
// From this time of day, the default game is tomorrow's.
const SAME_DAY_CUTOFF_TIME = '17:00';
const DEFAULT_LEAD_MINUTES = 120;

export const KIND_DEFAULTS = {
  pickup: { playerCount: 10, durationMinutes: 90 },
  sub_needed: { playerCount: 2, durationMinutes: 60 },
  tournament: { playerCount: 24, durationMinutes: 180 },
} satisfies Record<TimeslotKind, unknown>;

export type FormValues = LocalSchedule & {
  kind: TimeslotKind;
  venueId: string | null;
  isRepeating: boolean;
  /** Null follows the weekday of `date`. */
  weekdays: number[] | null;
  lastDate: string | null;
  /** The capacity; for `sub_needed`, without the organizer's own spot. */
  playerCount: number;
  price: string;
  skillMin: number;
  skillMax: number;
  /** Null follows the kind and the venue. */
  isOrganizerPlaying: boolean | null;
  title: string;
  notes: string;
  allowsGuests: boolean;
  isLinkOnly: boolean;
  minPlayers: number | null;
  minPlayersLeadMinutes: number;
};

type NewGame = Pick<FormValues, 'kind' | 'venueId' | 'isRepeating'>;

export function createDefaultValues(newGame: NewGame, localNow: Instant): FormValues {
  const { playerCount, durationMinutes } = KIND_DEFAULTS[newGame.kind];
  const isTooLateToday = getLocalTime(localNow) >= SAME_DAY_CUTOFF_TIME;
  return {
    ...newGame,
    date: addDaysToDate(getLocalDate(localNow), isTooLateToday ? 1 : 0),
    startTime: DEFAULT_START_TIME,
    endTime: addMinutesToTime(DEFAULT_START_TIME, durationMinutes),
    weekdays: null,
    lastDate: null,
    playerCount,
    price: '',
    skillMin: 1,
    skillMax: 5,
    isOrganizerPlaying: null,
    title: '',
    notes: '',
    allowsGuests: false,
    isLinkOnly: false,
    minPlayers: null,
    minPlayersLeadMinutes: DEFAULT_LEAD_MINUTES,
  };
}

function readSettings(source: TimeslotDetail | SeriesDetail, isOrganizerPlaying: boolean) {
  const capacity = source.capacity ?? KIND_DEFAULTS[source.kind].playerCount;
  return {
    kind: source.kind,
    venueId: source.venueId,
    playerCount: source.kind === 'sub_needed' && isOrganizerPlaying ? capacity - 1 : capacity,
    price: formatMoneyInput(source.priceMinor ?? 0, source.currencyDecimals),
    skillMin: source.skillMin ?? 1,
    skillMax: source.skillMax ?? 5,
    isOrganizerPlaying,
    title: source.title ?? '',
    notes: source.notes ?? '',
    allowsGuests: source.allowsGuests,
    isLinkOnly: source.isLinkOnly,
    minPlayers: source.minPlayers,
  };
}

export function readTimeslotValues(timeslot: TimeslotDetail): FormValues {
  const { start, end, minPlayersDeadline, attendees } = timeslot;
  return {
    ...readSettings(
      timeslot,
      attendees.some((attendee) => attendee.isOrganizer),
    ),
    date: getLocalDate(start),
    startTime: getLocalTime(start),
    endTime: getLocalTime(end),
    isRepeating: false,
    weekdays: null,
    lastDate: null,
    minPlayersLeadMinutes: minPlayersDeadline
      ? Math.ceil((Date.parse(start) - Date.parse(minPlayersDeadline)) / 60_000)
      : DEFAULT_LEAD_MINUTES,
  };
}

/** Return the game's values on its next weekday after both the game and today. */
export function copyTimeslotValues(timeslot: TimeslotDetail, localNow: Instant): FormValues {
  const values = readTimeslotValues(timeslot);
  const today = getLocalDate(localNow);
  return {
    ...values,
    date: getNextSameWeekday(values.date, values.date > today ? values.date : today),
  };
}

/** With `fromTimeslot`, the form starts from that game, which may differ from the template. */
export function readSeriesValues(series: SeriesDetail, fromTimeslot?: TimeslotDetail): FormValues {
  const { weekdays, lastDate, localStartTime, timeslots } = series;
  const values = fromTimeslot
    ? readTimeslotValues(fromTimeslot)
    : {
        ...readSettings(series, series.isOrganizerPlaying),
        date: getLocalDate(timeslots[0]?.start ?? new Date()),
        startTime: localStartTime,
        endTime: addMinutesToTime(localStartTime, series.durationMinutes),
        minPlayersLeadMinutes: series.minPlayersLeadMinutes ?? DEFAULT_LEAD_MINUTES,
      };
  return { ...values, isRepeating: true, weekdays, lastDate };
}

/** A level outside the range widens it, an end narrows it, and a level inside stands alone. */
export function toggleSkill(
  { skillMin, skillMax }: Pick<FormValues, 'skillMin' | 'skillMax'>,
  skill: number,
): [number, number] {
  if (skill < skillMin || skill > skillMax) {
    return [Math.min(skill, skillMin), Math.max(skill, skillMax)];
  }
  if (skillMin === skillMax) return [1, 5];
  if (skill === skillMin) return [skillMin + 1, skillMax];
  if (skill === skillMax) return [skillMin, skillMax - 1];
  return [skill, skill];
}
