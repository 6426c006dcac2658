import {
  buildClubMember,
  buildNotification,
  buildParticipations,
  buildProfile,
  buildPushSettings,
  buildRun,
  PAST_DATE,
} from '../support/documents';
import { resetDocuments, SIGNED_OUT } from '../support/environment';
import {
  ALLOWED,
  DENIED,
  tryDelete,
  tryGet,
  tryQuery,
  trySet,
  tryUpdate,
} from '../support/requests';

// `anna` has the strongest role there is on each document: host, admin, member or subject.
const SERVER_DOCUMENTS = {
  'runs/run': buildRun({ hostId: 'anna' }),
  'runs/run/private/meeting': { meetAddress: 'Gate 1' },
  'runSeries/series': { hostId: 'anna' },
  ...buildParticipations('run', { anna: 'going' }),
  'friendships/anna_ben': { requesterId: 'ben', addresseeId: 'anna', state: 'pending' },
  'friendLists/anna': { friendIds: ['cem'] },
  'clubs/club': { createdBy: 'anna', memberCount: 1 },
  ...buildClubMember('club', 'anna', { role: 'admin' }),
  'conversations/run': { memberIds: ['anna'], isReadOnly: false },
  'profiles/anna/blocks/dora': { blockedUserId: 'dora', createdAt: PAST_DATE },
  'profileSearch/anna': { prefixes: ['an'] },
  'reports/report': { reporterId: 'anna' },
  'rateLimits/anna': { runs: 1 },
  'unknownCollection/anna': { userId: 'anna' },
};

const OWNER_DOCUMENTS = {
  'profiles/anna': buildProfile(),
  'profiles/anna/conversationStates/run': { isMuted: true },
  'profiles/anna/notifications/notification': buildNotification(),
  'pushSettings/anna': buildPushSettings('anna'),
};

const OWNER_READABLE_PATHS = [
  'friendLists/anna',
  'profiles/anna/blocks/dora',
  'profiles/anna/conversationStates/run',
  'profiles/anna/notifications/notification',
  'pushSettings/anna',
];

const UNREADABLE_PATHS = [
  'profileSearch/anna',
  'reports/report',
  'rateLimits/anna',
  'unknownCollection/anna',
];

export function describeDocumentOwnership() {
  describe.each(Object.entries(SERVER_DOCUMENTS))('%s', (path, data) => {
    beforeAll(() => resetDocuments(SERVER_DOCUMENTS));

    test('no client updates it', async () => {
      expect(await tryUpdate('anna', path, data)).toBe(DENIED);
    });

    test('no client deletes it', async () => {
      expect(await tryDelete('anna', path)).toBe(DENIED);
    });

    test('no client creates it', async () => {
      const { [path]: _omitted, ...otherDocuments } = SERVER_DOCUMENTS;
      await resetDocuments(otherDocuments);
      expect(await trySet('anna', path, data)).toBe(DENIED);
    });
  });

  describe('personal documents', () => {
    beforeAll(() => resetDocuments({ ...SERVER_DOCUMENTS, ...OWNER_DOCUMENTS }));

    test.each(Object.keys(OWNER_DOCUMENTS))('the owner cannot delete %s', async (path) => {
      expect(await tryDelete('anna', path)).toBe(DENIED);
    });

    describe.each(OWNER_READABLE_PATHS)('%s', (path) => {
      test.each([
        ['anna', ALLOWED],
        ['dora', DENIED],
        [SIGNED_OUT, DENIED],
      ])('a get as %s is %s', async (userId, expectedDecision) => {
        expect(await tryGet(userId, path)).toBe(expectedDecision);
      });
    });

    test.each(UNREADABLE_PATHS)('no client gets %s', async (path) => {
      expect(await tryGet('anna', path)).toBe(DENIED);
    });

    test.each([
      'profileSearch',
      'reports',
      'rateLimits',
      'friendLists',
      'pushSettings',
      'deletedUsers',
    ])('no client lists %s', async (path) => {
      expect(await tryQuery('anna', { path })).toBe(DENIED);
    });
  });
}
