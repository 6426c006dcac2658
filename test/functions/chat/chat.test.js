import { randomUUID } from 'node:crypto';

import { handleMessageCreated } from '../../../functions/chat/handleMessageCreated.js';
import { setUpTestServer } from '../../support/testServer.js';

const server = setUpTestServer(['host', 'ben', 'cem']);

let runId;

beforeEach(async () => {
  runId = await server.createRun('host', { title: 'Tempo' });
  await server.joinRun(runId, ['ben', 'cem']);
});

function fireTrigger(params) {
  return handleMessageCreated(server.dependencies, params);
}

function getConversation() {
  return server.getDocument(`conversations/${runId}`);
}

function muteChat(userId) {
  return server.db.doc(`profiles/${userId}/conversationStates/${runId}`).set({ isMuted: true });
}

describe('the message trigger', () => {
  test('sets the preview and notifies the other members', async () => {
    const params = await server.writeMessage(runId, 'ben', 'On my way');

    await fireTrigger(params);

    expect((await getConversation()).latestMessage).toMatchObject({
      id: params.messageId,
      senderId: 'ben',
      body: 'On my way',
    });
    expect(server.sends[0]).toMatchObject({
      category: 'messages',
      title: 'Tempo',
      body: 'ben: On my way',
      path: `chats/${runId}`,
    });
    expect(server.takeRecipientIds()).toEqual(['cem', 'host']);
  });

  test("titles a direct message with its sender's name", async () => {
    await server.createFriendships('ben', ['cem']);
    server.takeSends();

    await fireTrigger(await server.writeMessage('ben_cem', 'ben', 'Hi'));

    expect(server.takeSends()).toMatchObject([{ userId: 'cem', title: 'ben', body: 'Hi' }]);
  });

  test('notifies once when it fires twice', async () => {
    const params = await server.writeMessage(runId, 'ben', 'Hi');

    await fireTrigger(params);
    await fireTrigger(params);

    expect(server.takeRecipientIds()).toEqual(['cem', 'host']);
  });

  test('keeps the newest preview when it fires out of order', async () => {
    const first = await server.writeMessage(runId, 'ben', 'First');
    const second = await server.writeMessage(runId, 'ben', 'Second');

    await fireTrigger(second);
    await fireTrigger(first);

    expect((await getConversation()).latestMessage).toMatchObject({ body: 'Second' });
  });

  test('ignores a message that has since been deleted', async () => {
    const params = await server.writeMessage(runId, 'ben', 'Hi');
    await server.db.doc(`conversations/${runId}/messages/${params.messageId}`).delete();

    await fireTrigger(params);

    expect(await getConversation()).toMatchObject({ latestMessage: null });
    expect(server.takeSends()).toEqual([]);
  });

  test('skips a user who has since left', async () => {
    const params = await server.writeMessage(runId, 'ben', 'Meet at the gate');
    await server.call('cem', 'leaveRun', { runId });

    await fireTrigger(params);

    expect(server.takeRecipientIds()).toEqual(['host']);
  });

  test('skips a user who muted the chat', async () => {
    await muteChat('cem');

    await fireTrigger(await server.writeMessage(runId, 'ben', 'Hi'));

    expect(server.takeRecipientIds()).toEqual(['host']);
  });

  test('previews a system message without a second notification', async () => {
    await server.updateRun('host', runId, { localTime: '20:00' });
    server.takeSends();
    const [{ id: messageId }] = await server.listDocuments(`conversations/${runId}/messages`);

    await fireTrigger({ conversationId: runId, messageId });

    expect((await getConversation()).latestMessage).toMatchObject({ kind: 'system' });
    expect(server.takeSends()).toEqual([]);
  });

  test('truncates a long message between characters', async () => {
    await fireTrigger(await server.writeMessage(runId, 'ben', '🏃'.repeat(500)));

    expect(server.sends[0].body).toBe(`ben: ${'🏃'.repeat(134)}…`);
  });
});

describe('an announcement', () => {
  function postAnnouncement(callerId, body, messageId = randomUUID()) {
    return server.getRefusalReason(callerId, 'postAnnouncement', { runId, messageId, body });
  }

  test('is stored as typed and pinned', async () => {
    const messageId = randomUUID();

    await postAnnouncement('host', '<b>hi</b> 🌧️ שלום', messageId);

    expect(await server.getMessageBodies(runId)).toEqual(['<b>hi</b> 🌧️ שלום']);
    expect(await getConversation()).toMatchObject({ pinnedMessageId: messageId });
  });

  test('notifies each member once, even one who muted the chat', async () => {
    const messageId = randomUUID();
    await muteChat('cem');

    await postAnnouncement('host', 'Bring a light', messageId);
    await fireTrigger({ conversationId: runId, messageId });

    expect(server.takeRecipientIds()).toEqual(['ben', 'cem']);
  });

  test('stays in the chat when it is unpinned', async () => {
    await postAnnouncement('host', 'Bring a light');

    await server.call('host', 'removeAnnouncement', { runId });

    expect(await getConversation()).toMatchObject({ pinnedMessageId: null });
    expect(await server.getMessageBodies(runId)).toEqual(['Bring a light']);
  });

  test('is for the host only', async () => {
    expect(await postAnnouncement('ben', 'Hi')).toBe('not_host');
    expect(await server.getRefusalReason('ben', 'removeAnnouncement', { runId })).toBe('not_host');
  });

  test("cannot overwrite a member's message", async () => {
    const { messageId } = await server.writeMessage(runId, 'ben', 'Hi');

    expect(await postAnnouncement('host', 'Replaced', messageId)).toBe('id_conflict');
  });

  test('of only spaces is refused', async () => {
    expect(await postAnnouncement('host', '   ')).toBe('invalid_input');
  });
});
