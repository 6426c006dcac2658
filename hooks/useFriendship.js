import { useNavigation } from '@react-navigation/native';

import { getFriendshipId } from 'kiezrun-functions/domain/ids';

import { useSession } from '../contexts/SessionContext';
import { useViewer } from '../contexts/ViewerContext';
import { useIncomingRequesterIds, useOutgoingAddresseeIds } from './useFriendRequests';

/** The viewer's relation to `userId`: `self`, `blocked`, `friend`, `incoming`, `outgoing` or `none`. */
export function useRelation(userId) {
  const viewer = useViewer();
  const userIdsByRelation = {
    self: [viewer.userId],
    blocked: viewer.blockedUserIds,
    friend: viewer.friendIds,
    incoming: useIncomingRequesterIds(),
    outgoing: useOutgoingAddresseeIds(),
  };
  const relations = Object.keys(userIdsByRelation);
  return relations.find((relation) => userIdsByRelation[relation].includes(userId)) ?? 'none';
}

export function useFriendActions(userId) {
  const navigation = useNavigation();
  const session = useSession();
  const { callFunction } = session;
  const conversationId = getFriendshipId(session.userId, userId);
  return {
    sendRequest: () => callFunction('sendFriendRequest', { userId }),
    respondToRequest: (isAccepted) =>
      callFunction('respondToFriendRequest', { userId, isAccepted }),
    removeFriend: () => callFunction('removeFriend', { userId }),
    openChat: () => navigation.navigate('Chat', { conversationId }, { pop: true }),
  };
}
