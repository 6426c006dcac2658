/** Returns the project id, host and ports of the emulators that `firebaseConfig` describes. */
export function getEmulatorSettings(projectId, firebaseConfig) {
  const { auth, firestore, functions } = firebaseConfig.emulators;
  return {
    projectId,
    host: auth.host,
    authPort: auth.port,
    firestorePort: firestore.port,
    functionsPort: functions.port,
  };
}

export const DEV_PROJECT_ID = 'demo-kiezrun';

/** Returns the URL of `resource` in the Auth emulator's own API, such as `oobCodes`. */
export function getAuthEmulatorUrl({ host, authPort, projectId }, resource) {
  return `http://${host}:${authPort}/emulator/v1/projects/${projectId}/${resource}`;
}

/** Resolves to the sign-in emails that the Auth emulator holds, newest first. */
export async function fetchSignInEmails(emulators) {
  const response = await fetch(getAuthEmulatorUrl(emulators, 'oobCodes'));
  const { oobCodes } = await response.json();
  return oobCodes.filter(({ requestType }) => requestType === 'EMAIL_SIGNIN').reverse();
}
