import { serverTimestamp } from 'firebase/firestore';
import {
  buildMessage,
  buildNotification,
  buildProfile,
  buildPushSettings,
  PAST_DATE,
} from '../support/documents';
import { resetDocuments, SIGNED_OUT } from '../support/environment';
import { ALLOWED, DENIED, tryDelete, tryGet, trySet } from '../support/requests';

const MESSAGE_ID = '6f1c2a52-3b0e-4c57-9a41-0d5e8f7b1c01';
const MARKER_PATH = 'deletedUsers/anna';
const MARKER = { [MARKER_PATH]: { deletedAt: PAST_DATE } };
const CONVERSATION = { 'conversations/run': { memberIds: ['anna'], isReadOnly: false } };

// Every write that a client can make, with the documents that it needs.
const WRITES = [
  { name: 'creating a profile', path: 'profiles/anna', data: buildProfile() },
  {
    name: 'updating a profile',
    path: 'profiles/anna',
    data: { displayName: 'Anna' },
    documents: { 'profiles/anna': buildProfile() },
  },
  { name: 'storing push settings', path: 'pushSettings/anna', data: buildPushSettings('anna') },
  {
    name: 'muting a chat',
    path: 'profiles/anna/conversationStates/run',
    data: { isMuted: true },
    documents: CONVERSATION,
  },
  {
    name: 'marking a notification as read',
    path: 'profiles/anna/notifications/notification',
    data: { readAt: serverTimestamp() },
    documents: { 'profiles/anna/notifications/notification': buildNotification() },
  },
  {
    name: 'sending a message',
    path: `conversations/run/messages/${MESSAGE_ID}`,
    data: buildMessage({ conversationId: 'run', senderId: 'anna', clientId: MESSAGE_ID }),
    documents: CONVERSATION,
  },
];

export function describeDeletedUsers() {
  describe.each(WRITES)('$name', ({ path, data, documents }) => {
    test('is allowed without the marker', async () => {
      await resetDocuments({ ...documents });
      expect(await trySet('anna', path, data, { merge: true })).toBe(ALLOWED);
    });

    test('is denied with the marker', async () => {
      await resetDocuments({ ...documents, ...MARKER });
      expect(await trySet('anna', path, data, { merge: true })).toBe(DENIED);
    });
  });

  describe('the marker', () => {
    beforeAll(() => resetDocuments(MARKER));

    test.each([
      ['anna', ALLOWED],
      ['ben', DENIED],
      [SIGNED_OUT, DENIED],
    ])('a get as %s is %s', async (userId, expectedDecision) => {
      expect(await tryGet(userId, MARKER_PATH)).toBe(expectedDecision);
    });

    test('the deleted user cannot remove it', async () => {
      expect(await tryDelete('anna', MARKER_PATH)).toBe(DENIED);
    });

    test('no client creates one', async () => {
      expect(await trySet('ben', 'deletedUsers/ben', { deletedAt: PAST_DATE })).toBe(DENIED);
    });
  });
}
