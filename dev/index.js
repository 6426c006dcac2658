import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import App from '../App';
import { createAppInfo } from '../adapters/appInfo';
import { SignInTools } from './SignInTools';
import { connectToEmulators } from './connectToEmulators';
import { emulatorGoogleSignIn } from './emulatorGoogleSignIn';

// Only the selected module is evaluated, because each uses APIs that the other platform lacks.
const { deviceAdapters, emulators, authPersistence, hasSignInTools } =
  Platform.OS === 'web' ? require('./browser/environment') : require('./phoneEnvironment');

const adapters = {
  ...deviceAdapters,
  firebase: connectToEmulators(emulators, authPersistence),
  appInfo: createAppInfo(deviceAdapters.links.createUrl('')),
  googleSignIn: emulatorGoogleSignIn,
};

registerRootComponent(() => (
  <>
    <App adapters={adapters} />
    {hasSignInTools && <SignInTools adapters={adapters} emulators={emulators} />}
  </>
));
