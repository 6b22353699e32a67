import { buildRevisionPath } from '../domain/catalogue/revisions.js';

/** Sets each of records in context.transaction, and lists its version where the app looks for changes. */
export function writeRevisedRecords({ firestore, transaction }, collectionName, records) {
  if (records.length === 0) return;
  for (const { id, ...fields } of records) {
    transaction.set(firestore.collection(collectionName).doc(id), fields);
  }
  const versionsById = Object.fromEntries(records.map(({ id, version }) => [id, version]));
  transaction.set(firestore.doc(buildRevisionPath(collectionName)), versionsById, { merge: true });
}
