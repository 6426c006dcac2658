const getComparable = (value) => value?.toMillis?.() ?? value?.getTime?.() ?? value;

const OPERATORS = {
  '==': (a, b) => a === b,
  '<': (a, b) => a < b,
  '<=': (a, b) => a <= b,
  '>': (a, b) => a > b,
  '>=': (a, b) => a >= b,
  in: (a, b) => b.includes(a),
  'array-contains': (a, b) => a.includes(b),
};

const compareValues = (a, b) => Number(a > b) - Number(a < b);

/** Applies a query's `constraints` to document snapshots. Ties are ordered by document id. */
export function evaluateQuery(snapshots, constraints) {
  const getConstraints = (type) => constraints.filter((constraint) => constraint.type === type);
  const orders = getConstraints('orderBy');
  const cursor = getConstraints('startAfter')[0]?.cursor;

  function compareSnapshots(a, b) {
    for (const { field, direction } of orders) {
      const order = compareValues(getComparable(a.get(field)), getComparable(b.get(field)));
      if (order !== 0) return direction === 'desc' ? -order : order;
    }
    return compareValues(a.id, b.id);
  }

  const matchesFilters = (snapshot) =>
    getConstraints('where').every(({ field, operator, value }) =>
      OPERATORS[operator](getComparable(snapshot.get(field)), getComparable(value)),
    );

  return snapshots
    .filter(matchesFilters)
    .filter((snapshot) => orders.every(({ field }) => snapshot.get(field) !== undefined))
    .filter((snapshot) => !cursor || compareSnapshots(snapshot, cursor) > 0)
    .sort(compareSnapshots)
    .slice(0, getConstraints('limit')[0].count);
}
