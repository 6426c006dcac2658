import { Text as NativeText } from 'react-native';

import { MAX_FONT_SCALE } from '../constants/layout';
import { TEXT_VARIANTS } from '../constants/theme';
import { useTheme } from '../contexts/ThemeContext';

/** `variant` is a key of `TEXT_VARIANTS`; `color` is a key of the theme's colors. */
export function Text({ variant = 'body', color = 'textPrimary', style, ...textProps }) {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[TEXT_VARIANTS[variant], { color: colors[color] }, style]}
      {...textProps}
    />
  );
}
