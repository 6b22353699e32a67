/** Writes records in one batch. Each record's id becomes its document ID and is not stored as a field. */
export async function writeDocuments(firestore, collectionName, records) {
  const batch = firestore.batch();
  for (const { id, ...fields } of records) batch.set(firestore.collection(collectionName).doc(id), fields);
  await batch.commit();
}
