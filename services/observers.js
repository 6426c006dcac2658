import { doc, onSnapshot } from 'firebase/firestore';

import { buildQuery } from './buildQuery';
import { readDocument } from './documents';

// An observer function has the form `(db, source, { onData, onStale, onError })` and returns
// `{ unsubscribe, loadMore }`.

const MAX_PAGE_SIZE = 200;

/**
 * Passes on only the snapshots that the server has confirmed. Without a disk cache, an offline
 * snapshot is empty or partial, and must not be mistaken for the data.
 */
export function listenToServer(target, onServerSnapshot, { onStale, onError }) {
  return onSnapshot(
    target,
    { includeMetadataChanges: true },
    (snapshot) => (snapshot.metadata.fromCache ? onStale() : onServerSnapshot(snapshot)),
    onError,
  );
}

export function observeDocument(db, { path }, callbacks) {
  const onServerSnapshot = (snapshot) => callbacks.onData({ data: readDocument(snapshot) });
  return { unsubscribe: listenToServer(doc(db, path), onServerSnapshot, callbacks) };
}

/**
 * Keeps every loaded page live. Each page starts after the last document of the previous one and is
 * twice its size. When that document changes, the next page follows it, so no row is skipped.
 */
export function observeQuery(db, { shape }, callbacks) {
  const pages = [];

  const isFull = (page) => page.documents.length === page.size;
  const getPosition = (document) =>
    JSON.stringify([document.id, ...shape.orderBy.map(([field]) => document.get(field))]);

  function closePagesFrom(pageIndex) {
    pages.splice(pageIndex).forEach((page) => page.unsubscribe());
  }

  function publishResult() {
    if (pages.some((page) => !page.documents)) return;
    // Pages update one after another, so a row that moves can briefly be in two of them.
    const rowsById = new Map(pages.flatMap((page) => page.rows).map((row) => [row.id, row]));
    callbacks.onData({ data: [...rowsById.values()], hasMore: isFull(pages.at(-1)) });
  }

  function openPage(pageIndex, cursor) {
    pages[pageIndex]?.unsubscribe();
    const size = pageIndex ? Math.min(shape.limit * 2 ** pageIndex, MAX_PAGE_SIZE) : shape.limit;
    const page = { size, cursor, documents: null };
    pages[pageIndex] = page;

    function onServerSnapshot(snapshot) {
      page.documents = snapshot.docs;
      page.rows = snapshot.docs.map(readDocument);
      const nextPage = pages[pageIndex + 1];
      const lastDocument = snapshot.docs.at(-1);
      if (!isFull(page)) closePagesFrom(pageIndex + 1);
      else if (nextPage && getPosition(nextPage.cursor) !== getPosition(lastDocument)) {
        openPage(pageIndex + 1, lastDocument);
      }
      publishResult();
    }

    const pageQuery = buildQuery(db, { ...shape, limit: size }, cursor);
    page.unsubscribe = listenToServer(pageQuery, onServerSnapshot, callbacks);
  }

  function loadMore() {
    const lastPage = pages.at(-1);
    if (lastPage.documents && isFull(lastPage)) openPage(pages.length, lastPage.documents.at(-1));
  }

  openPage(0);
  return { loadMore, unsubscribe: () => closePagesFrom(0) };
}
