import { disableNetwork, enableNetwork } from 'firebase/firestore';

/** Resets Firestore's reconnect backoff, which otherwise reaches 60 seconds. */
export async function reconnectFirestore(db) {
  await disableNetwork(db);
  await enableNetwork(db);
}
