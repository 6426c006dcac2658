// Renders the app icons and the splash image from the brand mark.
import { fileURLToPath } from 'node:url';

import { chromium } from '@playwright/test';

import { BRAND_MARK } from '../constants/brandMark.js';
import { DARK_COLORS } from '../constants/theme.js';
import { findChromium } from './findExecutable.mjs';

const { accent, textOnAccent } = DARK_COLORS;

// `markScale` keeps the adaptive icon and the splash image inside Android's circular masks.
const IMAGES = [
  { fileName: 'icon.png', pixelSize: 1024, background: accent, markScale: 0.92 },
  { fileName: 'adaptive-icon.png', pixelSize: 1024, markScale: 0.62 },
  { fileName: 'notification-icon.png', pixelSize: 96, markColor: '#FFFFFF', markScale: 1.25 },
  { fileName: 'splash-icon.png', pixelSize: 512, background: accent, cornerRadius: 26 },
];

function createSvg({
  background = 'none',
  cornerRadius = 0,
  markColor = textOnAccent,
  markScale = 1,
}) {
  const { canvasSize, strokePath, strokeWidth, head } = BRAND_MARK;
  return `<svg viewBox="0 0 ${canvasSize} ${canvasSize}" style="position: fixed; inset: 0">
    <rect width="100%" height="100%" rx="${cornerRadius}" fill="${background}" />
    <g transform="scale(${markScale})" transform-origin="center">
      <path d="${strokePath}" fill="none" stroke="${markColor}" stroke-width="${strokeWidth}"
        stroke-linecap="round" stroke-linejoin="round" />
      <circle cx="${head.cx}" cy="${head.cy}" r="${head.r}" fill="${markColor}" />
    </g>
  </svg>`;
}

const browser = await chromium.launch({ executablePath: findChromium() });
for (const image of IMAGES) {
  const page = await browser.newPage({
    viewport: { width: image.pixelSize, height: image.pixelSize },
  });
  await page.setContent(createSvg(image));
  const path = fileURLToPath(new URL(`../assets/${image.fileName}`, import.meta.url));
  await page.screenshot({ path, omitBackground: true });
}
await browser.close();
