import { registerRootComponent } from 'expo';
import { initializeApp } from 'firebase/app';
// eslint-disable-next-line import/named -- Only the package's React Native build exports it.
import { getReactNativePersistence, initializeAuth } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';
import { REGION } from 'kiezrun-functions/domain/limits';

import App from './App';
import { createAppInfo } from './adapters/appInfo';
import { createGoogleSignIn } from './adapters/googleSignIn';
import { createLinks } from './adapters/links';
import { phoneAdapters } from './adapters/phoneAdapters';
import { readSettings } from './config/settings';

const { firebaseOptions, googleClientIds } = readSettings();
const firebaseApp = initializeApp(firebaseOptions);
const linkBaseUrl = `https://${firebaseOptions.authDomain}/`;

const adapters = {
  ...phoneAdapters,
  firebase: {
    auth: initializeAuth(firebaseApp, {
      persistence: getReactNativePersistence(phoneAdapters.storage),
    }),
    db: getFirestore(firebaseApp),
    functions: getFunctions(firebaseApp, REGION),
  },
  appInfo: createAppInfo(linkBaseUrl),
  googleSignIn: createGoogleSignIn(googleClientIds),
  links: createLinks(linkBaseUrl),
};

registerRootComponent(() => <App adapters={adapters} />);
