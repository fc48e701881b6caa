import { showMessage } from 'react-native-flash-message';

import type { Adapters } from '@/adapters';

import { imagePicker } from './imagePicker';
import { location } from './location';
import { PreviewDateTimePicker } from './PreviewDateTimePicker';
import { PreviewWebView } from './PreviewWebView';
import { push } from './push';

function doNothing(): void {}

/** Shows what the phone would hand to the system, where a person or a test can read it. */
async function showSystemAction(action: string, description: string): Promise<void> {
  showMessage({ message: `Preview: ${action}`, description, duration: 5_000 });
}

export const previewAdapters: Adapters = {
  secureStorage: {
    getItem: async (key) => localStorage.getItem(key),
    setItem: async (key, value) => localStorage.setItem(key, value),
    removeItem: async (key) => localStorage.removeItem(key),
  },
  googleSignIn: {
    isAvailable: true,
    // The development server's verifier reads the token as the account's address.
    requestIdToken: async () => window.prompt('Preview: Google account', 'google.player@example.com'),
  },
  crashReporter: { recordError: (error) => console.error(error) },
  share: { shareText: ({ message, url }) => showSystemAction('share', [message, url].join('\n')) },
  linking: {
    openUrl: (url) => showSystemAction('open link', url),
    openBrowser: (url) => showSystemAction('open browser', url),
    openSettings: () => showSystemAction('open settings', ''),
  },
  calendar: {
    async addEvent({ title, start, location }) {
      await showSystemAction('add to calendar', `${title}, ${start.toISOString()}, ${location}`);
      return 'opened';
    },
  },
  haptics: { playSelection: doNothing, playImpact: doNothing, playNotification: doNothing },
  keepAwake: { acquireWakeLock: () => doNothing },
  imagePicker,
  location,
  push,
  DateTimePicker: PreviewDateTimePicker,
  WebView: PreviewWebView,
};
