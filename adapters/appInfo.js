import Constants from 'expo-constants';

import { applicationId } from '../config/application.json';
import { OPERATOR } from '../config/settings';

/** Returns the app's version and operator, and the settings for sign-in links to `continueUrl`. */
export function createAppInfo(continueUrl) {
  return {
    ...OPERATOR,
    version: Constants.expoConfig.version,
    emailLinkSettings: {
      url: continueUrl,
      handleCodeInApp: true,
      iOS: { bundleId: applicationId },
      android: { packageName: applicationId },
    },
  };
}
