// Format 2 links the versions of a quote, and gives each sent one a QuoteSnapshot.
import { groupItems } from '../domain/common/arrays.js';
import { INITIAL_LINK_FIELDS } from '../domain/quotes/quoteChains.js';
import {
  buildSupersededByLink,
  buildSupersedesLink,
  selectSentVersions,
} from '../functions/quotes/quoteChains.js';
import { buildQuoteSnapshot, getQuoteParties } from '../functions/quotes/quoteSnapshots.js';
import { convertToRecord, findRecordsById } from '../functions/records.js';

// Replaces a Lead or User that was deleted outside the app.
const BLANK_CONTACT = { name: '', company: null, phone: null, email: null, siteAddress: null };

/**
 * Returns the QuoteSnapshot of quote from the current records. Format 1 sent a quote unverified, so an invalid
 * line is left out, and verifyFigures still rejects that quote's export and conversion.
 */
export async function captureQuoteSnapshot(context, quote) {
  const storedLines = [...(await findRecordsById(context, 'QuoteLine', quote.lineIds)).values()];
  const productIds = storedLines.map((line) => line.productId);
  const [productsById, { company, lead, owner }] = await Promise.all([
    findRecordsById(context, 'Product', productIds),
    getQuoteParties(context, quote),
  ]);
  const lines = storedLines
    .map((line) => ({ ...line, product: productsById.get(line.productId) }))
    .filter((line) => line.product && line.quoteId === quote.id && line.ownerId === quote.ownerId);
  return buildQuoteSnapshot({
    quote,
    lines,
    company,
    lead: lead ?? BLANK_CONTACT,
    owner: owner ?? BLANK_CONTACT,
  });
}

/** sentVersions and orders are those of the quote's chain that have the quote's client. */
function buildLinkFields(quote, sentVersions, orders) {
  const [rootQuote = quote] = sentVersions;
  const rootQuoteId = rootQuote === quote ? null : rootQuote.id;
  if (quote.status === 'draft') return { ...INITIAL_LINK_FIELDS, rootQuoteId };

  const newestVersion = sentVersions.at(-1);
  const confirmedOrder = orders.find((order) => order.status === 'confirmed');
  return {
    rootQuoteId,
    supersedes: buildSupersedesLink(sentVersions.slice(0, sentVersions.indexOf(quote))),
    supersededBy: newestVersion === quote ? null : buildSupersededByLink(newestVersion),
    confirmedOrderId: confirmedOrder?.id ?? null,
    confirmedOrderNumber: confirmedOrder?.number ?? null,
    orderCancelledAt: orders.find((order) => order.id === quote.orderId)?.cancelledAt ?? null,
  };
}

/** Returns a { quoteId, fields, snapshot } for each of quotes, which have one client. A draft has no snapshot. */
async function listQuoteUpdates(context, quotes) {
  const sentVersions = selectSentVersions(quotes);
  const orderIds = quotes.map((quote) => quote.orderId);
  const orders = [...(await findRecordsById(context, 'Order', orderIds)).values()];
  return Promise.all(
    quotes.map(async (quote) => ({
      quoteId: quote.id,
      fields: buildLinkFields(quote, sentVersions, orders),
      snapshot: quote.status === 'draft' ? null : await captureQuoteSnapshot(context, quote),
    })),
  );
}

/**
 * Upgrades a quote and its revisions atomically, and fails if one of them changes meanwhile. Format 1 allowed a
 * revision for another client, so the quotes of each client become a chain of their own.
 */
export async function migrateQuoteChain({ firestore }, rootQuoteId) {
  // A transaction's query would lock out the chains that are upgraded concurrently.
  const quoteCollection = firestore.collection('Quote');
  const [rootDocument, { docs }] = await Promise.all([
    quoteCollection.doc(rootQuoteId).get(),
    quoteCollection.where('rootQuoteId', '==', rootQuoteId).get(),
  ]);
  const documents = [rootDocument, ...docs].filter(({ exists }) => exists);
  const quotes = documents.map(convertToRecord);
  const clientChains = groupItems(quotes, (quote) => quote.leadId);
  const updates = await Promise.all(clientChains.map((chain) => listQuoteUpdates({ firestore }, chain)));
  const quoteIds = quotes.map(({ id }) => id);
  const snapshotsById = await findRecordsById({ firestore }, 'QuoteSnapshot', quoteIds);

  const batch = firestore.batch();
  for (const { quoteId, fields, snapshot } of updates.flat()) {
    const { ref, updateTime } = documents.find(({ id }) => id === quoteId);
    batch.update(ref, fields, { lastUpdateTime: updateTime });
    const isFrozen = snapshotsById.has(quoteId);
    if (snapshot && !isFrozen) batch.create(firestore.collection('QuoteSnapshot').doc(quoteId), snapshot);
  }
  await batch.commit();
}
