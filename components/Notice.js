import { StyleSheet, View } from 'react-native';

import { RADII } from '../constants/layout';
import { useTheme } from '../contexts/ThemeContext';
import { Icon } from './Icon';
import { Text } from './Text';

const TONES = {
  info: { fill: 'accentSurface', content: 'accentText', icon: 'information-circle-outline' },
  warning: { fill: 'warningSurface', content: 'warning', icon: 'alert-circle-outline' },
  error: { fill: 'errorSurface', content: 'error', icon: 'alert-circle-outline' },
};

export function Notice({ tone = 'info', icon, text, style }) {
  const { colors } = useTheme();
  const { fill, content, icon: defaultIcon } = TONES[tone];
  if (!text) return null;
  return (
    <View
      accessible
      role={tone === 'error' ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.notice, { backgroundColor: colors[fill] }, style]}
    >
      <Icon name={icon ?? defaultIcon} size={18} color={content} />
      <Text variant="secondaryStrong" color={content} style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 12,
    paddingVertical: 10,
    borderRadius: RADII.field,
  },
  text: { flex: 1 },
});
