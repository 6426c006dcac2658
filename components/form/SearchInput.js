import { StyleSheet } from 'react-native';

import { LIMITS } from 'kiezrun-functions/domain/limits';

import { SCREEN_MARGIN } from '../../constants/layout';
import { IconButton } from '../IconButton';
import { Input } from './Input';

export function SearchInput({ label, value, onChangeText, ...inputProps }) {
  const clearButton = (
    <IconButton
      icon="close-circle"
      label="Clear search"
      size={18}
      color="textMuted"
      onPress={() => onChangeText('')}
    />
  );
  return (
    <Input
      icon="search"
      label={label}
      placeholder={label}
      value={value}
      onChangeText={onChangeText}
      maxLength={LIMITS.searchQuery.max}
      autoCorrect={false}
      autoCapitalize="none"
      enterKeyHint="search"
      trailing={value ? clearButton : null}
      style={styles.input}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  input: { marginHorizontal: SCREEN_MARGIN, marginVertical: 6, paddingRight: 0, gap: 8 },
});
