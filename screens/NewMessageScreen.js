import { getFriendshipId } from 'kiezrun-functions/domain/ids';

import { FriendPicker } from '../components/profile/FriendPicker';
import { PersonRow } from '../components/profile/PersonRow';
import { Screen } from '../components/Screen';
import { StackHeader } from '../components/StackHeader';
import { useViewer } from '../contexts/ViewerContext';

export function NewMessageScreen({ navigation }) {
  const { userId } = useViewer();
  const openChat = (friendId) =>
    navigation.replace('Chat', { conversationId: getFriendshipId(userId, friendId) });

  return (
    <Screen header={<StackHeader title="New message" />}>
      <FriendPicker
        renderFriend={({ id }) => <PersonRow userId={id} onPress={() => openChat(id)} />}
      />
    </Screen>
  );
}
