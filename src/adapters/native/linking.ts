import * as Linking from 'expo-linking';
import { openBrowserAsync } from 'expo-web-browser';

import { colors } from '@/shared/theme';

import type { LinkingAdapter } from '../types';

export const linking: LinkingAdapter = {
  async openUrl(url) {
    await Linking.openURL(url);
  },
  async openBrowser(url) {
    await openBrowserAsync(url, { toolbarColor: colors.screen, controlsColor: colors.lime });
  },
  openSettings: () => Linking.openSettings(),
};
