import { useState } from 'react';
import { View } from 'react-native';

import { MIN_TOUCH_SIZE, RADII } from '../../constants/layout';
import { createStylesHook } from '../../contexts/ThemeContext';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

/** The host's pinned message. A tap expands it beyond `lineCount` lines. */
export function Announcement({ message, lineCount, style }) {
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  if (!message) return null;

  return (
    <Touchable
      aria-expanded={isExpanded}
      onPress={() => setIsExpanded(!isExpanded)}
      style={[styles.announcement, style]}
    >
      <Icon name="megaphone" size={18} color="accentText" />
      <View style={styles.texts}>
        <Text variant="captionStrong" color="accentText">
          Pinned by the host
        </Text>
        <Text numberOfLines={isExpanded ? undefined : lineCount}>{message.body}</Text>
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  announcement: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 12,
    paddingVertical: 9,
    borderRadius: RADII.field,
    backgroundColor: colors.accentSurface,
  },
  texts: { flex: 1, gap: 1 },
}));
