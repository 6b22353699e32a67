// A record is a document's data with its `id`, and with timestamps as epoch milliseconds.
import {
  collection,
  deleteDoc,
  doc,
  getCount,
  getDoc,
  getDocs,
  query,
  Timestamp,
  where,
} from 'firebase/firestore/lite';
import { ServiceError } from './ServiceError.js';

export function convertToRecord(snapshot) {
  const fieldEntries = Object.entries(snapshot.data()).map(([fieldName, value]) => [
    fieldName,
    value instanceof Timestamp ? value.toMillis() : value,
  ]);
  return { ...Object.fromEntries(fieldEntries), id: snapshot.id };
}

/** Returns the record, or null when the document does not exist. */
export async function findRecord(firestore, collectionName, id) {
  const snapshot = await getDoc(doc(firestore, collectionName, id));
  return snapshot.exists() ? convertToRecord(snapshot) : null;
}

export async function getRecord(firestore, collectionName, id) {
  const record = await findRecord(firestore, collectionName, id);
  if (!record) throw new ServiceError('not-found', `Document ${collectionName}/${id} does not exist`);
  return record;
}

export async function listRecords(firestore, collectionName, ...constraints) {
  const snapshot = await getDocs(query(collection(firestore, collectionName), ...constraints));
  return snapshot.docs.map(convertToRecord);
}

export async function countRecords(firestore, collectionName, ...constraints) {
  const snapshot = await getCount(query(collection(firestore, collectionName), ...constraints));
  return snapshot.data().count;
}

export function deleteRecord(firestore, collectionName, id) {
  return deleteDoc(doc(firestore, collectionName, id));
}

/** Returns the constraints that select ownerId's records. A null ownerId selects everyone's. */
export function filterByOwner(ownerId) {
  return ownerId === null ? [] : [where('ownerId', '==', ownerId)];
}
