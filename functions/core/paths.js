import { getClubMemberId, getFriendshipId, getParticipationId } from '../domain/ids.js';

/** The path of every document that the server reads or writes. */
export const paths = {
  profile: (userId) => `profiles/${userId}`,
  profileSearch: (userId) => `profileSearch/${userId}`,
  block: (userId, blockedUserId) => `profiles/${userId}/blocks/${blockedUserId}`,
  notification: (userId, notificationId) => `profiles/${userId}/notifications/${notificationId}`,
  conversationState: (userId, conversationId) =>
    `profiles/${userId}/conversationStates/${conversationId}`,
  pushSettings: (userId) => `pushSettings/${userId}`,
  deletedUser: (userId) => `deletedUsers/${userId}`,
  rateLimits: (userId) => `rateLimits/${userId}`,
  run: (runId) => `runs/${runId}`,
  meeting: (runId) => `runs/${runId}/private/meeting`,
  series: (seriesId) => `runSeries/${seriesId}`,
  participation: (runId, userId) => `participations/${getParticipationId(runId, userId)}`,
  friendship: (userIdA, userIdB) => `friendships/${getFriendshipId(userIdA, userIdB)}`,
  friendList: (userId) => `friendLists/${userId}`,
  club: (clubId) => `clubs/${clubId}`,
  clubMember: (clubId, userId) => `clubMembers/${getClubMemberId(clubId, userId)}`,
  conversation: (conversationId) => `conversations/${conversationId}`,
  message: (conversationId, messageId) => `conversations/${conversationId}/messages/${messageId}`,
  report: (reportId) => `reports/${reportId}`,
};
