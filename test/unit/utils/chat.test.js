/** @jest-environment ./test/unit/utils/timezoneEnvironment.cjs */
import { buildChatRows, formatPreview, getPartnerId } from '../../../utils/chat';
import { MINUTE_MS, NOW } from '../../fakes/documents';

function buildMessage(id, ageMinutes, overrides) {
  const sentAt = NOW - ageMinutes * MINUTE_MS;
  return { id, senderId: 'mara', body: id, kind: 'user', sentAt, isPending: false, ...overrides };
}

const buildQueuedMessage = (clientId, isFailed = false) => ({
  clientId,
  body: clientId,
  queuedAt: NOW,
  isFailed,
});

function buildRows({ messages = [], queuedMessages = [], blockedUserIds = [] }) {
  return buildChatRows({ messages, queuedMessages, blockedUserIds, userId: 'lena', now: NOW });
}

describe('buildChatRows', () => {
  test('puts queued messages after stored ones, newest first', () => {
    const rows = buildRows({
      messages: [buildMessage('a', 1)],
      queuedMessages: [buildQueuedMessage('b', true), buildQueuedMessage('c')],
    });
    expect(rows).toMatchObject([
      { id: 'c', status: 'pending', isOwn: true },
      { id: 'b', status: 'failed', isOwn: true },
      { id: 'a', status: 'delivered', isOwn: false },
    ]);
  });

  test.each([
    [true, 'pending'],
    [false, 'delivered'],
  ])('shows a message that is queued and stored (isPending %p) once', (isPending, status) => {
    const rows = buildRows({
      messages: [buildMessage('a', 0, { senderId: 'lena', isPending })],
      queuedMessages: [buildQueuedMessage('a')],
    });
    expect(rows).toMatchObject([{ id: 'a', status }]);
  });

  test('starts a group at a new sender and after five minutes', () => {
    const messages = [
      buildMessage('d', 0),
      buildMessage('c', 5),
      buildMessage('b', 9),
      buildMessage('a', 10, { senderId: 'tom' }),
    ];
    const flags = buildRows({ messages }).map((row) => row.isFirstInGroup);
    expect(flags).toEqual([true, false, true, true]);
  });

  test('labels the first message of each day on the phone', () => {
    const messages = [buildMessage('c', 0), buildMessage('b', 540), buildMessage('a', 541)];
    expect(buildRows({ messages }).map((row) => row.dayLabel)).toEqual([
      null,
      'Today',
      'Yesterday',
    ]);
  });

  test('hides blocked senders, and moves the day label to the first visible message', () => {
    const messages = [buildMessage('b', 0), buildMessage('a', 1, { senderId: 'tom' })];
    expect(buildRows({ messages, blockedUserIds: ['tom'] })).toMatchObject([
      { id: 'b', dayLabel: 'Today' },
    ]);
  });
});

test.each([
  [{ latestMessage: null }, 'No messages yet. Say hello!'],
  [{}, 'See you there'],
  [{ senderName: 'Mara Klein' }, 'Mara: See you there'],
  [{ userId: 'mara', senderName: 'Mara Klein' }, 'You: See you there'],
  [{ senderName: 'Mara Klein', isSenderBlocked: true }, 'Message hidden'],
])('the preview with %j reads %p', (overrides, expectedText) => {
  const latestMessage = { senderId: 'mara', body: 'See you\n\nthere' };
  expect(formatPreview({ latestMessage, userId: 'lena', ...overrides })).toBe(expectedText);
});

test.each([
  ['lena_mara', 'mara'],
  ['anna_lena', 'anna'],
  ['mara_tom', null],
  ['run-1', null],
])('the partner of lena in conversation %s is %p', (conversationId, expectedId) => {
  expect(getPartnerId(conversationId, 'lena')).toBe(expectedId);
});
