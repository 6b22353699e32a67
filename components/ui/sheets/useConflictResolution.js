import { omitFields } from '../../../domain/common/changes.js';
import { ConflictSheet } from './ConflictSheet.js';
import { useOpenSheet } from './sheetRequests.js';

function formatPlainValue(value) {
  if (typeof value === 'boolean') return value ? 'Yes' : 'No';
  return Array.isArray(value) ? value.join(', ') : String(value);
}

function formatField(record, fieldName, formatValue = formatPlainValue) {
  const value = record[fieldName] ?? '';
  return (value !== '' && formatValue(value, record)) || 'Not set';
}

/** Returns one { label, own, stored } for each distinct label. */
function listConflicts({ storedRecord, fieldNames, changes }, getField) {
  return fieldNames
    .map((fieldName) => {
      const { label, formatValue } = getField(fieldName);
      return {
        label,
        own: formatField({ ...storedRecord, ...changes }, fieldName, formatValue),
        stored: formatField(storedRecord, fieldName, formatValue),
      };
    })
    .filter(({ label }, index, conflicts) => conflicts.findIndex((other) => other.label === label) === index);
}

/** A conflict in a field that the user did not change, or in a deletion, offers no choice. */
function isResolvable(conflict) {
  return (
    conflict?.fieldNames.length > 0 && conflict.fieldNames.every((fieldName) => fieldName in conflict.changes)
  );
}

/**
 * Wraps saveRecord({ record, values, ...rest }). After a conflict, the user chooses a value for each field and the save
 * is repeated on the stored record. If they dismiss the sheet, the conflict error is thrown.
 * fields is an object or a function that gives { label, formatValue(value, record) } by field name.
 * Fields with the same label share one choice.
 */
export function useConflictResolution(saveRecord, fields) {
  const openSheet = useOpenSheet();
  const getField = typeof fields === 'function' ? fields : (fieldName) => fields[fieldName];

  return async function saveAndResolveConflicts(argument) {
    try {
      return await saveRecord(argument);
    } catch (error) {
      if (!isResolvable(error.conflict)) throw error;
      const storedLabels = await openSheet(ConflictSheet, {
        conflicts: listConflicts(error.conflict, getField),
      });
      if (!storedLabels) throw error;

      const { storedRecord, changes } = error.conflict;
      const discardedNames = Object.keys(changes).filter((name) =>
        storedLabels.includes(getField(name)?.label),
      );
      return saveAndResolveConflicts({
        ...argument,
        record: storedRecord,
        values: omitFields(changes, discardedNames),
      });
    }
  };
}
