import { callFunction } from './callables';
import { createLiveStore } from './liveStore';
import { openLocalStore } from './localStore';
import { deliverMessage } from './messages';
import { createOutbox } from './outbox';

/** Creates what lives as long as one user is signed in. It makes no network request. */
export async function openSession({ firebase, storage, userId }) {
  const { db, functions } = firebase;
  const localStore = await openLocalStore(storage, userId);
  return {
    userId,
    openedAt: Date.now(),
    db,
    localStore,
    liveStore: createLiveStore(db, localStore),
    outbox: createOutbox({ localStore, deliver: (message) => deliverMessage(db, userId, message) }),
    callFunction: (name, input) => callFunction(functions, name, input),
  };
}
