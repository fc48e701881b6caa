import {
  isFulfilled,
  type Middleware,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { QueryStatus } from '@reduxjs/toolkit/query';

import { baseApi } from './baseApi';

type ApiState = ReturnType<typeof baseApi.reducer>;
type ApiDispatch = ThunkDispatch<{ api: ApiState }, unknown, UnknownAction>;
type Queries = ApiState['queries'];

const RETENTION_SECONDS = 7 * 24 * 60 * 60;
/** Android reads at most 2 MB from one AsyncStorage row; escaping and UTF-8 add to this count. */
export const MAX_PERSISTED_CHARACTERS = 600_000;

const maxEntryCounts = new Map<string, number>();

/** Keeps the endpoint's newest `maxEntryCount` results for offline use, across restarts. */
export function persistEndpoint({ name }: { name: string }, maxEntryCount: number): void {
  maxEntryCounts.set(name, maxEntryCount);
  baseApi.enhanceEndpoints({ endpoints: { [name]: { keepUnusedDataFor: RETENTION_SECONDS } } });
}

/** Splits the persisted endpoints' results, newest first, at each endpoint's entry count. */
function partitionEntries(queries: Queries) {
  const remainingCounts = new Map(maxEntryCounts);
  const entries = Object.entries(queries)
    .flatMap(([cacheKey, query]) =>
      query?.endpointName && maxEntryCounts.has(query.endpointName) && query.data !== undefined
        ? [{ cacheKey, query }]
        : [],
    )
    .sort(
      (first, second) =>
        (second.query.fulfilledTimeStamp ?? 0) - (first.query.fulfilledTimeStamp ?? 0),
    );
  const retainedEntries: typeof entries = [];
  const excessEntries: typeof entries = [];
  for (const entry of entries) {
    const remainingCount = remainingCounts.get(entry.query.endpointName) ?? 0;
    remainingCounts.set(entry.query.endpointName, remainingCount - 1);
    (remainingCount > 0 ? retainedEntries : excessEntries).push(entry);
  }
  return { retainedEntries, excessEntries };
}

/** Returns the newest results that fit each endpoint's count and the total size limit. */
export function pickPersistedQueries(queries: Queries): Queries {
  let remainingCharacters = MAX_PERSISTED_CHARACTERS;
  const persistedQueries: Queries = {};
  for (const { cacheKey, query } of partitionEntries(queries).retainedEntries) {
    const characterCount = cacheKey.length + JSON.stringify(query).length;
    if (characterCount > remainingCharacters) continue;
    remainingCharacters -= characterCount;
    // A query that is restored as pending would never be fetched again.
    persistedQueries[cacheKey] = {
      ...query,
      status: QueryStatus.fulfilled,
      error: undefined,
    } as Queries[string];
  }
  return persistedQueries;
}

/** Frees results past their endpoint's count that no screen uses. RTK Query evicts only by age. */
export const cacheEvictionMiddleware: Middleware<object, { api: ApiState }, ApiDispatch> =
  ({ dispatch, getState }) =>
  (next) =>
  (action) => {
    const result = next(action);
    if (!isFulfilled(action)) return result;
    for (const { query } of partitionEntries(getState().api.queries).excessEntries) {
      // Removal would abort the request.
      if (query.status === QueryStatus.pending) continue;
      // The type of `baseApi` has none of the endpoints that are injected into it.
      const [endpointName, args] = [query.endpointName as never, query.originalArgs as never];
      dispatch(baseApi.util.removeQueryData(endpointName, args, { onlyIfUnused: true }));
    }
    return result;
  };
