import { isDeepStrictEqual } from 'node:util';
import { groupItems } from '../../domain/common/arrays.js';
import { getCompanySettings } from '../company/companySettings.js';
import { convertToRecord, findRecords, listPages } from '../records.js';
import { buildSentQuotes } from './buildSentQuotes.js';
import {
  buildFigures,
  FIGURE_COLLECTION_NAMES,
  getFigureReference,
  writeFigures,
} from './figureDocuments.js';
import {
  buildOrderEntry,
  buildSentQuoteEntry,
  getFigureDimensions,
  ORDER_ENTRY_FIELDS,
} from './figureEntries.js';

const PAGE_SIZE = 2000;
const MAX_ATTEMPTS = 3;

/** Returns the concatenated results of mapPage(records) for each page of query. */
async function mapPages(query, mapPage) {
  const results = [];
  for await (const snapshots of listPages(query, PAGE_SIZE)) {
    results.push(...(await mapPage(snapshots.map(convertToRecord))));
  }
  return results;
}

/** Returns the entry of each order. Stores changed figureDimensions, which a cancellation subtracts from. */
async function reclassifyOrders({ firestore }, orders, companySettings) {
  const batch = firestore.batch();
  const entries = orders.map((order) => {
    const figureDimensions = getFigureDimensions(order, companySettings);
    if (!isDeepStrictEqual(figureDimensions, order.figureDimensions)) {
      batch.update(firestore.collection('Order').doc(order.id), { figureDimensions });
    }
    return buildOrderEntry({ ...order, figureDimensions });
  });
  await batch.commit();
  return entries;
}

/** Returns the SentQuote record of each sent quote in rootQuotes, after creating the missing ones. */
function ensureSentQuotes({ firestore }, rootQuotes, companySettings) {
  const quotes = rootQuotes.filter((quote) => quote.sentAt);
  const quoteIds = quotes.map((quote) => quote.id);
  return firestore.runTransaction(async (transaction) => {
    const storedRecords = await findRecords({ firestore, transaction }, 'SentQuote', quoteIds);
    const unrecordedQuotes = quotes.filter((_, index) => !storedRecords[index]);
    const newRecords = await buildSentQuotes({ firestore }, unrecordedQuotes, companySettings);
    for (const { id, ...fields } of newRecords) {
      transaction.create(firestore.collection('SentQuote').doc(id), fields);
    }
    return [...storedRecords.filter(Boolean), ...newRecords];
  });
}

async function listFigureSnapshots(firestore) {
  const results = await Promise.all(
    FIGURE_COLLECTION_NAMES.map((name) => firestore.collection(name).select('month').get()),
  );
  return results.flatMap(({ docs }) => docs);
}

/** Returns { reference, month } per stored or rebuilt document, with the updateTime and record that it has. */
function listReplacements(firestore, initialSnapshots, records) {
  const replacementsByPath = new Map(
    initialSnapshots.map((snapshot) => [
      snapshot.ref.path,
      { reference: snapshot.ref, month: snapshot.get('month'), updateTime: snapshot.updateTime },
    ]),
  );
  for (const record of records) {
    const reference = getFigureReference(firestore, record);
    replacementsByPath.set(reference.path, {
      ...replacementsByPath.get(reference.path),
      reference,
      month: record.month,
      record,
    });
  }
  return [...replacementsByPath.values()];
}

/** Returns false, and writes nothing, if a document's updateTime has changed. */
function replaceDocuments(firestore, replacements) {
  return firestore.runTransaction(async (transaction) => {
    const snapshots = await transaction.getAll(...replacements.map(({ reference }) => reference), {
      fieldMask: [],
    });
    const getUpdateTime = ({ updateTime }) => updateTime?.valueOf();
    if (!isDeepStrictEqual(snapshots.map(getUpdateTime), replacements.map(getUpdateTime))) return false;
    for (const { reference, record } of replacements) {
      if (record) writeFigures({ firestore, transaction }, [record]);
      else transaction.delete(reference);
    }
    return true;
  });
}

/** Returns null if a sale changed a month's figures during the scan. That month is left as it is. */
async function attemptRebuild({ firestore }) {
  const ordersQuery = firestore
    .collection('Order')
    .where('status', '==', 'confirmed')
    .select('region', 'channel', ...ORDER_ENTRY_FIELDS);
  const quotesQuery = firestore
    .collection('Quote')
    .where('rootQuoteId', '==', null)
    .select('ownerId', 'leadId', 'lineIds', 'currency', 'sentAt');

  const companySettings = await getCompanySettings({ firestore });
  const initialSnapshots = await listFigureSnapshots(firestore);
  const orderEntries = await mapPages(ordersQuery, (page) =>
    reclassifyOrders({ firestore }, page, companySettings),
  );
  const sentQuotes = await mapPages(quotesQuery, (page) =>
    ensureSentQuotes({ firestore }, page, companySettings),
  );
  const quoteEntries = sentQuotes.map((sentQuote) => buildSentQuoteEntry(sentQuote, companySettings));
  const records = buildFigures([...orderEntries, ...quoteEntries]);

  // All months together could exceed Firestore's limit of 10 MiB per transaction.
  const months = groupItems(listReplacements(firestore, initialSnapshots, records), ({ month }) => month);
  const outcomes = await Promise.all(months.map((replacements) => replaceDocuments(firestore, replacements)));
  return outcomes.every(Boolean) ? { orderCount: orderEntries.length, quoteCount: sentQuotes.length } : null;
}

/** Replaces the figures with the totals of all quotes and orders. Returns { orderCount, quoteCount }. */
export async function rebuildSalesFigures(context) {
  for (let attemptIndex = 0; attemptIndex < MAX_ATTEMPTS; attemptIndex += 1) {
    const counts = await attemptRebuild(context);
    if (counts) return counts;
  }
  throw new Error(
    `SalesFigures changed during each of ${MAX_ATTEMPTS} attempts; rerun at a lower write rate`,
  );
}
