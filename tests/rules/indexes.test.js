import { FORMAT_VERSION } from '../../domain/common/dataFormat.js';
import { QUOTE_STATUS_LABELS } from '../../domain/quotes/quoteStatus.js';
import { createServices } from '../../services/createServices.js';
import { buildActivity, buildDeck, buildLead, buildOrder, buildProduct } from '../helpers/builders.js';
import {
  COMPOSITE_INDEXES,
  EXEMPT_FIELDS,
  findExemptFields,
  getCompositeIndex,
  PIPELINE_INDEXES,
  SERVER_INDEXES,
} from '../helpers/queryIndexes.js';
import { callers, seedDraft, seedRecords, setUpRulesTests } from '../helpers/rulesEnvironment.js';

const { firestore, uid, user } = callers.superAdmin;
const auth = {
  currentUser: { uid, getIdToken: async () => 'token' },
  onAuthStateChanged: () => {},
  onIdTokenChanged: () => {},
};
const services = createServices({ firebase: { auth, firestore }, device: {} });
const currentDate = '2026-06-15';

function addOwnerFilters(...optionSets) {
  return optionSets.flatMap((options) => [null, 'user-1'].map((ownerId) => ({ ...options, ownerId })));
}

/** Each method is called once with each of its arguments. One with none only calls a function. */
const ARGUMENTS_BY_METHOD = {
  'account.getSession': [null],
  'catalogue.getProduct': ['product-1'],
  'catalogue.listPriceLists': [user],
  'catalogue.listProducts': [undefined],
  'catalogue.findSimilarProducts': [],
  'dashboard.getPipelineFigures': [],
  'dashboard.getSalesFigures': [],
  'decks.getDeck': ['deck-1'],
  'decks.listDecks': addOwnerFilters({}),
  'leads.getLead': addOwnerFilters({ leadId: 'lead-1' }),
  'leads.getOpenRecords': [{ leadId: 'lead-1', ownerId: 'user-1', currentDate }],
  'leads.listActivityAttachments': addOwnerFilters({ activityId: 'activity-1' }),
  'leads.listLeadRecords': addOwnerFilters(
    ...['Activity', 'Attachment', 'Quote', 'Task'].map((collectionName) => ({
      collectionName,
      leadId: 'lead-1',
    })),
  ),
  'leads.listLeads': addOwnerFilters(
    { searchText: '', includesNextTask: true },
    { searchText: '', status: 'new' },
    { searchText: 'banyan' },
    { searchText: 'banyan', status: 'new' },
  ),
  'leads.listLeadsWithPhone': ['+919000000100'],
  'orders.getOrder': ['order-1'],
  'orders.listOrders': addOwnerFilters(
    ...['confirmed', 'toDeliver', 'balanceDue'].flatMap((filterName) => [
      { filterName },
      { filterName, searchText: 'banyan', period: { startDate: currentDate, endDate: currentDate } },
    ]),
  ),
  'quotes.countQuotes': addOwnerFilters({ currentDate }),
  'quotes.findQuote': addOwnerFilters({ quoteId: 'quote-1' }),
  'quotes.getClient': ['lead-1'],
  'quotes.getQuote': addOwnerFilters({ quoteId: 'quote-1' }),
  'quotes.getQuoteSummary': ['quote-1'],
  'quotes.listQuotes': addOwnerFilters(
    { searchText: 'banyan' },
    { searchText: '-' },
    ...Object.keys(QUOTE_STATUS_LABELS).map((status) => ({ status, currentDate })),
  ),
  'tasks.countDueTasks': [0],
  'tasks.getNextSteps': [currentDate],
  'tasks.getOwnSalesFigures': [],
  'tasks.listFutureTasks': [null],
  'tasks.listOpenTasks': [null],
  'tasks.listQuoteTasks': ['quote-1'],
  'users.listUsers': [null],
  'activities.deleteActivity': [{ id: 'missing', leadId: 'own-lead', ownerId: uid }],
};

/** Returns the StructuredQuery of every query and count that the services send. */
async function captureQueries() {
  const fetchSpy = jest.spyOn(globalThis, 'fetch');
  for (const [methodPath, methodArguments] of Object.entries(ARGUMENTS_BY_METHOD)) {
    const [serviceName, methodName] = methodPath.split('.');
    await Promise.all(methodArguments.map((argument) => services[serviceName][methodName](argument)));
  }
  const requests = fetchSpy.mock.calls.map(([, { body }]) => JSON.parse(body));
  fetchSpy.mockRestore();
  return requests.flatMap((request) => (request.structuredAggregationQuery ?? request).structuredQuery ?? []);
}

setUpRulesTests();

test('has arguments for every service method that reads records', () => {
  const readMethodPaths = Object.entries(services)
    .filter(([serviceName]) => !['mediaStore', 'preferences', 'reportError'].includes(serviceName))
    .flatMap(([serviceName, service]) => Object.keys(service).map((name) => `${serviceName}.${name}`))
    .filter((methodPath) => /\.(count|find|get|list|search)/.test(methodPath));

  expect(readMethodPaths.filter((methodPath) => !ARGUMENTS_BY_METHOD[methodPath])).toEqual([]);
});

describe("the app's queries", () => {
  let queries;

  beforeEach(async () => {
    await seedDraft();
    await seedRecords({
      Activity: [buildActivity()],
      Lead: [buildLead({ id: 'own-lead', ownerId: uid })],
      Deck: [buildDeck()],
      Metadata: [{ id: 'format', version: FORMAT_VERSION }],
      Order: [buildOrder()],
      Product: [buildProduct()],
    });
    queries = await captureQueries();
  });

  test('need exactly the indexes of firestore.indexes.json that the server does not', () => {
    const requiredIndexes = new Set(queries.map(getCompositeIndex).filter(Boolean));

    expect(COMPOSITE_INDEXES.toSorted()).toEqual(
      [...requiredIndexes, ...SERVER_INDEXES, ...PIPELINE_INDEXES].sort(),
    );
  });

  test('use no field that is exempt from indexing', () => {
    expect(queries.flatMap(findExemptFields)).toEqual([]);
  });
});

// A document may have 40,000 index entries, and each map key takes two.
test('exempts the 20,000 prices of a list from indexing', () => {
  expect(EXEMPT_FIELDS).toContain('PriceList.prices');
});

// Index entries count towards a transaction's 10 MiB, and an import writes 2,000 products in one.
test('exempts every Product field from indexing', () => {
  expect(EXEMPT_FIELDS).toContain('Product.*');
});
