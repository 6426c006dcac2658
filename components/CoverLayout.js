import { useIsFocused, useNavigation } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_COMPACT_FONT_SCALE, SCREEN_MARGIN } from '../constants/layout';
import { createStylesHook } from '../contexts/ThemeContext';
import { ConnectionBanner } from './ConnectionBanner';
import { IconButton } from './IconButton';
import { Text } from './Text';

const COVER_HEIGHT = 130;
const HEADER_HEIGHT = 56;

/**
 * A detail screen under a cover from `renderCover(height)`. The header floats on the cover, and turns
 * solid once the cover has scrolled away. `headerButtons` are `IconButton` props.
 */
export function CoverLayout({
  title,
  renderCover,
  headerButtons,
  isAwaitingServer,
  footer,
  children,
}) {
  const styles = useStyles();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  const [isSolid, setIsSolid] = useState(false);
  const buttonProps = { variant: isSolid ? 'plain' : 'onArtwork', size: 22 };

  return (
    <View style={styles.screen}>
      {isFocused && !isSolid && <StatusBar style="light" />}
      <View style={[styles.header, isSolid && styles.solidHeader, { paddingTop: insets.top }]}>
        <View style={styles.headerRow}>
          <IconButton
            icon="chevron-back"
            label="Back"
            onPress={navigation.goBack}
            {...buttonProps}
          />
          <Text
            aria-hidden
            variant="section"
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            numberOfLines={1}
            style={styles.title}
          >
            {isSolid && title}
          </Text>
          {headerButtons.map((button) => (
            <IconButton key={button.label} {...button} {...buttonProps} />
          ))}
        </View>
      </View>
      <ScrollView
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) =>
          setIsSolid(nativeEvent.contentOffset.y > COVER_HEIGHT - HEADER_HEIGHT)
        }
      >
        {renderCover(COVER_HEIGHT + insets.top)}
        <View style={[styles.content, !footer && { paddingBottom: insets.bottom + SCREEN_MARGIN }]}>
          {children}
        </View>
      </ScrollView>
      <View style={!footer && [styles.floatingBanner, { bottom: insets.bottom + 8 }]}>
        <ConnectionBanner isAwaitingServer={isAwaitingServer} isInline={!footer} />
      </View>
      {footer}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1, pointerEvents: 'box-none' },
  solidHeader: {
    pointerEvents: 'auto',
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.background,
  },
  headerRow: {
    height: HEADER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: SCREEN_MARGIN,
  },
  floatingBanner: {
    position: 'absolute',
    left: SCREEN_MARGIN,
    right: SCREEN_MARGIN,
    pointerEvents: 'none',
  },
  title: { flex: 1 },
  content: { gap: 10, padding: SCREEN_MARGIN },
}));
