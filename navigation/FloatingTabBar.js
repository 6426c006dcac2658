import { useState } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { Badge } from '../components/Badge';
import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { MAX_COMPACT_FONT_SCALE, RADII, TAB_BAR_HEIGHT } from '../constants/layout';
import { FLOATING_SHADOW } from '../constants/theme';
import { createStylesHook } from '../contexts/ThemeContext';
import { useBadgeCounts } from '../hooks/useBadgeCounts';
import { useUnreadTotal } from '../hooks/useConversations';
import { useTabBarOffset } from '../hooks/useScrollContentStyle';

const TABS = {
  Feed: { label: 'Feed', icon: 'home' },
  Discover: { label: 'Discover', icon: 'map' },
  MyRuns: { label: 'My runs', icon: 'calendar-clear', badgeName: 'waiting' },
  Messages: { label: 'Messages', icon: 'chatbubbles', badgeName: 'unread' },
};

function Tab({ routeName, isSelected, badgeCount, onPress }) {
  const styles = useStyles();
  const { label, icon, badgeName } = TABS[routeName];
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      aria-label={badgeCount > 0 ? `${label}, ${badgeCount} ${badgeName}` : label}
      onPress={onPress}
      style={styles.tab}
    >
      <View>
        <Icon
          name={isSelected ? icon : `${icon}-outline`}
          size={23}
          color={isSelected ? 'accentText' : 'textBody'}
        />
        <Badge count={badgeCount} style={styles.badge} />
      </View>
      <Text
        variant={isSelected ? 'captionStrong' : 'caption'}
        color={isSelected ? 'textPrimary' : 'textBody'}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        numberOfLines={1}
      >
        {label}
      </Text>
    </Touchable>
  );
}

export function FloatingTabBar({ state, navigation }) {
  const styles = useStyles();
  const bottom = useTabBarOffset();
  const badgeCounts = { ...useBadgeCounts(), Messages: useUnreadTotal() };
  const [tabWidth, setTabWidth] = useState(0);
  const capsuleOffset = state.index * tabWidth;
  // Reanimated skips the animation under the system's Reduce Motion setting.
  const capsuleStyle = useAnimatedStyle(
    () => ({ transform: [{ translateX: withTiming(capsuleOffset, { duration: 200 }) }] }),
    [capsuleOffset],
  );

  function pressTab(route) {
    // Lists listen to this event to scroll to their top.
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    navigation.navigate(route.name);
  }

  return (
    <View style={[styles.bar, { bottom }]}>
      <View
        role="tablist"
        onLayout={({ nativeEvent }) => setTabWidth(nativeEvent.layout.width / state.routes.length)}
        style={styles.tabs}
      >
        <Animated.View style={[styles.capsule, { width: tabWidth }, capsuleStyle]} />
        {state.routes.map((route, routeIndex) => (
          <Tab
            key={route.key}
            routeName={route.name}
            isSelected={routeIndex === state.index}
            badgeCount={badgeCounts[route.name]}
            onPress={() => pressTab(route)}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: {
    position: 'absolute',
    left: 12,
    right: 12,
    height: TAB_BAR_HEIGHT,
    padding: 4,
    borderRadius: RADII.capsule,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceFloating,
    boxShadow: FLOATING_SHADOW,
  },
  tabs: { flex: 1, flexDirection: 'row' },
  capsule: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    borderRadius: RADII.capsule,
    backgroundColor: colors.surfaceSelected,
  },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 1 },
  badge: { position: 'absolute', top: -4, left: 16 },
}));
