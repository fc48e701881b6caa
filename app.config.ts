import type { ExpoConfig } from 'expo/config';

import englishTexts from './assets/locales/en.json';

const SCREEN_COLOR = '#0F0F13';
const ACCENT_COLOR = '#C4F135';
const RELEASE_PROFILES = ['preview', 'production'];
const RELEASE_VARIABLES = [
  'EXPO_PUBLIC_API_URL',
  'GOOGLE_MAPS_ANDROID_API_KEY',
  'GOOGLE_MAPS_IOS_API_KEY',
];
const LINK_PATH_PREFIXES = ['/games/', '/venues/'];

type Plugins = NonNullable<ExpoConfig['plugins']>;

/** An empty value, as in a copy of .env.example, counts as unset. */
function getVariable(name: string): string | undefined {
  return process.env[name] || undefined;
}

function checkReleaseVariables(): void {
  const profile = getVariable('EAS_BUILD_PROFILE') ?? '';
  if (!RELEASE_PROFILES.includes(profile)) return;
  const missingNames = RELEASE_VARIABLES.filter((name) => !getVariable(name));
  if (missingNames.length > 0) {
    throw new Error(`EAS_BUILD_PROFILE=${profile} requires ${missingNames.join(', ')}`);
  }
  // Both platforms block cleartext requests in a release build.
  const apiUrl = getVariable('EXPO_PUBLIC_API_URL');
  if (!apiUrl?.startsWith('https://')) {
    throw new Error(`EXPO_PUBLIC_API_URL=${apiUrl} does not start with https://`);
  }
}

function getGoogleSignInPlugins(iosClientId: string | undefined): Plugins {
  if (!iosClientId) return [];
  const iosUrlScheme = iosClientId.split('.').reverse().join('.');
  return [['@react-native-google-signin/google-signin', { iosUrlScheme }]];
}

const FIREBASE_PLUGINS: Plugins = [
  // Swift Package Manager needs dynamic frameworks, which break Google Maps on iOS.
  ['@react-native-firebase/app', { ios: { disableSPM: true } }],
  '@react-native-firebase/crashlytics',
  [
    'expo-build-properties',
    { ios: { useFrameworks: 'static', forceStaticLinking: ['RNFBApp', 'RNFBCrashlytics'] } },
  ],
];

export default function createConfig(): ExpoConfig {
  checkReleaseVariables();
  const applicationId = getVariable('APP_ID') ?? 'app.floodlit';
  const linkHost = getVariable('APP_LINK_HOST');
  const androidServicesFile = getVariable('GOOGLE_SERVICES_JSON');
  const iosServicesFile = getVariable('GOOGLE_SERVICE_INFO_PLIST');
  const isCrashlyticsEnabled = Boolean(androidServicesFile && iosServicesFile);
  const googleIosClientId = getVariable('GOOGLE_IOS_CLIENT_ID');
  const iosGoogleMapsApiKey = getVariable('GOOGLE_MAPS_IOS_API_KEY');

  return {
    name: 'Floodlit',
    slug: 'floodlit',
    scheme: 'floodlit',
    version: '1.0.0',
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'dark',
    backgroundColor: SCREEN_COLOR,
    icon: './assets/icon.png',
    experiments: { reactCompiler: true },
    locales: {
      en: './assets/locales/en.json',
      es: './assets/locales/es.json',
      pt: './assets/locales/pt.json',
    },
    ios: {
      bundleIdentifier: applicationId,
      googleServicesFile: iosServicesFile,
      associatedDomains: linkHost ? [`applinks:${linkHost}`] : undefined,
      config: { usesNonExemptEncryption: false },
    },
    android: {
      package: applicationId,
      googleServicesFile: androidServicesFile,
      adaptiveIcon: {
        foregroundImage: './assets/adaptive-icon.png',
        monochromeImage: './assets/adaptive-icon.png',
        backgroundColor: ACCENT_COLOR,
      },
      // The system's event editor needs no permission, and the app draws over no other app.
      blockedPermissions: [
        'android.permission.READ_CALENDAR',
        'android.permission.WRITE_CALENDAR',
        'android.permission.SYSTEM_ALERT_WINDOW',
      ],
      intentFilters: linkHost
        ? [
            {
              action: 'VIEW',
              autoVerify: true,
              category: ['BROWSABLE', 'DEFAULT'],
              data: LINK_PATH_PREFIXES.map((pathPrefix) => ({
                scheme: 'https',
                host: linkHost,
                pathPrefix,
              })),
            },
          ]
        : undefined,
    },
    plugins: [
      'expo-font',
      'expo-image',
      'expo-web-browser',
      '@react-native-community/datetimepicker',
      ['expo-localization', { supportedLocales: ['en', 'es', 'pt'] }],
      ['expo-secure-store', { faceIDPermission: false }],
      [
        'expo-splash-screen',
        { image: './assets/splash.png', imageWidth: 112, backgroundColor: SCREEN_COLOR },
      ],
      [
        'expo-notifications',
        { icon: './assets/notification-icon.png', color: ACCENT_COLOR, defaultChannel: 'default' },
      ],
      [
        'expo-location',
        {
          locationWhenInUsePermission: englishTexts.ios.NSLocationWhenInUseUsageDescription,
          locationAlwaysAndWhenInUsePermission: false,
          locationAlwaysPermission: false,
        },
      ],
      [
        'expo-image-picker',
        {
          cameraPermission: englishTexts.ios.NSCameraUsageDescription,
          photosPermission: englishTexts.ios.NSPhotoLibraryUsageDescription,
          microphonePermission: false,
        },
      ],
      // The reminders texts stay at their defaults: the module checks for them when it loads.
      ['expo-calendar', { calendarPermission: englishTexts.ios.NSCalendarsUsageDescription }],
      [
        'react-native-maps',
        {
          iosGoogleMapsApiKey,
          androidGoogleMapsApiKey: getVariable('GOOGLE_MAPS_ANDROID_API_KEY'),
        },
      ],
      ...getGoogleSignInPlugins(googleIosClientId),
      ...(isCrashlyticsEnabled ? FIREBASE_PLUGINS : []),
    ],
    extra: {
      eas: { projectId: getVariable('EAS_PROJECT_ID') },
      googleWebClientId: getVariable('GOOGLE_WEB_CLIENT_ID'),
      googleIosClientId,
      isCrashlyticsEnabled,
      hasIosGoogleMapsKey: Boolean(iosGoogleMapsApiKey),
    },
  };
}
