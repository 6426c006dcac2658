import Constants from 'expo-constants';

import { OPERATOR } from '../config/settings';

/** Returns the app's version and operator, and the settings for sign-in links to `continueUrl`. */
export function createAppInfo(continueUrl) {
  const { version, ios, android } = Constants.expoConfig;
  return {
    ...OPERATOR,
    version,
    emailLinkSettings: {
      url: continueUrl,
      handleCodeInApp: true,
      iOS: { bundleId: ios.bundleIdentifier },
      android: { packageName: android.package },
    },
  };
}
