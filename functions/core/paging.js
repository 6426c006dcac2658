import { buildQuery, convertSnapshot } from './documents.js';
import { runTransaction } from './transaction.js';

export const PAGE_SIZE = 200;
const DELETE_PAGE_SIZE = 500;

/** Calls `handlePage(documents)` for each page of `shape`, whose `limit` is the page size. */
export async function forEachPage(db, shape, handlePage) {
  const query = buildQuery(db, shape);
  let snapshots = (await query.get()).docs;
  while (snapshots.length > 0) {
    await handlePage(snapshots.map(convertSnapshot));
    if (snapshots.length < shape.limit) return;
    snapshots = (await query.startAfter(snapshots.at(-1)).get()).docs;
  }
}

/**
 * Awaits `handleDocument(document)` for each result of `shape` in turn. The results are not locked,
 * so a handler that writes re-reads what it depends on.
 */
export function forEachDocument(db, shape, handleDocument) {
  return forEachPage(db, shape, async (documents) => {
    for (const document of documents) await handleDocument(document);
  });
}

/**
 * Calls `writeDocument(transaction, document)` for each result of `shape`, in one transaction per
 * page. The write must remove the document from the results. Returns the number of documents.
 */
export async function drainQuery(dependencies, shape, writeDocument) {
  let documentCount = 0;
  let pageLength;
  do {
    pageLength = await runTransaction(dependencies, async (transaction) => {
      const documents = await transaction.query(shape);
      for (const document of documents) writeDocument(transaction, document);
      return documents.length;
    });
    documentCount += pageLength;
  } while (pageLength === shape.limit);
  return documentCount;
}

/**
 * Deletes every result of `shape`, a page per batch, without reading fields or taking locks. Use it
 * for documents that no count or list derives from.
 */
export async function deleteQueryResults(db, shape) {
  const query = buildQuery(db, shape).select().limit(DELETE_PAGE_SIZE);
  let snapshot = await query.get();
  while (!snapshot.empty) {
    const batch = db.batch();
    for (const { ref } of snapshot.docs) batch.delete(ref);
    await batch.commit();
    if (snapshot.size < DELETE_PAGE_SIZE) return;
    snapshot = await query.startAfter(snapshot.docs.at(-1)).get();
  }
}
