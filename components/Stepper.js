import { StyleSheet, View } from 'react-native';

import { Button } from './Button';
import { Text } from './Text';

export function Stepper({ label, value, limits, step, formatValue, onChange }) {
  return (
    <View style={styles.row}>
      <Text color="textBody" style={styles.label}>
        {label}
      </Text>
      <Button
        isCompact
        variant="secondary"
        icon="remove"
        accessibilityLabel={`Decrease “${label}”`}
        isDisabled={value - step < limits.min}
        onPress={() => onChange(value - step)}
      />
      <Text aria-live="polite" variant="section" style={styles.value}>
        {formatValue(value)}
      </Text>
      <Button
        isCompact
        variant="secondary"
        icon="add"
        accessibilityLabel={`Increase “${label}”`}
        isDisabled={value + step > limits.max}
        onPress={() => onChange(value + step)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingVertical: 4 },
  label: { flexGrow: 1 },
  value: { flexShrink: 1, minWidth: 96, textAlign: 'center' },
});
