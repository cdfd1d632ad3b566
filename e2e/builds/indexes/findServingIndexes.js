const EQUALITY_OPERATORS = ['==', 'in'];
const ARRAY_OPERATORS = ['array-contains', 'array-contains-any'];

const isRangeFilter = ([, operator]) => ![...EQUALITY_OPERATORS, ...ARRAY_OPERATORS].includes(operator);
const isServedByEntry = ([, operator], entry) => ARRAY_OPERATORS.includes(operator) === Boolean(entry.arrayConfig);

/** Firestore sorts by the orderBy fields, then by the other fields with a range filter, then by the document name. */
function getSortFields({ filters = [], anyOf = [], orderBy = [] }) {
  const directionsByField = new Map(orderBy);
  for (const [fieldPath] of [...filters, ...anyOf].filter(isRangeFilter).sort()) {
    if (!directionsByField.has(fieldPath)) directionsByField.set(fieldPath, orderBy.at(-1)?.[1]);
  }
  directionsByField.delete('__name__');
  return [...directionsByField].map(([fieldPath, direction]) => ({
    fieldPath,
    order: direction === 'desc' ? 'DESCENDING' : 'ASCENDING',
  }));
}

function findConjunctionIndexes(query, conjunction, { indexes, fieldOverrides }) {
  const scope = query.isGroup ? 'COLLECTION_GROUP' : 'COLLECTION';
  const sortFields = getSortFields(query);
  const equalities = conjunction.filter(
    ([name]) => name !== '__name__' && !sortFields.some(({ fieldPath }) => fieldPath === name),
  );

  /** An override replaces a field's automatic indexes, which cover the collection scope only. */
  function hasSingleFieldIndex(name, isSuitable) {
    const override = fieldOverrides.find(
      ({ collectionGroup, fieldPath }) => collectionGroup === query.collection && fieldPath === name,
    );
    return override
      ? override.indexes.some((entry) => entry.queryScope === scope && isSuitable(entry))
      : !query.isGroup;
  }

  const needsNoCompositeIndex =
    sortFields.length === 0
      ? equalities.every((filter) => hasSingleFieldIndex(filter[0], (entry) => isServedByEntry(filter, entry)))
      : sortFields.length === 1 &&
        equalities.length === 0 &&
        hasSingleFieldIndex(sortFields[0].fieldPath, ({ order }) => order === sortFields[0].order);
  if (needsNoCompositeIndex) return [];

  // Firestore merges indexes that end in the sort fields and whose other fields together cover the equalities.
  const getPrefix = ({ fields }) => fields.slice(0, fields.length - sortFields.length);
  const isMatch = (filter, entry) => filter[0] === entry.fieldPath && isServedByEntry(filter, entry);
  const usableIndexes = indexes.filter(
    (index) =>
      index.collectionGroup === query.collection &&
      index.queryScope === scope &&
      getPrefix(index).every((entry) => equalities.some((filter) => isMatch(filter, entry))) &&
      sortFields.every(({ fieldPath, order }, sortIndex) => {
        const entry = index.fields.at(sortIndex - sortFields.length);
        return entry?.fieldPath === fieldPath && entry.order === order;
      }),
  );
  const isCovered = (filter) => usableIndexes.flatMap(getPrefix).some((entry) => isMatch(filter, entry));
  return usableIndexes.length > 0 && equalities.every(isCovered) ? usableIndexes : null;
}

/** Returns the composite indexes of indexConfig that the query uses, or null if production would reject the query. */
export function findServingIndexes(query, indexConfig) {
  const { filters = [], anyOf = [] } = query;
  const conjunctions = anyOf.length > 0 ? anyOf.map((filter) => [...filters, filter]) : [filters];
  const results = conjunctions.map((conjunction) => findConjunctionIndexes(query, conjunction, indexConfig));
  return results.includes(null) ? null : results.flat();
}
