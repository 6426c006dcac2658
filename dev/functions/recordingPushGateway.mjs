import { FieldValue } from 'firebase-admin/firestore';

import { createPushGateway } from '../../functions/push/createPushGateway.js';

// The Functions emulator is a separate process, so the record is kept in Firestore.
const SENDS_COLLECTION = 'recordedPushes';

/** Returns a PushGateway that records each send, then forwards it to the production gateway. */
export function createRecordingPushGateway(db) {
  const pushGateway = createPushGateway(db);
  return {
    async send(userId, category, payload) {
      const sentAt = FieldValue.serverTimestamp();
      await db.collection(SENDS_COLLECTION).add({ ...payload, userId, category, sentAt });
      await pushGateway.send(userId, category, payload);
    },
  };
}

/** Resolves to the sends to `userId`, oldest first. */
export async function readRecordedPushes(db, userId) {
  const query = db.collection(SENDS_COLLECTION).where('userId', '==', userId).orderBy('sentAt');
  const { docs } = await query.get();
  return docs.map((snapshot) => snapshot.data());
}
