import { act, waitFor } from '@testing-library/react-native';

import { api } from '@/shared/api/generated';
import type { AppStore } from '@/state';
import { createFakeAdapters, renderWithProviders, stubEndpoint } from '@test';

import { buildServerConfig } from '../../../../test/builders/accounts';
import { buildInboxItem } from '../../../../test/builders/notifications';
import { buildTimeslotDetail } from '../../../../test/builders/timeslot';
import { PushBackground } from './PushBackground';

async function renderBackground(adapters = createFakeAdapters()) {
  stubEndpoint('getServerConfig', buildServerConfig());
  const result = renderWithProviders(<PushBackground />, { adapters });
  await waitFor(() =>
    expect(api.endpoints.getServerConfig.select()(result.store.getState()).isSuccess).toBe(true),
  );
  return result;
}

async function joinTimeslot(store: AppStore) {
  stubEndpoint('joinTimeslot', buildTimeslotDetail());
  const args = { timeslotId: 'timeslot-id', bookingRequest: {} };
  await act(() => store.dispatch(api.endpoints.joinTimeslot.initiate(args)));
}

function createGrantedAdapters() {
  const adapters = createFakeAdapters();
  adapters.push.getPermissionStatus.mockResolvedValue('granted');
  adapters.push.getToken.mockResolvedValue('ExponentPushToken[first]');
  return adapters;
}

it('does not ask for permission at launch', async () => {
  const { adapters } = await renderBackground();

  expect(adapters.push.requestPermission).not.toHaveBeenCalled();
});

it('asks for permission after the first join only', async () => {
  const { adapters, store } = await renderBackground();

  await joinTimeslot(store);
  await joinTimeslot(store);

  await waitFor(() => expect(adapters.push.requestPermission).toHaveBeenCalledTimes(1));
});

it('asks for permission after a payout account request', async () => {
  const { adapters, store } = await renderBackground();
  stubEndpoint('requestPayoutAccount', {});
  const args = { payoutAccountRequest: { holderName: 'Maya' } };

  await act(() => store.dispatch(api.endpoints.requestPayoutAccount.initiate(args)));

  await waitFor(() => expect(adapters.push.requestPermission).toHaveBeenCalled());
});

it('registers the token again when it changes', async () => {
  const registerPushToken = stubEndpoint('registerPushToken', '');
  const { adapters } = await renderBackground(createGrantedAdapters());
  await waitFor(() => expect(registerPushToken).toHaveBeenCalled());

  await act(async () =>
    adapters.push.addTokenListener.mock.lastCall?.[0]('ExponentPushToken[new]'),
  );

  expect(registerPushToken.mock.calls.map(([request]) => request.body)).toEqual([
    { token: 'ExponentPushToken[first]' },
    { token: 'ExponentPushToken[new]' },
  ]);
});

it('opens the game of a tapped notification', async () => {
  const { adapters, navigate } = await renderBackground();

  await act(async () => adapters.push.addTapListener.mock.lastCall?.[0](buildInboxItem()));

  expect(navigate).toHaveBeenCalledWith('TimeslotDetail', { timeslotId: 'timeslot-id' });
});

it('opens the inbox for an unknown destination', async () => {
  const { adapters, navigate } = await renderBackground();

  await act(async () => adapters.push.addTapListener.mock.lastCall?.[0]({ destination: 'other' }));

  expect(navigate).toHaveBeenCalledWith('Inbox', undefined);
});
