import { isDeepStrictEqual } from 'node:util';
import { getCompanySettings } from '../company/companySettings.js';
import { findRecords } from '../records.js';
import { buildSentQuotes } from './buildSentQuotes.js';
import { buildFigures, writeFigures } from './figureDocuments.js';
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
  const pageQuery = query.limit(PAGE_SIZE);
  let { docs } = await pageQuery.get();
  while (docs.length > 0) {
    results.push(...(await mapPage(docs.map((snapshot) => ({ ...snapshot.data(), id: snapshot.id })))));
    ({ docs } = await pageQuery.startAfter(docs.at(-1)).get());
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

function listVersions({ docs }) {
  return docs.map(({ id, updateTime }) => `${id}@${updateTime.valueOf()}`);
}

/** Returns null, and leaves SalesFigures unchanged, if a sale changed them during the scan. */
async function attemptRebuild({ firestore }) {
  const figuresQuery = firestore.collection('SalesFigures').select();
  const ordersQuery = firestore
    .collection('Order')
    .where('status', '==', 'confirmed')
    .select('region', 'channel', ...ORDER_ENTRY_FIELDS);
  const quotesQuery = firestore
    .collection('Quote')
    .where('rootQuoteId', '==', null)
    .select('ownerId', 'leadId', 'lineIds', 'currency', 'sentAt');

  const companySettings = await getCompanySettings({ firestore });
  const initialVersions = listVersions(await figuresQuery.get());
  const orderEntries = await mapPages(ordersQuery, (page) =>
    reclassifyOrders({ firestore }, page, companySettings),
  );
  const sentQuotes = await mapPages(quotesQuery, (page) =>
    ensureSentQuotes({ firestore }, page, companySettings),
  );
  const quoteEntries = sentQuotes.map((sentQuote) => buildSentQuoteEntry(sentQuote, companySettings));
  const records = buildFigures([...orderEntries, ...quoteEntries]);

  return firestore.runTransaction(async (transaction) => {
    const storedFigures = await transaction.get(figuresQuery);
    if (!isDeepStrictEqual(listVersions(storedFigures), initialVersions)) return null;

    const obsoleteSnapshots = storedFigures.docs.filter(
      ({ id }) => !records.some((record) => record.id === id),
    );
    for (const snapshot of obsoleteSnapshots) transaction.delete(snapshot.ref);
    writeFigures({ firestore, transaction }, records);
    return { orderCount: orderEntries.length, quoteCount: sentQuotes.length };
  });
}

/** Atomically replaces SalesFigures with the totals of all quotes and orders. Returns { orderCount, quoteCount }. */
export async function rebuildSalesFigures(context) {
  for (let attemptIndex = 0; attemptIndex < MAX_ATTEMPTS; attemptIndex += 1) {
    const counts = await attemptRebuild(context);
    if (counts) return counts;
  }
  throw new Error(
    `SalesFigures changed during each of ${MAX_ATTEMPTS} attempts; rerun at a lower write rate`,
  );
}
