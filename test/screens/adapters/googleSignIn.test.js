import { GoogleSignin } from '@react-native-google-signin/google-signin';

import { createGoogleSignIn } from '../../../adapters/googleSignIn';

jest.mock('@react-native-google-signin/google-signin', () => ({
  GoogleSignin: { configure: jest.fn(), hasPlayServices: jest.fn(), signIn: jest.fn() },
}));

const googleSignIn = createGoogleSignIn({ webClientId: 'web', iosClientId: 'ios' });

test('resolves to the ID token', async () => {
  GoogleSignin.signIn.mockResolvedValue({ type: 'success', data: { idToken: 'token' } });
  expect(await googleSignIn.getIdToken()).toBe('token');
});

test('resolves to null when the user cancels', async () => {
  GoogleSignin.signIn.mockResolvedValue({ type: 'cancelled', data: null });
  expect(await googleSignIn.getIdToken()).toBeNull();
});
