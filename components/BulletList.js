import { StyleSheet, View } from 'react-native';

import { Text } from './Text';

export function BulletList({ items }) {
  return (
    <View style={styles.list}>
      {items.map((item) => (
        <View key={item} style={styles.item}>
          <Text aria-hidden color="accentText">
            •
          </Text>
          <Text color="textBody" style={styles.text}>
            {item}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 6 },
  item: { flexDirection: 'row', gap: 8 },
  text: { flex: 1 },
});
