import { fileURLToPath } from 'node:url';

import baseConfig from '../../playwright.config.mjs';

const ROOT_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));

export default {
  ...baseConfig,
  testDir: '.',
  globalSetup: './seedScenes.js',
  // The scenes only read the seeded data, so they can share it.
  fullyParallel: true,
  workers: 2,
  timeout: 180_000,
  webServer: baseConfig.webServer && { ...baseConfig.webServer, cwd: ROOT_DIRECTORY },
};
