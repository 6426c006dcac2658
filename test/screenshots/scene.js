import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from '@playwright/test';

import { disconnectApp, launchApp, PHONE_INSETS } from '../e2e/support/fixtures.js';

const OUTPUT_DIRECTORY = 'screenshots';
const LARGE_TEXT_SCALE = 2;
const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 700 },
];

/** `link` is a collection and either a key of the seeded ids or an id. */
export function getLinkPath(link) {
  return link && `${link[0]}/${JSON.parse(process.env.SCENE_IDS)[link[1]] ?? link[1]}`;
}

/** Leaves matching requests unanswered, as a very slow connection does. */
export const stallRequests = (page, urlPattern) => page.route(urlPattern, () => {});

/** Resolves once two screenshots in a row are identical, and saves the second. */
async function saveStableScreenshot(page, fileName) {
  let previousImage = Buffer.alloc(0);
  await expect
    .poll(
      async () => {
        const image = await page.screenshot({
          path: `${OUTPUT_DIRECTORY}/${fileName}.png`,
          animations: 'disabled',
        });
        const isStable = image.equals(previousImage);
        previousImage = image;
        return isStable;
      },
      { intervals: [400], timeout: 40_000 },
    )
    .toBe(true);
}

/**
 * Runs in the page. The browser has no font scale, so this applies one as a phone does: up to each
 * text's `maxFontSizeMultiplier`, which only React's element tree holds.
 */
function scaleText(fontScale) {
  const texts = [...document.querySelectorAll('[dir="auto"]')].map((element) => {
    const fiber = element[Object.keys(element).find((key) => key.startsWith('__reactFiber'))];
    let node = fiber.return;
    while (typeof node.type !== 'string' && !node.memoizedProps?.maxFontSizeMultiplier) {
      node = node.return;
    }
    const maxScale = node.memoizedProps.maxFontSizeMultiplier;
    const { fontSize, lineHeight } = getComputedStyle(element);
    return { element, fontSize, lineHeight, scale: Math.min(fontScale, maxScale ?? 1) };
  });
  for (const { element, fontSize, lineHeight, scale } of texts) {
    element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
    element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
  }
}

async function findSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`);
}

/**
 * Captures one state of the app in both themes, at both widths and with large text, and fails on a
 * serious accessibility violation. `login` is a seeded user's id, `link` a `[collection, sceneIdKey]`
 * pair, and `prepare(page)` leads to the state, which is reached when `expectedText` is visible.
 */
export function defineScene(name, { login, link, device, failingCallable, prepare, expectedText }) {
  test(name, async ({ page }) => {
    if (failingCallable) await page.route(`**/${failingCallable}`, (route) => route.abort());
    await launchApp(page, {
      user: login && { email: `${login}@example.com` },
      path: getLinkPath(link),
      insets: PHONE_INSETS,
      device,
    });
    await prepare?.(page);
    await expect(page.getByText(expectedText).filter({ visible: true }).first()).toBeVisible();

    for (const viewport of VIEWPORTS) {
      await page.setViewportSize(viewport);
      for (const colorScheme of ['dark', 'light']) {
        await page.emulateMedia({ colorScheme });
        await saveStableScreenshot(page, `${name}-${viewport.width}-${colorScheme}`);
        if (viewport === VIEWPORTS[0]) expect.soft(await findSeriousViolations(page)).toEqual([]);
      }
    }

    await page.setViewportSize(VIEWPORTS[0]);
    await page.evaluate(scaleText, LARGE_TEXT_SCALE);
    await saveStableScreenshot(page, `${name}-large-text`);
    await disconnectApp(page);
  });
}

/** Returns a `prepare` function that taps the buttons `names` in order. */
export function tapButtons(...names) {
  return async (page) => {
    for (const name of names) await page.getByRole('button', { name, exact: true }).first().click();
  };
}
