// Stands in for the part of `firebase/auth` that the app uses. `auth` is a FakeAuth.
import { createFirebaseError } from './errors';

export const TEST_PASSWORD = 'correct horse';
export const TEST_SIGN_IN_LINK = 'https://kiezrun.test/__/auth/links?mode=signIn&oobCode=code';

/** A user's uid is the local part of their email address. */
export class FakeAuth {
  user = null;
  listeners = new Set();
  sentEmails = [];
  /** While false, listeners get no initial state and requests stay pending. */
  isResponsive = true;
  errorCode = null;

  setUser(user) {
    this.user = user;
    this.listeners.forEach((listener) => listener(user));
  }

  async sendRequest() {
    await new Promise((resolve) => this.isResponsive && setTimeout(resolve));
    if (this.errorCode) throw createFirebaseError(this.errorCode);
  }
}

async function signIn(auth, email, displayName = null) {
  await auth.sendRequest();
  auth.setUser({ uid: email.split('@')[0], displayName });
}

async function sendEmail(auth, type, email) {
  await auth.sendRequest();
  auth.sentEmails.push({ type, email });
}

export function onAuthStateChanged(auth, listener) {
  auth.listeners.add(listener);
  if (auth.isResponsive) setTimeout(() => listener(auth.user));
  return () => auth.listeners.delete(listener);
}

export async function signInWithEmailAndPassword(auth, email, password) {
  if (password !== TEST_PASSWORD) throw createFirebaseError('auth/invalid-credential');
  await signIn(auth, email);
}

export const createUserWithEmailAndPassword = (auth, email) => signIn(auth, email);
export const signInWithEmailLink = (auth, email) => signIn(auth, email);
export const sendPasswordResetEmail = (auth, email) => sendEmail(auth, 'passwordReset', email);
export const sendSignInLinkToEmail = (auth, email) => sendEmail(auth, 'signInLink', email);
export const signOut = async (auth) => auth.setUser(null);

/** Like the SDK's, it throws for a malformed percent escape. */
export const isSignInWithEmailLink = (auth, url) => decodeURIComponent(url).includes('mode=signIn');

/** An ID token is the JSON of `{ email, name }`. */
export const GoogleAuthProvider = { credential: JSON.parse };
export const signInWithCredential = (auth, { email, name }) => signIn(auth, email, name);
