import { View } from 'react-native';

import { MAX_COMPACT_FONT_SCALE, MIN_TOUCH_SIZE, RADII } from '../constants/layout';
import { createStylesHook } from '../contexts/ThemeContext';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** `options` maps each value to its label. */
export function SegmentedControl({ label, options, value, onChange, style }) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
      {Object.entries(options).map(([optionValue, optionLabel]) => {
        const isSelected = optionValue === value;
        return (
          <Touchable
            key={optionValue}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(optionValue)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Text
                variant="secondaryStrong"
                color={isSelected ? 'textOnAccent' : 'textBody'}
                maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
                numberOfLines={1}
                style={styles.label}
              >
                {optionLabel}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: {
    flexDirection: 'row',
    paddingHorizontal: 4,
    borderRadius: RADII.capsule,
    backgroundColor: colors.surfaceControl,
  },
  target: { flex: 1, minHeight: MIN_TOUCH_SIZE, paddingVertical: 4 },
  segment: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: 18 },
  selected: { backgroundColor: colors.accent },
  label: { fontSize: 14 },
}));
