import { countUnreadMessages, saveLastReadAt } from '../../../services/conversations';
import { addMessage, HOUR_MS, NOW, RUN_ID } from '../../fakes/documents';
import { FakeDatabase } from '../../fakes/firebase/FakeDatabase';

jest.mock('firebase/firestore', () => require('../../fakes/firebase/firestore'));

test('counts the messages after lastReadAt, except those of ignored senders', async () => {
  const db = new FakeDatabase();
  for (const senderId of ['mara', 'mara', 'lena', 'tom', null]) {
    addMessage(db, { senderId, body: 'Hi' });
  }
  const firstSentAt = NOW - HOUR_MS + 1000;

  const unreadCount = await countUnreadMessages(db, {
    conversationId: RUN_ID,
    lastReadAt: firstSentAt,
    ignoredSenderIds: ['lena', 'tom'],
  });
  expect(unreadCount).toBe(2);
});

test('marking a conversation read after leaving it is not an error', async () => {
  const db = new FakeDatabase();
  db.writeErrorCodes.set('profiles/lena/conversationStates', 'permission-denied');
  await expect(saveLastReadAt(db, 'lena', RUN_ID, NOW)).resolves.toBeUndefined();
});
