// How the model reads, edits and deletes one record of each editable collection. A save submits every
// field, as a form does. lifecycleAdapters.js covers status changes, Order and Attachment.
import { pickFields } from '../../../domain/common/changes.js';
import { addPriceChange, buildPriceSave, NO_PRICE_EDITS } from '../../../domain/catalogue/priceEdits.js';
import { upsertById } from '../../../domain/common/arrays.js';
import {
  buildActivity,
  buildDeck,
  buildOrder,
  buildPriceList,
  buildProduct,
  buildTask,
  COMMIT_URL_PATTERN,
  seedDocuments,
  seedPriceLists,
  seedProducts,
  seedQuote,
  seedUser,
} from '../../helpers/services/index.js';

const LEAD_KEY = { leadId: 'lead-1', ownerId: 'user-1' };
const PRODUCT_IDS = ['product-1', 'product-2'];
const PAYMENT_IDS = ['payment-1', 'payment-2', 'payment-3'];

/** An adapter for the text fields fieldNames, which the mutation saveEndpoint saves. */
function buildAdapter({ fieldNames, saveEndpoint, ...overrides }) {
  return {
    urlPattern: COMMIT_URL_PATTERN,
    seedRecord: async () => {},
    buildValue: (editNumber) => `Edit ${editNumber}`,
    getValues: (record) => pickFields(record, fieldNames),
    saveValues: (phone, record, values) => phone.runMutation(saveEndpoint, { id: record.id, record, values }),
    ...overrides,
  };
}

async function findLeadRecord(services, collectionName) {
  return (await services.leads.listLeadRecords({ ...LEAD_KEY, collectionName })).items[0] ?? null;
}

async function findQuote({ quotes }) {
  try {
    return await quotes.getQuote({ quoteId: 'quote-1', ownerId: 'user-1' });
  } catch (error) {
    if (error.code === 'not-found') return null;
    throw error;
  }
}

async function findPriceList({ catalogue }) {
  return (await catalogue.listPriceLists({ role: 'super_admin' }))[0];
}

function savePrices(phone, priceList, prices) {
  const edits = Object.entries(prices)
    .filter(([productId, unitPrice]) => unitPrice !== priceList.prices[productId])
    .reduce(
      (earlierEdits, [productId, unitPrice]) =>
        addPriceChange(earlierEdits, priceList, { productId, unitPrice }),
      NO_PRICE_EDITS,
    );
  return phone.runMutation('savePrices', buildPriceSave(priceList, edits));
}

const buildDeckItems = (notes) =>
  notes.map((note, position) => ({ productId: PRODUCT_IDS[position], note, position }));

/** Returns each payment's amount by ID. It is '' until the payment is noted, and a duplicate changes it. */
function getPaymentAmounts({ payments }) {
  const getAmount = (paymentId) =>
    payments.flatMap(({ id, amount }) => (id === paymentId ? [amount] : [])).join();
  return Object.fromEntries(PAYMENT_IDS.map((paymentId) => [paymentId, getAmount(paymentId)]));
}

function savePayments(phone, record, amountsById) {
  const payments = Object.entries(amountsById)
    .filter(([, amount]) => amount !== '')
    .map(([id, amount]) => ({ id, amount, paidOn: record.confirmedOn, method: 'cash', reference: '' }))
    .reduce((earlierPayments, payment) => upsertById(earlierPayments, payment), record.payments);
  return phone.runMutation('updateOrder', { id: record.id, record, values: { payments } });
}

export const COLLECTION_ADAPTERS = {
  Lead: buildAdapter({
    fieldNames: ['name', 'company', 'siteAddress'],
    saveEndpoint: 'saveLead',
    findRecord: ({ leads }) => leads.getLead(LEAD_KEY),
  }),
  Activity: buildAdapter({
    fieldNames: ['notes', 'outcome'],
    saveEndpoint: 'saveActivity',
    deleteEndpoint: 'deleteActivity',
    seedRecord: () => seedDocuments('Activity', [buildActivity()]),
    findRecord: (services) => findLeadRecord(services, 'Activity'),
  }),
  Task: buildAdapter({
    fieldNames: ['title', 'dueAt'],
    saveEndpoint: 'saveTask',
    deleteEndpoint: 'deleteTask',
    seedRecord: () => seedDocuments('Task', [buildTask()]),
    findRecord: (services) => findLeadRecord(services, 'Task'),
    buildValue: (editNumber, fieldName) =>
      fieldName === 'dueAt' ? editNumber * 60_000 : `Edit ${editNumber}`,
  }),
  Deck: buildAdapter({
    deleteEndpoint: 'deleteDeck',
    seedRecord: () => seedDocuments('Deck', [buildDeck({ items: buildDeckItems(['', '']) })]),
    findRecord: async ({ decks }) => (await decks.listDecks({ ownerId: 'user-1' })).items[0] ?? null,
    getValues: ({ title, items }) => ({ title, firstNote: items[0].note, secondNote: items[1].note }),
    saveValues(phone, record, { title, firstNote, secondNote }) {
      const values = { title, items: buildDeckItems([firstNote, secondNote]) };
      return phone.runMutation('saveDeck', { id: record.id, record, values });
    },
  }),
  'Quote and QuoteLine': buildAdapter({
    deleteEndpoint: 'deleteDraft',
    seedRecord: () => seedQuote({ number: 'Q-2627-0001' }),
    findRecord: findQuote,
    getValues: ({ siteName, lines }) => ({ siteName, roomName: lines[0].roomName }),
    saveValues(phone, savedQuote, { siteName, roomName }) {
      const draft = { ...savedQuote, siteName, lines: [{ ...savedQuote.lines[0], roomName }] };
      return phone.runMutation('saveDraft', { draft, savedQuote });
    },
  }),
  'Order payments': buildAdapter({
    urlPattern: /updateOrder/,
    seedRecord: () => seedDocuments('Order', [buildOrder()]),
    findRecord: ({ orders }) => orders.getOrder('order-1'),
    buildValue: (editNumber) => `${1000 + editNumber}.00`,
    getValues: getPaymentAmounts,
    saveValues: savePayments,
  }),
  User: buildAdapter({
    fieldNames: ['name', 'phone'],
    saveEndpoint: 'saveUser',
    urlPattern: /updateUser/,
    seedRecord: () => seedUser({ id: 'user-2' }),
    findRecord: async ({ users }) => (await users.listUsers()).find(({ id }) => id === 'user-2'),
    buildValue: (editNumber, fieldName) =>
      fieldName === 'phone' ? `+91${9_000_000_000 + editNumber}` : `Edit ${editNumber}`,
  }),
  CompanySettings: buildAdapter({
    fieldNames: ['bankDetails', 'quoteTerms', 'taxNote'],
    saveEndpoint: 'saveCompanySettings',
    urlPattern: /saveCompanySettings/,
    findRecord: async ({ account }) => (await account.getSession()).company,
  }),
  Product: buildAdapter({
    fieldNames: ['name', 'finish', 'colour'],
    saveEndpoint: 'saveProduct',
    urlPattern: /saveProduct/,
    findRecord: ({ catalogue }) => catalogue.getProduct('product-1'),
  }),
  'PriceList details': buildAdapter({
    fieldNames: ['name', 'validTo'],
    saveEndpoint: 'savePriceList',
    urlPattern: /savePriceList/,
    findRecord: findPriceList,
    buildValue: (editNumber, fieldName) =>
      fieldName === 'validTo' ? `${2040 + editNumber}-03-31` : `Edit ${editNumber}`,
  }),
  'PriceList prices': buildAdapter({
    urlPattern: /savePriceList/,
    async seedRecord() {
      await seedProducts([buildProduct({ id: 'product-2', code: 'AU-1002' })]);
      await seedPriceLists([buildPriceList({ prices: { 'product-1': '1000.00', 'product-2': '1000.00' } })]);
    },
    findRecord: findPriceList,
    buildValue: (editNumber) => `${1000 + editNumber}.00`,
    getValues: ({ prices }) => prices,
    saveValues: savePrices,
    reloadsAfterSave: true,
  }),
};
