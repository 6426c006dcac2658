import { assertEmulatorToolsInstalled, assertPortsFree } from './prerequisites.mjs';
import { startServer } from './processes.mjs';

export async function assertEmulatorsCanStart({ authPort, firestorePort, functionsPort }) {
  assertEmulatorToolsInstalled();
  await assertPortsFree([authPort, firestorePort, functionsPort]);
}

/** Starts the Auth, Firestore and Functions emulators of a suite. */
export function startEmulators({ configFile, emulators }, { name, echoPattern, extraArgs = [] }) {
  return startServer({
    name,
    commandLine: [
      ...['firebase', 'emulators:start', '--only', 'auth,firestore,functions'],
      ...['--config', configFile, '--project', emulators.projectId],
      // Runs all functions in one process. By default each has its own, with its own cold start.
      '--inspect-functions',
      ...extraArgs,
    ],
    readyPattern: /All emulators ready/,
    echoPattern,
  });
}
