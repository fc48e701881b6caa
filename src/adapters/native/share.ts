import { Share } from 'react-native';

import type { ShareAdapter } from '../types';

export const share: ShareAdapter = {
  async shareText({ message, url }) {
    // Android ignores Share's url field, so the link travels in the message.
    await Share.share({ message: url ? `${message}\n${url}` : message });
  },
};
