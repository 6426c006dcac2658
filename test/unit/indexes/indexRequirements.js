// The emulator runs any query without an index, so this module restates production's requirements.
// An index is compared by its key, such as `runs COLLECTION: status ASCENDING, startsAt ASCENDING`.

const EQUALITY_OPERATORS = ['==', 'in'];
const ARRAY_OPERATORS = ['array-contains', 'array-contains-any'];
const ORDERS = { asc: 'ASCENDING', desc: 'DESCENDING' };

function formatField({ fieldPath, order, arrayConfig }) {
  return `${fieldPath} ${order ?? arrayConfig}`;
}

function formatIndex({ collectionGroup, queryScope, fields }) {
  return `${collectionGroup} ${queryScope}: ${fields.map(formatField).join(', ')}`;
}

/** Splits a shape into the fields that it matches, in any order, and those that it sorts by. */
function getIndexedFields({ filters, orderBy }) {
  const matchedFields = [];
  const sortedFields = orderBy.map(([fieldPath, order]) => ({ fieldPath, order: ORDERS[order] }));
  for (const [fieldPath, operator] of filters) {
    if (EQUALITY_OPERATORS.includes(operator)) {
      matchedFields.push({ fieldPath, order: 'ASCENDING' });
    } else if (ARRAY_OPERATORS.includes(operator)) {
      matchedFields.push({ fieldPath, arrayConfig: 'CONTAINS' });
    } else if (!sortedFields.some((field) => field.fieldPath === fieldPath)) {
      sortedFields.push({ fieldPath, order: 'ASCENDING' });
    }
  }
  return { matchedFields, sortedFields };
}

/** Returns the keys of the composite indexes and of the single-field indexes in the overrides. */
export function listDeclaredIndexKeys({ indexes, fieldOverrides }) {
  const singleFieldIndexes = fieldOverrides.flatMap((override) =>
    override.indexes.map(({ queryScope, ...mode }) => ({
      collectionGroup: override.collectionGroup,
      queryScope,
      fields: [{ fieldPath: override.fieldPath, ...mode }],
    })),
  );
  return [...indexes, ...singleFieldIndexes].map(formatIndex);
}

/** An override of a field, or of a map that contains it, replaces its automatic indexes. */
function isAutomaticIndex({ collectionGroup, queryScope, fields }, fieldOverrides) {
  const isOverridden = fieldOverrides.some(
    (override) =>
      override.collectionGroup === collectionGroup &&
      `${fields[0].fieldPath}.`.startsWith(`${override.fieldPath}.`),
  );
  return queryScope === 'COLLECTION' && !isOverridden;
}

/** Returns the keys of the indexes that `shape` needs `config` to declare. */
export function listRequiredIndexKeys(shape, config) {
  const scope = {
    collectionGroup: shape.path.split('/').at(-1),
    queryScope: shape.isCollectionGroup ? 'COLLECTION_GROUP' : 'COLLECTION',
  };
  const { matchedFields, sortedFields } = getIndexedFields(shape);
  const fields = [...matchedFields, ...sortedFields];

  // Firestore merges single-field indexes for a query that only matches.
  if (sortedFields.length === 0 || fields.length === 1) {
    return fields
      .map((field) => ({ ...scope, fields: [field] }))
      .filter((index) => !isAutomaticIndex(index, config.fieldOverrides))
      .map(formatIndex);
  }

  const getCanonicalKey = (index) => {
    const prefix = index.fields.slice(0, matchedFields.length);
    prefix.sort((a, b) => a.fieldPath.localeCompare(b.fieldPath, 'en'));
    return formatIndex({ ...index, fields: [...prefix, ...index.fields.slice(prefix.length)] });
  };
  const requiredIndex = { ...scope, fields };
  const declaredIndex = config.indexes.find(
    (index) => getCanonicalKey(index) === getCanonicalKey(requiredIndex),
  );
  return [formatIndex(declaredIndex ?? requiredIndex)];
}
