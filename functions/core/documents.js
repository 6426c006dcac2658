/** Returns `{ id, ...fields }`, or null if the document does not exist. */
export function convertSnapshot(snapshot) {
  return snapshot.exists ? { ...snapshot.data(), id: snapshot.id } : null;
}

/** Reads `documentPaths` in one round trip, through `reader`: `db` or a Firestore transaction. */
export async function readDocuments(db, documentPaths, reader = db) {
  if (documentPaths.length === 0) return [];
  const snapshots = await reader.getAll(...documentPaths.map((path) => db.doc(path)));
  return snapshots.map(convertSnapshot);
}

/** Converts an entry of `queryShapes` to a query. */
export function buildQuery(db, shape) {
  let query = shape.isCollectionGroup ? db.collectionGroup(shape.path) : db.collection(shape.path);
  for (const filter of shape.filters) query = query.where(...filter);
  for (const order of shape.orderBy) query = query.orderBy(...order);
  return shape.limit ? query.limit(shape.limit) : query;
}

/**
 * Creates the read half of a transaction's interface, with no locks. Functions that only read take
 * either.
 */
export function createReader(db) {
  return {
    getAll: (documentPaths) => readDocuments(db, documentPaths),
    get: async (path) => convertSnapshot(await db.doc(path).get()),
    query: async (shape) => (await buildQuery(db, shape).get()).docs.map(convertSnapshot),
  };
}
