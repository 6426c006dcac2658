import { getCountFromServer } from 'firebase/firestore';

import { buildQuery } from './buildQuery';
import { createCache } from './liveStore';
import { observeDocument, observeQuery } from './observers';

/** With a `cacheKey`, the source's last result is available offline and at a cold start. */
export function createDocumentSource(path, cacheKey) {
  return { observe: observeDocument, path, cache: cacheKey && createCache(cacheKey) };
}

export function createQuerySource(shape, cacheKey) {
  return { observe: observeQuery, shape, cache: cacheKey && createCache(cacheKey) };
}

export async function countDocuments(db, shape) {
  const snapshot = await getCountFromServer(buildQuery(db, shape));
  return snapshot.data().count;
}
