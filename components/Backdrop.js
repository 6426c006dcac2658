import { Pressable, StyleSheet } from 'react-native';

import { ARTWORK_COLORS } from '../constants/theme';

export function Backdrop({ onPress }) {
  return (
    <Pressable
      role="button"
      aria-label="Dismiss"
      onPress={onPress}
      style={[StyleSheet.absoluteFill, styles.backdrop]}
    />
  );
}

const styles = StyleSheet.create({ backdrop: { backgroundColor: ARTWORK_COLORS.backdrop } });
