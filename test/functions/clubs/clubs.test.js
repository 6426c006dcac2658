import { buildClub, buildRun } from '../../support/builders.js';
import { setUpTestServer } from '../../support/testServer.js';

const server = setUpTestServer(['admin', 'ben', 'cem']);

test('the founder is the first admin', async () => {
  const clubId = await server.createClub('admin');

  expect(await server.getDocument(`clubs/${clubId}`)).toMatchObject({
    createdBy: 'admin',
    memberCount: 1,
    cityId: 'berlin',
  });
  expect(await server.listDocuments('clubMembers')).toMatchObject([
    { userId: 'admin', role: 'admin', state: 'active' },
  ]);
});

test('an unknown city is refused', async () => {
  const input = buildClub({ cityId: 'atlantis' });

  expect(await server.getRefusalReason('admin', 'createClub', input)).toBe('invalid_input');
});

test('an admin edits the page', async () => {
  const clubId = await server.createClub('admin');
  const fields = { name: 'Kiez Crew', areaName: 'Wedding' };

  await server.call('admin', 'updateClub', buildClub({ clubId, ...fields }));

  expect(await server.getDocument(`clubs/${clubId}`)).toMatchObject(fields);
});

test.each([
  ['setClubRole', (clubId) => ({ clubId, userId: 'ben', role: 'admin' }), 'not_admin'],
  ['removeClubMember', (clubId) => ({ clubId, userId: 'admin' }), 'not_admin'],
  ['respondToClubRequest', (clubId) => ({ clubId, userId: 'cem', isApproved: true }), 'not_admin'],
  ['updateClub', (clubId) => buildClub({ clubId, name: 'Mine now' }), 'not_admin'],
  ['deleteClub', (clubId) => ({ clubId }), 'not_admin'],
  ['createRun', (clubId) => buildRun({ clubId }), 'not_admin'],
  ['createClub', (clubId) => buildClub({ clubId }), 'id_conflict'],
  ['requestClubMembership', (clubId) => ({ clubId, role: 'admin' }), 'invalid_input'],
])("a member's %s is refused and changes nothing", async (name, buildInput, expectedReason) => {
  const clubId = await server.createClub('admin', ['ben']);
  await server.call('cem', 'requestClubMembership', { clubId });
  const database = await server.dumpDatabase();

  expect(await server.getRefusalReason('ben', name, buildInput(clubId))).toBe(expectedReason);
  expect(await server.dumpDatabase()).toEqual(database);
});

test('a member cannot attach their run to the club by editing it', async () => {
  const clubId = await server.createClub('admin', ['ben']);
  const runId = await server.createRun('ben');

  await expect(server.updateRun('ben', runId, { clubId })).rejects.toMatchObject({
    details: { reason: 'not_admin' },
  });
});

test("an admin cannot manage another host's club run", async () => {
  const clubId = await server.createClub('admin', ['ben']);
  await server.call('admin', 'setClubRole', { clubId, userId: 'ben', role: 'admin' });
  const input = { runId: await server.createRun('ben', { clubId }), seriesScope: 'single' };

  expect(await server.getRefusalReason('admin', 'cancelRun', input)).toBe('not_host');
});

describe('deleting a club', () => {
  test('keeps its runs and series, and leaves no reference to it', async () => {
    const clubId = await server.createClub('admin', ['ben']);
    await server.call('cem', 'requestClubMembership', { clubId });
    const { seriesId } = await server.createSeries('admin', '2027-02-09', { clubId });

    await server.call('admin', 'deleteClub', { clubId });

    const documents = Object.entries(await server.dumpDatabase());
    const dataDocuments = documents.filter(([path]) => !path.includes('/notifications/'));
    expect(JSON.stringify(dataDocuments)).not.toContain(clubId);
    expect(await server.getScheduledDates(seriesId)).toHaveLength(2);
  });

  test('resumes after an interruption', async () => {
    const clubId = await server.createClub('admin', ['ben']);
    await server.db.doc(`clubs/${clubId}`).delete();

    await server.call('admin', 'deleteClub', { clubId });

    expect(await server.listDocuments('clubMembers')).toEqual([]);
  });
});
