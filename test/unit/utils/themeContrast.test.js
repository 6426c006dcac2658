import { ARTWORK_COLORS, DARK_COLORS, LIGHT_COLORS } from '../../../constants/theme';

const MIN_CONTRAST_RATIO = 4.5;

const TEXT_COLORS_BY_SURFACE = {
  background: ['textPrimary', 'textBody', 'textMuted', 'accentText', 'warning', 'error'],
  surfaceCard: ['textPrimary', 'textBody', 'textMuted', 'accentText', 'warning', 'error'],
  surfaceElevated: ['textPrimary', 'textMuted'],
  surfaceControl: ['textPrimary', 'textBody', 'textMuted', 'warning'],
  surfaceFloating: ['textPrimary', 'textBody'],
  surfaceSelected: ['textPrimary', 'textBody'],
  accent: ['textOnAccent'],
  accentPending: ['textOnAccent'],
  accentSurface: ['textPrimary', 'accentText'],
  warningSurface: ['warning'],
  errorSurface: ['error'],
};

/** The WCAG relative luminance of a `#RRGGBB` color. */
function getLuminance(color) {
  const [red, green, blue] = color.match(/\w\w/g).map((hexDigits) => {
    const channel = parseInt(hexDigits, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...colors) {
  const luminances = colors.map((color) => getLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

const COLOR_PAIRS = Object.entries(TEXT_COLORS_BY_SURFACE).flatMap(([surfaceName, textNames]) =>
  textNames.map((textName) => [textName, surfaceName]),
);

describe.each(Object.entries({ dark: DARK_COLORS, light: LIGHT_COLORS }))('%s', (_, colors) => {
  test.each(COLOR_PAIRS)('%s on %s has a contrast of 4.5', (textName, surfaceName) => {
    const contrastRatio = getContrastRatio(colors[textName], colors[surfaceName]);
    expect(contrastRatio).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
  });
});

test.each(ARTWORK_COLORS.avatars)('initials on the avatar %s have a contrast of 4.5', (color) => {
  const contrastRatio = getContrastRatio(ARTWORK_COLORS.initials, color);
  expect(contrastRatio).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
});
