import NetInfo from '@react-native-community/netinfo';
import { createTestStore, stubEndpoint } from '@test';
import { waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { api } from '@/shared/api/generated';

import { subscribeToConnectivity } from './connectivity';

function subscribeStore() {
  const store = createTestStore();
  subscribeToConnectivity(store.dispatch);
  return {
    store,
    reportConnection: (isConnected) => NetInfo.addEventListener.mock.lastCall[0]({ isConnected }),
    reportAppState: (status) => AppState.addEventListener.mock.lastCall[1](status),
  };
}

it.each([
  [false, false],
  [null, true],
])('treats isConnected=%s as online=%s', (isConnected, expectedIsOnline) => {
  const { store, reportConnection } = subscribeStore();

  reportConnection(isConnected);

  expect(store.getState().api.config.online).toBe(expectedIsOnline);
});

it('refetches on reconnect', async () => {
  const request = stubEndpoint('getMe', {});
  const { store, reportConnection } = subscribeStore();
  await store.dispatch(api.endpoints.getMe.initiate());

  reportConnection(false);
  reportConnection(true);

  await waitFor(() => expect(request).toHaveBeenCalledTimes(2));
});

it('refetches on return to the foreground', async () => {
  const request = stubEndpoint('getMe', {});
  const { store, reportAppState } = subscribeStore();
  await store.dispatch(api.endpoints.getMe.initiate());

  reportAppState('background');
  reportAppState('active');

  await waitFor(() => expect(request).toHaveBeenCalledTimes(2));
});
