// Expo inlines each variable at build time, so each needs a literal `process.env.NAME` expression.
const variables = {
  EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
  EXPO_PUBLIC_FIREBASE_AUTH_DOMAIN: process.env.EXPO_PUBLIC_FIREBASE_AUTH_DOMAIN,
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
  EXPO_PUBLIC_FIREBASE_APP_ID: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
  EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID: process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID,
  EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
};

/** The operator's details, shown in Account and in the privacy notice. Each may be undefined. */
export const OPERATOR = {
  operatorName: process.env.EXPO_PUBLIC_OPERATOR_NAME || undefined,
  operatorAddress: process.env.EXPO_PUBLIC_OPERATOR_ADDRESS || undefined,
  supportEmail: process.env.EXPO_PUBLIC_SUPPORT_EMAIL || undefined,
};

/** Returns the Firebase and Google settings. Throws an error that names each missing variable. */
export function readSettings() {
  const missingNames = Object.keys(variables).filter((variableName) => !variables[variableName]);
  if (missingNames.length > 0) {
    throw new Error(`Missing environment variables: ${missingNames.join(', ')}. See .env.example.`);
  }
  return {
    firebaseOptions: {
      apiKey: variables.EXPO_PUBLIC_FIREBASE_API_KEY,
      authDomain: variables.EXPO_PUBLIC_FIREBASE_AUTH_DOMAIN,
      projectId: variables.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
      appId: variables.EXPO_PUBLIC_FIREBASE_APP_ID,
    },
    googleClientIds: {
      webClientId: variables.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID,
      iosClientId: variables.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
    },
  };
}
