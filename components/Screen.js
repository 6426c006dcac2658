import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStylesHook } from '../contexts/ThemeContext';
import { ConnectionBanner } from './ConnectionBanner';

export function Screen({ header, isAwaitingServer, offlineText, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      {header}
      <ConnectionBanner isAwaitingServer={isAwaitingServer} offlineText={offlineText} />
      {children}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
