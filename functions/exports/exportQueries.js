import { HttpsError } from 'firebase-functions/https';
import { formatNumber } from '../../domain/common/formatting.js';
import { isSuperAdmin } from '../../domain/company/roles.js';
import { convertToRecord } from '../records.js';

const MAX_EXPORT_ROW_COUNT = 50_000;

/** Returns the query for ownerId's records. With a null ownerId, it has all those that the caller may read. */
export function buildOwnedQuery({ firestore, caller }, collectionName, ownerId) {
  const collection = firestore.collection(collectionName);
  if (isSuperAdmin(caller)) return ownerId === null ? collection : collection.where('ownerId', '==', ownerId);
  if (ownerId === null || ownerId === caller.id) return collection.where('ownerId', '==', caller.id);
  throw new HttpsError(
    'permission-denied',
    `User ${caller.id} may not read the records of ownerId ${ownerId}`,
    {
      userMessage: 'You can export only your own records.',
    },
  );
}

function assertRowCount(rowCount, advice) {
  if (rowCount <= MAX_EXPORT_ROW_COUNT) return;
  throw new HttpsError(
    'failed-precondition',
    `rowCount ${rowCount} exceeds MAX_EXPORT_ROW_COUNT ${MAX_EXPORT_ROW_COUNT}`,
    {
      userMessage: `An export can have up to ${formatNumber(MAX_EXPORT_ROW_COUNT, 'en')} rows. ${advice}`,
    },
  );
}

/** Returns the query's records, and stops reading as soon as their rows pass the limit. */
export async function listExportRecords(
  query,
  { countRows = () => 1, advice = 'Choose a shorter period.' } = {},
) {
  assertRowCount((await query.count().get()).data().count, advice);
  const records = [];
  let rowCount = 0;
  for await (const snapshot of query.stream()) {
    const record = convertToRecord(snapshot);
    rowCount += countRows(record);
    assertRowCount(rowCount, advice);
    records.push(record);
  }
  return records;
}
