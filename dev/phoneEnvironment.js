import Constants from 'expo-constants';
import { createURL } from 'expo-linking';
// eslint-disable-next-line import/named -- Only the package's React Native build exports it.
import { getReactNativePersistence } from 'firebase/auth';

import { createLinks } from '../adapters/links';
import { phoneAdapters } from '../adapters/phoneAdapters';
import { DEV_EMULATORS } from './connectToEmulators';

// The emulators run on the machine that serves the bundle.
const [host] = Constants.expoConfig.hostUri.split(':');

export const deviceAdapters = { ...phoneAdapters, links: createLinks(createURL('/')) };
export const emulators = { ...DEV_EMULATORS, host };
export const authPersistence = getReactNativePersistence(phoneAdapters.storage);
export const hasSignInTools = true;
