export function getParticipationId(runId, userId) {
  return `${runId}_${userId}`;
}

/** Independent of argument order. Also the id of the two users' direct conversation. */
export function getFriendshipId(userIdA, userIdB) {
  return [userIdA, userIdB].sort().join('_');
}

export function getClubMemberId(clubId, userId) {
  return `${clubId}_${userId}`;
}
