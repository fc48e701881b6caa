import AsyncStorage from '@react-native-async-storage/async-storage';
import { createSlice } from '@reduxjs/toolkit';
import { createFakeAdapters, stubEndpoint } from '@test';

const USER = { id: 'user-id', isProfileComplete: true };

function createCounterSlice(name) {
  return createSlice({
    name,
    initialState: { count: 0 },
    reducers: { incremented: (state) => ({ count: state.count + 1 }) },
  });
}

/** Starts the state modules afresh, as a cold start does; only storage and HTTP stubs carry over. */
async function startApp(adapters) {
  const httpClientModule = jest.requireActual('@/shared/api/httpClient');
  let state, api;
  jest.isolateModules(() => {
    jest.doMock('@react-native-async-storage/async-storage', () => AsyncStorage);
    jest.doMock('@/shared/api/httpClient', () => httpClientModule);
    state = jest.requireActual('@/state');
    api = jest.requireActual('@/shared/api/generated').api;
    jest.requireActual('@/shared/api').persistEndpoint(api.endpoints.getMe, 1);
  });
  const counters = Object.fromEntries(
    ['session', 'device'].map((scope) => {
      const slice = createCounterSlice(`${scope}Counter`);
      return [
        scope,
        {
          ...slice.actions,
          select: state.registerSlice(slice, { scope, persistence: { version: 1 } }),
        },
      ];
    }),
  );
  const store = await state.restoreStore(adapters);
  return {
    ...state,
    api,
    counters,
    store,
    getCachedUser: () => api.endpoints.getMe.select()(store.getState()).data,
  };
}

async function startSignedInApp(adapters) {
  stubEndpoint('getMe', USER);
  const app = await startApp(adapters);
  app.store.dispatch(app.signedIn({ token: 'secret-token', user: USER }));
  await app.store.dispatch(app.api.endpoints.getMe.initiate());
  await flushStorage();
  return app;
}

async function flushStorage() {
  await jest.advanceTimersByTimeAsync(1000);
}

async function readAsyncStorage() {
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

beforeEach(async () => {
  jest.useFakeTimers({ advanceTimers: true });
  await AsyncStorage.clear();
});

afterEach(() => jest.useRealTimers());

it('restores the session and cached results after a restart', async () => {
  const adapters = createFakeAdapters();
  await startSignedInApp(adapters);

  const app = await startApp(adapters);

  expect(app.store.getState().session).toEqual({
    token: 'secret-token',
    userId: 'user-id',
    isProfileComplete: true,
  });
  expect(app.getCachedUser()).toEqual(USER);
});

it('keeps the token out of AsyncStorage', async () => {
  await startSignedInApp(createFakeAdapters());

  expect(await readAsyncStorage()).not.toContain('secret-token');
});

it('erases the token and the cache on sign-out', async () => {
  const adapters = createFakeAdapters();
  const app = await startSignedInApp(adapters);

  app.store.dispatch(app.signedOut());
  await flushStorage();

  expect(await adapters.secureStorage.getItem('floodlit.session')).toBeNull();
  expect(await readAsyncStorage()).not.toContain('user-id');
});

it('drops the cache when the session is missing at start', async () => {
  await startSignedInApp(createFakeAdapters());

  const app = await startApp(createFakeAdapters());

  expect(app.getCachedUser()).toBeUndefined();
});

it('discards a cache of another version', async () => {
  const adapters = createFakeAdapters();
  await startSignedInApp(adapters);
  const cache = JSON.parse(await AsyncStorage.getItem('floodlit.queryCache'));
  await AsyncStorage.setItem(
    'floodlit.queryCache',
    JSON.stringify({ ...cache, _persist: '{"version":0}' }),
  );

  const app = await startApp(adapters);

  expect(app.getCachedUser()).toBeUndefined();
});

it.each([
  ['device', 1],
  ['session', 0],
])(
  'restores a %s slice with count %i after sign-out and a restart',
  async (scope, expectedCount) => {
    const adapters = createFakeAdapters();
    const firstApp = await startSignedInApp(adapters);
    firstApp.store.dispatch(firstApp.counters[scope].incremented());
    firstApp.store.dispatch(firstApp.signedOut());
    await flushStorage();

    const app = await startApp(adapters);

    expect(app.counters[scope].select(app.store.getState()).count).toBe(expectedCount);
  },
);

it('starts signed out when secure storage is unreadable', async () => {
  const adapters = createFakeAdapters();
  adapters.secureStorage.getItem.mockRejectedValue(new Error('Could not decrypt'));

  const app = await startApp(adapters);

  expect(app.store.getState().session).toBeNull();
});
