import { useQueries } from '@tanstack/react-query';

import { useSession } from '../contexts/SessionContext';
import { useViewer } from '../contexts/ViewerContext';
import {
  countUnreadMessages,
  getConversationsSource,
  getConversationStateSource,
} from '../services/conversations';
import { getPartnerId } from '../utils/chat';
import { useLiveData, useLiveDataList } from './useLiveData';

/** The viewer's conversations that have a message, latest first, with `unreadCount` and `isMuted`. */
export function useConversations() {
  const { db } = useSession();
  const { userId, blockedUserIds } = useViewer();
  const list = useLiveData(getConversationsSource(userId));
  const conversations = (list.data ?? []).filter(
    ({ id }) => !blockedUserIds.includes(getPartnerId(id, userId)),
  );
  const { states: readStates } = useLiveDataList(
    conversations.map(({ id }) => getConversationStateSource(userId, id)),
  );

  const ranges = conversations.map(({ id, memberIds, latestMessage }, index) => {
    const lastReadAt = readStates[index].data?.lastReadAt ?? 0;
    const ignoredSenderIds = [userId, ...blockedUserIds.filter((id) => memberIds.includes(id))];
    const hasNewMessages = !readStates[index].isLoading && latestMessage.sentAt > lastReadAt;
    return { conversationId: id, lastReadAt, ignoredSenderIds, latestMessage, hasNewMessages };
  });
  const counts = useQueries({
    queries: ranges.map((range) => ({
      queryKey: ['unreadCount', range],
      queryFn: () => countUnreadMessages(db, range),
      enabled: range.hasNewMessages,
      staleTime: Infinity,
    })),
  });

  const data = conversations.map((conversation, index) => {
    const { hasNewMessages, ignoredSenderIds, latestMessage } = ranges[index];
    // Until the count arrives, and offline, the latest message is the only one known to be unread.
    const minUnreadCount = Number(!ignoredSenderIds.includes(latestMessage.senderId));
    return {
      ...conversation,
      isMuted: readStates[index].data?.isMuted ?? false,
      unreadCount: hasNewMessages ? (counts[index].data ?? minUnreadCount) : 0,
    };
  });
  return { ...list, data };
}

export function useUnreadTotal() {
  return useConversations()
    .data.filter(({ isMuted }) => !isMuted)
    .reduce((sum, { unreadCount }) => sum + unreadCount, 0);
}
