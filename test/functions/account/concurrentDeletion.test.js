import { paths } from '../../../functions/core/paths.js';
import { findInvariantViolations } from '../../support/invariants/index.js';
import { setUpTestServer } from '../../support/testServer.js';

const server = setUpTestServer(['anna', 'boris', 'cem']);

async function expectConsistentDatabase() {
  expect(findInvariantViolations(await server.dumpDatabase(), server.now)).toEqual([]);
}

test('a club whose two admins delete their accounts at once passes to its member', async () => {
  const clubId = await server.createClub('anna', ['boris', 'cem']);
  await server.call('anna', 'setClubRole', { clubId, userId: 'boris', role: 'admin' });

  await Promise.all([server.call('anna', 'deleteAccount'), server.call('boris', 'deleteAccount')]);

  expect((await server.getDocument(paths.clubMember(clubId, 'cem'))).role).toBe('admin');
  await expectConsistentDatabase();
});

test('a retry that overlaps the first call frees each spot once', async () => {
  await server.joinRun(await server.createRun('boris'), ['anna', 'cem']);
  await server.createClub('boris', ['anna']);

  await Promise.all([server.call('anna', 'deleteAccount'), server.call('anna', 'deleteAccount')]);

  await expectConsistentDatabase();
});

test('calls that race with the deletion leave no link to the user', async () => {
  await server.createFriendships('anna', ['boris']);
  const runId = await server.createRun('boris');

  await Promise.all([
    server.call('anna', 'deleteAccount'),
    server.getRefusalReason('anna', 'joinRun', { runId }),
    server.getRefusalReason('boris', 'inviteFriends', { runId, userIds: ['anna'] }),
    server.getRefusalReason('cem', 'sendFriendRequest', { userId: 'anna' }),
  ]);

  await expectConsistentDatabase();
});
