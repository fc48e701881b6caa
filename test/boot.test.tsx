// jest-expo mocks Expo's native modules. These are the others that the production entry loads.
jest.mock('react-native-webview', () => ({ WebView: () => null }));
jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: () => null,
  Marker: () => null,
}));
jest.mock('@react-native-google-signin/google-signin', () => ({ GoogleSignin: {} }));
jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(),
  recordError: jest.fn(),
}));
jest.mock('expo-secure-store', () => ({ getItemAsync: jest.fn(async () => null) }));
jest.mock('expo-linking', () => ({ getLinkingURL: jest.fn() }));
jest.mock('expo/src/environment/ExpoGo', () => ({ isRunningInExpoGo: () => false }));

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

let cleanUpApp;

/** Evaluates app.config.ts with `variables`, then loads index.ts afresh and renders its root. */
function bootApp(variables, { storedSession = null, launchUrl = null } = {}) {
  jest.resetModules();
  jest.replaceProperty(process, 'env', {
    NODE_ENV: 'test',
    EXPO_OS: process.env.EXPO_OS,
    ...variables,
  });
  const expoConfig = jest.requireActual('../app.config').default();
  jest.doMock('expo-constants', () => ({
    ...jest.requireActual('expo-constants'),
    __esModule: true,
    default: { expoConfig },
  }));
  jest.requireMock('expo-linking').getLinkingURL.mockReturnValue(launchUrl);
  jest.requireMock('expo-secure-store').getItemAsync.mockResolvedValue(storedSession);
  const sendRequest = jest.fn(() => new Promise(() => undefined));
  jest.requireActual('@/shared/api/httpClient').httpClient.defaults.adapter = sendRequest;
  const registerComponent = jest.spyOn(
    jest.requireActual('react-native').AppRegistry,
    'registerComponent',
  );

  jest.requireActual('../index');

  const { render, cleanup } = jest.requireActual('@testing-library/react-native/pure');
  cleanUpApp = cleanup;
  const Root = registerComponent.mock.lastCall[1]();
  return { ...render(jest.requireActual('react').createElement(Root)), sendRequest };
}

beforeEach(() => jest.useFakeTimers());

afterEach(() => {
  cleanUpApp();
  jest.restoreAllMocks();
});

describe.each([
  ['without', {}],
  ['with', OPTIONAL_SERVICE_VARIABLES],
])('%s the optional services', (_name, variables) => {
  const isConfigured = variables === OPTIONAL_SERVICE_VARIABLES;

  it('boots to sign-in, with Google only if configured', async () => {
    const app = bootApp(variables);

    expect(await app.findByRole('button', { name: 'Sign in' })).toBeTruthy();
    expect(app.queryByRole('button', { name: 'Continue with Google' }) !== null).toBe(isConfigured);
  });

  it('boots to the tabs with a stored session, with Crashlytics only if configured', async () => {
    const app = bootApp(variables, { storedSession: STORED_SESSION });

    expect(await app.findByRole('tab', { name: 'My games' })).toBeTruthy();
    expect(
      jest.requireMock('@react-native-firebase/crashlytics').getCrashlytics,
    ).toHaveBeenCalledTimes(isConfigured ? 1 : 0);
  });
});

it.each(['floodlit://games/timeslot-id', 'https://floodlit.example/games/timeslot-id'])(
  'opens the game when %s launches the app',
  async (launchUrl) => {
    const app = bootApp({}, { storedSession: STORED_SESSION, launchUrl });

    await app.findByRole('button', { name: 'Back' });

    expect(app.sendRequest).toHaveBeenCalledWith(
      expect.objectContaining({ url: '/api/v1/timeslots/timeslot-id' }),
    );
  },
);
