import { StyleSheet, View } from 'react-native';

import { Icon } from '../Icon';
import { Text } from '../Text';

const VISIBILITY_TEXTS = {
  open: 'Open to everyone',
  request: 'Join by request',
  friends: 'Friends only',
  private: 'Private, by invitation',
};

export function RunStatusLine({ runView: { run, isGoing, isHost } }) {
  return (
    <View style={styles.line}>
      <Text variant="secondaryStrong" color="textMuted">
        {VISIBILITY_TEXTS[run.visibility]}
      </Text>
      {isGoing && !isHost && (
        <View aria-live="polite" style={styles.state}>
          <Icon name="checkmark-circle" size={16} color="accentText" />
          <Text variant="secondaryStrong" color="accentText">
            You’re going
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    marginBottom: -8,
  },
  state: { flexDirection: 'row', alignItems: 'center', gap: 4 },
});
