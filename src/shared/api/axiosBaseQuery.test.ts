import { createTestStore, stubEndpoint, stubEndpointError } from '@test';

import { api } from './generated';

function signInWith(store, email = 'ana@example.com') {
  return store.dispatch(
    api.endpoints.signIn.initiate({ credentials: { email, password: 'password' } }),
  );
}

function getIdempotencyKeys(request) {
  return request.mock.calls.map(([{ headers }]) => headers['Idempotency-Key']);
}

it('sends the bearer token and the language', async () => {
  const request = stubEndpoint('getMe', {});

  await createTestStore().dispatch(api.endpoints.getMe.initiate());

  expect(request.mock.calls[0][0].headers).toMatchObject({
    Authorization: 'Bearer test-token',
    'Accept-Language': 'en',
  });
});

it('keeps the code, params and field errors, and drops the server’s message', async () => {
  const body = {
    code: 'validation_failed',
    params: { count: 2 },
    fieldErrors: { email: { code: 'missing' } },
  };
  stubEndpointError('getMe', 422, { ...body, message: 'For programmers' });

  const { error } = await createTestStore().dispatch(api.endpoints.getMe.initiate());

  expect(error).toEqual({ status: 422, ...body });
});

it.each([
  [0, 'network_error'],
  [502, 'server_error'],
])('reports status %i without a body as %s', async (status, code) => {
  stubEndpointError('getMe', status);

  const { error } = await createTestStore().dispatch(api.endpoints.getMe.initiate());

  expect(error).toEqual({ status, code });
});

it('signs out on 401', async () => {
  stubEndpointError('getMe', 401, { code: 'unauthenticated' });
  const store = createTestStore();

  await store.dispatch(api.endpoints.getMe.initiate());

  expect(store.getState().session).toBeNull();
});

it.each([0, 503])('repeats the idempotency key after status %i', async (status) => {
  const request = stubEndpointError('signIn', status);
  const store = createTestStore(null);

  await signInWith(store);
  await signInWith(store);

  expect(getIdempotencyKeys(request)).toEqual([expect.any(String), getIdempotencyKeys(request)[0]]);
});

it('uses a new idempotency key after a definite answer', async () => {
  const request = stubEndpointError('signIn', 422);
  const store = createTestStore(null);

  await signInWith(store);
  await signInWith(store);

  expect(new Set(getIdempotencyKeys(request)).size).toBe(2);
});

it('uses a new idempotency key for another body', async () => {
  const request = stubEndpointError('signIn', 0);
  const store = createTestStore(null);

  await signInWith(store, 'first@example.com');
  await signInWith(store, 'second@example.com');

  expect(new Set(getIdempotencyKeys(request)).size).toBe(2);
});
