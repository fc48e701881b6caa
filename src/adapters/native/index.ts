import type { Adapters } from '../types';
import { getBuildConfig } from './buildConfig';
import { calendar } from './calendar';
import { createCrashReporter } from './crashReporter';
import { createGoogleSignIn } from './googleSignIn';
import { haptics } from './haptics';
import { imagePicker } from './imagePicker';
import { keepAwake } from './keepAwake';
import { linking } from './linking';
import { location } from './location';
import { nativeMapAdapter } from './map';
import { NativeDateTimePicker } from './NativeDateTimePicker';
import { NativeWebView } from './NativeWebView';
import { createPush } from './push';
import { secureStorage } from './secureStorage';
import { share } from './share';

export function createNativeAdapters(): Adapters {
  const buildConfig = getBuildConfig();
  return {
    crashReporter: createCrashReporter(buildConfig),
    googleSignIn: createGoogleSignIn(buildConfig),
    push: createPush(buildConfig),
    calendar,
    haptics,
    imagePicker,
    keepAwake,
    linking,
    location,
    secureStorage,
    share,
    map: nativeMapAdapter,
    DateTimePicker: NativeDateTimePicker,
    WebView: NativeWebView,
  };
}
