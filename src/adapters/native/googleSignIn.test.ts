import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { Platform } from 'react-native';

import { createGoogleSignIn } from './googleSignIn';

jest.mock('@react-native-google-signin/google-signin', () => ({
  GoogleSignin: {
    configure: jest.fn(),
    hasPlayServices: jest.fn(),
    signOut: jest.fn(),
    signIn: jest.fn(),
  },
}));

const googleSignIn = createGoogleSignIn({ googleWebClientId: 'web-client-id' });

it('is available only on Android when only the web client id is set', () => {
  expect(googleSignIn.isAvailable).toBe(Platform.OS === 'android');
});

it('returns the ID token', async () => {
  GoogleSignin.signIn.mockResolvedValue({ type: 'success', data: { idToken: 'id-token' } });

  expect(await googleSignIn.requestIdToken()).toBe('id-token');
});

it('returns null when the user cancels', async () => {
  GoogleSignin.signIn.mockResolvedValue({ type: 'cancelled', data: null });

  expect(await googleSignIn.requestIdToken()).toBeNull();
});
