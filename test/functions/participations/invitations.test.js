import { setUpTestServer } from '../../support/testServer.js';

const server = setUpTestServer(['host', 'ben', 'cem', 'stranger']);

beforeEach(async () => {
  await server.createFriendships('host', ['ben', 'cem']);
  server.takeSends();
});

function inviteFriends(runId, userIds, callerId = 'host') {
  return server.getRefusalReason(callerId, 'inviteFriends', { runId, userIds });
}

function respondToInvitation(userId, runId, isAccepted) {
  return server.getRefusalReason(userId, 'respondToInvitation', { runId, isAccepted });
}

test('an invitation notifies once, and gives neither a spot nor the chat', async () => {
  const runId = await server.createRun('host', { visibility: 'private' });

  await inviteFriends(runId, ['ben', 'ben']);

  expect(await server.getStates(runId)).toEqual({ host: 'going', ben: 'invited' });
  expect(await server.getMemberIds(runId)).toEqual(['host']);
  expect(server.takeRecipientIds()).toEqual(['ben']);
});

test.each(['private', 'request'])(
  'accepting one to a %s run admits the user',
  async (visibility) => {
    const runId = await server.createRun('host', { visibility });
    await inviteFriends(runId, ['ben']);

    await respondToInvitation('ben', runId, true);

    expect(await server.getMemberIds(runId)).toEqual(['ben', 'host']);
  },
);

test('an invitation reserves no spot', async () => {
  const runId = await server.createRun('host', { visibility: 'private', capacity: 2 });
  await inviteFriends(runId, ['ben', 'cem']);
  await respondToInvitation('ben', runId, true);

  expect(await respondToInvitation('cem', runId, true)).toBe('run_full');
});

test('a rejected invitation to a private run cannot be accepted later', async () => {
  const runId = await server.createRun('host', { visibility: 'private' });
  await inviteFriends(runId, ['ben']);

  await respondToInvitation('ben', runId, false);

  expect(await respondToInvitation('ben', runId, true)).toBe('run_not_found');
});

test('an invitation readmits a removed user', async () => {
  const runId = await server.createRun('host');
  await server.joinRun(runId, ['ben']);
  await server.call('host', 'removeAttendee', { runId, userId: 'ben' });

  await inviteFriends(runId, ['ben']);

  expect(await server.call('ben', 'joinRun', { runId })).toEqual({ state: 'going' });
});

test('a friend who is already going is skipped', async () => {
  const runId = await server.createRun('host');
  await server.joinRun(runId, ['ben']);

  await inviteFriends(runId, ['ben', 'cem']);

  expect(await server.getStates(runId)).toMatchObject({ ben: 'going', cem: 'invited' });
});

test('one stranger among the invitees refuses the whole call', async () => {
  const runId = await server.createRun('host');

  expect(await inviteFriends(runId, ['ben', 'stranger'])).toBe('not_friends');
  expect(await server.getStates(runId)).toEqual({ host: 'going' });
});

test('only the host invites', async () => {
  expect(await inviteFriends(await server.createRun('host'), ['cem'], 'ben')).toBe('not_host');
});
