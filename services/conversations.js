import { doc, setDoc } from 'firebase/firestore';

import { cacheKeys } from './cacheKeys';
import { isPermissionDenied } from './documents';
import { queryShapes } from './queryShapes';
import { countDocuments, createDocumentSource, createQuerySource } from './sources';

const CONVERSATION_PAGE_SIZE = 20;
const MAX_UNREAD_COUNT = 100;
const MAX_IN_FILTER_VALUES = 30;

const getStatePath = (userId, conversationId) =>
  `profiles/${userId}/conversationStates/${conversationId}`;

export function getConversationsSource(userId) {
  const shape = queryShapes.conversations({ userId, limit: CONVERSATION_PAGE_SIZE });
  return createQuerySource(shape, 'conversationList');
}

export const getConversationSource = (conversationId) =>
  createDocumentSource(`conversations/${conversationId}`, cacheKeys.conversation(conversationId));

export const getConversationStateSource = (userId, conversationId) =>
  createDocumentSource(getStatePath(userId, conversationId), `readStates/${conversationId}`);

export function saveIsMuted(db, userId, conversationId, isMuted) {
  return setDoc(doc(db, getStatePath(userId, conversationId)), { isMuted }, { merge: true });
}

export async function saveLastReadAt(db, userId, conversationId, lastReadAt) {
  const stateRef = doc(db, getStatePath(userId, conversationId));
  try {
    await setDoc(stateRef, { lastReadAt: new Date(lastReadAt) }, { merge: true });
  } catch (error) {
    // The user has left the conversation since, so there is nothing to mark.
    if (!isPermissionDenied(error)) throw error;
  }
}

/** Counts the messages after `lastReadAt`, except those of `ignoredSenderIds`. */
export async function countUnreadMessages(db, { conversationId, lastReadAt, ignoredSenderIds }) {
  const range = { conversationId, startDate: new Date(lastReadAt), limit: MAX_UNREAD_COUNT };
  const senderIds = ignoredSenderIds.slice(0, MAX_IN_FILTER_VALUES);
  const [totalCount, ignoredCount] = await Promise.all([
    countDocuments(db, queryShapes.messagesAfter(range)),
    countDocuments(db, queryShapes.messagesOfSendersAfter({ ...range, senderIds })),
  ]);
  return totalCount - ignoredCount;
}
