// `npm test [-- <layer> [runner arguments]]`: starts the emulators once and runs the test layers.
import { TEST_SUITE } from '../emulatorSuites.mjs';
import { assertChromiumInstalled } from './prerequisites.mjs';
import { runCli, runCommand } from './processes.mjs';
import { assertEmulatorsCanStart, startEmulators } from './startEmulators.mjs';

const { host, authPort, firestorePort } = TEST_SUITE.emulators;
const EMULATOR_ENVIRONMENT = {
  FIREBASE_AUTH_EMULATOR_HOST: `${host}:${authPort}`,
  FIRESTORE_EMULATOR_HOST: `${host}:${firestorePort}`,
};

const createJestCommand = (projects) => (args) => [
  'jest',
  ...args,
  '--selectProjects',
  ...projects,
];

const LAYERS = {
  unit: { getCommandLine: createJestCommand(['unit']) },
  rules: { getCommandLine: createJestCommand(['rules']), needsEmulators: true },
  functions: { getCommandLine: createJestCommand(['functions']), needsEmulators: true },
  screens: { getCommandLine: createJestCommand(['screens-ios', 'screens-android']) },
  e2e: {
    getCommandLine: (args) => ['playwright', 'test', ...args],
    needsEmulators: true,
    needsChromium: true,
  },
  // Runs only when named.
  screenshots: {
    getCommandLine: (args) => ['playwright', 'test', '--config', 'test/screenshots', ...args],
    needsEmulators: true,
    needsChromium: true,
  },
};

const ALL_JEST_LAYERS = { getCommandLine: () => ['jest'], needsEmulators: true };

function selectLayers(layerName) {
  if (!layerName) return [ALL_JEST_LAYERS, LAYERS.e2e];
  if (LAYERS[layerName]) return [LAYERS[layerName]];
  throw new Error(`Unknown layer "${layerName}". Use one of: ${Object.keys(LAYERS).join(', ')}.`);
}

runCli(async () => {
  const [layerName, ...runnerArgs] = process.argv.slice(2);
  const layers = selectLayers(layerName);
  if (layers.some((layer) => layer.needsChromium)) assertChromiumInstalled();
  if (layers.some((layer) => layer.needsEmulators)) {
    await assertEmulatorsCanStart(TEST_SUITE.emulators);
    console.log('Starting the Firebase emulators…');
    await startEmulators(TEST_SUITE, { name: 'test-emulators', echoPattern: /Error/ });
  }

  let hasFailure = false;
  for (const { getCommandLine } of layers) {
    if (!(await runCommand(getCommandLine(runnerArgs), EMULATOR_ENVIRONMENT))) hasFailure = true;
  }
  return hasFailure ? 1 : 0;
});
