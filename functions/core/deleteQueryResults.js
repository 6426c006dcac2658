import { buildQuery } from './documents.js';

const DELETE_PAGE_SIZE = 500;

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
