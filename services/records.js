// A record is a document's data with its `id`, and with timestamps as epoch milliseconds.
import { collection, doc, getCount, getDoc, getDocs, query, Timestamp, where } from 'firebase/firestore/lite';
import { FORMAT_PATH } from '../domain/common/dataFormat.js';
import { findInvalidField } from './recordShapes.js';
import { ServiceError } from './ServiceError.js';

function convertToRecord(snapshot) {
  const fieldEntries = Object.entries(snapshot.data()).map(([fieldName, value]) => [
    fieldName,
    value instanceof Timestamp ? value.toMillis() : value,
  ]);
  return { ...Object.fromEntries(fieldEntries), id: snapshot.id };
}

/** Returns the record, or a placeholder with isUnreadable if it fails validation. */
export function convertToListItem(snapshot) {
  const record = convertToRecord(snapshot);
  if (findInvalidField(snapshot.ref.parent.id, record) === null) return record;
  return { id: record.id, ownerId: record.ownerId, version: record.version, isUnreadable: true };
}

/** Returns the record, or null when the document does not exist. */
export async function findRecord(firestore, collectionName, id) {
  const snapshot = await getDoc(doc(firestore, collectionName, id));
  if (!snapshot.exists()) return null;
  const record = convertToRecord(snapshot);
  const invalidField = findInvalidField(collectionName, record);
  if (invalidField) {
    throw new ServiceError('unreadable', `Document ${collectionName}/${id} has an invalid ${invalidField}`);
  }
  return record;
}

export async function getRecord(firestore, collectionName, id) {
  const record = await findRecord(firestore, collectionName, id);
  if (!record) throw new ServiceError('not-found', `Document ${collectionName}/${id} does not exist`);
  return record;
}

/** Leaves out the records that fail validation. */
export async function listRecords(firestore, collectionName, ...constraints) {
  const snapshot = await getDocs(query(collection(firestore, collectionName), ...constraints));
  return snapshot.docs.map(convertToListItem).filter(({ isUnreadable }) => !isUnreadable);
}

export async function countRecords(firestore, collectionName, ...constraints) {
  const snapshot = await getCount(query(collection(firestore, collectionName), ...constraints));
  return snapshot.data().count;
}

export async function getFormatVersion(firestore) {
  const snapshot = await getDoc(doc(firestore, FORMAT_PATH));
  return snapshot.exists() ? snapshot.get('version') : 1;
}

/** Returns the constraints that select ownerId's records. A null ownerId selects everyone's. */
export function filterByOwner(ownerId) {
  return ownerId === null ? [] : [where('ownerId', '==', ownerId)];
}
