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

/** Android reads at most 2 MB from one AsyncStorage row; escaping and UTF-8 add to this count. */
export const MAX_PERSISTED_CHARACTERS = 600_000;

const maxEntryCounts = new Map<string, number>();

/** Keeps the endpoint's newest `maxEntryCount` results for offline use, across restarts. */
export function persistEndpoint({ name }: { name: string }, maxEntryCount: number): void {
  maxEntryCounts.set(name, maxEntryCount);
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

/** A query that is restored as pending would never be fetched again. */
function markAsFulfilled(query: Queries[string]): Queries[string] {
  return { ...query, status: QueryStatus.fulfilled, error: undefined } as Queries[string];
}

/** Returns the newest results that fit each endpoint's count and the total size limit. */
export function pickPersistedQueries(queries: Queries): Queries {
  let remainingCharacters = MAX_PERSISTED_CHARACTERS;
  const persistedQueries: Queries = {};
  for (const { cacheKey, query } of partitionEntries(queries).retainedEntries) {
    const characterCount = cacheKey.length + JSON.stringify(query).length;
    if (characterCount > remainingCharacters) continue;
    remainingCharacters -= characterCount;
    persistedQueries[cacheKey] = markAsFulfilled(query);
  }
  return persistedQueries;
}

/**
 * The API's reducer, except that results within their endpoint's count leave only on a reset. RTK
 * Query removes a result that no screen uses on focus, on reconnect, on invalidation and by age.
 */
export const retainingApiReducer: typeof baseApi.reducer = (state, action) => {
  const nextState = baseApi.reducer(state, action);
  if (!state || state.queries === nextState.queries || baseApi.util.resetApiState.match(action)) {
    return nextState;
  }
  const removedEntries = partitionEntries(state.queries)
    .retainedEntries.filter(({ cacheKey }) => !(cacheKey in nextState.queries))
    .map(({ cacheKey, query }) => [cacheKey, markAsFulfilled(query)]);
  if (removedEntries.length === 0) return nextState;
  return { ...nextState, queries: { ...nextState.queries, ...Object.fromEntries(removedEntries) } };
};

/** Frees the results past their endpoint's count that no screen uses. */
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
