import { View } from 'react-native';

import { MIN_TOUCH_SIZE, RADII } from '../../constants/layout';
import { createStylesHook } from '../../contexts/ThemeContext';
import { formatPinTime } from '../../utils/runText';
import { Icon } from '../Icon';
import { Text } from '../Text';

// A native marker needs its size before layout, so the width is estimated from the text.
const CHARACTER_WIDTH = 7.2;

function MarkerLabel({ text, isLocked, isCluster, isSelected, width }) {
  const styles = useStyles();
  const color = isSelected ? 'textOnAccent' : 'textPrimary';
  return (
    <View style={[styles.frame, { width }]}>
      <View style={[styles.label, isCluster && styles.cluster, isSelected && styles.selected]}>
        {isLocked && <Icon name="lock-closed" size={11} color={color} />}
        <Text
          variant="secondaryStrong"
          color={color}
          maxFontSizeMultiplier={1}
          numberOfLines={1}
          style={!isCluster && styles.time}
        >
          {text}
        </Text>
      </View>
    </View>
  );
}

/** Converts a group from `clusterPins` to a marker of the map adapter. */
export function buildRunMarker({ group, isSelected, isDark, now, onPress }) {
  const [{ run, isExact }] = group.pins;
  const isCluster = group.pins.length > 1;
  const isLocked = !isCluster && !isExact;
  const text = isCluster ? String(group.pins.length) : formatPinTime(run, now);
  const width = isCluster
    ? MIN_TOUCH_SIZE
    : Math.ceil(text.length * CHARACTER_WIDTH) + (isLocked ? 38 : 24);
  const labelProps = { text, isLocked, isCluster, isSelected, width };

  return {
    id: group.id,
    lat: group.lat,
    lng: group.lng,
    width,
    height: MIN_TOUCH_SIZE,
    label: isCluster
      ? `${text} runs`
      : `Pin: ${run.title}, ${text}${isLocked ? ', approximate area' : ''}`,
    content: <MarkerLabel {...labelProps} />,
    appearanceKey: JSON.stringify([labelProps, isDark]),
    zIndex: isSelected ? 2 : 1,
    onPress,
  };
}

const useStyles = createStylesHook((colors) => ({
  frame: { height: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
  label: {
    height: 28,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    paddingHorizontal: 9,
    borderRadius: RADII.capsule,
    borderWidth: 1,
    borderColor: colors.textMuted,
    backgroundColor: colors.surfaceFloating,
  },
  time: { fontSize: 12 },
  cluster: {
    width: 38,
    height: 38,
    paddingHorizontal: 0,
    borderWidth: 2,
    borderColor: colors.accentText,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
