import { Timestamp } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';
import { isDocumentId } from './requests/schemas.js';

export function convertToRecord(snapshot) {
  return { ...snapshot.data(), id: snapshot.id };
}

/** Reads in context.transaction if set. */
export async function listRecords({ transaction }, query) {
  const { docs } = await (transaction ? transaction.get(query) : query.get());
  return docs.map(convertToRecord);
}

/** Yields the document snapshots of query, at most pageSize at a time. */
export async function* listPages(query, pageSize = 100) {
  const pageQuery = query.limit(pageSize);
  let { docs } = await pageQuery.get();
  while (docs.length > 0) {
    yield docs;
    if (docs.length < pageSize) return;
    ({ docs } = await pageQuery.startAfter(docs.at(-1)).get());
  }
}

/** Returns each document as { id, ...fields }, or null where it is missing. Reads in context.transaction if set. */
export async function findRecords({ firestore, transaction }, collectionName, ids, readOptions = {}) {
  if (ids.length === 0) return [];
  const references = ids.map((id) => firestore.collection(collectionName).doc(id));
  const snapshots = await (transaction ?? firestore).getAll(...references, readOptions);
  return snapshots.map((snapshot) => (snapshot.exists ? convertToRecord(snapshot) : null));
}

/** Returns a Map, in the order of ids. It omits missing documents and malformed IDs, which a client can store in a list. */
export async function findRecordsById(context, collectionName, ids, readOptions) {
  const validIds = [...new Set(ids)].filter(isDocumentId);
  const records = await findRecords(context, collectionName, validIds, readOptions);
  return new Map(records.filter(Boolean).map((record) => [record.id, record]));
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
