import { collection, collectionGroup, getDocsFromServer, query, where } from 'firebase/firestore';
import { buildParticipations, buildRun } from '../support/documents';
import { getUserDb, resetDocuments, SIGNED_OUT } from '../support/environment';
import { ALLOWED, DENIED, getDecision, tryGet, tryQuery } from '../support/requests';

const OPEN_RUNS = { path: 'runs', filters: [['visibility', '==', 'open']] };

function getFriendRunsShape(hostIds) {
  return {
    path: 'runs',
    filters: [
      ['visibility', '==', 'friends'],
      ['hostId', 'in', hostIds],
    ],
  };
}

export function describeRunAccess() {
  beforeAll(() =>
    resetDocuments({
      'runs/run': buildRun(),
      'runs/run/private/meeting': { meetAddress: 'Gate 1' },
      'runs/run/private/other': { note: 'Server only' },
      'runs/hostless': buildRun({ hostId: null, visibility: 'friends' }),
      ...buildParticipations('run', { host: 'going', anna: 'going' }),
      ...buildParticipations('hostless', { anna: 'going' }),
      'friendLists/anna': { friendIds: ['host'] },
      'friendLists/ben': { friendIds: ['host'] },
    }),
  );

  test.each([
    ['anna', ALLOWED],
    [SIGNED_OUT, DENIED],
  ])('getting a missing run as %s is %s', async (userId, expectedDecision) => {
    expect(await tryGet(userId, 'runs/missing')).toBe(expectedDecision);
  });

  test.each([
    ['anna', ALLOWED],
    ['ben', DENIED],
  ])("getting a deleted host's friends run as %s is %s", async (userId, expectedDecision) => {
    expect(await tryGet(userId, 'runs/hostless')).toBe(expectedDecision);
  });

  test('a query without a visibility filter is denied', async () => {
    const shape = { path: 'runs', filters: [['cityId', '==', 'berlin']] };
    expect(await tryQuery('anna', shape)).toBe(DENIED);
  });

  test('a query that adds private runs to open ones is denied', async () => {
    const shape = { path: 'runs', filters: [['visibility', 'in', ['open', 'private']]] };
    expect(await tryQuery('anna', shape)).toBe(DENIED);
  });

  test("a friends query is denied when one host is not the caller's friend", async () => {
    expect(await tryQuery('anna', getFriendRunsShape(['host', 'stranger']))).toBe(DENIED);
  });

  test.each([
    [500, ALLOWED],
    [501, DENIED],
  ])('a query with limit %i is %s', async (limit, expectedDecision) => {
    expect(await tryQuery('anna', { ...OPEN_RUNS, limit })).toBe(expectedDecision);
  });

  test('a query without a limit is denied', async () => {
    const runs = query(collection(getUserDb('anna'), 'runs'), where('visibility', '==', 'open'));
    expect(await getDecision(getDocsFromServer(runs))).toBe(DENIED);
  });

  test('a collection group query for meeting points is denied', async () => {
    const meetingPoints = collectionGroup(getUserDb('host'), 'private');
    expect(await getDecision(getDocsFromServer(meetingPoints))).toBe(DENIED);
  });

  test('the host gets no private document but the meeting point', async () => {
    expect(await tryGet('host', 'runs/run/private/other')).toBe(DENIED);
  });

  test('nobody lists the runs that another user attends', async () => {
    const filters = [
      ['userId', '==', 'anna'],
      ['state', '==', 'going'],
    ];
    expect(await tryQuery('ben', { path: 'participations', filters })).toBe(DENIED);
  });

  test("another user's missing participation is denied like a hidden one", async () => {
    expect(await tryGet('anna', 'participations/run_ben')).toBe(DENIED);
  });

  test('a user whose id ends another id cannot probe that participation', async () => {
    expect(await tryGet('anna', 'participations/run_hanna')).toBe(DENIED);
  });
}
