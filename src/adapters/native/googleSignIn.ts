import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { Platform } from 'react-native';

import type { GoogleSignInAdapter } from '../types';
import type { BuildConfig } from './buildConfig';

export function createGoogleSignIn({
  googleWebClientId: webClientId,
  googleIosClientId: iosClientId,
}: BuildConfig): GoogleSignInAdapter {
  return {
    isAvailable: Boolean(Platform.OS === 'ios' ? iosClientId : webClientId),
    async requestIdToken() {
      GoogleSignin.configure({ webClientId, iosClientId });
      await GoogleSignin.hasPlayServices();
      // Otherwise Android reuses the previous account without showing the chooser.
      await GoogleSignin.signOut();
      const response = await GoogleSignin.signIn();
      return response.type === 'success' ? response.data.idToken : null;
    },
  };
}
