import { openSession } from '../../../services/session';
import { NOW } from '../../fakes/documents';
import { createFakeStorage } from '../../fakes/fakeStorage';
import { FakeDatabase } from '../../fakes/firebase/FakeDatabase';

jest.mock('firebase/firestore', () => require('../../fakes/firebase/firestore'));
jest.mock('firebase/functions', () => require('../../fakes/firebase/functions'));

beforeEach(() => {
  jest.useFakeTimers({ now: NOW });
});

/** Delivers the database's pending responses, and those that they cause. */
export const flushResponses = () => jest.advanceTimersByTimeAsync(50);

/** Opens Lena's session. With the `db` and `storage` of an earlier one, this is a restart. */
export async function openTestSession({
  db = new FakeDatabase(),
  storage = createFakeStorage(),
} = {}) {
  db.resetClient();
  return { ...(await openSession({ firebase: { db }, storage, userId: 'lena' })), storage };
}

/** Subscribes to one source, as `useLiveData` does, and awaits the database's first response. */
export async function subscribeToSource({ liveStore }, source) {
  const selection = liveStore.select([source]);
  const onChange = jest.fn();
  const unsubscribe = selection.subscribe(onChange);
  await flushResponses();

  const getState = () => selection.getStates()[0];
  return {
    onChange,
    unsubscribe,
    retry: selection.retry,
    loadMore: () => selection.loadMore(0),
    getState,
    getValues: (fieldName) => getState().data.map((row) => row[fieldName]),
  };
}
