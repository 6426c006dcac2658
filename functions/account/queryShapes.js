// The queries of account deletion and export, in the format of core/queryShapes.js.

function defineUserShape(path, userField, { isCollectionGroup = false } = {}) {
  return ({ userId, limit }) => ({
    path,
    isCollectionGroup,
    filters: [[userField, '==', userId]],
    orderBy: [],
    limit,
  });
}

function defineProfileSubcollectionShape(collectionId) {
  return ({ userId, limit }) => ({
    path: `profiles/${userId}/${collectionId}`,
    filters: [],
    orderBy: [],
    limit,
  });
}

export const accountQueryShapes = {
  hostedSeries: defineUserShape('runSeries', 'hostId'),
  participations: defineUserShape('participations', 'userId'),
  requestedFriendships: defineUserShape('friendships', 'requesterId'),
  receivedFriendships: defineUserShape('friendships', 'addresseeId'),
  clubMemberships: defineUserShape('clubMembers', 'userId'),
  createdClubs: defineUserShape('clubs', 'createdBy'),
  previewedConversations: defineUserShape('conversations', 'latestMessage.senderId'),
  filedReports: defineUserShape('reports', 'reporterId'),
  sentMessages: defineUserShape('messages', 'senderId', { isCollectionGroup: true }),
  causedNotifications: defineUserShape('notifications', 'actorId', { isCollectionGroup: true }),
  receivedBlocks: defineUserShape('blocks', 'blockedUserId', { isCollectionGroup: true }),

  blocks: defineProfileSubcollectionShape('blocks'),
  conversationStates: defineProfileSubcollectionShape('conversationStates'),
  notifications: defineProfileSubcollectionShape('notifications'),

  hostedRuns: ({ userId, limit }) => ({
    path: 'runs',
    filters: [['hostId', '==', userId]],
    orderBy: [['startsAt', 'asc']],
    limit,
  }),

  directConversations: ({ userId, limit }) => ({
    path: 'conversations',
    filters: [
      ['memberIds', 'array-contains', userId],
      ['kind', '==', 'direct'],
    ],
    orderBy: [],
    limit,
  }),

  conversationMessages: ({ conversationId }) => ({
    path: `conversations/${conversationId}/messages`,
    filters: [],
    orderBy: [],
  }),

  longestStandingMember: ({ clubId }) => ({
    path: 'clubMembers',
    filters: [
      ['clubId', '==', clubId],
      ['state', '==', 'active'],
      ['role', '==', 'member'],
    ],
    orderBy: [['createdAt', 'asc']],
    limit: 1,
  }),
};
