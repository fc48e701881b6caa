import type { SerializedError } from '@reduxjs/toolkit';
import { skipToken, type SkipToken, type TagDescription } from '@reduxjs/toolkit/query';
import { useMemo } from 'react';

import type { ApiError } from './apiError';
import type { ApiRequest } from './axiosBaseQuery';
import { baseApi, type TagType } from './baseApi';
import { persistEndpoint } from './persistedQueries';

interface CursorPage {
  items: unknown[];
  nextCursor?: string | null;
}

interface PagedQueryOptions<Args> {
  providesTags?: TagDescription<TagType>[] | ((args: Args) => TagDescription<TagType>[]);
  /** How many argument sets stay available offline. */
  persistedEntryCount?: number;
}

export interface PagedQueryResult<Page extends CursorPage> {
  /** Every loaded item. While new arguments load, or after they fail, the previous items. */
  items: Page['items'] | undefined;
  firstPage: Page | undefined;
  /** True when `items` belongs to earlier arguments. */
  isPreviousData: boolean;
  error: ApiError | SerializedError | undefined;
  fulfilledTimeStamp: number | undefined;
  isFetching: boolean;
  isFetchingNextPage: boolean;
  hasNextPage: boolean;
  /** Does nothing on the last page or during a fetch. */
  fetchNextPage: () => void;
  refetch: () => Promise<unknown>;
}

function getRequestBuilder(endpointName: string): (args: object) => ApiRequest {
  let buildRequest!: (args: object) => ApiRequest;
  baseApi.enhanceEndpoints({
    endpoints: {
      [endpointName]: (definition: { query: typeof buildRequest }) => {
        buildRequest = definition.query;
      },
    },
  });
  return buildRequest;
}

/**
 * Turns a generated `{items, nextCursor}` endpoint into a hook that accumulates pages. The pages
 * are cached under the endpoint name `<name>Pages`.
 */
export function createPagedQuery<Args extends { cursor?: string | null }, Page extends CursorPage>(
  endpoint: { name: string; Types: { QueryArg: Args; ResultType: Page } },
  { providesTags = [], persistedEntryCount }: PagedQueryOptions<Omit<Args, 'cursor'>> = {},
): (args: Omit<Args, 'cursor'> | SkipToken) => PagedQueryResult<Page> {
  const name = `${endpoint.name}Pages`;
  const buildRequest = getRequestBuilder(endpoint.name);
  const pagedEndpoint = baseApi.injectEndpoints({
    overrideExisting: true,
    endpoints: (build) => ({
      [name]: build.infiniteQuery<CursorPage, object, string | null>({
        infiniteQueryOptions: {
          initialPageParam: null,
          getNextPageParam: (page) => page.nextCursor,
        },
        query: ({ queryArg, pageParam }) =>
          buildRequest({ ...queryArg, cursor: pageParam ?? undefined }),
        providesTags: (_result, _error, args) =>
          Array.isArray(providesTags) ? providesTags : providesTags(args as Args),
      }),
    }),
  }).endpoints[name]!;
  if (persistedEntryCount !== undefined) persistEndpoint(pagedEndpoint, persistedEntryCount);
  const { useInfiniteQuery } = pagedEndpoint;

  return function usePagedQuery(args) {
    const query = useInfiniteQuery(args);
    const pages = query.data?.pages as Page[] | undefined;
    const items = useMemo(() => pages?.flatMap((page) => page.items), [pages]);
    return {
      items,
      firstPage: pages?.[0],
      isPreviousData: query.data !== query.currentData,
      error: query.error,
      fulfilledTimeStamp: query.fulfilledTimeStamp,
      isFetching: query.isFetching,
      isFetchingNextPage: query.isFetchingNextPage,
      hasNextPage: query.hasNextPage,
      fetchNextPage: () => {
        if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
      },
      refetch: async () => (args === skipToken ? undefined : query.refetch()),
    };
  };
}
