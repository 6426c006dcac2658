// The queries of blocking and moderation, in the format of core/queryShapes.js.

export const moderationQueryShapes = {
  blocks: ({ userId, limit }) => ({
    path: `profiles/${userId}/blocks`,
    filters: [],
    orderBy: [],
    limit,
  }),

  userNotificationsFromActor: ({ userId, actorId }) => ({
    path: `profiles/${userId}/notifications`,
    filters: [['actorId', '==', actorId]],
    orderBy: [],
  }),

  notificationsWithPaths: ({ notificationPaths }) => ({
    path: 'notifications',
    isCollectionGroup: true,
    filters: [['path', 'in', notificationPaths]],
    orderBy: [],
  }),

  chatNotificationsFromActor: ({ conversationId, actorId }) => ({
    path: 'notifications',
    isCollectionGroup: true,
    filters: [
      ['path', '==', `chats/${conversationId}`],
      ['actorId', '==', actorId],
    ],
    orderBy: [],
  }),

  seriesRuns: ({ seriesId, limit }) => ({
    path: 'runs',
    filters: [['seriesId', '==', seriesId]],
    orderBy: [['startsAt', 'asc']],
    limit,
  }),

  /** Oldest first. */
  openReports: ({ limit }) => ({
    path: 'reports',
    filters: [['status', '==', 'open']],
    orderBy: [['createdAt', 'asc']],
    limit,
  }),
};
