import { createHash } from 'node:crypto';
import { error as logError } from 'firebase-functions/logger';
import { getFinancialPeriod } from '../../domain/orders/financialYear.js';
import { groupItems } from '../../domain/common/arrays.js';
import { findRecord } from '../records.js';
import { addEntries } from './figureRows.js';

// A document sustains about one write a second. Changing SHARD_COUNT requires a rebuild.
const SHARD_COUNT = 4;

function getDocumentKey({ date, currency, executiveId }) {
  const { fy, quarter } = getFinancialPeriod(date);
  const shardIndex = createHash('sha256').update(executiveId).digest()[0] % SHARD_COUNT;
  return { id: `${fy}-Q${quarter}-${currency}-${shardIndex}`, fy, quarter, currency };
}

/** Returns the SalesFigures records that hold exactly entries. */
export function buildFigures(entries) {
  return groupItems(entries, (entry) => getDocumentKey(entry).id).map((group) => ({
    ...getDocumentKey(group[0]),
    groupings: addEntries({}, group),
  }));
}

/**
 * Returns the SalesFigures records that adding entry changes. It is separate from writeFigures because a
 * transaction's reads must precede all of its writes. A malformed document is skipped, so it fails no order.
 */
export async function calculateUpdatedFigures(context, entry) {
  const documentKey = getDocumentKey(entry);
  const figures = await findRecord(context, 'SalesFigures', documentKey.id);
  try {
    return [{ ...documentKey, groupings: addEntries(figures ? figures.groupings : {}, [entry]) }];
  } catch (error) {
    logError(`SalesFigures ${documentKey.id} is malformed; run figures:rebuild`, error);
    return [];
  }
}

export function writeFigures({ firestore, transaction }, records) {
  for (const { id, ...fields } of records) {
    const reference = firestore.collection('SalesFigures').doc(id);
    if (fields.groupings.days.length === 0) transaction.delete(reference);
    else transaction.set(reference, fields);
  }
}
