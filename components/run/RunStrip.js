import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { Card } from '../Card';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

/** A one-line link to a run. `action` is a control of its own, and replaces the chevron. */
export function RunStrip({ runId, label, leading, title, subtitle, action, style }) {
  const navigation = useNavigation();
  return (
    <Card style={[styles.strip, style]}>
      <Touchable
        aria-label={`${label}: ${title}, ${subtitle}`}
        onPress={() => navigation.navigate('RunDetail', { runId }, { pop: true })}
        style={[styles.link, action && styles.linkBesideAction]}
      >
        {leading}
        <View style={styles.texts}>
          <Text variant="bodyStrong" numberOfLines={1}>
            {title}
          </Text>
          <Text variant="secondary" color="textMuted" numberOfLines={1}>
            {subtitle}
          </Text>
        </View>
        {!action && <Icon name="chevron-forward" size={18} color="textMuted" />}
      </Touchable>
      {action}
    </Card>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', alignItems: 'center', paddingRight: 2 },
  link: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12, padding: 10 },
  linkBesideAction: { paddingRight: 0 },
  texts: { flex: 1 },
});
