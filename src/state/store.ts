import { configureStore } from '@reduxjs/toolkit';
import { persistStore } from 'redux-persist';

import type { Adapters } from '@/adapters';
import { baseApi, cacheEvictionMiddleware } from '@/shared/api';

import { rootReducer } from './rootReducer';
import { signedOut, type Session } from './sessionSlice';
import { loadSession, saveSession } from './sessionStorage';

/** Creates a store that neither reads nor writes the phone's storage. */
export function createStore(session: Session | null) {
  return configureStore({
    reducer: rootReducer,
    preloadedState: { session },
    // The development checks walk the whole query cache on every action.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({ immutableCheck: false, serializableCheck: false }).concat(
        baseApi.middleware,
        cacheEvictionMiddleware,
      ),
  });
}

export type AppStore = ReturnType<typeof createStore>;
export type AppDispatch = AppStore['dispatch'];

/** Creates the store from the phone's storage and writes later changes back. */
export async function restoreStore({
  secureStorage,
  crashReporter,
}: Pick<Adapters, 'secureStorage' | 'crashReporter'>): Promise<AppStore> {
  // The keystore entry is unreadable after Android restores a backup to another phone.
  let savedSession = await loadSession(secureStorage).catch((error: Error) => {
    crashReporter.recordError(error);
    return null;
  });
  const store = createStore(savedSession);
  await new Promise<void>((resolve) => persistStore(store, null, resolve));

  if (savedSession === null) {
    store.dispatch(signedOut());
    store.dispatch(baseApi.util.resetApiState());
  }
  store.subscribe(() => {
    const { session } = store.getState();
    if (session === savedSession) return;
    savedSession = session;
    saveSession(secureStorage, session).catch(crashReporter.recordError);
    if (session === null) store.dispatch(baseApi.util.resetApiState());
  });
  return store;
}
