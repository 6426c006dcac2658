import { buildQuery, convertSnapshot } from './documents.js';
import { runTransaction } from './transaction.js';

export const PAGE_SIZE = 200;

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
