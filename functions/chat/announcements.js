import { paths } from '../core/paths.js';
import { createRefusal } from '../core/refusal.js';
import { requireCallerProfile } from '../core/users.js';
import { notifications } from '../push/notifications.js';
import { requireHostedRun } from '../runs/runChecks.js';
import { insertMessage } from './conversations.js';

/** Writes a message from the host, and pins it in place of the previous announcement. */
export async function postAnnouncement(transaction, callerId, { runId, messageId, body }) {
  const run = await requireHostedRun(transaction, runId, callerId);
  await requireCallerProfile(transaction, callerId);
  const existingMessage = await transaction.get(paths.message(runId, messageId));
  if (existingMessage?.senderId === callerId) return;
  if (existingMessage) {
    throw createRefusal('id_conflict', `messageId ${messageId} is already in use.`);
  }

  const { memberIds } = await transaction.get(paths.conversation(runId));
  insertMessage(transaction, runId, messageId, { senderId: callerId, kind: 'user', body });
  transaction.update(paths.conversation(runId), { pinnedMessageId: messageId });
  transaction.notify(memberIds, notifications.announcement(run, { id: messageId, body }));
}

/** Unpins the announcement. Its message stays in the chat. */
export async function removeAnnouncement(transaction, callerId, { runId }) {
  await requireHostedRun(transaction, runId, callerId);
  transaction.update(paths.conversation(runId), { pinnedMessageId: null });
}
