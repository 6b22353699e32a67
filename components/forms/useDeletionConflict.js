import { ConfirmSheet, useOpenSheet } from '../ui/index.js';

/**
 * Wraps deleteRecord(record), an RTK Query trigger. If the record has a newer version, the user confirms
 * again. The returned function resolves with false when they keep the record.
 */
export function useDeletionConflict(deleteRecord, noun) {
  const openSheet = useOpenSheet();

  return async function deleteWithConfirmation(record) {
    try {
      await deleteRecord(record).unwrap();
      return true;
    } catch (error) {
      if (error.code !== 'conflict') throw error;
      const isConfirmed = await openSheet(ConfirmSheet, {
        title: `This ${noun} has changed`,
        message: 'It was edited after you opened it. Deleting it also deletes those changes.',
        confirmLabel: 'Delete anyway',
        cancelLabel: 'Keep it',
      });
      return isConfirmed ? deleteWithConfirmation(error.conflict.storedRecord) : false;
    }
  };
}
