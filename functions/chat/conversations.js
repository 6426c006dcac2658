import { randomUUID } from 'node:crypto';

import { FieldValue } from 'firebase-admin/firestore';

import { paths } from '../core/paths.js';

export function insertConversation(transaction, conversationId, { kind, runId, memberIds }) {
  transaction.set(paths.conversation(conversationId), {
    kind,
    runId,
    memberIds,
    latestMessage: null,
    pinnedMessageId: null,
    isReadOnly: false,
  });
}

/** `sentAt` is the commit time, as for a client's message, so that the two sort correctly. */
export function insertMessage(transaction, conversationId, messageId, { senderId, kind, body }) {
  transaction.set(paths.message(conversationId, messageId), {
    conversationId,
    senderId,
    kind,
    body,
    sentAt: FieldValue.serverTimestamp(),
    clientId: messageId,
  });
}

export function postSystemMessage(transaction, conversationId, body) {
  const messageId = `system_${randomUUID()}`;
  insertMessage(transaction, conversationId, messageId, { senderId: null, kind: 'system', body });
}
