import { useIsFocused } from '@react-navigation/native';
import { useEffect, useSyncExternalStore } from 'react';

import { useAdapters } from '../contexts/AdaptersContext';
import { useSession } from '../contexts/SessionContext';
import { useViewer } from '../contexts/ViewerContext';
import { getConversationStateSource, saveIsMuted, saveLastReadAt } from '../services/conversations';
import { getMessagesSource } from '../services/messages';
import { buildChatRows } from '../utils/chat';
import { useIsAppActive } from './useIsAppActive';
import { useLiveData } from './useLiveData';

function useQueuedMessages() {
  const { outbox } = useSession();
  return useSyncExternalStore(outbox.subscribe, outbox.getMessages);
}

/** A conversation's rows and actions. Without `hasAccess`, only unsent messages remain. */
export function useChat({ conversationId, hasAccess, now }) {
  const { system } = useAdapters();
  const { db, outbox } = useSession();
  const { userId, blockedUserIds } = useViewer();
  const messageState = useLiveData(hasAccess && getMessagesSource(conversationId));
  const readState = useLiveData(hasAccess && getConversationStateSource(userId, conversationId));
  const queuedMessages = useQueuedMessages().filter(
    (message) => message.conversationId === conversationId,
  );
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();

  const messages = messageState.data ?? [];
  const latestSentAt = messages.find((message) => !message.isPending)?.sentAt;
  const hasUnread = readState.isLive && latestSentAt > (readState.data?.lastReadAt ?? 0);
  const isBeingRead = hasUnread && isFocused && isAppActive;

  useEffect(() => {
    if (isBeingRead) saveLastReadAt(db, userId, conversationId, latestSentAt);
  }, [isBeingRead, db, userId, conversationId, latestSentAt]);

  const isMuted = readState.data?.isMuted ?? false;
  return {
    ...messageState,
    rows: buildChatRows({ messages, queuedMessages, userId, blockedUserIds, now }),
    isMuted,
    toggleMute: () => saveIsMuted(db, userId, conversationId, !isMuted),
    sendMessage: (body) => outbox.enqueue({ clientId: system.createId(), conversationId, body }),
  };
}
