import { doc, FieldValue, serverTimestamp, writeBatch } from 'firebase/firestore/lite';
import { assertNotAborted } from './ServiceError.js';

/** The phone's clock stands in for a server timestamp until the record is read again. */
function convertWrittenValue(value) {
  if (value instanceof FieldValue) return Date.now();
  return value instanceof Date ? value.getTime() : value;
}

function convertWrittenData(data) {
  return Object.fromEntries(
    Object.entries(data).map(([fieldName, value]) => [fieldName, convertWrittenValue(value)]),
  );
}

/** Versioned writes of the documents that their owner writes directly. */
export function createDocumentWrites({ auth, firestore, callBackend, saveRecord, deleteRecord }) {
  /** addWrites(batch) may read first, so the batch is committed only if the call has not timed out meanwhile. */
  function commitBatch(addWrites) {
    return callBackend(async ({ signal }) => {
      const batch = writeBatch(firestore);
      const result = await addWrites(batch);
      assertNotAborted(signal);
      await batch.commit();
      return result;
    });
  }

  /**
   * Like saveRecord. buildData(changes, baseRecord) returns the data to store, with its derived fields.
   * addWrites(batch, changes, baseRecord) adds the writes of related documents.
   */
  function saveDocument({ buildData = (changes) => changes, addWrites, ...saveOptions }) {
    const { collectionName, id } = saveOptions;
    const reference = doc(firestore, collectionName, id);

    async function addSaveWrites(batch, changes, baseRecord) {
      const ownFields = baseRecord
        ? { version: baseRecord.version + 1 }
        : { version: 1, ownerId: auth.currentUser.uid };
      const data = { ...buildData(changes, baseRecord), ...ownFields };
      if (baseRecord) batch.update(reference, data);
      else batch.set(reference, data);
      await addWrites?.(batch, changes, baseRecord);
      return { ...baseRecord, ...convertWrittenData(data), id };
    }

    return saveRecord({
      ...saveOptions,
      writeChanges: (changes, baseRecord) =>
        commitBatch((batch) => addSaveWrites(batch, changes, baseRecord)),
    });
  }

  /** A delete carries no data, so a tombstone names the version. It also keeps a late create from succeeding. */
  function deleteDocument({ collectionName, record, addWrites }) {
    function addDeletionWrites(batch) {
      batch.delete(doc(firestore, collectionName, record.id));
      batch.set(doc(firestore, 'Deletion', `${collectionName}_${record.id}`), {
        ownerId: auth.currentUser.uid,
        // An Attachment is never edited, and stores no version.
        version: record.version ?? 1,
        deletedAt: serverTimestamp(),
      });
      return addWrites?.(batch);
    }

    return deleteRecord({ collectionName, record, writeDeletion: () => commitBatch(addDeletionWrites) });
  }

  return { saveDocument, deleteDocument };
}
