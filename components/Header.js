import { StyleSheet, View } from 'react-native';

import { MAX_COMPACT_FONT_SCALE, SCREEN_MARGIN } from '../constants/layout';
import { IconButton } from './IconButton';
import { Text } from './Text';

/** The right end holds a `trailing` element, or `iconButton`, which is `IconButton` props. */
export function Header({ leading, title, subtitle, isLarge = false, trailing, iconButton }) {
  return (
    <View style={[styles.header, !leading && styles.withoutLeading, iconButton && styles.withIcon]}>
      {leading}
      <View style={styles.texts}>
        {Boolean(title) && (
          <Text
            role="heading"
            variant={isLarge ? 'title' : 'section'}
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            numberOfLines={1}
          >
            {title}
          </Text>
        )}
        {Boolean(subtitle) && (
          <Text
            variant="secondary"
            color="textMuted"
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            numberOfLines={1}
          >
            {subtitle}
          </Text>
        )}
      </View>
      {trailing}
      {iconButton && <IconButton {...iconButton} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingLeft: 6,
    paddingRight: SCREEN_MARGIN,
  },
  withoutLeading: { paddingLeft: SCREEN_MARGIN },
  withIcon: { paddingRight: 6 },
  texts: { flex: 1 },
});
