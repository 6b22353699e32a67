import { isDeepStrictEqual } from 'node:util';
import { splitIntoChunks } from '../domain/common/arrays.js';
import { Decimal } from '../domain/common/decimal.js';
import { DEFAULT_COMPANY_SETTINGS } from '../domain/company/companySettings.js';
import { buildDerivedOrderFields, DEFAULT_ORDER_FIELDS } from '../domain/orders/orderFields.js';
import { DEFAULT_LINE_FIELDS, DEFAULT_QUOTE_FIELDS } from '../domain/quotes/quoteFields.js';
import { getCompanySettings } from '../functions/company/companySettings.js';
import { getFigureDimensions } from '../functions/figures/figureEntries.js';
import { rebuildSalesFigures } from '../functions/figures/rebuildSalesFigures.js';
import { listPages } from '../functions/records.js';
import { addMissingFields, updateDocuments } from './documentUpdates.js';
import { addLastContacts } from './lastContacts.js';
import { addPipelineFields } from './pipeline.js';
import { migrateQuoteChain } from './quoteChains.js';
import { rebuildSearchTokens } from './searchTokens.js';
import { linkTasksToQuotes } from './taskQuotes.js';

const CONCURRENT_CHAIN_COUNT = 10;

/** The new fields whose initial value is a constant. */
const DEFAULT_FIELDS_BY_COLLECTION = {
  Activity: { version: 1 },
  CatalogueShard: { version: 1 },
  CompanySettings: {
    version: 1,
    extraPresets: [],
    isRoundOffEnabled: false,
    lossReasons: DEFAULT_COMPANY_SETTINGS.lossReasons,
  },
  Deck: { version: 1 },
  Lead: { version: 1, lossReason: null, openQuotes: {} },
  Order: { version: 1, alternatives: [], ...DEFAULT_QUOTE_FIELDS, ...DEFAULT_ORDER_FIELDS },
  PriceList: { version: 1, adjustmentIds: [], isArchived: false },
  Product: { version: 1, weightKgPerBox: null, nonFaceImageUrls: [], tags: [] },
  Quote: DEFAULT_QUOTE_FIELDS,
  QuoteLine: DEFAULT_LINE_FIELDS,
  Task: { version: 1 },
  User: { version: 1, minAuthTime: 0, monthlyTarget: null },
};

async function addDefaultFields(context) {
  const entries = Object.entries(DEFAULT_FIELDS_BY_COLLECTION);
  await Promise.all(
    entries.map(([collectionName, fields]) => addMissingFields(context, collectionName, fields)),
  );
}

function addCatalogueEntryFields({ firestore }) {
  return updateDocuments(firestore.collection('CatalogueShard'), (shard) => {
    const entries = JSON.parse(shard.productsJson);
    // The first spread keeps the key order, so a complete entry serializes unchanged.
    const productsJson = JSON.stringify(
      entries.map((entry) => ({ ...entry, ...DEFAULT_FIELDS_BY_COLLECTION.Product, ...entry })),
    );
    return productsJson === shard.productsJson ? {} : { productsJson };
  });
}

/** Returns the last figure that format 1 printed: the total, plus any tax rounded half up. */
function calculateTotalWithTax({ total, taxRatePct }) {
  const taxAmount = new Decimal(total)
    .times(taxRatePct ?? 0)
    .dividedBy(100)
    .toDecimalPlaces(2, Decimal.ROUND_HALF_UP);
  return taxAmount.plus(total).toFixed(2);
}

async function addAmountsPayable({ firestore }) {
  for (const collectionName of ['Quote', 'Order']) {
    const query = firestore.collection(collectionName).select('total', 'taxRatePct', 'amountPayable');
    await updateDocuments(query, (sale) =>
      sale.amountPayable ? {} : { amountPayable: calculateTotalWithTax(sale) },
    );
  }
}

/** Format 1 recorded no payment or delivery, so its orders are listed as outstanding only after their next change. */
function addDerivedOrderFields({ firestore }) {
  return updateDocuments(firestore.collection('Order'), (order) =>
    order.balanceDue ? {} : { ...buildDerivedOrderFields(order), hasBalanceDue: false, isToDeliver: false },
  );
}

function addOrderLineFields({ firestore }) {
  return updateDocuments(firestore.collection('Order').select('lines'), (order) => {
    const lines = order.lines.map((line) => ({
      ...DEFAULT_LINE_FIELDS,
      ...line,
      product: { weightKgPerBox: null, ...line.product },
    }));
    return isDeepStrictEqual(lines, order.lines) ? {} : { lines };
  });
}

/** Format 1 kept the sessions of a disabled user, which would resume once the user was enabled. */
async function revokeDisabledSessions({ auth, firestore }) {
  const { docs } = await firestore.collection('User').where('active', '==', false).get();
  for (const { id, ref } of docs.filter((snapshot) => snapshot.get('minAuthTime') === 0)) {
    await auth.revokeRefreshTokens(id).catch((error) => {
      if (error.code !== 'auth/user-not-found') throw error;
    });
    await ref.update({ minAuthTime: Math.floor(Date.now() / 1000) });
  }
}

async function migrateQuoteChains(context) {
  const query = context.firestore.collection('Quote').select('rootQuoteId', 'supersededBy');
  for await (const snapshots of listPages(query)) {
    const rootQuoteIds = snapshots
      .filter((snapshot) => snapshot.get('supersededBy') === undefined)
      .map((snapshot) => snapshot.get('rootQuoteId') ?? snapshot.id);
    for (const chunk of splitIntoChunks([...new Set(rootQuoteIds)], CONCURRENT_CHAIN_COUNT)) {
      await Promise.all(chunk.map((rootQuoteId) => migrateQuoteChain(context, rootQuoteId)));
    }
  }
}

function addClientCompanies({ firestore }) {
  return updateDocuments(firestore.collection('Quote').select('leadId', 'clientCompany'), async (quote) => {
    if ('clientCompany' in quote) return {};
    const lead = await firestore.collection('Lead').doc(quote.leadId).get();
    return { clientCompany: lead.get('company') ?? null };
  });
}

async function addFigureDimensions(context) {
  const companySettings = await getCompanySettings(context);
  const query = context.firestore.collection('Order').select('region', 'channel', 'figureDimensions');
  await updateDocuments(query, (order) =>
    order.figureDimensions ? {} : { figureDimensions: getFigureDimensions(order, companySettings) },
  );
}

/** The last change of a lost lead is the closest that format 1 has to the time of the loss. */
function addLossTimes({ firestore }) {
  return updateDocuments(firestore.collection('Lead').select('status', 'updatedAt', 'lostAt'), (lead) =>
    'lostAt' in lead ? {} : { lostAt: lead.status === 'lost' ? lead.updatedAt : null },
  );
}

/** Each step is idempotent and leaves format 2 records as they are, so a rerun resumes an interrupted one. */
export const FORMAT_2_STEPS = [
  { description: 'Adding new fields', run: addDefaultFields },
  { description: 'Updating the catalogue', run: addCatalogueEntryFields },
  { description: 'Adding amounts payable', run: addAmountsPayable },
  { description: 'Adding order balances', run: addDerivedOrderFields },
  { description: 'Updating order lines', run: addOrderLineFields },
  { description: 'Revoking the sessions of disabled users', run: revokeDisabledSessions },
  { description: 'Freezing sent quotes', run: migrateQuoteChains },
  { description: 'Copying client companies', run: addClientCompanies },
  { description: 'Classifying orders', run: addFigureDimensions },
  { description: 'Linking tasks to quotes', run: linkTasksToQuotes },
  { description: 'Dating lost leads', run: addLossTimes },
  { description: 'Adding last contacts', run: addLastContacts },
  { description: 'Listing open quotes', run: addPipelineFields },
  { description: 'Rebuilding search tokens', run: rebuildSearchTokens },
  { description: 'Rebuilding the sales figures', run: rebuildSalesFigures },
];
