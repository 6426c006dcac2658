import * as logger from 'firebase-functions/logger';

import { DAY_MS } from '../../../functions/domain/recurrence.js';
import { createPushGateway } from '../../../functions/push/createPushGateway.js';
import { setUpTestServer } from '../../support/testServer.js';

jest.mock('firebase-functions/logger');

const server = setUpTestServer(['anna', 'ben', 'cem']);

function sendFriendRequest() {
  return server.call('anna', 'sendFriendRequest', { userId: 'ben' });
}

test('a send is stored as an unread notification', async () => {
  await sendFriendRequest();

  expect(await server.listDocuments('profiles/ben/notifications')).toMatchObject([
    {
      category: 'friends',
      title: 'Friend request',
      body: 'anna wants to be your friend',
      path: 'friends',
      actorId: 'anna',
      readAt: null,
    },
  ]);
});

test('a notification expires after 30 days', async () => {
  await sendFriendRequest();

  const [{ expiresAt }] = await server.listDocuments('profiles/ben/notifications');
  expect((expiresAt.toMillis() - server.now) / DAY_MS).toBe(30);
});

test('a repeated id does not make a read notification unread', async () => {
  const gateway = createPushGateway(server.db);
  const payload = { id: 'n1', title: 'Title', body: 'Body', path: 'friends', actorId: null };
  await gateway.send('ben', 'friends', payload);
  await server.db.doc('profiles/ben/notifications/n1').update({ readAt: new Date(0) });

  await gateway.send('ben', 'friends', payload);

  expect((await server.getDocument('profiles/ben/notifications/n1')).readAt).not.toBeNull();
});

test.each([
  [{ friends: false }, []],
  [{ isPermissionGranted: false }, []],
  [{ runs: false, messages: false }, ['ben']],
])('with the settings %j a friend request reaches %j', async (settings, expectedRecipientIds) => {
  await server.db.doc('pushSettings/ben').update(settings);

  await sendFriendRequest();

  expect(server.takeRecipientIds()).toEqual(expectedRecipientIds);
});

test('a user who never enabled notifications gets none', async () => {
  await server.db.doc('pushSettings/ben').delete();

  await sendFriendRequest();

  expect(server.takeSends()).toEqual([]);
});

test('a failed send is logged, and blocks neither the action nor other sends', async () => {
  const runId = await server.createRun('anna');
  await server.joinRun(runId, ['ben', 'cem']);
  const error = new Error('The transport is unavailable.');
  const send = jest.spyOn(server.dependencies.pushGateway, 'send').mockRejectedValueOnce(error);

  await server.call('anna', 'cancelRun', { runId, seriesScope: 'single' });

  expect(await server.getRun(runId)).toMatchObject({ status: 'cancelled' });
  expect(send).toHaveBeenCalledTimes(2);
  expect(logger.error).toHaveBeenCalledWith(expect.any(String), error);
});
