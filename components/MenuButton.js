import { DrawerActions, useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { useBadgeCounts } from '../hooks/useBadgeCounts';
import { Badge } from './Badge';
import { IconButton } from './IconButton';

export function MenuButton({ variant }) {
  const navigation = useNavigation();
  const badgeCounts = useBadgeCounts();
  const count = badgeCounts.Friends + badgeCounts.Clubs;
  return (
    <IconButton
      icon="menu"
      label={count > 0 ? `Menu, ${count} waiting` : 'Menu'}
      variant={variant}
      size={26}
      onPress={() => navigation.dispatch(DrawerActions.openDrawer())}
    >
      <Badge count={count} style={styles.badge} />
    </IconButton>
  );
}

const styles = StyleSheet.create({ badge: { position: 'absolute', top: 2, right: 0 } });
