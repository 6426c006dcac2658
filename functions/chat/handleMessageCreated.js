import { createReader } from '../core/documents.js';
import { paths } from '../core/paths.js';
import { runTransaction } from '../core/transaction.js';
import { getActiveProfile } from '../core/users.js';
import { notifications } from '../push/notifications.js';
import { sendNotifications } from '../push/sendNotifications.js';
import { refreshLatestMessage } from './refreshLatestMessage.js';

/** Triggers fire at least once and in any order, so this reads only the stored state. */
export async function handleMessageCreated(dependencies, { conversationId, messageId }) {
  const conversation = await runTransaction(
    dependencies,
    (transaction) => refreshLatestMessage(transaction, conversationId),
    { queueKey: conversationId },
  );
  // The callables that write announcements and system messages send their own notifications.
  if (!conversation || conversation.pinnedMessageId === messageId) return;

  const reader = createReader(dependencies.db);
  const message = await reader.get(paths.message(conversationId, messageId));
  if (message?.kind !== 'user') return;
  const sender = await getActiveProfile(reader, message.senderId);
  if (!sender) return;

  const run = conversation.runId ? await reader.get(paths.run(conversation.runId)) : null;
  const notification = notifications.message(message, sender, run);
  await sendNotifications(dependencies, conversation.memberIds, notification);
}
