// Every Firestore query that the app issues, as plain data. The tests check each shape against
// firestore.rules and firestore.indexes.json.

const ACTIVE_PARTICIPATION_STATES = ['going', 'requested', 'invited', 'waitlisted'];

// Firestore filters by range only on the fields that a query is ordered by. `compareRuns` matches it.
const RUN_ORDER = ['startsAt', 'distanceKm', 'paceFromSec', 'paceToSec'].map((field) => [
  field,
  'asc',
]);

/** `scope.field` is `cityId`, `clubId` or `seriesId`. `endDate` is exclusive and optional. */
function getRunFilters({ scope, startDate, endDate }) {
  return [
    [scope.field, '==', scope.value],
    ['status', '==', 'scheduled'],
    ['startsAt', '>=', startDate],
    ...(endDate ? [['startsAt', '<', endDate]] : []),
  ];
}

/** `distance` and `pace` are optional, inclusive `{ from, to }`. A run's pace must overlap `pace`. */
function getRunRangeFilters({ distance, pace }) {
  const filters = [];
  if (distance)
    filters.push(['distanceKm', '>=', distance.from], ['distanceKm', '<=', distance.to]);
  if (pace) filters.push(['paceFromSec', '<=', pace.to], ['paceToSec', '>=', pace.from]);
  return filters;
}

export const queryShapes = {
  publicRuns: ({ scope, startDate, endDate, distance, pace, limit }) => ({
    path: 'runs',
    filters: [
      ['visibility', 'in', ['open', 'request']],
      ...getRunFilters({ scope, startDate, endDate }),
      ...getRunRangeFilters({ distance, pace }),
    ],
    orderBy: RUN_ORDER,
    limit,
  }),

  friendRuns: ({ hostIds, scope, startDate, endDate, limit }) => ({
    path: 'runs',
    filters: [
      ['visibility', '==', 'friends'],
      ['hostId', 'in', hostIds],
      ...getRunFilters({ scope, startDate, endDate }),
    ],
    orderBy: RUN_ORDER,
    limit,
  }),

  upcomingParticipations: ({ userId, startDate, limit }) => ({
    path: 'participations',
    filters: [
      ['userId', '==', userId],
      ['state', 'in', ACTIVE_PARTICIPATION_STATES],
      ['startsAt', '>=', startDate],
    ],
    orderBy: [['startsAt', 'asc']],
    limit,
  }),

  pastParticipations: ({ userId, endDate, limit }) => ({
    path: 'participations',
    filters: [
      ['userId', '==', userId],
      ['state', '==', 'going'],
      ['startsAt', '<', endDate],
    ],
    orderBy: [['startsAt', 'desc']],
    limit,
  }),

  runParticipations: ({ runId, state, limit }) => ({
    path: 'participations',
    filters: [
      ['runId', '==', runId],
      ['state', '==', state],
    ],
    orderBy: [['updatedAt', 'asc']],
    limit,
  }),

  attendeesInPaceRange: ({ runId, minPaceSec, maxPaceSec, limit }) => ({
    path: 'participations',
    filters: [
      ['runId', '==', runId],
      ['state', '==', 'going'],
      ['paceSec', '>=', minPaceSec],
      ['paceSec', '<=', maxPaceSec],
    ],
    orderBy: [['paceSec', 'asc']],
    limit,
  }),

  /** `userField` is `addresseeId` for incoming requests and `requesterId` for outgoing ones. */
  pendingFriendships: ({ userField, userId, limit }) => ({
    path: 'friendships',
    filters: [
      [userField, '==', userId],
      ['state', '==', 'pending'],
    ],
    orderBy: [],
    limit,
  }),

  blocks: ({ userId, limit }) => ({
    path: `profiles/${userId}/blocks`,
    filters: [],
    orderBy: [],
    limit,
  }),

  cityClubs: ({ cityId, limit }) => ({
    path: 'clubs',
    filters: [['cityId', '==', cityId]],
    orderBy: [['memberCount', 'desc']],
    limit,
  }),

  ownClubMemberships: ({ userId, limit }) => ({
    path: 'clubMembers',
    filters: [
      ['userId', '==', userId],
      ['state', 'in', ['active', 'requested']],
    ],
    orderBy: [],
    limit,
  }),

  clubMembers: ({ clubId, state, limit }) => ({
    path: 'clubMembers',
    filters: [
      ['clubId', '==', clubId],
      ['state', '==', state],
    ],
    orderBy: [
      ['role', 'asc'],
      ['createdAt', 'asc'],
    ],
    limit,
  }),

  conversations: ({ userId, limit }) => ({
    path: 'conversations',
    filters: [['memberIds', 'array-contains', userId]],
    orderBy: [['latestMessage.sentAt', 'desc']],
    limit,
  }),

  latestMessages: ({ conversationId, limit }) => ({
    path: `conversations/${conversationId}/messages`,
    filters: [],
    orderBy: [['sentAt', 'desc']],
    limit,
  }),

  messagesAfter: ({ conversationId, startDate, limit }) => ({
    path: `conversations/${conversationId}/messages`,
    filters: [['sentAt', '>', startDate]],
    orderBy: [['sentAt', 'asc']],
    limit,
  }),

  messagesOfSendersAfter: ({ conversationId, senderIds, startDate, limit }) => ({
    path: `conversations/${conversationId}/messages`,
    filters: [
      ['senderId', 'in', senderIds],
      ['sentAt', '>', startDate],
    ],
    orderBy: [['sentAt', 'asc']],
    limit,
  }),

  unreadNotifications: ({ userId, limit }) => ({
    path: `profiles/${userId}/notifications`,
    filters: [['readAt', '==', null]],
    orderBy: [['createdAt', 'desc']],
    limit,
  }),
};
