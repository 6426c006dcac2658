import { View } from 'react-native';

import { RADII } from '../constants/layout';
import { createStylesHook } from '../contexts/ThemeContext';

export function Card({ style, ...viewProps }) {
  const styles = useStyles();
  return <View style={[styles.card, style]} {...viewProps} />;
}

const useStyles = createStylesHook((colors) => ({
  card: {
    overflow: 'hidden',
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceCard,
  },
}));
