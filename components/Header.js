import { StyleSheet, View } from 'react-native';

import { MAX_COMPACT_FONT_SCALE, SCREEN_MARGIN } from '../constants/layout';
import { Text } from './Text';

export function Header({ leading, title, subtitle, isLarge = false, trailing }) {
  return (
    <View style={[styles.header, !leading && styles.withoutLeading]}>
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
  texts: { flex: 1 },
});
