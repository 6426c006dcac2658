import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { ARTWORK_COLORS, FONTS } from '../constants/theme';
import { useTheme } from '../contexts/ThemeContext';
import { getInitials, selectByHash } from '../utils/text';
import { Icon } from './Icon';
import { Text } from './Text';

/** Shows `photoUrl`, else the initials of `name` on a color derived from `id`. */
export function Avatar({ id, name, photoUrl, size = 44, isSquare = false, style }) {
  const { colors } = useTheme();
  const shape = {
    width: size,
    height: size,
    borderRadius: isSquare ? size * 0.28 : size / 2,
    backgroundColor: name ? selectByHash(ARTWORK_COLORS.avatars, id) : colors.surfaceControl,
  };
  const initialsSize = { fontSize: size * 0.35, lineHeight: size * 0.5 };

  return (
    <View aria-hidden style={[styles.avatar, shape, style]}>
      {photoUrl && <Image alt="" source={photoUrl} style={StyleSheet.absoluteFill} />}
      {!photoUrl && !name && <Icon name="person" size={size * 0.45} color="textMuted" />}
      {!photoUrl && Boolean(name) && (
        <Text maxFontSizeMultiplier={1} style={[styles.initials, initialsSize]}>
          {getInitials(name)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  initials: { fontFamily: FONTS.bold, color: ARTWORK_COLORS.initials },
});
