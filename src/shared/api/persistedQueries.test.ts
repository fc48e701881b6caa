import { createTestStore, stubEndpoint } from '@test';

import { api } from './generated';
import {
  MAX_PERSISTED_CHARACTERS,
  persistEndpoint,
  pickPersistedQueries,
} from './persistedQueries';

persistEndpoint(api.endpoints.getTimeslot, 2);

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
  jest.useFakeTimers();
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
  jest.useRealTimers();
});
