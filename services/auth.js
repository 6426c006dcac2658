import {
  createUserWithEmailAndPassword,
  GoogleAuthProvider,
  isSignInWithEmailLink,
  onAuthStateChanged,
  sendPasswordResetEmail,
  sendSignInLinkToEmail,
  signInWithCredential,
  signInWithEmailAndPassword,
  signInWithEmailLink,
  signOut,
} from 'firebase/auth';

import { readDeviceSetting, removeDeviceSetting, writeDeviceSetting } from './deviceSettings';
import { removeCachedData } from './localStore';

export {
  createUserWithEmailAndPassword as createPasswordAccount,
  sendPasswordResetEmail,
  signInWithEmailAndPassword as signInWithPassword,
};

/**
 * Calls `onUser` with `{ userId, displayName }` or null. Firebase's first answer can take a
 * minute on a bad network, so the last user is reported from storage meanwhile.
 */
export function observeUser({ auth, storage }, onUser) {
  let hasFirebaseAnswered = false;

  readDeviceSetting(storage, 'lastUserId').then((userId) => {
    if (userId && !hasFirebaseAnswered) onUser({ userId });
  });

  return onAuthStateChanged(auth, (user) => {
    hasFirebaseAnswered = true;
    if (user) {
      writeDeviceSetting(storage, 'lastUserId', user.uid);
    } else {
      removeDeviceSetting(storage, 'lastUserId');
      // Firebase also ends a session by itself, when it revokes the token.
      removeCachedData(storage);
    }
    onUser(user && { userId: user.uid, displayName: user.displayName });
  });
}

export async function signInWithGoogle({ auth, googleSignIn }) {
  const idToken = await googleSignIn.getIdToken();
  if (idToken) await signInWithCredential(auth, GoogleAuthProvider.credential(idToken));
}

export async function sendSignInLink({ auth, storage, emailLinkSettings }, email) {
  await sendSignInLinkToEmail(auth, email, emailLinkSettings);
  await writeDeviceSetting(storage, 'signInEmail', email);
}

export function isSignInLink(auth, url) {
  try {
    return isSignInWithEmailLink(auth, url);
  } catch {
    // Thrown for a malformed percent escape.
    return false;
  }
}

/** Returns null when the link was requested on another device. */
export const readSignInEmail = (storage) => readDeviceSetting(storage, 'signInEmail');

export async function completeLinkSignIn({ auth, storage }, email, link) {
  await signInWithEmailLink(auth, email, link);
  await removeDeviceSetting(storage, 'signInEmail');
}

/** Erases what the phone holds about the session's user, then signs them out. */
export async function endSession({ auth, googleSignIn }, session) {
  session.outbox.stop();
  await session.localStore.clear();
  await signOut(auth);
  await googleSignIn.signOut();
}
