import { View } from 'react-native';

import { MIN_TOUCH_SIZE, RADII } from '../constants/layout';
import { createStylesHook } from '../contexts/ThemeContext';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A radio option, or with `hasMenu` a button that opens further options. */
export function Chip({ label, accessibilityLabel = label, isSelected, hasMenu = false, onPress }) {
  const styles = useStyles();
  const color = isSelected ? 'textOnAccent' : 'textBody';
  const roleProps = hasMenu ? {} : { role: 'radio', 'aria-checked': isSelected };
  return (
    <Touchable
      {...roleProps}
      aria-label={accessibilityLabel}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        <Text variant="secondaryStrong" color={color}>
          {label}
        </Text>
        {hasMenu && <Icon name="chevron-down" size={14} color={color} />}
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  target: {
    maxWidth: '100%',
    paddingVertical: 3,
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    justifyContent: 'center',
  },
  chip: {
    minHeight: 34,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
    paddingHorizontal: 9,
    paddingVertical: 4,
    borderRadius: RADII.capsule,
    borderWidth: 1,
    borderColor: colors.border,
  },
  selected: { backgroundColor: colors.accent, borderColor: colors.accent },
}));
