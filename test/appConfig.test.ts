import createConfig from '../app.config';

function createConfigWith(variables) {
  jest.replaceProperty(process, 'env', variables);
  return createConfig();
}

afterEach(() => jest.restoreAllMocks());

it('refuses a release build without a Maps key', () => {
  const variables = {
    EAS_BUILD_PROFILE: 'production',
    EXPO_PUBLIC_API_URL: 'https://api.example.org',
    GOOGLE_MAPS_ANDROID_API_KEY: 'android-key',
  };

  expect(() => createConfigWith(variables)).toThrow('requires GOOGLE_MAPS_IOS_API_KEY');
});

it('refuses a release build with a cleartext API address', () => {
  const variables = {
    EAS_BUILD_PROFILE: 'preview',
    EXPO_PUBLIC_API_URL: 'http://api.example.org',
    GOOGLE_MAPS_ANDROID_API_KEY: 'android-key',
    GOOGLE_MAPS_IOS_API_KEY: 'ios-key',
  };

  expect(() => createConfigWith(variables)).toThrow('does not start with https://');
});

it('leaves out the Firebase plugins unless both files are set', () => {
  const { plugins } = createConfigWith({ GOOGLE_SERVICES_JSON: 'google-services.json' });

  expect(JSON.stringify(plugins)).not.toContain('firebase');
});

it('derives the iOS URL scheme from the Google client id', () => {
  const { plugins } = createConfigWith({
    GOOGLE_IOS_CLIENT_ID: '123-abc.apps.googleusercontent.com',
  });

  expect(plugins).toContainEqual([
    '@react-native-google-signin/google-signin',
    { iosUrlScheme: 'com.googleusercontent.apps.123-abc' },
  ]);
});
