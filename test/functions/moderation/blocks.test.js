import { paths } from '../../../functions/core/paths.js';
import { LIMITS } from '../../../functions/domain/limits.js';
import { syncProfileSearch } from '../../../functions/friends/profileSearch.js';
import { buildRun } from '../../support/builders.js';
import { setUpTestServer } from '../../support/testServer.js';
import { sendMessage } from '../../support/userActions.js';

const server = setUpTestServer(['anna', 'ben', 'cem']);

// Each effect is written for anna as the host or receiver, and holds whoever blocked whom.
describe.each([
  { blockerId: 'anna', blockedId: 'ben' },
  { blockerId: 'ben', blockedId: 'anna' },
])('when $blockerId blocks $blockedId', ({ blockerId, blockedId }) => {
  const createBlock = () => server.call(blockerId, 'createBlock', { userId: blockedId });
  const deleteBlock = () => server.call(blockerId, 'deleteBlock', { userId: blockedId });
  const tryFriendRequest = () =>
    server.getRefusalReason('ben', 'sendFriendRequest', { userId: 'anna' });

  test('neither is notified', async () => {
    await server.createFriendships('anna', ['ben']);
    await server.joinRun(await server.createRun('anna'), ['ben']);
    server.takeSends();
    await createBlock();
    expect(server.takeSends()).toEqual([]);
  });

  test('their friendship ends', async () => {
    await server.createFriendships('anna', ['ben', 'cem']);
    await createBlock();
    expect(await server.getDocument(paths.friendship('anna', 'ben'))).toBeNull();
    expect((await server.getDocument(paths.friendList('anna'))).friendIds).toEqual(['cem']);
    expect((await server.getDocument(paths.friendList('ben'))).friendIds).toEqual([]);
  });

  test('their direct chat becomes read-only', async () => {
    await server.createFriendships('anna', ['ben']);
    await createBlock();
    expect((await server.getDocument(paths.conversation('anna_ben'))).isReadOnly).toBe(true);
  });

  test('a pending friend request ends', async () => {
    await server.call('ben', 'sendFriendRequest', { userId: 'anna' });
    await createBlock();
    expect(await server.getDocument(paths.friendship('anna', 'ben'))).toBeNull();
  });

  test("ben leaves anna's future run and its chat", async () => {
    const runId = await server.createRun('anna');
    await server.joinRun(runId, ['ben']);
    await createBlock();
    expect(await server.getStates(runId)).toEqual({ anna: 'going', ben: 'removed' });
    expect(await server.getMemberIds(runId)).toEqual(['anna']);
  });

  test("ben's spot goes to the waitlist", async () => {
    const runId = await server.createRun('anna', { capacity: 2 });
    await server.joinRun(runId, ['ben']);
    await server.joinWaitlist(runId, ['cem']);
    await createBlock();
    expect((await server.getStates(runId)).cem).toBe('going');
  });

  test("ben's join request ends", async () => {
    const runId = await server.createRun('anna', { visibility: 'request' });
    await server.joinRun(runId, ['ben']);
    await createBlock();
    expect((await server.getStates(runId)).ben).toBe('removed');
  });

  test("ben's invitation to a private series ends, for future dates too", async () => {
    await server.createFriendships('anna', ['ben']);
    const input = buildRun({ visibility: 'private', repeatUntilDate: '2027-02-09' });
    const { runId, seriesId } = await server.call('anna', 'createRun', input);
    await server.call('anna', 'inviteFriends', { runId, userIds: ['ben'] });
    await createBlock();
    const rows = await server.listDocuments('participations', [['userId', '==', 'ben']]);
    expect(rows.map(({ state }) => state)).toEqual(['removed', 'removed']);
    expect((await server.getDocument(paths.series(seriesId))).inviteeIds).toEqual([]);
  });

  test("ben keeps anna's past run", async () => {
    const runId = await server.createRun('anna');
    await server.joinRun(runId, ['ben']);
    server.setTime('2027-02-03T08:00:00Z');
    await createBlock();
    expect((await server.getStates(runId)).ben).toBe('going');
  });

  test("both stay in a third user's run", async () => {
    const runId = await server.createRun('cem');
    await server.joinRun(runId, ['anna', 'ben']);
    await createBlock();
    expect(await server.getMemberIds(runId)).toEqual(['anna', 'ben', 'cem']);
  });

  test("anna is missing from ben's search", async () => {
    await syncProfileSearch(server.dependencies, { userId: 'anna' });
    const searchAnna = async (userId) =>
      (await server.call(userId, 'searchProfiles', { searchQuery: 'anna' })).profiles;
    await createBlock();
    expect(await searchAnna('ben')).toEqual([]);
    expect(await searchAnna('cem')).toHaveLength(1);
  });

  test('a friend request is refused', async () => {
    await createBlock();
    expect(await tryFriendRequest()).toBe('not_allowed');
  });

  test('an invitation is refused', async () => {
    await server.createFriendships('anna', ['ben']);
    const runId = await server.createRun('anna');
    await createBlock();
    const input = { runId, userIds: ['ben'] };
    expect(await server.getRefusalReason('anna', 'inviteFriends', input)).toBe('not_allowed');
  });

  test.each([
    ['joinRun', 'open'],
    ['joinRun', 'request'],
    ['joinWaitlist', 'open'],
  ])('%s on a new %s run is refused', async (name, visibility) => {
    await createBlock();
    const runId = await server.createRun('anna', { visibility });
    expect(await server.getRefusalReason('ben', name, { runId })).toBe('not_allowed');
  });

  test("a request to anna's club is refused", async () => {
    const input = { clubId: await server.createClub('anna') };
    await createBlock();
    expect(await server.getRefusalReason('ben', 'requestClubMembership', input)).toBe(
      'not_allowed',
    );
  });

  test('the refusal is identical to the one after a decline', async () => {
    const runId = await server.createRun('anna', { visibility: 'request' });
    await server.joinRun(runId, ['cem']);
    await server.call('anna', 'respondToJoinRequest', { runId, userId: 'cem', isApproved: false });
    await createBlock();
    const getRefusal = (userId) =>
      server.call(userId, 'joinRun', { runId }).catch((error) => error.toJSON());
    expect(await getRefusal('ben')).toEqual(await getRefusal('cem'));
  });

  test("ben's earlier notifications leave anna's list", async () => {
    await server.call('ben', 'sendFriendRequest', { userId: 'anna' });
    await server.call('cem', 'sendFriendRequest', { userId: 'anna' });
    await createBlock();
    const notifications = await server.listDocuments('profiles/anna/notifications');
    expect(notifications.map(({ actorId }) => actorId)).toEqual(['cem']);
  });

  test("ben's message in a shared chat does not notify anna", async () => {
    const runId = await server.createRun('cem');
    await server.joinRun(runId, ['anna', 'ben']);
    await createBlock();
    await sendMessage(server, runId, 'ben', 'Hello');
    expect(server.takeSends().map(({ userId }) => userId)).toEqual(['cem']);
  });

  test('unblocking allows a friend request again', async () => {
    await createBlock();
    await deleteBlock();
    expect(await tryFriendRequest()).toBeNull();
  });

  test('the blocked user cannot lift the block', async () => {
    await createBlock();
    await server.call(blockedId, 'deleteBlock', { userId: blockerId });
    expect(await tryFriendRequest()).toBe('not_allowed');
  });
});

describe('createBlock', () => {
  const tryBlock = (userId) => server.getRefusalReason('anna', 'createBlock', { userId });

  test('a repeated call changes nothing', async () => {
    await server.call('anna', 'createBlock', { userId: 'ben' });
    const dump = await server.dumpDatabase();
    await server.call('anna', 'createBlock', { userId: 'ben' });
    expect(await server.dumpDatabase()).toEqual(dump);
  });

  test('it refuses the caller as the target', async () => {
    expect(await tryBlock('anna')).toBe('self_target');
  });

  test('it refuses a user without a profile', async () => {
    expect(await tryBlock('nobody')).toBe('user_not_found');
  });

  test('it refuses a block past the limit', async () => {
    const batch = server.db.batch();
    for (let index = 0; index < LIMITS.blocks.max; index += 1) {
      const blockedUserId = `user${index}`;
      batch.set(server.db.doc(paths.block('anna', blockedUserId)), { blockedUserId });
    }
    await batch.commit();
    expect(await tryBlock('ben')).toBe('block_limit');
  });
});
