import { StyleSheet, View } from 'react-native';

import { Text } from '../Text';

/** A control with its label above it and its error or hint below it. */
export function FieldFrame({ label, errorText, hint, style, onLayout, children }) {
  return (
    <View style={[styles.frame, style]} onLayout={onLayout}>
      {label && (
        <Text variant="secondaryStrong" color="textMuted">
          {label}
        </Text>
      )}
      {children}
      {Boolean(errorText) && (
        <Text role="alert" aria-live="polite" variant="secondary" color="error">
          {errorText}
        </Text>
      )}
      {!errorText && Boolean(hint) && (
        <Text variant="secondary" color="textMuted">
          {hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { gap: 6 } });
