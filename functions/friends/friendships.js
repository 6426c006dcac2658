import { FieldValue } from 'firebase-admin/firestore';

import { insertConversation } from '../chat/conversations.js';
import { paths } from '../core/paths.js';
import { createRefusal } from '../core/refusal.js';
import { getFriendIds } from '../core/users.js';
import { getFriendshipId } from '../domain/ids.js';
import { LIMITS } from '../domain/limits.js';
import { removeInviteeFromHostedSeries } from '../series/seriesInvitees.js';

function getBothDirections(userIdA, userIdB) {
  return [
    [userIdA, userIdB],
    [userIdB, userIdA],
  ];
}

export async function assertBelowFriendLimit(transaction, userId) {
  const friendIds = await getFriendIds(transaction, userId);
  if (friendIds.length >= LIMITS.friends.max) {
    throw createRefusal('friend_limit', `User ${userId} has ${LIMITS.friends.max} friends.`);
  }
}

/** Accepts the pending `friendship`, and opens the direct conversation with any earlier messages. */
export async function acceptFriendship(transaction, { id, requesterId, addresseeId }) {
  for (const [userId, friendId] of getBothDirections(requesterId, addresseeId)) {
    await assertBelowFriendLimit(transaction, userId);
    const friendIds = await getFriendIds(transaction, userId);
    transaction.set(paths.friendList(userId), { friendIds: [...friendIds, friendId] });
  }
  transaction.update(paths.friendship(requesterId, addresseeId), { state: 'accepted' });

  if (await transaction.get(paths.conversation(id))) {
    transaction.update(paths.conversation(id), { isReadOnly: false });
  } else {
    const memberIds = [requesterId, addresseeId].sort();
    insertConversation(transaction, id, { kind: 'direct', runId: null, memberIds });
  }
}

/**
 * Deletes a pending or accepted friendship, with its friend list entries and series invitations,
 * and makes the direct conversation read-only. Returns whether it was accepted. A declined one
 * stays, since it is what stops the requester from asking again.
 */
export async function endFriendship(transaction, userIdA, userIdB) {
  const friendship = await transaction.get(paths.friendship(userIdA, userIdB));
  if (!friendship || friendship.state === 'declined') return false;
  transaction.delete(paths.friendship(userIdA, userIdB));
  if (friendship.state === 'pending') return false;

  for (const [userId, friendId] of getBothDirections(userIdA, userIdB)) {
    if (await transaction.get(paths.friendList(userId))) {
      transaction.update(paths.friendList(userId), { friendIds: FieldValue.arrayRemove(friendId) });
    }
    await removeInviteeFromHostedSeries(transaction, userId, friendId);
  }
  const conversationPath = paths.conversation(getFriendshipId(userIdA, userIdB));
  if (await transaction.get(conversationPath)) {
    transaction.update(conversationPath, { isReadOnly: true });
  }
  return true;
}
