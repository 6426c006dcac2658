import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADII, SCREEN_MARGIN } from '../constants/layout';
import { FLOATING_SHADOW } from '../constants/theme';
import { createStylesHook } from '../contexts/ThemeContext';
import { useCurrentToast } from '../contexts/ToastContext';
import { Icon } from './Icon';
import { Text } from './Text';

export function Toast() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const toast = useCurrentToast();

  useEffect(() => {
    if (toast) AccessibilityInfo.announceForAccessibility(toast.text);
  }, [toast]);

  if (!toast) return null;
  return (
    <View accessible role="alert" style={[styles.toast, { top: insets.top + 60 }]}>
      <Icon
        name={toast.isError ? 'alert-circle' : 'checkmark-circle'}
        color={toast.isError ? 'error' : 'accentText'}
      />
      <Text variant="bodyStrong" style={styles.text}>
        {toast.text}
      </Text>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  toast: {
    position: 'absolute',
    left: SCREEN_MARGIN,
    right: SCREEN_MARGIN,
    pointerEvents: 'none',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: 14,
    borderRadius: RADII.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceFloating,
    boxShadow: FLOATING_SHADOW,
  },
  text: { flex: 1 },
}));
