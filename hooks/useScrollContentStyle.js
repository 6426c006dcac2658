import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCREEN_MARGIN, TAB_BAR_HEIGHT } from '../constants/layout';

/** Returns the distance between the floating tab bar and the bottom of the screen. */
export function useTabBarOffset() {
  return Math.max(useSafeAreaInsets().bottom, 12);
}

/** Returns a `contentContainerStyle` that keeps the last row clear of the home bar or tab bar. */
export function useScrollContentStyle({ hasTabBar = false } = {}) {
  const bottomOffset = useTabBarOffset();
  return {
    flexGrow: 1,
    paddingHorizontal: SCREEN_MARGIN,
    paddingBottom: bottomOffset + SCREEN_MARGIN + (hasTabBar ? TAB_BAR_HEIGHT : 0),
  };
}
