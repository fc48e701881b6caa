import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { renderWithProviders, stubEndpoint, stubEndpointError, type RenderOptions } from '@test';
import { buildMe, buildServerConfig } from '../../../../test/builders/accounts';

import { AccountScreen } from './AccountScreen';

async function renderAccount(me = buildMe(), options?: RenderOptions) {
  stubEndpoint('getMe', me);
  stubEndpoint('getServerConfig', buildServerConfig());
  const result = renderWithProviders(AccountScreen, options);
  await screen.findByText(me.email);
  return result;
}

async function findDeleteButton() {
  fireEvent.press(screen.getByRole('button', { name: 'Delete account' }));
  return screen.findByRole('button', { name: 'Delete my account' });
}

it('offers verification for an unverified email', async () => {
  await renderAccount(buildMe({ isEmailVerified: false }));

  expect(await screen.findByText('Verify your email')).toBeOnTheScreen();
});

it('offers no password change to a Google account', async () => {
  await renderAccount(buildMe({ authProvider: 'google', hasPassword: false }));

  expect(screen.queryByText('Change password')).not.toBeOnTheScreen();
});

it('opens the privacy policy in the browser', async () => {
  const { adapters } = await renderAccount();

  fireEvent.press(await screen.findByText('Privacy policy'));

  expect(adapters.linking.openBrowser).toHaveBeenCalledWith('https://example.com/privacy');
});

it('ends the session after deleting the account', async () => {
  stubEndpoint('deleteMe', '');
  const { store } = await renderAccount();

  fireEvent.press(await findDeleteButton());

  await waitFor(() => expect(store.getState().session).toBeNull());
});

it('keeps the session when deletion fails', async () => {
  stubEndpointError('deleteMe', 0);
  const { store } = await renderAccount();

  fireEvent.press(await findDeleteButton());

  await screen.findByText(/We couldn’t connect/);
  expect(store.getState().session).not.toBeNull();
});

it('disables deletion while offline', async () => {
  await renderAccount(buildMe(), { isOnline: false });

  expect(await findDeleteButton()).toBeDisabled();
});
