import { act, fireEvent, render, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { clearInitialURL, getLinkingURL } from 'expo-linking';
import { getItemAsync } from 'expo-secure-store';
import { Linking } from 'react-native';

import { httpClient } from '@/shared/api/httpClient';

import createConfig from '../app.config';
import { buildMe } from './builders/accounts';

const mockGetCrashlytics = jest.fn();
const mockRegisterRootComponent = jest.fn();

// The native modules that jest-expo does not mock, or mocks without usable results.
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('react-native-webview', () => ({ WebView: () => null }));
jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: () => null,
  Marker: () => null,
}));
jest.mock('@react-native-google-signin/google-signin', () => ({ GoogleSignin: {} }));
jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: mockGetCrashlytics,
  recordError: (_crashlytics, error) => console.error(error),
}));
jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: {},
}));
jest.mock('expo-secure-store', () => ({
  getItemAsync: jest.fn(),
  setItemAsync: async () => undefined,
}));
jest.mock('expo-linking', () => ({ clearInitialURL: jest.fn(), getLinkingURL: jest.fn() }));
jest.mock('expo-location', () => ({
  getForegroundPermissionsAsync: async () => ({ status: 'denied' }),
  requestForegroundPermissionsAsync: async () => ({ status: 'denied' }),
}));
jest.mock('expo-notifications', () => {
  const addListener = () => ({ remove: () => undefined });
  return {
    setNotificationHandler: () => undefined,
    getPermissionsAsync: async () => ({ status: 'undetermined' }),
    getLastNotificationResponse: () => null,
    addPushTokenListener: addListener,
    addNotificationReceivedListener: addListener,
    addNotificationResponseReceivedListener: addListener,
  };
});

// Each test evaluates index.ts again. Its imports are loaded once, because that takes seconds.
for (const moduleName of ['react', '@/adapters/native', '@/App']) {
  const loadedModule = jest.requireActual(moduleName);
  jest.doMock(moduleName, () => loadedModule);
}

const expoModule = jest.requireActual('expo');
jest.doMock('expo', () => ({ ...expoModule, registerRootComponent: mockRegisterRootComponent }));

const OPTIONAL_SERVICE_VARIABLES = {
  EAS_PROJECT_ID: 'project-id',
  GOOGLE_WEB_CLIENT_ID: 'web.apps.googleusercontent.com',
  GOOGLE_IOS_CLIENT_ID: 'ios.apps.googleusercontent.com',
  GOOGLE_MAPS_ANDROID_API_KEY: 'android-key',
  GOOGLE_MAPS_IOS_API_KEY: 'ios-key',
  GOOGLE_SERVICES_JSON: 'google-services.json',
  GOOGLE_SERVICE_INFO_PLIST: 'GoogleService-Info.plist',
};
const STORED_SESSION = JSON.stringify({
  token: 'token',
  userId: 'user-id',
  isProfileComplete: true,
});

const sendRequest = jest.fn(() => new Promise(() => undefined));
httpClient.defaults.adapter = sendRequest;

/** Evaluates app.config.ts with `variables`, then runs index.ts and renders its root. */
function bootApp(variables, { storedSession = null, launchUrl = null } = {}) {
  const environment = jest.replaceProperty(process, 'env', variables);
  Constants.expoConfig = createConfig();
  environment.restore();
  getItemAsync.mockResolvedValue(storedSession);
  getLinkingURL.mockReturnValue(launchUrl);

  jest.isolateModules(() => jest.requireActual('../index'));

  const [Root] = mockRegisterRootComponent.mock.lastCall;
  render(<Root />);
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

describe.each([
  ['without', {}],
  ['with', OPTIONAL_SERVICE_VARIABLES],
])('%s the optional services', (_name, variables) => {
  const isConfigured = variables === OPTIONAL_SERVICE_VARIABLES;

  it('boots to sign-in, with Google only if configured', async () => {
    bootApp(variables);

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeTruthy();
    expect(screen.queryByRole('button', { name: 'Continue with Google' }) !== null).toBe(
      isConfigured,
    );
  });

  it('boots to the tabs with a stored session, with Crashlytics only if configured', async () => {
    bootApp(variables, { storedSession: STORED_SESSION });

    expect(await screen.findByRole('tab', { name: 'My games' })).toBeTruthy();
    expect(mockGetCrashlytics).toHaveBeenCalledTimes(isConfigured ? 1 : 0);
  });
});

it.each(['floodlit://games/timeslot-id', 'https://floodlit.example/games/timeslot-id'])(
  'opens the game when %s launches the app',
  async (launchUrl) => {
    bootApp({}, { storedSession: STORED_SESSION, launchUrl });

    await screen.findByRole('button', { name: 'Back' });

    expect(sendRequest).toHaveBeenCalledWith(
      expect.objectContaining({ url: '/api/v1/timeslots/timeslot-id' }),
    );
  },
);

it('clears the launch link once it is read', async () => {
  bootApp({}, { storedSession: STORED_SESSION, launchUrl: 'floodlit://games/timeslot-id' });

  await screen.findByRole('button', { name: 'Back' });

  expect(clearInitialURL).toHaveBeenCalled();
});

it('opens a link that launched the app signed out after sign-in', async () => {
  bootApp({}, { launchUrl: 'floodlit://games/timeslot-id' });
  fireEvent.changeText(await screen.findByLabelText('Email'), 'ana@example.com');
  fireEvent.changeText(screen.getByLabelText('Password'), 'password');
  sendRequest.mockResolvedValueOnce({ status: 200, data: { token: 'token', user: buildMe() } });

  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));
  await screen.findByRole('button', { name: 'Back' });

  expect(sendRequest).toHaveBeenCalledWith(
    expect.objectContaining({ url: '/api/v1/timeslots/timeslot-id' }),
  );
});

it('discards the state of a screen when a link opens it with other params', async () => {
  bootApp({}, { launchUrl: 'floodlit://reset-password?email=first@example.com' });
  fireEvent.changeText(await screen.findByLabelText('Email'), 'draft@example.com');

  const [, handleUrl] = Linking.addEventListener.mock.lastCall;
  await act(async () => handleUrl({ url: 'floodlit://reset-password?email=second@example.com' }));

  expect(screen.getByLabelText('Email')).toHaveDisplayValue('second@example.com');
});
