import type { SearchTimeslotsApiArg, TimeslotCard, TimeslotKind } from '@/shared/api/generated';
import { getLocalDate } from '@/shared/format';

export const DEFAULT_RADIUS_KM = 10;
export const RADIUS_STEPS_KM = [1, 2, 5, 10, 15, 25, 40, 50, 75, 100];
export const MAX_RADIUS_KM = Math.max(...RADIUS_STEPS_KM);

export type GameFilters = {
  text: string;
  kinds: TimeslotKind[];
  /** Inclusive `yyyy-MM-dd` dates in the venues' zone. */
  firstDate: string | null;
  lastDate: string | null;
  hasSpots: boolean;
  skill: number | null;
};

export const EMPTY_FILTERS: GameFilters = {
  text: '',
  kinds: [],
  firstDate: null,
  lastDate: null,
  hasSpots: false,
  skill: null,
};

/** Return how many of the sheet's filters are set. `text` has its own field and is not counted. */
export function countActiveFilters({
  kinds,
  firstDate,
  lastDate,
  hasSpots,
  skill,
}: GameFilters): number {
  return [kinds.length > 0, firstDate ?? lastDate, hasSpots, skill].filter(Boolean).length;
}

/** Return the search parameters for `filters`. Unset ones are undefined, so they share a cache key. */
export function buildSearchParameters(filters: GameFilters): SearchTimeslotsApiArg {
  const { text, kinds, firstDate, lastDate, hasSpots, skill } = filters;
  return {
    query: text.trim() || undefined,
    kind: kinds.length > 0 ? [...kinds].sort() : undefined,
    firstDate: firstDate ?? undefined,
    lastDate: lastDate ?? undefined,
    hasSpots: hasSpots || undefined,
    skill: skill ?? undefined,
  };
}

function normalizeText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

/** Filter cached games while the server's answer for `filters` is unavailable. */
export function filterCachedGames(games: TimeslotCard[], filters: GameFilters): TimeslotCard[] {
  const { kinds, firstDate, lastDate, hasSpots, skill } = filters;
  const words = normalizeText(filters.text).split(/\s+/);
  return games.filter((game) => {
    const date = getLocalDate(game.start);
    const searchText = normalizeText(`${game.title ?? ''} ${game.venue.name}`);
    return (
      words.every((word) => searchText.includes(word)) &&
      (kinds.length === 0 || kinds.includes(game.kind)) &&
      date >= (firstDate ?? date) &&
      date <= (lastDate ?? date) &&
      (!hasSpots || Boolean(game.spotsLeft)) &&
      (skill === null || (skill >= (game.skillMin ?? skill) && skill <= (game.skillMax ?? skill)))
    );
  });
}
