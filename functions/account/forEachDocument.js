import { forEachPage } from '../core/paging.js';

/**
 * Awaits `handleDocument(document)` for each result of `shape` in turn. The results are not locked,
 * so a handler that writes re-reads what it depends on.
 */
export function forEachDocument(db, shape, handleDocument) {
  return forEachPage(db, shape, async (documents) => {
    for (const document of documents) await handleDocument(document);
  });
}
