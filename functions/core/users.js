import { paths } from './paths.js';
import { createNotAllowedRefusal, createRefusal } from './refusal.js';

// `reader` is a transaction, or the result of `createReader`.

async function readPairs(reader, pathPairs) {
  const documents = await reader.getAll(pathPairs.flat());
  return pathPairs.map((_, index) => documents.slice(index * 2, index * 2 + 2));
}

/** Returns each user's profile, or null if it is missing or the account is being deleted. */
export async function getActiveProfiles(reader, userIds) {
  const pairs = await readPairs(
    reader,
    userIds.map((userId) => [paths.profile(userId), paths.deletedUser(userId)]),
  );
  return pairs.map(([profile, deletionMarker]) => (deletionMarker ? null : profile));
}

export async function getActiveProfile(reader, userId) {
  const [profile] = await getActiveProfiles(reader, [userId]);
  return profile;
}

/** In a transaction, this also orders the caller's writes before their account's deletion. */
export async function requireCallerProfile(reader, callerId) {
  const profile = await getActiveProfile(reader, callerId);
  if (!profile) throw createRefusal('profile_required', `Caller ${callerId} has no profile.`);
  return profile;
}

export function assertOtherUser(callerId, userId) {
  if (userId === callerId) throw createRefusal('self_target', 'userId must not be the caller.');
}

/** Returns those of `otherUserIds` who have no block with `userId`, in either direction. */
export async function filterUnblockedUserIds(reader, userId, otherUserIds) {
  const pairs = await readPairs(
    reader,
    otherUserIds.map((otherId) => [paths.block(userId, otherId), paths.block(otherId, userId)]),
  );
  return otherUserIds.filter((_, index) => pairs[index].every((block) => block === null));
}

export async function assertNotBlocked(reader, userId, otherUserIds) {
  const unblockedUserIds = await filterUnblockedUserIds(reader, userId, otherUserIds);
  if (unblockedUserIds.length < otherUserIds.length) throw createNotAllowedRefusal();
}

export async function getFriendIds(reader, userId) {
  const friendList = await reader.get(paths.friendList(userId));
  return friendList?.friendIds ?? [];
}
