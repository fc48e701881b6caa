import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  createFakeAdapters,
  renderWithProviders,
  stubEndpoint,
  stubEndpointError,
  type RenderOptions,
} from '@test';
import { buildMe, buildServerConfig } from '../../../../test/builders/accounts';

import { SignInScreen } from './SignInScreen';

const SESSION = { token: 'new-token', user: buildMe() };

async function renderSignIn(options: RenderOptions = {}, config = buildServerConfig()) {
  stubEndpoint('getServerConfig', config);
  const result = renderWithProviders(SignInScreen, { session: null, ...options });
  await screen.findByText('Terms of use');
  return result;
}

function submitCredentials(action = 'Sign in') {
  fireEvent.press(screen.getByRole('tab', { name: action }));
  fireEvent.changeText(screen.getByLabelText('Email'), 'maya@example.com');
  fireEvent.changeText(screen.getByLabelText('Password'), 'correct horse');
  fireEvent.press(screen.getByRole('button', { name: action }));
}

it('starts a session after signing in', async () => {
  stubEndpoint('signIn', SESSION);
  const { store } = await renderSignIn();

  submitCredentials();

  await waitFor(() => expect(store.getState().session?.token).toBe('new-token'));
});

it('marks both empty fields as required', async () => {
  await renderSignIn();

  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));

  expect(await screen.findAllByText('This is required.')).toHaveLength(2);
});

it('keeps the typed email after a wrong password', async () => {
  stubEndpointError('signIn', 401, { code: 'invalid_credentials' });
  await renderSignIn();

  submitCredentials();

  await screen.findByText('That email and password don’t match.');
  expect(screen.getByLabelText('Email')).toHaveDisplayValue('maya@example.com');
});

it('shows a taken email under its field', async () => {
  const emailError = { code: 'email_taken' };
  stubEndpointError('registerAccount', 409, { ...emailError, fieldErrors: { email: emailError } });
  await renderSignIn();

  submitCredentials('Create account');

  expect(await screen.findByRole('alert')).toHaveTextContent('This email already has an account.');
});

it('gives a suspended user the contact address', async () => {
  stubEndpointError('signIn', 403, { code: 'account_suspended' });
  await renderSignIn();

  submitCredentials();

  expect(await screen.findByText(/suspended.*support@example\.com/)).toBeOnTheScreen();
});

it('hides Google on a platform without a client id', async () => {
  const adapters = createFakeAdapters();
  adapters.googleSignIn.isAvailable = false;

  await renderSignIn({ adapters });

  expect(screen.queryByText('Continue with Google')).not.toBeOnTheScreen();
});

it('hides password reset when the server sends no mail', async () => {
  await renderSignIn({}, buildServerConfig({ isMailEnabled: false }));

  expect(screen.queryByText('Forgot your password?')).not.toBeOnTheScreen();
});

it('asks for the password before linking Google', async () => {
  stubEndpointError('signInWithGoogle', 409, {
    code: 'password_required',
    params: { email: 'maya@example.com' },
  });
  await renderSignIn();

  fireEvent.press(screen.getByRole('button', { name: 'Continue with Google' }));

  expect(await screen.findByText(/Enter the password for maya@example.com/)).toBeOnTheScreen();
});

it('revokes the token of the previous session', async () => {
  const signOut = stubEndpoint('signOut', '');
  const adapters = createFakeAdapters();
  await adapters.secureStorage.setItem('floodlit.unrevokedToken', 'old-token');

  await renderSignIn({ adapters });

  expect(signOut.mock.lastCall?.[0].headers.Authorization).toBe('Bearer old-token');
});
