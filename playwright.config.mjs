import { defineConfig } from '@playwright/test';

import { findChromium } from './scripts/findExecutable.mjs';

const EXPORT_PORT = 8181;

// With PREVIEW_URL set to the address of `npm run dev`, the tests use its bundle and skip the export.
const { PREVIEW_URL } = process.env;

export default defineConfig({
  testDir: 'test/e2e',
  // The tests share one set of emulators, and each clears it.
  workers: 1,
  forbidOnly: Boolean(process.env.CI),
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL ?? `http://localhost:${EXPORT_PORT}`,
    viewport: { width: 390, height: 844 },
    colorScheme: 'dark',
    locale: 'en-GB',
    timezoneId: 'Europe/Berlin',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  webServer: PREVIEW_URL
    ? undefined
    : {
        command: `expo export --platform web dev && sirv dev/dist --single --quiet --port ${EXPORT_PORT}`,
        port: EXPORT_PORT,
        timeout: 300_000,
      },
});
