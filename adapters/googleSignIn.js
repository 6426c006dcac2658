import { GoogleSignin } from '@react-native-google-signin/google-signin';

export function createGoogleSignIn({ webClientId, iosClientId }) {
  GoogleSignin.configure({ webClientId, iosClientId });
  return {
    /** Resolves to a Google ID token, or to null if the user cancels. */
    async getIdToken() {
      await GoogleSignin.hasPlayServices();
      const response = await GoogleSignin.signIn();
      return response.type === 'success' ? response.data.idToken : null;
    },

    async signOut() {
      await GoogleSignin.signOut();
    },
  };
}
