// A record is a document's fields with its collectionName and id.
import { error as logError } from 'firebase-functions/logger';
import { groupItems } from '../../domain/common/arrays.js';
import { getFinancialPeriod } from '../../domain/orders/financialYear.js';
import { addEntries } from './figureRows.js';
import { addProductSales, getProductShardIndex } from './productRows.js';

const EMPTY_ROWS_JSON = '[]';

/** addItems(fields, items) returns the fields that change. fields is undefined for a new document. */
const COLLECTIONS = {
  SalesFigures: {
    addItems: (fields, entries) => ({ groupings: addEntries(fields ? fields.groupings : {}, entries) }),
    isEmpty: ({ groupings }) => groupings.days.length === 0,
  },
  ProductFigures: {
    addItems: (fields, sales) => ({
      rowsJson: addProductSales(fields ? fields.rowsJson : EMPTY_ROWS_JSON, sales),
    }),
    isEmpty: ({ rowsJson }) => rowsJson === EMPTY_ROWS_JSON,
  },
};
export const FIGURE_COLLECTION_NAMES = Object.keys(COLLECTIONS);

export const getMonth = (calendarDate) => calendarDate.slice(0, 'YYYY-MM'.length);

/** Returns 0 for April and 11 for March. */
export const getMonthIndex = (month) => (Number(month.slice(-2)) + 8) % 12;

export const getFigureReference = (firestore, { collectionName, id }) =>
  firestore.collection(collectionName).doc(id);

/** Returns { key, items } for each document that entries change. */
function listAdditions(entries) {
  return groupItems(entries, ({ date, currency }) => getMonth(date) + currency).flatMap((monthEntries) => {
    const [{ date, currency }] = monthEntries;
    const period = { fy: getFinancialPeriod(date).fy, month: getMonth(date), currency };
    const id = `${period.month}-${currency}`;
    const getShardId = ({ productId }) => `${id}-${getProductShardIndex(productId)}`;
    const productSales = monthEntries.flatMap(({ products }) => products);
    return [
      { key: { collectionName: 'SalesFigures', id, ...period }, items: monthEntries },
      ...groupItems(productSales, getShardId).map((items) => ({
        key: { collectionName: 'ProductFigures', id: getShardId(items[0]), ...period },
        items,
      })),
    ];
  });
}

function applyAddition({ key, items }, storedFields) {
  return { ...key, ...COLLECTIONS[key.collectionName].addItems(storedFields, items) };
}

/** Returns the records that hold exactly entries. */
export function buildFigures(entries) {
  return listAdditions(entries).map((addition) => applyAddition(addition));
}

/**
 * Returns the records that adding entry changes. It is separate from writeFigures because a transaction's
 * reads must precede all of its writes. A malformed document is skipped, so it fails no order.
 */
export async function calculateUpdatedFigures({ firestore, transaction }, entry) {
  const additions = listAdditions([entry]);
  const snapshots = await transaction.getAll(
    ...additions.map(({ key }) => getFigureReference(firestore, key)),
  );
  return additions.flatMap((addition, index) => {
    try {
      return applyAddition(addition, snapshots[index].data());
    } catch (error) {
      logError(`${addition.key.collectionName} ${addition.key.id} is malformed; run figures:rebuild`, error);
      return [];
    }
  });
}

export function writeFigures({ firestore, transaction }, records) {
  for (const { collectionName, id, ...fields } of records) {
    const reference = getFigureReference(firestore, { collectionName, id });
    if (COLLECTIONS[collectionName].isEmpty(fields)) transaction.delete(reference);
    else transaction.set(reference, fields);
  }
}
