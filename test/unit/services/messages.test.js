import { cacheKeys } from '../../../services/cacheKeys';
import { getMessagesSource } from '../../../services/messages';
import { addMessage, RUN_ID } from '../../fakes/documents';
import { flushResponses, openTestSession, subscribeToSource } from './testSession';

jest.mock('firebase/firestore', () => require('../../fakes/firebase/firestore'));

const MESSAGES_PATH = `conversations/${RUN_ID}/messages`;
const PAGE_SIZE = getMessagesSource(RUN_ID).shape.limit;

let session;
let db;

/** Each message's body is its number, counted from 1. */
function addMessages(count) {
  const storedCount = db.list(MESSAGES_PATH).length;
  for (let index = 1; index <= count; index += 1) addMessage(db, { body: storedCount + index });
}

const getDescendingRange = (first, last) =>
  Array.from({ length: first - last + 1 }, (_, index) => first - index);

async function openChat(messageCount) {
  session = await openTestSession();
  db = session.db;
  addMessages(messageCount);
  return subscribeToSource(session, getMessagesSource(RUN_ID));
}

async function loadOlderPage(chat) {
  chat.loadMore();
  await flushResponses();
}

test('opens on the latest page, newest first', async () => {
  const chat = await openChat(70);
  expect(chat.getValues('body')).toEqual(getDescendingRange(70, 71 - PAGE_SIZE));
  expect(chat.getState().hasMore).toBe(true);
});

test('pages back to the first message with one listener', async () => {
  const chat = await openChat(70);
  await loadOlderPage(chat);
  await loadOlderPage(chat);
  expect(chat.getValues('body')).toEqual(getDescendingRange(70, 1));
  expect(chat.getState().hasMore).toBe(false);
  expect(db.listeners.size).toBe(1);
});

test('two requests for the older page load it once', async () => {
  const chat = await openChat(70);
  chat.loadMore();
  await loadOlderPage(chat);
  expect(chat.getValues('body')).toEqual(getDescendingRange(70, 71 - 2 * PAGE_SIZE));
});

test('keeps the messages that new ones push out of the latest page', async () => {
  const chat = await openChat(40);
  await loadOlderPage(chat);
  addMessages(5);
  await flushResponses();
  expect(chat.getValues('body')).toEqual(getDescendingRange(45, 1));
  expect(chat.getState().hasMore).toBe(false);
});

test('leaves no gap when more than a page arrives at once', async () => {
  const chat = await openChat(10);
  addMessages(35);
  await flushResponses();
  await loadOlderPage(chat);
  expect(chat.getValues('body')).toEqual(getDescendingRange(45, 1));
});

test('drops a message that is deleted from the latest page', async () => {
  const chat = await openChat(40);
  await loadOlderPage(chat);
  db.delete(`${MESSAGES_PATH}/message-40`);
  await flushResponses();
  expect(chat.getValues('body')).toEqual(getDescendingRange(39, 1));
});

test('keeps its messages when the older page fails to load', async () => {
  const chat = await openChat(40);
  db.setReachable(false);
  await loadOlderPage(chat);
  expect(chat.getState()).toMatchObject({
    data: { length: PAGE_SIZE },
    error: { code: 'unavailable' },
  });
});

test('caches the latest page only', async () => {
  await loadOlderPage(await openChat(70));
  db.setReachable(false);
  const chat = await subscribeToSource(await openTestSession(session), getMessagesSource(RUN_ID));
  expect(chat.getValues('body')).toEqual(getDescendingRange(70, 71 - PAGE_SIZE));
});

test('an older page that arrives after the chat closed does not refill an erased cache', async () => {
  const chat = await openChat(70);
  chat.loadMore();
  chat.unsubscribe();
  session.localStore.remove(cacheKeys.messages(RUN_ID));
  await flushResponses();
  expect(session.storage.getContents()).toBe('');
});
