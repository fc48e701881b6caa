import { QueryStatus } from '@reduxjs/toolkit/query';

import { baseApi } from './baseApi';

type Queries = ReturnType<typeof baseApi.reducer>['queries'];

const RETENTION_SECONDS = 7 * 24 * 60 * 60;
/** Android reads at most 2 MB from one AsyncStorage row; escaping and UTF-8 add to this count. */
export const MAX_PERSISTED_CHARACTERS = 600_000;

const maxEntryCounts = new Map<string, number>();

/** Keeps the endpoint's newest `maxEntryCount` results for offline use, across restarts. */
export function persistEndpoint({ name }: { name: string }, maxEntryCount: number): void {
  maxEntryCounts.set(name, maxEntryCount);
  baseApi.enhanceEndpoints({ endpoints: { [name]: { keepUnusedDataFor: RETENTION_SECONDS } } });
}

/** Returns the newest results that fit each endpoint's count and the total size limit. */
export function pickPersistedQueries(queries: Queries): Queries {
  const remainingCounts = new Map(maxEntryCounts);
  let remainingCharacters = MAX_PERSISTED_CHARACTERS;
  const persistedQueries: Queries = {};
  const newestEntries = Object.entries(queries).sort(
    ([, first], [, second]) => (second?.fulfilledTimeStamp ?? 0) - (first?.fulfilledTimeStamp ?? 0),
  );
  for (const [cacheKey, query] of newestEntries) {
    if (query?.data === undefined) continue;
    const remainingCount = remainingCounts.get(query.endpointName) ?? 0;
    if (remainingCount === 0) continue;
    const characterCount = cacheKey.length + JSON.stringify(query).length;
    if (characterCount > remainingCharacters) continue;
    remainingCounts.set(query.endpointName, remainingCount - 1);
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
