// Every variant of every query in services/queryShapes.js, as the user `anna` would issue it.
import { queryShapes } from '../../services/queryShapes';

const startDate = new Date('2020-03-01T00:00:00Z');
const endDate = new Date('2020-03-08T00:00:00Z');

const RUN_RANGES = ['cityId', 'clubId', 'seriesId'].flatMap((field) => [
  { scope: { field, value: 'scope' }, startDate },
  { scope: { field, value: 'scope' }, startDate, endDate },
]);

const distance = { from: 8, to: 12 };
const pace = { from: 330, to: 360 };
const RUN_FILTERS = [{}, { distance }, { pace }, { distance, pace }];

/** One full chunk of the friends query. */
export const FRIEND_IDS = Array.from({ length: 10 }, (_, index) => `friend${index}`);

export const PARAMETERS_BY_SHAPE_NAME = {
  publicRuns: RUN_RANGES.flatMap((range) =>
    RUN_FILTERS.map((filters) => ({ ...range, ...filters })),
  ),
  friendRuns: RUN_RANGES.map((range) => ({ ...range, hostIds: FRIEND_IDS })),
  upcomingParticipations: [{ userId: 'anna', startDate }],
  pastParticipations: [{ userId: 'anna', endDate }],
  runParticipations: ['going', 'requested', 'invited', 'waitlisted'].map((state) => ({
    runId: 'run',
    state,
  })),
  attendeesInPaceRange: [{ runId: 'run', minPaceSec: 300, maxPaceSec: 360 }],
  pendingFriendships: ['requesterId', 'addresseeId'].map((userField) => ({
    userField,
    userId: 'anna',
  })),
  blocks: [{ userId: 'anna' }],
  cityClubs: [{ cityId: 'berlin' }],
  ownClubMemberships: [{ userId: 'anna' }],
  clubMembers: ['active', 'requested'].map((state) => ({ clubId: 'club', state })),
  conversations: [{ userId: 'anna' }],
  latestMessages: [{ conversationId: 'run' }],
  messagesAfter: [{ conversationId: 'run', startDate }],
  messagesOfSendersAfter: [{ conversationId: 'run', senderIds: FRIEND_IDS, startDate }],
  unreadNotifications: [{ userId: 'anna' }],
};

/** Returns the variants of one shape, each with the largest limit that the app passes. */
export function buildShapeVariants(shapeName) {
  return PARAMETERS_BY_SHAPE_NAME[shapeName].map((parameters) =>
    queryShapes[shapeName]({ ...parameters, limit: 500 }),
  );
}
