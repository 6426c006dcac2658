import { StyleSheet, View } from 'react-native';

import { TrackIllustration } from './art/TrackIllustration';
import { Button } from './Button';
import { Text } from './Text';

/** `action` is `Button` props. `isCompact` is for an empty section inside a screen. */
export function EmptyState({ icon, title, message, action, isCompact = false }) {
  return (
    <View style={[styles.container, isCompact && styles.compact]}>
      <TrackIllustration icon={icon} scale={isCompact ? 0.6 : 1} />
      <Text role="heading" variant={isCompact ? 'section' : 'headline'} style={styles.title}>
        {title}
      </Text>
      {message && (
        <Text color="textMuted" style={styles.message}>
          {message}
        </Text>
      )}
      {action && <Button isCompact={isCompact} {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 24,
    paddingVertical: 32,
  },
  compact: { flexGrow: 0, paddingVertical: 12 },
  title: { marginTop: 10, maxWidth: 290, textAlign: 'center' },
  message: { maxWidth: 290, textAlign: 'center' },
  action: { minWidth: 200, marginTop: 10 },
});
