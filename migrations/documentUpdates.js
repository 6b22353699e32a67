import { listPages } from '../functions/records.js';

/**
 * Writes the fields that buildChanges(data, id) returns to each document of query; an empty object skips it.
 * It fails on a document that changed after it was read. A batch of large documents would exceed the request size.
 */
export async function updateDocuments(query, buildChanges) {
  async function updateDocument(snapshot) {
    const changes = await buildChanges(snapshot.data(), snapshot.id);
    if (Object.keys(changes).length === 0) return;
    await snapshot.ref.update(changes, { lastUpdateTime: snapshot.updateTime });
  }

  for await (const snapshots of listPages(query)) await Promise.all(snapshots.map(updateDocument));
}

/** Gives each document of collectionName those of defaultFields that it lacks. */
export function addMissingFields({ firestore }, collectionName, defaultFields) {
  const query = firestore.collection(collectionName).select(...Object.keys(defaultFields));
  return updateDocuments(query, (data) =>
    Object.fromEntries(Object.entries(defaultFields).filter(([fieldName]) => !(fieldName in data))),
  );
}
