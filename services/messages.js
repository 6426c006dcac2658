import {
  doc,
  getDocFromServer,
  getDocsFromServer,
  serverTimestamp,
  setDoc,
} from 'firebase/firestore';

import { buildQuery } from './buildQuery';
import { cacheKeys } from './cacheKeys';
import { isPermissionDenied, readDocument } from './documents';
import { createCache } from './liveStore';
import { listenToServer } from './observers';
import { queryShapes } from './queryShapes';
import { createDocumentSource } from './sources';

const MESSAGE_PAGE_SIZE = 30;

const getMessagePath = (conversationId, messageId) =>
  `conversations/${conversationId}/messages/${messageId}`;

function readMessage(snapshot) {
  return { ...readDocument(snapshot), isPending: snapshot.metadata.hasPendingWrites };
}

/**
 * Listens to the latest page only, newest first. Messages that move out of it are retained and older
 * pages are fetched once, so a new message costs one read however far the user has scrolled.
 */
function observeMessages(db, { shape }, callbacks) {
  let documents = [];
  let hasMore = false;
  let isLoadingMore = false;
  let isClosed = false;

  const publishResult = () => callbacks.onData({ data: documents.map(readMessage), hasMore });

  function onServerSnapshot({ docs: latestDocuments }) {
    const isFull = latestDocuments.length === shape.limit;
    // Without an overlap, more than a page arrived at once and retaining would leave a gap.
    const overlapIndex = documents.findIndex(({ id }) => id === latestDocuments.at(-1)?.id);
    const olderDocuments = isFull && overlapIndex >= 0 ? documents.slice(overlapIndex + 1) : [];
    if (olderDocuments.length === 0) hasMore = isFull;
    const latestIds = new Set(latestDocuments.map(({ id }) => id));
    documents = [...latestDocuments, ...olderDocuments.filter(({ id }) => !latestIds.has(id))];
    publishResult();
  }

  async function loadMore() {
    if (!hasMore || isLoadingMore) return;
    isLoadingMore = true;
    const cursor = documents.at(-1);
    try {
      const page = await getDocsFromServer(buildQuery(db, shape, cursor));
      if (isClosed || documents.at(-1)?.id !== cursor.id) return;
      documents = [...documents, ...page.docs];
      hasMore = page.size === shape.limit;
      publishResult();
    } catch (error) {
      if (!isClosed) callbacks.onError(error);
    } finally {
      isLoadingMore = false;
    }
  }

  const removeListener = listenToServer(buildQuery(db, shape), onServerSnapshot, callbacks);

  function unsubscribe() {
    isClosed = true;
    removeListener();
  }

  return { loadMore, unsubscribe };
}

export function getMessagesSource(conversationId) {
  const cache = createCache(cacheKeys.messages(conversationId));
  function write(localStore, { data }) {
    const deliveredMessages = data.filter((message) => !message.isPending);
    cache.write(localStore, { data: deliveredMessages.slice(0, MESSAGE_PAGE_SIZE) });
  }
  const shape = queryShapes.latestMessages({ conversationId, limit: MESSAGE_PAGE_SIZE });
  return { observe: observeMessages, shape, cache: { ...cache, write } };
}

export function getAnnouncementSource({ id, pinnedMessageId }) {
  return createDocumentSource(getMessagePath(id, pinnedMessageId), cacheKeys.announcement(id));
}

async function hasMessage(messageRef) {
  try {
    return (await getDocFromServer(messageRef)).exists();
  } catch (error) {
    if (isPermissionDenied(error)) return false;
    throw error;
  }
}

/**
 * Resolves to true once the server holds the message, and to false if the server refuses it. Offline,
 * it stays pending until the connection returns.
 */
export async function deliverMessage(db, senderId, { clientId, conversationId, body }) {
  const messageRef = doc(db, getMessagePath(conversationId, clientId));
  const sentAt = serverTimestamp();
  try {
    await setDoc(messageRef, { conversationId, senderId, body, kind: 'user', sentAt, clientId });
    return true;
  } catch {
    // The SDK retries transient errors itself, so this one is permanent. It may also be the rules'
    // denial of a second write of a message whose acknowledgement was lost.
    return hasMessage(messageRef);
  }
}
