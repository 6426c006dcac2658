import { ACTIVE_STATES } from '../domain/participation.js';

// The handlers' queries as plain data, so that a test can check them against
// firestore.indexes.json. A shape without a `limit` is scoped to one run, series, user or club's
// admins, and its caller needs every row.

export const queryShapes = {
  runParticipations: ({ runId }) => ({
    path: 'participations',
    filters: [['runId', '==', runId]],
    orderBy: [],
  }),

  /** Oldest first. */
  runParticipationsInStates: ({ runId, states, limit }) => ({
    path: 'participations',
    filters: [
      ['runId', '==', runId],
      ['state', 'in', states],
    ],
    orderBy: [['updatedAt', 'asc']],
    limit,
  }),

  upcomingParticipations: ({ userId, startDate }) => ({
    path: 'participations',
    filters: [
      ['userId', '==', userId],
      ['state', 'in', ACTIVE_STATES],
      ['startsAt', '>', startDate],
    ],
    orderBy: [['startsAt', 'asc']],
  }),

  upcomingOccurrences: ({ seriesId, startDate }) => ({
    path: 'runs',
    filters: [
      ['seriesId', '==', seriesId],
      ['status', '==', 'scheduled'],
      ['startsAt', '>', startDate],
    ],
    orderBy: [['startsAt', 'asc']],
  }),

  scheduledRunsUntil: ({ endDate, limit }) => ({
    path: 'runs',
    filters: [
      ['status', '==', 'scheduled'],
      ['startsAt', '<=', endDate],
    ],
    orderBy: [['startsAt', 'asc']],
    limit,
  }),

  dueSeries: ({ endDate, limit }) => ({
    path: 'runSeries',
    filters: [['nextStartsAt', '<=', endDate]],
    orderBy: [['nextStartsAt', 'asc']],
    limit,
  }),

  seriesWithInvitee: ({ hostId, inviteeId }) => ({
    path: 'runSeries',
    filters: [
      ['hostId', '==', hostId],
      ['inviteeIds', 'array-contains', inviteeId],
    ],
    orderBy: [],
  }),

  clubRuns: ({ clubId, limit }) => ({
    path: 'runs',
    filters: [['clubId', '==', clubId]],
    orderBy: [],
    limit,
  }),

  clubSeries: ({ clubId, limit }) => ({
    path: 'runSeries',
    filters: [['template.clubId', '==', clubId]],
    orderBy: [],
    limit,
  }),

  clubMembersInRole: ({ clubId, role, limit }) => ({
    path: 'clubMembers',
    filters: [
      ['clubId', '==', clubId],
      ['role', '==', role],
    ],
    orderBy: [],
    limit,
  }),

  userClubMemberships: ({ userId, limit }) => ({
    path: 'clubMembers',
    filters: [
      ['userId', '==', userId],
      ['state', 'in', ['active', 'requested']],
    ],
    orderBy: [],
    limit,
  }),

  /** Shortest name first, so that "Jo" is not displaced by every "Johanna". */
  profilesWithPrefix: ({ prefix, limit }) => ({
    path: 'profileSearch',
    filters: [['prefixes', 'array-contains', prefix]],
    orderBy: [['nameLength', 'asc']],
    limit,
  }),

  latestMessage: ({ conversationId }) => ({
    path: `conversations/${conversationId}/messages`,
    filters: [],
    orderBy: [['sentAt', 'desc']],
    limit: 1,
  }),
};
