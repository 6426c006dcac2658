import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { useFieldStyles } from './useFieldStyles';

/** Looks like an input and opens a picker. */
export function SelectBox({ label, valueText, icon = 'chevron-down', isInvalid, onPress }) {
  const styles = useFieldStyles();
  return (
    <Touchable
      aria-label={`${label}: ${valueText}`}
      onPress={onPress}
      style={[styles.box, isInvalid && styles.invalid]}
    >
      <Text style={styles.value}>{valueText}</Text>
      <Icon name={icon} size={18} color="textMuted" />
    </Touchable>
  );
}
