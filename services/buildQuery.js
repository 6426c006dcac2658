import { collection, limit, orderBy, query, startAfter, where } from 'firebase/firestore';

/** Converts an entry of `queryShapes` to a query. `cursor` is the previous page's last snapshot. */
export function buildQuery(db, shape, cursor) {
  return query(
    collection(db, shape.path),
    ...shape.filters.map((filter) => where(...filter)),
    ...shape.orderBy.map((order) => orderBy(...order)),
    ...(cursor ? [startAfter(cursor)] : []),
    limit(shape.limit),
  );
}
