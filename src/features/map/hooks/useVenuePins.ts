import { skipToken } from '@reduxjs/toolkit/query';

import type { MapRegion } from '@/adapters/map';
import { useRefetchOnScreenFocus } from '@/shared/api';
import type { Surface, VenuePins } from '@/shared/api/generated';
import { useAppSelector, type RootState } from '@/state';

import { mapApi } from '../api';
import { getSnappedBounds } from '../regions';

export type MapFilters = { surface?: Surface; verifiedOnly?: true; hasSlotsToday?: true };

function selectNewestPins(state: RootState): VenuePins | undefined {
  const results = mapApi.util
    .selectCachedArgsForQuery(state, 'getVenuePins')
    .map((args) => mapApi.endpoints.getVenuePins.select(args)(state))
    .sort((first, second) => (second.fulfilledTimeStamp ?? 0) - (first.fulfilledTimeStamp ?? 0));
  return results[0]?.data;
}

/** Load the pins of `region`. Until they arrive, `data` is the last area that was loaded. */
export function useVenuePins(region: MapRegion | null, filters: MapFilters) {
  const query = mapApi.useGetVenuePinsQuery(
    region ? { ...getSnappedBounds(region), ...filters } : skipToken,
  );
  const data = useAppSelector((state) => query.data ?? selectNewestPins(state));
  const refetch = () => (region ? query.refetch() : undefined);
  useRefetchOnScreenFocus(refetch);
  return { ...query, data, refetch };
}
