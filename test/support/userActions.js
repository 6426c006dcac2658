import { randomUUID } from 'node:crypto';

import { handleMessageCreated } from '../../functions/chat/handleMessageCreated.js';

/** Creates `userId` in the Auth emulator, replacing the user that an earlier test left. */
export async function resetAuthUser(auth, userId) {
  await auth.deleteUsers([userId]);
  await auth.createUser({ uid: userId, email: `${userId}@example.com` });
}

/** Writes a message and fires its trigger. Returns the message's id. */
export async function sendMessage(server, conversationId, senderId, body) {
  const params = await server.writeMessage(conversationId, senderId, body);
  await handleMessageCreated(server.dependencies, params);
  return params.messageId;
}

/** The input of `createReport`. */
export function buildReport(target) {
  return { reportId: randomUUID(), reason: 'spam', ...target };
}

/** Returns the report's id. */
export async function createReport(server, reporterId, target) {
  const input = buildReport(target);
  await server.call(reporterId, 'createReport', input);
  return input.reportId;
}
