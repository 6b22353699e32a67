// Optimistic concurrency for every editable record. docs/writes.md describes the protocol.
import {
  classifySaveFailure,
  getVersion,
  hasChanges,
  pickChanges,
  pickFields,
  rebaseChanges,
} from '../domain/common/changes.js';
import { findRecord } from './records.js';
import { ConflictError, ServiceError } from './ServiceError.js';
import { UnconfirmedWrites } from './UnconfirmedWrites.js';

const UNANSWERED_CODES = ['offline', 'unconfirmed'];
// Rules deny a stale version like any other write, so only the stored record shows why one failed.
const REREAD_CODES = ['permission-denied', 'stale-version', 'unconfirmed'];
const MAX_ATTEMPT_COUNT = 4;

/** Returns the changes to write over storedRecord, or throws a ConflictError. */
function rebaseOrThrow(changes, { seenRecord, storedRecord, guardedFields = [], mergeFunctions }) {
  const { rebasedChanges, conflictingNames } = rebaseChanges(changes, {
    seenRecord,
    storedRecord,
    mergeFunctions,
  });
  const changedGuardNames = Object.keys(pickChanges(storedRecord, pickFields(seenRecord, guardedFields)));
  const fieldNames = [...new Set([...conflictingNames, ...changedGuardNames])];
  if (fieldNames.length > 0) throw new ConflictError({ storedRecord, fieldNames, changes });
  return rebasedChanges;
}

export function createVersionedWrites({ auth, firestore, callBackend }) {
  const unconfirmedWritesByPath = new Map();

  auth.onAuthStateChanged((authUser) => {
    if (!authUser) unconfirmedWritesByPath.clear();
  });

  function getUnconfirmedWrites(collectionName, id) {
    const path = `${collectionName}/${id}`;
    if (!unconfirmedWritesByPath.has(path)) unconfirmedWritesByPath.set(path, new UnconfirmedWrites());
    return unconfirmedWritesByPath.get(path);
  }

  const rereadRecord = (collectionName, id) => callBackend(() => findRecord(firestore, collectionName, id));

  /**
   * Saves the values that differ from record, the version that the user saw (null for a new record), and
   * resolves with the saved record. writeChanges(changes, baseRecord) makes one request, which the backend
   * accepts only at baseRecord's version. A rejected write is repeated on the stored version, unless the
   * other change touched the same fields or one of guardedFields, or isRepeatable is false.
   * Unchanged values make no request, unless isAlwaysSent.
   */
  async function saveRecord({
    collectionName,
    id,
    record,
    values,
    writeChanges,
    findStoredRecord = () => rereadRecord(collectionName, id),
    isRepeatable = true,
    isAlwaysSent = false,
    ...rebaseOptions
  }) {
    const unconfirmedWrites = getUnconfirmedWrites(collectionName, id);
    // The user may have reverted a field that an unconfirmed write has changed.
    const unconfirmedNames = unconfirmedWrites
      .listWritesSince(getVersion(record))
      .flatMap((write) => Object.keys(write.ownChanges));
    const ownChanges = { ...pickFields(values, unconfirmedNames), ...pickChanges(record, values) };

    /** Even a write with no changes is needed while a late request could still match the version. */
    function isWriteNeeded(changes, baseRecord) {
      return (
        hasChanges(baseRecord, changes) ||
        unconfirmedWrites.listWritesSince(getVersion(baseRecord)).length > 0
      );
    }

    async function attemptWrite(changes, baseRecord, attemptNumber) {
      try {
        return await writeChanges(changes, baseRecord);
      } catch (error) {
        if (UNANSWERED_CODES.includes(error.code)) {
          unconfirmedWrites.addWrite(getVersion(baseRecord), ownChanges, changes);
        }
        if (!REREAD_CODES.includes(error.code)) throw error;
        const storedRecord = await findStoredRecord();
        const recordState = classifySaveFailure(baseRecord, storedRecord);
        if (recordState === 'unchanged') throw error;
        if (recordState === 'deleted') {
          throw new ServiceError('not-found', `${collectionName}/${id} was deleted`);
        }
        return repeatWrite(storedRecord, attemptNumber + 1);
      }
    }

    function repeatWrite(storedRecord, attemptNumber) {
      const seenRecord = unconfirmedWrites.applyCommittedChanges(record, storedRecord);
      const changes = rebaseOrThrow(ownChanges, { ...rebaseOptions, seenRecord, storedRecord });
      if (!isWriteNeeded(changes, storedRecord)) return storedRecord;
      if (!isRepeatable) throw new ConflictError({ storedRecord, fieldNames: [], changes: ownChanges });
      if (attemptNumber > MAX_ATTEMPT_COUNT) {
        throw new ServiceError(
          'stale-version',
          `${collectionName}/${id} changed during ${MAX_ATTEMPT_COUNT} attempts`,
        );
      }
      return attemptWrite(changes, storedRecord, attemptNumber);
    }

    return isAlwaysSent || isWriteNeeded(ownChanges, record) ? attemptWrite(ownChanges, record, 1) : record;
  }

  /** Runs writeDeletion(), which the backend accepts only at record's version. */
  async function deleteRecord({ collectionName, record, writeDeletion }) {
    try {
      await writeDeletion();
    } catch (error) {
      if (UNANSWERED_CODES.includes(error.code)) {
        getUnconfirmedWrites(collectionName, record.id).addWrite(getVersion(record), {}, {});
      }
      if (!REREAD_CODES.includes(error.code)) throw error;
      const storedRecord = await rereadRecord(collectionName, record.id);
      const recordState = classifySaveFailure(record, storedRecord);
      if (recordState === 'deleted') return;
      if (recordState === 'unchanged') throw error;
      throw new ConflictError({ storedRecord, fieldNames: [], changes: {} });
    }
  }

  return { saveRecord, deleteRecord };
}
