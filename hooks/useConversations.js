import { skipToken, useQueries } from '@tanstack/react-query';
import isEqual from 'react-fast-compare';

import { useSession } from '../contexts/SessionContext';
import { useViewer } from '../contexts/ViewerContext';
import {
  countUnreadMessages,
  getConversationsSource,
  getConversationStateSource,
} from '../services/conversations';
import { getPartnerId } from '../utils/chat';
import { useLiveData, useLiveDataList } from './useLiveData';

/**
 * The query for one conversation's unread count. The last count is stored, so it is not fetched again
 * until a message arrives or is read, and it stands in meanwhile and offline.
 */
function getUnreadCountQuery(
  { db, localStore, userId },
  { conversation, readState, blockedUserIds },
) {
  const { id: conversationId, memberIds, latestMessage } = conversation;
  const lastReadAt = readState.data?.lastReadAt ?? 0;
  const ignoredSenderIds = [userId, ...blockedUserIds.filter((id) => memberIds.includes(id))];
  const range = { conversationId, lastReadAt, ignoredSenderIds };
  const queryKey = ['unreadCount', range, latestMessage.id];
  if (readState.isLoading || latestMessage.sentAt <= lastReadAt) {
    return { queryKey, queryFn: skipToken, placeholderData: 0 };
  }

  const storeKey = `unreadCounts/${conversationId}`;
  const stored = localStore.read(storeKey);
  const storedCount = isEqual(stored?.range, range) ? stored.count : null;
  const minCount = ignoredSenderIds.includes(latestMessage.senderId) ? 0 : 1;
  return {
    queryKey,
    async queryFn() {
      if (storedCount !== null && stored.messageId === latestMessage.id) return storedCount;
      const count = await countUnreadMessages(db, range);
      localStore.write(storeKey, { range, messageId: latestMessage.id, count });
      return count;
    },
    placeholderData: Math.max(storedCount ?? 0, minCount),
    staleTime: Infinity,
  };
}

/** The viewer's conversations that have a message, latest first, with `unreadCount` and `isMuted`. */
export function useConversations() {
  const session = useSession();
  const { userId, blockedUserIds } = useViewer();
  const list = useLiveData(getConversationsSource(userId));
  const conversations = (list.data ?? []).filter(
    ({ id }) => !blockedUserIds.includes(getPartnerId(id, userId)),
  );
  const { states: readStates } = useLiveDataList(
    conversations.map(({ id }) => getConversationStateSource(userId, id)),
  );
  const queries = conversations.map((conversation, index) =>
    getUnreadCountQuery(session, { conversation, readState: readStates[index], blockedUserIds }),
  );
  const counts = useQueries({ queries });

  const data = conversations.map((conversation, index) => ({
    ...conversation,
    isMuted: readStates[index].data?.isMuted ?? false,
    unreadCount: counts[index].data ?? queries[index].placeholderData,
  }));
  return { ...list, data };
}

export function useUnreadTotal() {
  return useConversations()
    .data.filter(({ isMuted }) => !isMuted)
    .reduce((sum, { unreadCount }) => sum + unreadCount, 0);
}
