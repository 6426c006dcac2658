import { initializeApp } from 'firebase/app';
import { connectAuthEmulator, initializeAuth } from 'firebase/auth';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore';
import { connectFunctionsEmulator, getFunctions } from 'firebase/functions';
import { REGION } from 'kiezrun-functions/domain/limits';

import firebaseDevConfig from '../firebase.dev.json';
import { DEV_PROJECT_ID, getEmulatorSettings } from './emulatorSettings.mjs';

export const DEV_EMULATORS = getEmulatorSettings(DEV_PROJECT_ID, firebaseDevConfig);

/** Returns the `firebase` adapter, connected to `emulators`. */
export function connectToEmulators(emulators, authPersistence) {
  const { projectId, host, authPort, firestorePort, functionsPort } = emulators;
  const app = initializeApp({ projectId, apiKey: 'emulator' });
  const auth = initializeAuth(app, { persistence: authPersistence });
  const db = getFirestore(app);
  const functions = getFunctions(app, REGION);
  connectAuthEmulator(auth, `http://${host}:${authPort}`, { disableWarnings: true });
  connectFirestoreEmulator(db, host, firestorePort);
  connectFunctionsEmulator(functions, host, functionsPort);
  return { auth, db, functions };
}
