import { readFileSync } from 'node:fs';

import { DEV_PROJECT_ID, getEmulatorSettings } from './emulatorSettings.mjs';

function readSuite(projectId, configFile) {
  const config = JSON.parse(readFileSync(new URL(`../${configFile}`, import.meta.url), 'utf8'));
  return { configFile, config, emulators: getEmulatorSettings(projectId, config) };
}

// The suites have separate ports and project ids, so the tests can run beside `npm run dev`.
export const DEV_SUITE = readSuite(DEV_PROJECT_ID, 'firebase.dev.json');
export const TEST_SUITE = readSuite('demo-kiezrun-test', 'firebase.test.json');
