import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect } from 'react';

import { useSearchOrigin } from '@/features/map';
import { useRefetchOnScreenFocus } from '@/shared/api';
import { getDateAtOffset, getOffsetMinutes } from '@/shared/format';
import { useDebouncedValue, useNow } from '@/shared/hooks';
import { useAppDispatch, useAppSelector, useIsOnline } from '@/state';

import { useGameSearchPages } from '../api';
import { buildSearchParameters, filterCachedGames, type GameFilters } from './gameFilters';
import { areaLoaded, selectSearchArea } from './searchAreaSlice';

const CLOCK_INTERVAL_MILLISECONDS = 60_000;

/** Load the unfiltered games of the current area, or of the last loaded area while offline. */
function useAreaGames() {
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const { origin, isLoading: isLocating } = useSearchOrigin();
  const { radiusKm, loadedArea } = useAppSelector(selectSearchArea);
  const currentArea = origin && { origin, radiusKm };
  const area = isOnline ? currentArea : (loadedArea ?? currentArea);
  const parameters = area && {
    lat: area.origin.lat,
    lng: area.origin.lng,
    radiusKm: area.radiusKm,
  };
  const query = useGameSearchPages(parameters ?? skipToken);
  const isLoaded = isOnline && query.items !== undefined && !query.isPreviousData;

  useEffect(() => {
    if (isLoaded && origin) dispatch(areaLoaded({ origin, radiusKm }));
  }, [dispatch, isLoaded, origin, radiusKm]);

  return { area, parameters, query, isLocating };
}

/**
 * Search the area with `filters`. Until the server answers, and offline, `games` is the matching
 * part of the area's unfiltered games, which also give the area's UTC offset.
 */
export function useGameSearch(filters: GameFilters) {
  const now = useNow(CLOCK_INTERVAL_MILLISECONDS);
  const isOnline = useIsOnline();
  const { area, parameters, query: areaQuery, isLocating } = useAreaGames();
  const offsetMinutes = getOffsetMinutes(areaQuery.items?.[0]?.start ?? now);
  const debouncedFilters = { ...filters, text: useDebouncedValue(filters.text) };
  const query = useGameSearchPages(
    parameters ? { ...parameters, ...buildSearchParameters(debouncedFilters) } : skipToken,
  );
  useRefetchOnScreenFocus(query.refetch);

  function getGames() {
    if (query.items && !query.isPreviousData) return query.items;
    const cachedGames = areaQuery.items && filterCachedGames(areaQuery.items, debouncedFilters);
    // Online, no cached match does not mean that the server has none.
    return isOnline && cachedGames?.length === 0 ? undefined : cachedGames;
  }

  return {
    area,
    isLocating,
    query,
    games: getGames()?.filter((game) => Date.parse(game.end) > now),
    today: getDateAtOffset(now, offsetMinutes),
  };
}
