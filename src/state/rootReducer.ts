import AsyncStorage from '@react-native-async-storage/async-storage';
import { combineSlices, isAnyOf, type Reducer, type UnknownAction } from '@reduxjs/toolkit';
import {
  createMigrate,
  createTransform,
  persistReducer,
  type MigrationManifest,
} from 'redux-persist';

import { baseApi, pickPersistedQueries, retainingApiReducer, tokenRejected } from '@/shared/api';

import { sessionSlice, signedOut } from './sessionSlice';

/** Increment when a persisted response changes shape; a cache of another version is discarded. */
const QUERY_CACHE_VERSION = 1;
const QUERY_CACHE_THROTTLE_MS = 100;

// redux-persist's default timeout would overwrite stored state after a slow read.
const STORAGE_CONFIG = { storage: AsyncStorage, keyPrefix: 'floodlit.', timeout: 0 };

const isSessionEndAction = isAnyOf(signedOut, tokenRejected);

const persistedApiReducer = persistReducer(
  {
    ...STORAGE_CONFIG,
    key: 'queryCache',
    version: QUERY_CACHE_VERSION,
    throttle: QUERY_CACHE_THROTTLE_MS,
    whitelist: ['queries'],
    transforms: [createTransform(pickPersistedQueries, null, { whitelist: ['queries'] })],
    migrate: async (state) => (state?._persist.version === QUERY_CACHE_VERSION ? state : undefined),
  },
  retainingApiReducer,
) as unknown as typeof baseApi.reducer;

export const rootReducer = combineSlices(sessionSlice, {
  [baseApi.reducerPath]: persistedApiReducer,
});

export type RootState = ReturnType<typeof rootReducer>;

interface SliceOptions {
  /** A `session` slice is reset on sign-out; a `device` slice is not. */
  scope: 'session' | 'device';
  /** Stores the slice across restarts. `migrations[n]` upgrades stored state to version n. */
  persistence?: { version: number; migrations?: MigrationManifest };
}

/**
 * Adds a feature's slice to the store and returns its selector. Call it at module level: a slice
 * that is registered after the store was created is not restored.
 */
export function registerSlice<State extends object>(
  slice: { name: string; reducer: Reducer<State>; getInitialState: () => State },
  { scope, persistence }: SliceOptions,
): (state: RootState) => State {
  const scopedReducer = (state: State | undefined, action: UnknownAction): State =>
    slice.reducer(scope === 'session' && isSessionEndAction(action) ? undefined : state, action);
  const reducer = persistence
    ? persistReducer(
        {
          ...STORAGE_CONFIG,
          key: slice.name,
          version: persistence.version,
          migrate: createMigrate(persistence.migrations ?? {}),
        },
        scopedReducer,
      )
    : scopedReducer;
  rootReducer.inject(
    { reducerPath: slice.name, reducer: reducer as Reducer },
    { overrideExisting: true },
  );
  return (state) =>
    (state as unknown as Record<string, State | undefined>)[slice.name] ?? slice.getInitialState();
}
