import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createDrawerNavigator } from '@react-navigation/drawer';

import { ARTWORK_COLORS } from '../constants/theme';
import { AccountScreen } from '../screens/AccountScreen';
import { ClubsScreen } from '../screens/ClubsScreen';
import { DiscoverScreen } from '../screens/DiscoverScreen';
import { FeedScreen } from '../screens/FeedScreen';
import { FriendsScreen } from '../screens/FriendsScreen';
import { MessagesScreen } from '../screens/MessagesScreen';
import { MyRunsScreen } from '../screens/MyRunsScreen';
import { NotificationsScreen } from '../screens/NotificationsScreen';
import { DrawerMenu } from './DrawerMenu';
import { FloatingTabBar } from './FloatingTabBar';

const Drawer = createDrawerNavigator();
const Tabs = createBottomTabNavigator();

const DRAWER_OPTIONS = {
  headerShown: false,
  drawerType: 'front',
  drawerStyle: { width: '78%', maxWidth: 320, borderTopRightRadius: 0, borderBottomRightRadius: 0 },
  overlayColor: ARTWORK_COLORS.backdrop,
  // No wider than the screen margin, so that the map and the filter chips keep their swipes.
  swipeEdgeWidth: 16,
};

function TabNavigator() {
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <FloatingTabBar {...props} />}
    >
      <Tabs.Screen name="Feed" component={FeedScreen} />
      <Tabs.Screen name="Discover" component={DiscoverScreen} />
      <Tabs.Screen name="MyRuns" component={MyRunsScreen} />
      <Tabs.Screen name="Messages" component={MessagesScreen} />
    </Tabs.Navigator>
  );
}

export function HomeNavigator() {
  return (
    <Drawer.Navigator
      screenOptions={DRAWER_OPTIONS}
      drawerContent={(props) => <DrawerMenu {...props} />}
    >
      <Drawer.Screen name="Tabs" component={TabNavigator} />
      <Drawer.Screen name="Friends" component={FriendsScreen} />
      <Drawer.Screen name="Clubs" component={ClubsScreen} />
      <Drawer.Screen name="Notifications" component={NotificationsScreen} />
      <Drawer.Screen name="Account" component={AccountScreen} />
    </Drawer.Navigator>
  );
}
