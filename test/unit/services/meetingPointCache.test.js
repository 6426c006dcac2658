import { getConversationSource } from '../../../services/conversations';
import { getAnnouncementSource, getMessagesSource } from '../../../services/messages';
import { getUpcomingParticipationsSource } from '../../../services/participations';
import { getMeetingPointSource, getRunListSources, getRunSource } from '../../../services/runs';
import { addMessage, addRun, NOW, RUN_ID, setParticipation } from '../../fakes/documents';
import { MEETING_POINT } from '../../support/builders';
import { flushResponses, openTestSession, subscribeToSource } from './testSession';

jest.mock('firebase/firestore', () => require('../../fakes/firebase/firestore'));

const { meetAddress } = MEETING_POINT;
const PARTICIPATIONS_SOURCE = getUpcomingParticipationsSource('lena', NOW);
const [FEED_SOURCE] = getRunListSources({
  scope: { field: 'cityId', value: 'berlin' },
  friendIds: [],
  openedAt: NOW,
});

let session;
let db;

beforeEach(async () => {
  session = await openTestSession();
  db = session.db;
});

async function cacheSources(...sources) {
  for (const source of sources) (await subscribeToSource(session, source)).unsubscribe();
  await flushResponses();
}

describe('a joined request run', () => {
  beforeEach(async () => {
    addRun(db, { visibility: 'request', viewerState: 'going' });
    addMessage(db, { body: `Ring at ${meetAddress}` });
    await cacheSources(
      PARTICIPATIONS_SOURCE,
      getMeetingPointSource(RUN_ID),
      getConversationSource(RUN_ID),
      getMessagesSource(RUN_ID),
      getAnnouncementSource({ id: RUN_ID, pinnedMessageId: 'message-1' }),
    );
  });

  test('keeps its meeting point cached while the user is going', async () => {
    await subscribeToSource(await openTestSession(session), PARTICIPATIONS_SOURCE);
    expect(session.storage.getContents()).toContain(String(MEETING_POINT.meetLat));
  });

  test.each(['left', 'removed', 'requested'])(
    'loses its cached meeting point and chat when the state became %s while the app was closed',
    async (state) => {
      setParticipation(db, { state });
      await subscribeToSource(await openTestSession(session), PARTICIPATIONS_SOURCE);
      expect(session.storage.getContents()).not.toContain(meetAddress);
    },
  );
});

test.each(['request', 'private'])(
  'a listed open run that becomes %s leaves no address in the cache',
  async (visibility) => {
    addRun(db);
    await cacheSources(getRunSource(RUN_ID));
    await subscribeToSource(session, FEED_SOURCE);
    expect(session.storage.getContents()).toContain(meetAddress);

    db.update(`runs/${RUN_ID}`, { visibility, publicMeetingPoint: null });
    await flushResponses();
    expect(session.storage.getContents()).not.toContain(meetAddress);
  },
);
