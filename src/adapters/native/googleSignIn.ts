import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { Platform } from 'react-native';

import type { GoogleSignInAdapter } from '../types';
import type { BuildConfig } from './buildConfig';

export function createGoogleSignIn({
  googleWebClientId: webClientId,
  googleIosClientId: iosClientId,
}: BuildConfig): GoogleSignInAdapter {
  return {
    // The web client id is the audience that the server checks, on both platforms.
    isAvailable: Boolean(webClientId && (Platform.OS === 'android' || iosClientId)),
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
