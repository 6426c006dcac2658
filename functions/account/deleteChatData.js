import { refreshLatestMessage } from '../chat/refreshLatestMessage.js';
import { deleteQueryResults, forEachDocument, PAGE_SIZE } from '../core/paging.js';
import { paths } from '../core/paths.js';
import { runTransaction } from '../core/transaction.js';
import { accountQueryShapes } from './queryShapes.js';

/** The conversation goes last, because a repeated call finds the messages through it. */
async function deleteConversation(db, { id: conversationId, memberIds }) {
  await deleteQueryResults(db, accountQueryShapes.conversationMessages({ conversationId }));
  const batch = db.batch();
  for (const memberId of memberIds) {
    batch.delete(db.doc(paths.conversationState(memberId, conversationId)));
  }
  batch.delete(db.doc(paths.conversation(conversationId)));
  await batch.commit();
}

export function deleteDirectConversations({ db }, userId) {
  const shape = accountQueryShapes.directConversations({ userId, limit: PAGE_SIZE });
  return forEachDocument(db, shape, (conversation) => deleteConversation(db, conversation));
}

export function deleteMessages({ db }, userId) {
  return deleteQueryResults(db, accountQueryShapes.sentMessages({ userId }));
}

/** Replaces each preview of one of the user's messages with the latest remaining message. */
export function refreshPreviews(dependencies, userId) {
  const shape = accountQueryShapes.previewedConversations({ userId, limit: PAGE_SIZE });
  return forEachDocument(dependencies.db, shape, ({ id }) =>
    runTransaction(dependencies, (transaction) => refreshLatestMessage(transaction, id)),
  );
}
