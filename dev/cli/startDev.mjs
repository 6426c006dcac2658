// `npm run dev`: the emulators, the seed, the scheduled jobs and Expo on the dev entry.
import { existsSync, rmSync, writeFileSync } from 'node:fs';
import { networkInterfaces } from 'node:os';
import { setTimeout } from 'node:timers/promises';
import { parseArgs } from 'node:util';

import qrCode from 'qrcode-terminal';

import { EmulatorBackend } from '../emulatorBackend.mjs';
import { DEV_SUITE } from '../emulatorSuites.mjs';
import { seedBerlinWeek } from '../seed/seedBerlinWeek.mjs';
import { TEST_LOGINS, TEST_PASSWORD } from '../testLogins.mjs';
import { assertPortsFree } from './prerequisites.mjs';
import { runCli, startServer } from './processes.mjs';
import { assertEmulatorsCanStart, startEmulators } from './startEmulators.mjs';

const EXPO_PORT = 8081;
const PREVIEW_URL = `http://localhost:${EXPO_PORT}`;
const DATA_DIRECTORY = '.emulator-data';
const LAN_CONFIG_FILE = 'firebase.lan.json';
const JOB_INTERVAL_MS = 60_000;

const FLAGS = { empty: { type: 'boolean' }, lan: { type: 'boolean' }, reset: { type: 'boolean' } };

function getLanAddress() {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find(({ family, internal }) => family === 'IPv4' && !internal);
  if (!lanInterface) throw new Error('--lan needs a connection to a local network.');
  return lanInterface.address;
}

/** Returns the dev suite, listening on every interface. The CLI takes hosts only from a file. */
function createLanSuite() {
  const configText = JSON.stringify(DEV_SUITE.config).replaceAll('127.0.0.1', '0.0.0.0');
  writeFileSync(LAN_CONFIG_FILE, configText);
  return { ...DEV_SUITE, configFile: LAN_CONFIG_FILE };
}

async function startBackend(flags) {
  if (flags.reset) rmSync(DATA_DIRECTORY, { recursive: true, force: true });
  const hasSavedData = existsSync(`${DATA_DIRECTORY}/firebase-export-metadata.json`);
  const dataArgs = ['--export-on-exit', DATA_DIRECTORY];
  if (hasSavedData) dataArgs.push('--import', DATA_DIRECTORY);

  await startEmulators(flags.lan ? createLanSuite() : DEV_SUITE, {
    name: 'emulators',
    // The Auth emulator prints the link of each email in place of sending it.
    echoPattern: /follow this link|Error/,
    extraArgs: flags.empty ? [] : dataArgs,
  });
  const backend = new EmulatorBackend(DEV_SUITE.emulators);
  if (!hasSavedData && !flags.empty) {
    console.log('Seeding a week of runs in Berlin…');
    await seedBerlinWeek(backend);
  }
  await backend.runScheduledJobs();
  return backend;
}

async function startExpo(flags) {
  await startServer({
    name: 'expo',
    commandLine: ['expo', 'start', 'dev', '--port', EXPO_PORT, flags.lan ? '--lan' : '--localhost'],
    readyPattern: /Waiting on/,
    echoPattern: /error|failed|unable to resolve "/i,
  });
  // Requests the bundle once, so that the preview opens without waiting for the first build.
  const html = await (await fetch(PREVIEW_URL)).text();
  const [, bundlePath] = html.match(/<script src="(.+?)"/);
  await (await fetch(new URL(bundlePath, PREVIEW_URL))).arrayBuffer();
}

function printInstructions(flags, lanAddress) {
  console.log(`\nKiezrun is running at ${PREVIEW_URL}`);
  if (lanAddress) {
    const expoGoUrl = `exp://${lanAddress}:${EXPO_PORT}`;
    console.log(`On a phone, open ${expoGoUrl} in Expo Go:`);
    qrCode.generate(expoGoUrl, { small: true });
  }
  if (!flags.empty) {
    console.log(`\nTest logins (password: ${TEST_PASSWORD})`);
    for (const { email, label } of TEST_LOGINS) console.log(`  ${email.padEnd(18)}${label}`);
  }
  console.log('\nEmailed links appear here. Press Ctrl-C to stop.');
}

runCli(async () => {
  const flags = parseArgs({ options: FLAGS }).values;
  const lanAddress = flags.lan && getLanAddress();
  await assertEmulatorsCanStart(DEV_SUITE.emulators);
  await assertPortsFree([EXPO_PORT]);

  console.log('Starting the Firebase emulators and Expo…');
  const [backend] = await Promise.all([startBackend(flags), startExpo(flags)]);
  printInstructions(flags, lanAddress);

  // The Functions emulator never fires a schedule.
  while (true) {
    await setTimeout(JOB_INTERVAL_MS);
    await backend
      .runScheduledJobs()
      .catch((error) => console.error(`A job failed: ${error.message}`));
  }
});
