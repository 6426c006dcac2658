import { Timestamp } from 'firebase-admin/firestore';

import { paths } from '../core/paths.js';
import { consumeRateLimit } from '../core/rateLimits.js';
import { createNotAllowedRefusal, createRefusal } from '../core/refusal.js';
import {
  assertNotBlocked,
  assertOtherUser,
  getActiveProfile,
  requireCallerProfile,
} from '../core/users.js';
import { endFriendOnlyParticipations } from '../participations/mutualParticipations.js';
import { notifications } from '../push/notifications.js';
import { acceptFriendship, assertBelowFriendLimit, endFriendship } from './friendships.js';

/** Checks that the two users may become friends, and returns the caller's profile. */
async function authorizeFriendship(transaction, callerId, userId) {
  const profile = await requireCallerProfile(transaction, callerId);
  await assertNotBlocked(transaction, callerId, [userId]);
  if (!(await getActiveProfile(transaction, userId))) {
    throw createRefusal('user_not_found', `User ${userId} has no profile.`);
  }
  return profile;
}

async function acceptRequest(transaction, friendship, addressee) {
  await acceptFriendship(transaction, friendship);
  transaction.notify([friendship.requesterId], notifications.friendAccepted(addressee));
}

export async function sendFriendRequest(transaction, callerId, { userId }) {
  assertOtherUser(callerId, userId);
  const profile = await authorizeFriendship(transaction, callerId, userId);
  const friendship = await transaction.get(paths.friendship(callerId, userId));
  const isOwnRequest = friendship?.requesterId === callerId;

  if (friendship?.state === 'accepted') return;
  if (friendship?.state === 'declined' && isOwnRequest) throw createNotAllowedRefusal();
  if (friendship?.state === 'pending') {
    if (!isOwnRequest) await acceptRequest(transaction, friendship, profile);
    return;
  }

  await assertBelowFriendLimit(transaction, callerId);
  await consumeRateLimit(transaction, callerId, 'friendRequests');
  transaction.set(paths.friendship(callerId, userId), {
    requesterId: callerId,
    addresseeId: userId,
    state: 'pending',
    createdAt: Timestamp.fromMillis(transaction.now),
  });
  transaction.notify([userId], notifications.friendRequested(profile));
}

export async function respondToFriendRequest(transaction, callerId, { userId, isAccepted }) {
  assertOtherUser(callerId, userId);
  const friendship = await transaction.get(paths.friendship(callerId, userId));
  if (friendship?.state === (isAccepted ? 'accepted' : 'declined')) return;
  if (friendship?.state !== 'pending' || friendship.addresseeId !== callerId) {
    throw createRefusal('invalid_transition', `No pending friend request from user ${userId}.`);
  }

  if (isAccepted) {
    const profile = await authorizeFriendship(transaction, callerId, userId);
    await acceptRequest(transaction, friendship, profile);
  } else {
    transaction.update(paths.friendship(callerId, userId), { state: 'declined' });
  }
}

export async function removeFriend(transaction, callerId, { userId }) {
  assertOtherUser(callerId, userId);
  const wasAccepted = await endFriendship(transaction, callerId, userId);
  if (wasAccepted) await endFriendOnlyParticipations(transaction, callerId, userId);
}
