import { useState } from 'react';
import { TextInput, View } from 'react-native';

import { MAX_FONT_SCALE } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { useFieldStyles } from './useFieldStyles';

export function Input({
  label,
  icon,
  unit,
  trailing,
  isInvalid = false,
  onBlur,
  style,
  inputStyle,
  ...inputProps
}) {
  const styles = useFieldStyles();
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={[styles.box, isFocused && styles.focused, isInvalid && styles.invalid, style]}>
      {icon && <Icon name={icon} size={18} color="textMuted" />}
      <TextInput
        aria-label={label}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.accentText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => {
          setIsFocused(false);
          onBlur?.();
        }}
        style={[styles.value, inputProps.multiline && styles.multiline, inputStyle]}
        {...inputProps}
      />
      {unit && (
        <Text variant="secondary" color="textMuted" maxFontSizeMultiplier={1}>
          {unit}
        </Text>
      )}
      {trailing}
    </View>
  );
}
