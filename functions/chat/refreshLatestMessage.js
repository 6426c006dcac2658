import { paths } from '../core/paths.js';
import { queryShapes } from '../core/queryShapes.js';

function buildPreview({ id, senderId, body, kind, sentAt }) {
  return { id, senderId, body, kind, sentAt };
}

/** Sets the conversation's `latestMessage` from its stored messages. Returns the conversation. */
export async function refreshLatestMessage(transaction, conversationId) {
  const conversation = await transaction.get(paths.conversation(conversationId));
  if (!conversation) return null;
  const [message] = await transaction.query(queryShapes.latestMessage({ conversationId }));
  if (message?.id !== conversation.latestMessage?.id) {
    const latestMessage = message ? buildPreview(message) : null;
    transaction.update(paths.conversation(conversationId), { latestMessage });
  }
  return conversation;
}
