import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCREEN_MARGIN } from '../constants/layout';
import { createStylesHook } from '../contexts/ThemeContext';

export function BottomBar({ children, onLayout }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View onLayout={onLayout} style={[styles.bar, { paddingBottom: insets.bottom + 10 }]}>
      {children}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: {
    gap: 8,
    paddingTop: 10,
    paddingHorizontal: SCREEN_MARGIN,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.background,
  },
}));
