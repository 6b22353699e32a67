import isEqual from 'fast-deep-equal';

export function pickFields(object, fieldNames) {
  return Object.fromEntries(Object.entries(object).filter(([fieldName]) => fieldNames.includes(fieldName)));
}

export function omitFields(object, fieldNames) {
  return Object.fromEntries(Object.entries(object).filter(([fieldName]) => !fieldNames.includes(fieldName)));
}

/** Returns the fields of values that differ from record's, or all of them when record is null. */
export function pickChanges(record, values) {
  const changedNames = Object.keys(values).filter(
    (fieldName) => !isEqual(record?.[fieldName], values[fieldName]),
  );
  return pickFields(values, changedNames);
}

export function hasChanges(record, values) {
  return Object.keys(pickChanges(record, values)).length > 0;
}

/** A record that does not exist (null) has version 0. */
export const getVersion = (record) => record?.version ?? 0;

/** Says what has happened to baseRecord, given the record that was reread after a write on it failed. */
export function classifySaveFailure(baseRecord, storedRecord) {
  if (baseRecord && !storedRecord) return 'deleted';
  return getVersion(storedRecord) === getVersion(baseRecord) ? 'unchanged' : 'changed';
}

/**
 * A three-way merge of changes, made to seenRecord, with the newer storedRecord. Returns the changes to
 * write over storedRecord, and the fields that both sides changed to different values.
 * mergeFunctions[fieldName]({ seenValue, ownValue, storedValue }) may merge such a field, or return undefined.
 */
export function rebaseChanges(changes, { seenRecord, storedRecord, mergeFunctions = {} }) {
  function mergeField([fieldName, ownValue]) {
    const seenValue = seenRecord[fieldName];
    const storedValue = storedRecord[fieldName];
    if (isEqual(storedValue, seenValue) || isEqual(storedValue, ownValue)) return [fieldName, ownValue];
    if (seenValue === undefined) return [fieldName, undefined];
    return [fieldName, mergeFunctions[fieldName]?.({ seenValue, ownValue, storedValue })];
  }

  const rebasedChanges = Object.fromEntries(Object.entries(changes).map(mergeField));
  const conflictingNames = Object.keys(changes).filter(
    (fieldName) => rebasedChanges[fieldName] === undefined,
  );
  return { rebasedChanges, conflictingNames };
}
