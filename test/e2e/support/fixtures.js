import { test as baseTest, expect } from '@playwright/test';

import { TEST_SUITE } from '../../../dev/emulatorSuites.mjs';
import { TEST_PASSWORD } from '../../../dev/testLogins.mjs';
import { TestBackend } from './TestBackend.js';

export { expect };
export { getLocalDate } from '../../../dev/seed/localDate.mjs';

/** The safe area of a phone with a notch and a home indicator. */
export const PHONE_INSETS = { top: 47, bottom: 34, left: 0, right: 0 };

/** Resolves to a record of the page's simulated phone, such as `reminders`. See dev/browser/device.js. */
export function readDevice(page, recordName) {
  return page.evaluate((key) => window.kiezrunDevice[key], recordName);
}

/** The emulator goes on serving the listeners of a closed page, which slows every later write. */
export function disconnectApp(page) {
  return page.evaluate(() => window.kiezrunDevice.disconnect());
}

/** Opens the app on `page`, connected to the test emulators. */
export async function launchApp(page, { user, path, insets, device } = {}) {
  await page.addInitScript(
    (options) => {
      window.kiezrunDevice = options;
    },
    { emulators: TEST_SUITE.emulators, hasDevOverlays: false, ...device },
  );
  if (insets) {
    const devTools = await page.context().newCDPSession(page);
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
  }
  await page.goto(`/${path ?? ''}`);
  if (user) {
    await page.evaluate(
      ([email, password]) => window.kiezrunDevice.signIn(email, password),
      [user.email, TEST_PASSWORD],
    );
  }
}

export const test = baseTest.extend({
  /** A `TestBackend` on empty emulators. */
  backend: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires the destructuring pattern.
    async ({}, provide) => {
      const backend = new TestBackend(TEST_SUITE.emulators);
      await backend.clear();
      await provide(backend);
      await backend.close();
    },
    { auto: true },
  ],

  /**
   * `openApp({ user, path, insets, device, ...contextOptions })` resolves to a page that acts as a
   * phone of its own. An uncaught error on any such page fails the test.
   */
  openApp: async ({ browser }, provide) => {
    const contexts = [];
    const pageErrors = [];
    await provide(async ({ user, path, insets, device, ...contextOptions } = {}) => {
      const context = await browser.newContext(contextOptions);
      contexts.push(context);
      context.on('weberror', (webError) => pageErrors.push(webError.error().stack));
      const page = await context.newPage();
      await launchApp(page, { user, path, insets, device });
      return page;
    });
    await Promise.all(contexts.flatMap((context) => context.pages()).map(disconnectApp));
    await Promise.all(contexts.map((context) => context.close()));
    expect(pageErrors).toEqual([]);
  },
});
