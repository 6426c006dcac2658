import { formatDay, getPhoneDate } from './dates';
import { getFirstName } from './text';

const GROUP_INTERVAL_MS = 5 * 60 * 1000;

/** Returns the other user of a direct conversation, or null for a run's conversation. */
export function getPartnerId(conversationId, userId) {
  const memberIds = conversationId.split('_');
  return memberIds.includes(userId) ? (memberIds.find((id) => id !== userId) ?? null) : null;
}

function isSameGroup(a, b) {
  return (
    Boolean(a && b) &&
    a.senderId === b.senderId &&
    a.localDate === b.localDate &&
    Math.abs(a.sentAt - b.sentAt) < GROUP_INTERVAL_MS
  );
}

/**
 * Combines stored `messages` (newest first) and `queuedMessages` (oldest first) into the rows of an
 * inverted list. A row's `status` is `delivered`, `pending` or `failed`.
 */
export function buildChatRows({ messages, queuedMessages, userId, blockedUserIds, now }) {
  const queuedIds = new Set(queuedMessages.map(({ clientId }) => clientId));
  const storedRows = messages
    .filter(({ senderId }) => !blockedUserIds.includes(senderId))
    // While a message is in the outbox, its queue position orders it, not its local write.
    .filter(({ id, isPending }) => !(isPending && queuedIds.has(id)))
    .map(({ id, senderId, body, kind, sentAt, isPending }) => {
      return { id, senderId, body, kind, sentAt, status: isPending ? 'pending' : 'delivered' };
    });
  const storedIds = new Set(storedRows.map(({ id }) => id));
  const queuedRows = queuedMessages
    .filter(({ clientId }) => !storedIds.has(clientId))
    .map(({ clientId, body, queuedAt, isFailed }) => {
      const status = isFailed ? 'failed' : 'pending';
      return { id: clientId, senderId: userId, body, kind: 'user', sentAt: queuedAt, status };
    })
    .reverse();

  const rows = [...queuedRows, ...storedRows].map((row) => ({
    ...row,
    localDate: getPhoneDate(row.sentAt),
  }));
  return rows.map((row, rowIndex) => {
    const olderRow = rows[rowIndex + 1];
    const isFirstOfDay = row.localDate !== olderRow?.localDate;
    return {
      ...row,
      isOwn: row.senderId === userId,
      isFirstInGroup: !isSameGroup(row, olderRow),
      dayLabel: isFirstOfDay ? formatDay(row.localDate, getPhoneDate(now)) : null,
    };
  });
}

/** `senderName` is omitted in a direct chat. */
export function formatPreview({ latestMessage, userId, senderName, isSenderBlocked }) {
  if (!latestMessage) return 'No messages yet. Say hello!';
  if (isSenderBlocked) return 'Message hidden';
  const body = latestMessage.body.replace(/\s+/g, ' ');
  if (latestMessage.senderId === userId) return `You: ${body}`;
  return senderName ? `${getFirstName(senderName)}: ${body}` : body;
}
