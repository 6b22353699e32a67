import { Timestamp } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';

/** Returns each document as { id, ...fields }, or null where it is missing. Reads in context.transaction if set. */
export async function findRecords({ firestore, transaction }, collectionName, ids, readOptions = {}) {
  if (ids.length === 0) return [];
  const references = ids.map((id) => firestore.collection(collectionName).doc(id));
  const snapshots = await (transaction ?? firestore).getAll(...references, readOptions);
  return snapshots.map((snapshot) => (snapshot.exists ? { ...snapshot.data(), id: snapshot.id } : null));
}

export async function findRecord(context, collectionName, id) {
  const [record] = await findRecords(context, collectionName, [id]);
  return record;
}

/** Throws a not-found error with userMessage if the document is missing. */
export async function getRecord(context, collectionName, id, userMessage) {
  const record = await findRecord(context, collectionName, id);
  if (record) return record;
  throw new HttpsError('not-found', `${collectionName} ${id} does not exist`, { userMessage });
}

export function getQuote(context, quoteId) {
  return getRecord(context, 'Quote', quoteId, 'This quote wasn’t found. Save it and try again.');
}

export function getOrder(context, orderId) {
  return getRecord(context, 'Order', orderId, 'This order wasn’t found.');
}

/** Returns record for a response, with each top-level Timestamp as epoch milliseconds. */
export function serializeRecord(record) {
  return Object.fromEntries(
    Object.entries(record).map(([name, value]) => [
      name,
      value instanceof Timestamp ? value.toMillis() : value,
    ]),
  );
}
