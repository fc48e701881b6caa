import type { Adapters } from '@/adapters';
import { showInfo } from '@/shared/components';

import { previewMapAdapter } from '../map';
import { imagePicker } from './imagePicker';
import { location } from './location';
import { PreviewDateTimePicker } from './PreviewDateTimePicker';
import { PreviewWebView } from './PreviewWebView';
import { push } from './push';

function doNothing(): void {}

/** Shows what the phone would hand to the system, where a person or a test can read it. */
async function showSystemAction(action: string, description: string): Promise<void> {
  showInfo(`Preview, ${action}: ${description}`);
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
    requestIdToken: async () =>
      window.prompt('Preview: Google account', 'google.player@example.com'),
  },
  crashReporter: { recordError: (error) => console.error(error) },
  share: { shareText: ({ message, url }) => showSystemAction('share', [message, url].join(' ')) },
  linking: {
    openUrl: (url) => showSystemAction('open link', url),
    openBrowser: (url) => showSystemAction('open browser', url),
    openSettings: () => showSystemAction('open settings', 'Floodlit'),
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
  map: previewMapAdapter,
  DateTimePicker: PreviewDateTimePicker,
  WebView: PreviewWebView,
};
