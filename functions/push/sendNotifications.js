import { createHash } from 'node:crypto';

import * as logger from 'firebase-functions/logger';

import { createReader } from '../core/documents.js';
import { paths } from '../core/paths.js';
import { filterUnblockedUserIds } from '../core/users.js';

function getNotificationId({ path, eventId }) {
  return createHash('sha256').update(`${path}\n${eventId}`).digest('hex').slice(0, 32);
}

async function filterUserIds(reader, userIds, getPath, isAccepted) {
  const documents = await reader.getAll(userIds.map(getPath));
  return userIds.filter((_, index) => isAccepted(documents[index]));
}

async function selectRecipientIds(reader, candidateIds, notification) {
  const { id, category, actorId, conversationId } = notification;
  const isMissing = (document) => document === null;

  let userIds = [...new Set(candidateIds)].filter((userId) => userId !== actorId);
  userIds = await filterUserIds(
    reader,
    userIds,
    paths.pushSettings,
    (settings) => settings?.isPermissionGranted && settings[category],
  );
  if (conversationId) {
    const getStatePath = (userId) => paths.conversationState(userId, conversationId);
    userIds = await filterUserIds(reader, userIds, getStatePath, (state) => !state?.isMuted);
  }
  if (actorId) userIds = await filterUnblockedUserIds(reader, actorId, userIds);
  userIds = await filterUserIds(reader, userIds, paths.deletedUser, isMissing);
  return filterUserIds(reader, userIds, (userId) => paths.notification(userId, id), isMissing);
}

/**
 * Sends `notification` to those of `candidateIds` who allow it and have not received it. Its
 * `eventId` identifies the cause, and a `conversationId` makes it respect that chat's mute setting.
 * Failures are logged, and never reject.
 */
export async function sendNotifications({ db, pushGateway }, candidateIds, notification) {
  const { category, title, body, path, actorId } = notification;
  const id = getNotificationId(notification);
  const logFailure = (error) => logger.error(`Sending notification ${id} failed.`, error);

  async function sendToUser(userId) {
    await pushGateway.send(userId, category, { id, title, body, path, actorId });
  }

  try {
    const userIds = await selectRecipientIds(createReader(db), candidateIds, {
      ...notification,
      id,
    });
    await Promise.all(userIds.map((userId) => sendToUser(userId).catch(logFailure)));
  } catch (error) {
    logFailure(error);
  }
}
