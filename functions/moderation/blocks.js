import { Timestamp } from 'firebase-admin/firestore';

import { deleteQueryResults } from '../core/paging.js';
import { paths } from '../core/paths.js';
import { createRefusal } from '../core/refusal.js';
import { runTransaction } from '../core/transaction.js';
import { assertOtherUser, getActiveProfile, requireCallerProfile } from '../core/users.js';
import { LIMITS } from '../domain/limits.js';
import { endFriendship } from '../friends/friendships.js';
import { removeFromMutualRuns } from '../participations/mutualParticipations.js';
import { moderationQueryShapes } from './queryShapes.js';

async function assertBelowBlockLimit(transaction, userId) {
  const limit = LIMITS.blocks.max;
  const blocks = await transaction.query(moderationQueryShapes.blocks({ userId, limit }));
  if (blocks.length >= limit) {
    throw createRefusal('block_limit', `User ${userId} has ${limit} blocks.`);
  }
}

async function insertBlock(transaction, callerId, userId) {
  if (await transaction.get(paths.block(callerId, userId))) return;
  await requireCallerProfile(transaction, callerId);
  if (!(await getActiveProfile(transaction, userId))) {
    throw createRefusal('user_not_found', `User ${userId} has no profile.`);
  }
  await assertBelowBlockLimit(transaction, callerId);

  // A collection group query cannot filter by document id, so account deletion needs the field.
  transaction.set(paths.block(callerId, userId), {
    blockedUserId: userId,
    createdAt: Timestamp.fromMillis(transaction.now),
  });
  await endFriendship(transaction, callerId, userId);
  await removeFromMutualRuns(transaction, callerId, userId);
}

function deleteNotificationsFromActor(db, userId, actorId) {
  const shape = moderationQueryShapes.userNotificationsFromActor({ userId, actorId });
  return deleteQueryResults(db, shape);
}

/** Notifies nobody. Search, joins, requests and notifications each check for the block. */
export async function createBlock(dependencies, callerId, { userId }) {
  assertOtherUser(callerId, userId);
  await runTransaction(dependencies, (transaction) => insertBlock(transaction, callerId, userId));
  await deleteNotificationsFromActor(dependencies.db, callerId, userId);
  await deleteNotificationsFromActor(dependencies.db, userId, callerId);
}

/** Restores neither the friendship nor any spot. */
export async function deleteBlock({ db }, callerId, { userId }) {
  assertOtherUser(callerId, userId);
  await db.doc(paths.block(callerId, userId)).delete();
}
