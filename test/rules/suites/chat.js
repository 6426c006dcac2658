import { LIMITS } from 'kiezrun-functions/domain/limits';
import { queryShapes } from '../../../services/queryShapes';
import { buildMessage, buildParticipations, buildRun, PAST_DATE } from '../support/documents';
import { resetDocuments, SIGNED_OUT } from '../support/environment';
import {
  ALLOWED,
  DENIED,
  tryDelete,
  tryGet,
  tryQuery,
  trySet,
  tryUpdate,
} from '../support/requests';

const NEW_MESSAGE_ID = '6f1c2a52-3b0e-4c57-9a41-0d5e8f7b1c01';
const HOST_MESSAGE_ID = '6f1c2a52-3b0e-4c57-9a41-0d5e8f7b1c02';
const LEFT_USER_MESSAGE_ID = '6f1c2a52-3b0e-4c57-9a41-0d5e8f7b1c03';

const NON_MEMBER_STATES = ['requested', 'invited', 'waitlisted', 'declined', 'left', 'removed'];
const READERS = [
  ['host', ALLOWED],
  ['going', ALLOWED],
  ...[...NON_MEMBER_STATES, 'stranger', SIGNED_OUT].map((userId) => [userId, DENIED]),
];

function getMessagePath(messageId, conversationId = 'run') {
  return `conversations/${conversationId}/messages/${messageId}`;
}

function trySend(userId, { conversationId = 'run', messageId = NEW_MESSAGE_ID, fields } = {}) {
  const message = buildMessage({
    conversationId,
    senderId: userId,
    clientId: messageId,
    ...fields,
  });
  return trySet(userId, getMessagePath(messageId, conversationId), message);
}

function tryListMessages(userId, conversationId) {
  return tryQuery(userId, queryShapes.latestMessages({ conversationId, limit: 30 }));
}

function resetChats() {
  return resetDocuments({
    'runs/run': buildRun({ visibility: 'request' }),
    ...buildParticipations('run', {
      host: 'going',
      going: 'going',
      ...Object.fromEntries(NON_MEMBER_STATES.map((state) => [state, state])),
    }),
    'conversations/run': { memberIds: ['host', 'going'], isReadOnly: false },
    [getMessagePath(HOST_MESSAGE_ID)]: buildMessage({ senderId: 'host' }),
    [getMessagePath(LEFT_USER_MESSAGE_ID)]: buildMessage({ senderId: 'left' }),
    'conversations/anna_ben': { memberIds: ['anna', 'ben'], isReadOnly: false },
    'conversations/anna_formerFriend': { memberIds: ['anna', 'formerFriend'], isReadOnly: true },
  });
}

function describeReading() {
  beforeAll(resetChats);

  describe.each(READERS)('a run chat as %s', (userId, expectedDecision) => {
    test(`getting the conversation is ${expectedDecision}`, async () => {
      expect(await tryGet(userId, 'conversations/run')).toBe(expectedDecision);
    });

    test(`getting the host's message is ${expectedDecision}`, async () => {
      expect(await tryGet(userId, getMessagePath(HOST_MESSAGE_ID))).toBe(expectedDecision);
    });

    test(`querying the messages is ${expectedDecision}`, async () => {
      expect(await tryListMessages(userId, 'run')).toBe(expectedDecision);
    });
  });

  test('a sender who left gets their own message', async () => {
    expect(await tryGet('left', getMessagePath(LEFT_USER_MESSAGE_ID))).toBe(ALLOWED);
  });

  test('a sender who left learns that a message was not delivered', async () => {
    expect(await tryGet('left', getMessagePath(NEW_MESSAGE_ID))).toBe(ALLOWED);
  });

  test('a non-member cannot probe for a system message', async () => {
    expect(await tryGet('stranger', getMessagePath('system_cancelled'))).toBe(DENIED);
  });

  test('a third user cannot read a direct chat', async () => {
    expect(await tryListMessages('stranger', 'anna_ben')).toBe(DENIED);
  });

  test('a read-only chat stays readable', async () => {
    expect(await tryListMessages('anna', 'anna_formerFriend')).toBe(ALLOWED);
  });
}

function describeSending() {
  beforeEach(resetChats);

  test.each(READERS)('to a run chat as %s is %s', async (userId, expectedDecision) => {
    expect(await trySend(userId)).toBe(expectedDecision);
  });

  test.each([
    ["a friend's direct chat", 'anna_ben', ALLOWED],
    ['a non-friend', 'anna_stranger', DENIED],
    ['a read-only chat', 'anna_formerFriend', DENIED],
  ])('to %s (%s) is %s', async (_name, conversationId, expectedDecision) => {
    expect(await trySend('anna', { conversationId })).toBe(expectedDecision);
  });

  test.each([
    ['the longest body', 'a'.repeat(LIMITS.message.max)],
    ['markup', '<b>hi</b>'],
    ['emoji', '🏃'],
    ['right-to-left text', 'שלום'],
    ['several lines', 'Gate 1\n18:30'],
  ])('%s is allowed', async (_name, body) => {
    expect(await trySend('going', { fields: { body } })).toBe(ALLOWED);
  });

  test.each([
    ['a forged sender', { senderId: 'host' }],
    ['the system kind', { kind: 'system' }],
    ['the system kind and no sender', { kind: 'system', senderId: null }],
    ['an empty body', { body: '' }],
    ['a body of spaces and line breaks', { body: ' \n\t ' }],
    ['a body of Unicode spaces', { body: '\u00a0\u2003\ufeff' }],
    ['a body that is too long', { body: 'a'.repeat(LIMITS.message.max + 1) }],
    ['a numeric body', { body: 42 }],
    ['a client time', { sentAt: PAST_DATE }],
    ['another conversationId', { conversationId: 'anna_ben' }],
    ['a clientId that differs from the id', { clientId: HOST_MESSAGE_ID }],
    ['an extra field', { isPinned: true }],
  ])('a message with %s is denied', async (_name, fields) => {
    expect(await trySend('going', { fields })).toBe(DENIED);
  });

  test('a message with a missing field is denied', async () => {
    const message = buildMessage({ senderId: 'going', clientId: NEW_MESSAGE_ID });
    expect(await trySet('going', getMessagePath(NEW_MESSAGE_ID), message)).toBe(DENIED);
  });

  test('a message under a system id is denied', async () => {
    expect(await trySend('going', { messageId: 'system_cancelled' })).toBe(DENIED);
  });

  test('the same message twice is denied', async () => {
    await trySend('going');
    expect(await trySend('going')).toBe(DENIED);
  });

  test('an edit of a sent message is denied', async () => {
    expect(await tryUpdate('host', getMessagePath(HOST_MESSAGE_ID), { body: 'No' })).toBe(DENIED);
  });

  test('a deletion of a sent message is denied', async () => {
    expect(await tryDelete('host', getMessagePath(HOST_MESSAGE_ID))).toBe(DENIED);
  });
}

export function describeChat() {
  describe('reading', describeReading);
  describe('sending', describeSending);
}
