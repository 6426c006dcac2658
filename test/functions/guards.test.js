import { handleMessageCreated } from '../../functions/chat/handleMessageCreated.js';
import { DAILY_RATE_LIMITS } from '../../functions/domain/limits.js';
import { syncProfileSearch } from '../../functions/friends/profileSearch.js';
import { buildClub, buildRun } from '../support/builders.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer(['anna', 'ben', 'cem']);

describe.each([
  ['anna', 'ben'],
  ['ben', 'anna'],
])('when %s has blocked %s', (blockerId, blockedUserId) => {
  // Only the block document is written, so these hold even before a block's other effects apply.
  function writeBlock() {
    return server.db.doc(`profiles/${blockerId}/blocks/${blockedUserId}`).set({ blockedUserId });
  }

  test.each([
    ['joinRun', async () => ({ runId: await server.createRun('ben') })],
    ['joinWaitlist', async () => ({ runId: await server.createRun('ben') })],
    ['sendFriendRequest', async () => ({ userId: 'ben' })],
    ['inviteFriends', async () => ({ runId: await server.createRun('anna'), userIds: ['ben'] })],
    ['requestClubMembership', async () => ({ clubId: await server.createClub('ben') })],
  ])("anna's %s toward ben is refused as after a decline", async (name, createInput) => {
    const input = await createInput();
    await writeBlock();

    await expect(server.call('anna', name, input)).rejects.toMatchObject({
      message: 'The action is not allowed for the caller.',
      details: { reason: 'not_allowed' },
    });
  });

  test('anna does not find ben', async () => {
    await syncProfileSearch(server.dependencies, { userId: 'ben' });
    await writeBlock();

    const result = await server.call('anna', 'searchProfiles', { searchQuery: 'ben' });

    expect(result).toEqual({ profiles: [] });
  });

  test("anna's message in a shared chat does not notify ben", async () => {
    const runId = await server.createRun('cem');
    await server.joinRun(runId, ['anna', 'ben']);
    await writeBlock();

    await handleMessageCreated(server.dependencies, await server.writeMessage(runId, 'anna', 'Hi'));

    expect(server.takeRecipientIds()).toEqual(['cem']);
  });
});

describe('the daily rate limit', () => {
  function leaveOneUse(action) {
    const counts = { [action]: DAILY_RATE_LIMITS[action] - 1 };
    return server.db.doc('rateLimits/anna').set({ day: '2027-02-01', counts });
  }

  async function createInvitation(userId) {
    await server.createFriendships(userId, ['anna']);
    return { runId: await server.createRun('anna'), userIds: [userId] };
  }

  test.each([
    ['runs', 'createRun', () => buildRun({ repeatUntilDate: '2027-02-16' })],
    ['clubs', 'createClub', () => buildClub()],
    ['friendRequests', 'sendFriendRequest', (userId) => ({ userId })],
    ['invitations', 'inviteFriends', createInvitation],
  ])('on %s allows the last %s and refuses the next', async (action, name, createInput) => {
    await leaveOneUse(action);

    expect(await server.getRefusalReason('anna', name, await createInput('ben'))).toBeNull();
    expect(await server.getRefusalReason('anna', name, await createInput('cem'))).toBe(
      'rate_limited',
    );
  });

  test('resets the next day', async () => {
    await leaveOneUse('clubs');
    await server.createClub('anna');

    server.setTime('2027-02-02T00:00:00Z');

    expect(await server.getRefusalReason('anna', 'createClub', buildClub())).toBeNull();
  });
});
