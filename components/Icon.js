import Ionicons from '@expo/vector-icons/Ionicons';

import { useTheme } from '../contexts/ThemeContext';

/** Decorative: the surrounding control carries the label. `color` is a key of the theme's colors. */
export function Icon({ name, size = 20, color = 'textPrimary', style }) {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} style={[{ color: colors[color] }, style]} />;
}
