import { View } from 'react-native';

import { RADII } from '../../constants/layout';
import { createStylesHook } from '../../contexts/ThemeContext';
import { Text } from '../Text';

export function StatTile({ label, value, isOnCard = false, style }) {
  const styles = useStyles();
  return (
    <View style={[styles.tile, isOnCard && styles.onCard, style]}>
      <Text variant="caption" color="textMuted">
        {label}
      </Text>
      <Text variant="bodyStrong">{value}</Text>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  tile: {
    flexGrow: 1,
    gap: 1,
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: RADII.tile,
    backgroundColor: colors.surfaceControl,
  },
  onCard: { backgroundColor: colors.surfaceElevated },
}));
