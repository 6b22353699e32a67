// The emulator runs any query, whereas Firestore refuses one that has no index.
import { readFileSync } from 'node:fs';

const { indexes, fieldOverrides } = JSON.parse(readFileSync('firestore.indexes.json', 'utf8'));

// In an index, a field that an aggregation sums follows the range field.
const SUMMED_FIELD = 'totalMinorUnits';

const MODES_BY_EQUALITY_OPERATOR = {
  EQUAL: 'ASCENDING',
  IN: 'ASCENDING',
  IS_NULL: 'ASCENDING',
  ARRAY_CONTAINS: 'CONTAINS',
  ARRAY_CONTAINS_ANY: 'CONTAINS',
};

/** The order of the equality fields does not affect which queries an index serves. */
function formatIndex(collectionName, equalityFields, sortFields) {
  return `${collectionName}: ${[...equalityFields.toSorted(), ...sortFields].join(', ')}`;
}

export const COMPOSITE_INDEXES = indexes.map(({ collectionGroup, fields }) => {
  const fieldTexts = fields.map(
    ({ fieldPath, order, arrayConfig }) => `${fieldPath} ${order ?? arrayConfig}`,
  );
  const sortStart = fields.at(-1).fieldPath === SUMMED_FIELD ? -2 : -1;
  return formatIndex(collectionGroup, fieldTexts.slice(0, sortStart), fieldTexts.slice(sortStart));
});

/** The composite indexes that only the functions' queries need. */
export const SERVER_INDEXES = [
  'Order: ownerId ASCENDING, confirmedOn ASCENDING',
  'Quote: ownerId ASCENDING, createdAt ASCENDING',
];

/** The composite indexes of the aggregations in pipelineFigures. */
export const PIPELINE_INDEXES = [
  'Lead: lossReason ASCENDING, lostAt ASCENDING',
  'Quote: confirmedOrderId ASCENDING, currency ASCENDING, status ASCENDING, supersededBy ASCENDING, validUntil ASCENDING, totalMinorUnits ASCENDING',
  'Quote: currency ASCENDING, rejectedAt ASCENDING, totalMinorUnits ASCENDING',
  'Quote: currency ASCENDING, rejectionReason ASCENDING, rejectedAt ASCENDING, totalMinorUnits ASCENDING',
];

export const EXEMPT_FIELDS = fieldOverrides.map(
  ({ collectionGroup, fieldPath }) => `${collectionGroup}.${fieldPath}`,
);

function flattenFilters(filter) {
  if (!filter) return [];
  return (
    filter.compositeFilter?.filters.flatMap(flattenFilters) ?? [filter.fieldFilter ?? filter.unaryFilter]
  );
}

/** Returns the composite index that a StructuredQuery needs, or null if single-field indexes serve it. */
export function getCompositeIndex({ from, where, orderBy = [] }) {
  const equalityFields = [];
  const directionsByField = new Map(orderBy.map(({ field, direction }) => [field.fieldPath, direction]));
  for (const { field, op } of flattenFilters(where)) {
    const mode = MODES_BY_EQUALITY_OPERATOR[op];
    if (mode) equalityFields.push(`${field.fieldPath} ${mode}`);
    else if (!directionsByField.has(field.fieldPath)) directionsByField.set(field.fieldPath, 'ASCENDING');
  }
  // Every index ends with the document name.
  directionsByField.delete('__name__');
  const sortFields = Array.from(directionsByField, (entry) => entry.join(' '));
  const isComposite = sortFields.length > 0 && equalityFields.length + sortFields.length > 1;
  return isComposite ? formatIndex(from[0].collectionId, equalityFields, sortFields) : null;
}

/** Like getCompositeIndex, for a StructuredAggregationQuery whose sums have a composite filter. */
export function getAggregationIndex({ structuredQuery, aggregations }) {
  const summedFields = aggregations.flatMap(({ sum }) => (sum ? `${sum.field.fieldPath} ASCENDING` : []));
  return [getCompositeIndex(structuredQuery), ...summedFields].join(', ') || null;
}

/** Returns the fields that a StructuredQuery filters or sorts by although they are exempt from indexing. */
export function findExemptFields({ from: [{ collectionId }], where, orderBy = [] }) {
  const isCollectionExempt = EXEMPT_FIELDS.includes(`${collectionId}.*`);
  return [...flattenFilters(where), ...orderBy]
    .map(({ field }) => `${collectionId}.${field.fieldPath.split('.')[0]}`)
    .filter((fieldName) => isCollectionExempt || EXEMPT_FIELDS.includes(fieldName));
}
