import { getClubSource, getCityClubsSource } from '../../../services/clubs';
import { addClub, CLUB_ID } from '../../fakes/documents';
import { flushResponses, openTestSession, subscribeToSource } from './testSession';

jest.mock('firebase/firestore', () => require('../../fakes/firebase/firestore'));

const CLUB_PATH = `clubs/${CLUB_ID}`;
const CLUB = { id: CLUB_ID, name: 'Canal Crew' };

let session;
let db;

beforeEach(async () => {
  session = await openTestSession();
  db = session.db;
  addClub(db);
});

const subscribeToClub = () => subscribeToSource(session, getClubSource(CLUB_ID));

describe('with the server', () => {
  test('follows the changes of a document', async () => {
    const club = await subscribeToClub();
    db.update(CLUB_PATH, { name: 'Canal Club' });
    await flushResponses();
    expect(club.getState()).toMatchObject({ data: { name: 'Canal Club' }, isLive: true });
  });

  test('reports a missing document as null', async () => {
    db.delete(CLUB_PATH);
    expect((await subscribeToClub()).getState()).toMatchObject({ data: null, isLoading: false });
  });

  test('returns the same state until it changes', async () => {
    const club = await subscribeToClub();
    expect(club.getState()).toBe(club.getState());
  });

  test('opens no listener for a falsy source', async () => {
    const idle = await subscribeToSource(session, null);
    expect(idle.getState()).toMatchObject({ data: undefined, isLoading: false });
    expect(db.listeners.size).toBe(0);
  });
});

describe('offline', () => {
  test.each([
    ['document', getClubSource(CLUB_ID), CLUB],
    ['query', getCityClubsSource('berlin'), [CLUB]],
  ])('an empty snapshot of a %s never replaces the cache', async (_, source, expectedData) => {
    await subscribeToSource(session, source);
    db.setReachable(false);
    await flushResponses();

    const restarted = await subscribeToSource(await openTestSession(session), source);
    expect(restarted.getState()).toMatchObject({
      data: expectedData,
      isLoading: false,
      isLive: false,
    });
  });

  test('an uncached source stays loading, and is not reported as missing', async () => {
    db.setReachable(false);
    const club = await subscribeToClub();
    expect(club.getState()).toMatchObject({ data: undefined, isLoading: true });
  });

  test('data is kept but not live until the connection returns', async () => {
    const club = await subscribeToClub();
    db.setReachable(false);
    await flushResponses();
    expect(club.getState()).toMatchObject({ data: CLUB, isLive: false });

    db.setReachable(true);
    await flushResponses();
    expect(club.getState().isLive).toBe(true);
  });
});

describe('errors', () => {
  async function failListener(errorCode) {
    db.readErrorCodes.set(CLUB_PATH, errorCode);
    db.notifyListeners();
    await flushResponses();
    db.readErrorCodes.clear();
  }

  test('a denial drops the data from the state and the storage', async () => {
    const club = await subscribeToClub();
    await failListener('permission-denied');
    expect(club.getState()).toMatchObject({ data: undefined, isDenied: true, error: null });
    expect(session.storage.getContents()).not.toContain(CLUB.name);
  });

  test('a new subscriber restarts a denied source for the earlier ones too', async () => {
    const club = await subscribeToClub();
    await failListener('permission-denied');
    await subscribeToClub();
    expect(club.getState()).toMatchObject({ data: CLUB, isDenied: false });
  });

  test('another error keeps the data, and retry recovers', async () => {
    const club = await subscribeToClub();
    await failListener('internal');
    expect(club.getState()).toMatchObject({ data: CLUB, error: { code: 'internal' } });

    club.retry();
    await flushResponses();
    expect(club.getState()).toMatchObject({ error: null, isLive: true });
  });
});

describe('listeners', () => {
  test('equal sources share one, which the last subscriber releases', async () => {
    const first = await subscribeToClub();
    const second = await subscribeToClub();
    expect(db.listeners.size).toBe(1);

    first.unsubscribe();
    await flushResponses();
    expect(db.listeners.size).toBe(1);

    second.unsubscribe();
    await flushResponses();
    expect(db.listeners.size).toBe(0);
  });

  test('subscribing again in the same tick keeps the open one', async () => {
    const club = await subscribeToClub();
    const [listener] = db.listeners;
    club.unsubscribe();
    await subscribeToClub();
    expect([...db.listeners]).toHaveLength(1);
    expect(db.listeners.has(listener)).toBe(true);
  });
});
