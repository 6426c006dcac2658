import { View } from 'react-native';

import { RADII } from '../constants/layout';
import { createStylesHook } from '../contexts/ThemeContext';

// These replace the library's defaults, which screen readers announce as sliders without a value.

export function SheetHandle() {
  const styles = useStyles();
  return <View style={styles.handle} />;
}

export function SheetBackground({ style }) {
  const styles = useStyles();
  return <View style={[style, styles.background]} />;
}

const useStyles = createStylesHook((colors) => ({
  handle: {
    alignSelf: 'center',
    width: 38,
    height: 4,
    marginVertical: 10,
    borderRadius: RADII.capsule,
    backgroundColor: colors.textMuted,
    opacity: 0.5,
  },
  background: {
    pointerEvents: 'none',
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
}));
