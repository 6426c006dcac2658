import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BrandMark } from '../components/art/BrandMark';
import { Avatar } from '../components/Avatar';
import { Badge } from '../components/Badge';
import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { RADII } from '../constants/layout';
import { createStylesHook } from '../contexts/ThemeContext';
import { useViewer } from '../contexts/ViewerContext';
import { useBadgeCounts } from '../hooks/useBadgeCounts';
import { formatTypicalPace } from '../utils/pace';
import { joinDetails } from '../utils/text';

const MAIN_ITEMS = [
  { routeName: 'Tabs', params: { screen: 'Feed' }, label: 'Feed', icon: 'home' },
  { routeName: 'Friends', label: 'Friends', icon: 'people' },
  { routeName: 'Clubs', label: 'Clubs', icon: 'flag' },
  { routeName: 'ClubForm', label: 'Start a club', icon: 'add-circle' },
];
const SETTINGS_ITEMS = [
  { routeName: 'Notifications', label: 'Notifications', icon: 'notifications' },
  { routeName: 'Account', label: 'Account', icon: 'person-circle' },
];

export function DrawerMenu({ state, navigation }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { profile } = useViewer();
  const badgeCounts = useBadgeCounts();
  const isOpen = state.history.some((entry) => entry.type === 'drawer');

  function renderItem({ routeName, params, label, icon }) {
    const isSelected = state.routes[state.index].name === routeName;
    const color = isSelected ? 'accentText' : 'textPrimary';
    const badgeCount = badgeCounts[routeName];
    return (
      <Touchable
        key={routeName}
        aria-label={badgeCount > 0 ? `${label}, ${badgeCount} waiting` : label}
        onPress={() => {
          navigation.closeDrawer();
          navigation.navigate(routeName, params);
        }}
        style={[styles.item, isSelected && styles.selectedItem]}
      >
        <Icon name={isSelected ? icon : `${icon}-outline`} size={22} color={color} />
        <Text variant="strong" color={color} style={styles.label}>
          {label}
        </Text>
        <Badge count={badgeCount} />
      </Touchable>
    );
  }

  return (
    <ScrollView
      aria-hidden={!isOpen}
      contentContainerStyle={[
        styles.menu,
        { paddingTop: insets.top + 20, paddingBottom: insets.bottom + 20 },
      ]}
    >
      <View style={styles.profile}>
        <Avatar id={profile.id} name={profile.displayName} photoUrl={profile.photoUrl} size={60} />
        <Text variant="headline" style={styles.name}>
          {profile.displayName}
        </Text>
        <Text variant="secondary" color="textMuted">
          {joinDetails(profile.homeCity, formatTypicalPace(profile))}
        </Text>
      </View>
      {MAIN_ITEMS.map(renderItem)}
      <View style={styles.divider} />
      {SETTINGS_ITEMS.map(renderItem)}
      <View style={styles.brand}>
        <BrandMark size={24} textVariant="bodyStrong" />
      </View>
    </ScrollView>
  );
}

const useStyles = createStylesHook((colors) => ({
  menu: { flexGrow: 1, paddingHorizontal: 12 },
  profile: { paddingHorizontal: 8, paddingBottom: 20 },
  name: { marginTop: 10 },
  item: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingHorizontal: 12,
    borderRadius: RADII.button,
  },
  selectedItem: { backgroundColor: colors.accentSurface },
  label: { flex: 1 },
  divider: { height: 1, margin: 10, backgroundColor: colors.border },
  brand: { flex: 1, justifyContent: 'flex-end', paddingHorizontal: 8, paddingTop: 20 },
}));
