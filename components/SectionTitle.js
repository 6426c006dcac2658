import { StyleSheet } from 'react-native';

import { Text } from './Text';

export function SectionTitle({ children, style }) {
  return (
    <Text role="heading" variant="section" style={[styles.title, style]}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({ title: { marginTop: 14, marginBottom: 8 } });
