const GOOGLE_ACCOUNT = {
  sub: 'google-runner',
  email: 'google.runner@example.com',
  email_verified: true,
  name: 'Greta Lindner',
};

/** The Auth emulator accepts an account's claims, as JSON, in place of a Google ID token. */
export const emulatorGoogleSignIn = {
  getIdToken: async () => JSON.stringify(GOOGLE_ACCOUNT),
  signOut: async () => {},
};
