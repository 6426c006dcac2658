import { LIMITS } from '../../../functions/domain/limits.js';
import { setUpTestServer } from '../../support/testServer.js';

const server = setUpTestServer(['anna', 'ben', 'cem']);

function sendRequest(callerId, userId) {
  return server.getRefusalReason(callerId, 'sendFriendRequest', { userId });
}

function respondToRequest(callerId, userId, isAccepted) {
  return server.getRefusalReason(callerId, 'respondToFriendRequest', { userId, isAccepted });
}

async function getFriendLists() {
  const friendLists = await server.listDocuments('friendLists');
  return Object.fromEntries(friendLists.map(({ id, friendIds }) => [id, friendIds]));
}

test('a request is pending and notifies the addressee', async () => {
  await sendRequest('ben', 'anna');

  expect(await server.getDocument('friendships/anna_ben')).toMatchObject({
    requesterId: 'ben',
    addresseeId: 'anna',
    state: 'pending',
  });
  expect(server.takeSends()).toMatchObject([{ userId: 'anna', category: 'friends' }]);
});

test('accepting fills both lists, opens the direct chat and notifies the requester', async () => {
  await sendRequest('anna', 'ben');
  server.takeSends();

  await respondToRequest('ben', 'anna', true);

  expect(await getFriendLists()).toEqual({ anna: ['ben'], ben: ['anna'] });
  expect(await server.getMemberIds('anna_ben')).toEqual(['anna', 'ben']);
  expect(server.takeRecipientIds()).toEqual(['anna']);
});

test('two crossed requests make a friendship', async () => {
  await Promise.all([sendRequest('anna', 'ben'), sendRequest('ben', 'anna')]);

  expect(await getFriendLists()).toEqual({ anna: ['ben'], ben: ['anna'] });
});

test('a requester cannot accept their own request', async () => {
  await sendRequest('anna', 'ben');

  expect(await respondToRequest('anna', 'ben', true)).toBe('invalid_transition');
});

test('declining is silent', async () => {
  await sendRequest('anna', 'ben');
  server.takeSends();

  await respondToRequest('ben', 'anna', false);

  expect(server.takeSends()).toEqual([]);
});

test('only the user who declined can start a new request', async () => {
  await sendRequest('anna', 'ben');
  await respondToRequest('ben', 'anna', false);
  await server.call('anna', 'removeFriend', { userId: 'ben' });

  expect(await sendRequest('anna', 'ben')).toBe('not_allowed');
  expect(await sendRequest('ben', 'anna')).toBeNull();
});

test('withdrawing deletes the request', async () => {
  await sendRequest('anna', 'ben');

  await server.call('anna', 'removeFriend', { userId: 'ben' });

  expect(await server.getDocument('friendships/anna_ben')).toBeNull();
});

test.each([
  ['anna', 'self_target'],
  ['nobody', 'user_not_found'],
])('a request from anna to %s is refused with %s', async (userId, expectedReason) => {
  expect(await sendRequest('anna', userId)).toBe(expectedReason);
});

test('a user at the friend limit can neither ask nor be accepted', async () => {
  await sendRequest('anna', 'ben');
  const friendIds = Array.from({ length: LIMITS.friends.max }, (_, index) => `friend${index}`);
  await server.db.doc('friendLists/anna').set({ friendIds });

  expect(await sendRequest('anna', 'cem')).toBe('friend_limit');
  expect(await respondToRequest('ben', 'anna', true)).toBe('friend_limit');
});

describe('unfriending', () => {
  beforeEach(() => server.createFriendships('anna', ['ben']));

  function unfriendBen() {
    return server.call('anna', 'removeFriend', { userId: 'ben' });
  }

  test('silently empties both lists and makes the chat read-only', async () => {
    server.takeSends();

    await unfriendBen();

    expect(await getFriendLists()).toEqual({ anna: [], ben: [] });
    expect(await server.getDocument('conversations/anna_ben')).toMatchObject({ isReadOnly: true });
    expect(server.takeSends()).toEqual([]);
  });

  test('is undone by a new friendship', async () => {
    await unfriendBen();

    await server.createFriendships('ben', ['anna']);

    expect(await server.getDocument('conversations/anna_ben')).toMatchObject({ isReadOnly: false });
  });

  test.each([
    ['anna', 'ben', 'friends', 'left'],
    ['ben', 'anna', 'friends', 'left'],
    ['anna', 'ben', 'open', 'going'],
  ])("on %s's run leaves %s (%s run) as %s", async (hostId, userId, visibility, expectedState) => {
    const runId = await server.createRun(hostId, { visibility });
    await server.joinRun(runId, [userId]);

    await unfriendBen();

    expect((await server.getStates(runId))[userId]).toBe(expectedState);
  });

  test('keeps the spot on a past run', async () => {
    const runId = await server.createRun('anna', { visibility: 'friends' });
    await server.joinRun(runId, ['ben']);
    server.setTime('2027-02-03T08:00:00Z');

    await unfriendBen();

    expect(await server.getStates(runId)).toMatchObject({ ben: 'going' });
  });
});
