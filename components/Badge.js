import { View } from 'react-native';

import { RADII } from '../constants/layout';
import { createStylesHook } from '../contexts/ThemeContext';
import { Text } from './Text';

const MAX_DISPLAYED_COUNT = 99;

export function Badge({ count, isMuted = false, style }) {
  const styles = useStyles();
  if (!count) return null;
  return (
    <View style={[styles.badge, isMuted && styles.muted, style]}>
      <Text
        variant="captionStrong"
        color={isMuted ? 'textBody' : 'textOnAccent'}
        maxFontSizeMultiplier={1}
      >
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </Text>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  badge: {
    minWidth: 18,
    height: 18,
    paddingHorizontal: 5,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.capsule,
    backgroundColor: colors.accent,
  },
  muted: { backgroundColor: colors.surfaceSelected },
}));
