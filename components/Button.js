import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { BUTTON_HEIGHT, MIN_TOUCH_SIZE, RADII } from '../constants/layout';
import { useIsOffline } from '../contexts/ConnectivityContext';
import { useTheme } from '../contexts/ThemeContext';
import { useAction } from '../hooks/useAction';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANT_COLORS = {
  primary: { fill: 'accent', content: 'textOnAccent' },
  secondary: { fill: 'surfaceControl', content: 'textPrimary' },
  destructive: { fill: 'errorSurface', content: 'error' },
  pending: { fill: 'surfaceControl', content: 'warning' },
  plain: { content: 'textBody' },
  link: { content: 'accentText' },
};

function getVariantColors(variant, isDisabled) {
  const { fill, content } = VARIANT_COLORS[variant];
  if (!isDisabled || variant === 'pending') return { fill, content };
  return { fill: fill && 'surfaceControl', content: 'textMuted' };
}

/**
 * Shows a spinner while the promise that `onPress` returns is pending. `needsConnection` disables
 * the button offline.
 */
export function Button({
  label,
  accessibilityLabel = label,
  icon,
  variant = 'primary',
  isCompact = false,
  isDisabled = false,
  isPending = false,
  needsConnection = false,
  onPress,
  style,
}) {
  const { colors } = useTheme();
  const isOffline = useIsOffline();
  const [runAction, isActionPending] = useAction(onPress);
  const isBusy = isPending || isActionPending;
  const isUnavailable = isDisabled || (needsConnection && isOffline);
  const { fill, content } = getVariantColors(variant, isUnavailable);

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isUnavailable || isBusy}
      onPress={() => runAction()}
      style={[
        styles.button,
        isCompact && styles.compact,
        isCompact && !fill && styles.compactText,
        { backgroundColor: colors[fill] },
        style,
      ]}
    >
      <View style={[styles.content, isBusy && styles.hidden]}>
        {icon && <Icon name={icon} size={isCompact ? 18 : 20} color={content} />}
        {label && (
          <Text variant={isCompact ? 'bodyStrong' : 'strong'} color={content} style={styles.label}>
            {label}
          </Text>
        )}
      </View>
      {isBusy && (
        <ActivityIndicator aria-hidden color={colors[content]} style={StyleSheet.absoluteFill} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: BUTTON_HEIGHT,
    minWidth: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: 14,
    paddingVertical: 6,
    borderRadius: RADII.button,
  },
  compact: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: 13, borderRadius: RADII.capsule },
  compactText: { paddingHorizontal: 4 },
  content: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
  label: { flexShrink: 1, textAlign: 'center' },
  hidden: { opacity: 0 },
});
