import type * as Crashlytics from '@react-native-firebase/crashlytics';

import type { CrashReporterAdapter } from '../types';
import type { BuildConfig } from './buildConfig';

export function createCrashReporter({ isCrashlyticsEnabled }: BuildConfig): CrashReporterAdapter {
  if (!isCrashlyticsEnabled) return { recordError: (error) => console.error(error) };

  // eslint-disable-next-line @typescript-eslint/no-require-imports -- its native module is linked only when configured
  const sdk: typeof Crashlytics = require('@react-native-firebase/crashlytics');
  // Creating the instance installs the handlers for uncaught errors and unhandled rejections.
  const crashlytics = sdk.getCrashlytics();
  return { recordError: (error) => sdk.recordError(crashlytics, error) };
}
