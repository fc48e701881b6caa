import { setupListeners } from '@reduxjs/toolkit/query';
import { createTestStore, stubEndpoint } from '@test';

import { api } from './generated';
import {
  MAX_PERSISTED_CHARACTERS,
  persistEndpoint,
  pickPersistedQueries,
} from './persistedQueries';

persistEndpoint(api.endpoints.getTimeslot, 2);
api.enhanceEndpoints({ endpoints: { getTimeslot: { providesTags: ['Timeslot'] } } });

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function buildQuery(overrides) {
  return {
    endpointName: 'getTimeslot',
    status: 'fulfilled',
    data: {},
    fulfilledTimeStamp: 1,
    ...overrides,
  };
}

it('keeps the newest results of an endpoint', () => {
  const queries = {
    second: buildQuery({ fulfilledTimeStamp: 2 }),
    oldest: buildQuery({ fulfilledTimeStamp: 1 }),
    newest: buildQuery({ fulfilledTimeStamp: 3 }),
  };

  expect(Object.keys(pickPersistedQueries(queries))).toEqual(['newest', 'second']);
});

it('drops an endpoint that is not persisted', () => {
  expect(pickPersistedQueries({ key: buildQuery({ endpointName: 'getHealth' }) })).toEqual({});
});

it('drops a result over the size limit', () => {
  const queries = {
    large: buildQuery({ data: 'x'.repeat(MAX_PERSISTED_CHARACTERS) }),
    small: buildQuery({}),
  };

  expect(Object.keys(pickPersistedQueries(queries))).toEqual(['small']);
});

it.each(['pending', 'rejected'])(
  'stores the earlier result of a %s query as fulfilled',
  (status) => {
    expect(pickPersistedQueries({ key: buildQuery({ status, error: { status: 0 } }) })).toEqual({
      key: buildQuery({}),
    });
  },
);

it('evicts the oldest result that no screen uses', async () => {
  stubEndpoint('getTimeslot', {});
  const store = createTestStore();

  for (const timeslotId of ['subscribed', 'unused', 'recent', 'newest']) {
    await store.dispatch(
      api.endpoints.getTimeslot.initiate(
        { timeslotId },
        { subscribe: timeslotId === 'subscribed' },
      ),
    );
    await jest.advanceTimersByTimeAsync(1000);
  }

  expect(api.util.selectCachedArgsForQuery(store.getState(), 'getTimeslot')).toEqual([
    { timeslotId: 'subscribed' },
    { timeslotId: 'recent' },
    { timeslotId: 'newest' },
  ]);
});

describe('a result that no screen uses', () => {
  const ARGS = { timeslotId: 'timeslot-id' };

  async function cacheUnusedResult() {
    stubEndpoint('getTimeslot', { title: 'Sunday 5s' });
    const store = createTestStore();
    const subscription = store.dispatch(api.endpoints.getTimeslot.initiate(ARGS));
    await subscription;
    subscription.unsubscribe();
    return store;
  }

  function getCachedTitle(store) {
    return api.endpoints.getTimeslot.select(ARGS)(store.getState()).data?.title;
  }

  function dispatchListenerAction(store, name) {
    setupListeners(store.dispatch, (dispatch, actions) => dispatch(actions[name]()));
  }

  it.each([
    ['a return to the foreground', (store) => dispatchListenerAction(store, 'onFocus')],
    ['a reconnect', (store) => dispatchListenerAction(store, 'onOnline')],
    ['an invalidation', (store) => store.dispatch(api.util.invalidateTags(['Timeslot']))],
    ['an hour', () => jest.advanceTimersByTimeAsync(3_600_000)],
  ])('is kept after %s', async (_name, triggerRemoval) => {
    const store = await cacheUnusedResult();

    await triggerRemoval(store);

    expect(getCachedTitle(store)).toBe('Sunday 5s');
  });

  it('is fetched again by the next screen that uses it', async () => {
    const store = await cacheUnusedResult();
    store.dispatch(api.util.invalidateTags(['Timeslot']));
    stubEndpoint('getTimeslot', { title: 'Sunday 7s' });

    await store.dispatch(api.endpoints.getTimeslot.initiate(ARGS));

    expect(getCachedTitle(store)).toBe('Sunday 7s');
  });

  it('is removed by a reset', async () => {
    const store = await cacheUnusedResult();

    store.dispatch(api.util.resetApiState());

    expect(getCachedTitle(store)).toBeUndefined();
  });
});
