import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { AnnouncementScreen } from '../screens/AnnouncementScreen';
import { AttendeesScreen } from '../screens/AttendeesScreen';
import { BlockedUsersScreen } from '../screens/BlockedUsersScreen';
import { ChatScreen } from '../screens/ChatScreen';
import { ClubFormScreen } from '../screens/ClubFormScreen';
import { ClubMembersScreen } from '../screens/ClubMembersScreen';
import { ClubScreen } from '../screens/ClubScreen';
import { EditProfileScreen } from '../screens/EditProfileScreen';
import { EditRunScreen } from '../screens/EditRunScreen';
import { InviteFriendsScreen } from '../screens/InviteFriendsScreen';
import { NewMessageScreen } from '../screens/NewMessageScreen';
import { PostRunScreen } from '../screens/PostRunScreen';
import { ReportScreen } from '../screens/ReportScreen';
import { RunDetailScreen } from '../screens/RunDetailScreen';
import { HomeNavigator } from './HomeNavigator';

const Stack = createNativeStackNavigator();

// Forms slide up as cards. A native modal would cover the sheets and dialogs that they open.
const FORM_OPTIONS = {
  animation: 'slide_from_bottom',
  animationDuration: 250,
  gestureEnabled: false,
};

/** Gives each run, club and chat a screen of its own, so that no state carries over between two. */
const createIdGetter =
  (paramName) =>
  ({ params }) =>
    params[paramName];

export function MainStack() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Home" component={HomeNavigator} />
      <Stack.Screen name="RunDetail" component={RunDetailScreen} getId={createIdGetter('runId')} />
      <Stack.Screen name="Chat" component={ChatScreen} getId={createIdGetter('conversationId')} />
      <Stack.Screen name="Club" component={ClubScreen} getId={createIdGetter('clubId')} />
      <Stack.Screen name="Attendees" component={AttendeesScreen} />
      <Stack.Screen name="InviteFriends" component={InviteFriendsScreen} />
      <Stack.Screen name="NewMessage" component={NewMessageScreen} />
      <Stack.Screen name="ClubMembers" component={ClubMembersScreen} />
      <Stack.Screen name="BlockedUsers" component={BlockedUsersScreen} />
      <Stack.Group screenOptions={FORM_OPTIONS}>
        <Stack.Screen name="PostRun" component={PostRunScreen} />
        <Stack.Screen name="EditRun" component={EditRunScreen} />
        <Stack.Screen name="Announcement" component={AnnouncementScreen} />
        <Stack.Screen name="ClubForm" component={ClubFormScreen} />
        <Stack.Screen name="EditProfile" component={EditProfileScreen} />
        <Stack.Screen name="Report" component={ReportScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
