import { omitFields } from '../../domain/common/changes.js';
import { migrateProject } from '../../migrations/migrateProject.js';
import { extractPdfText } from '../helpers/pdfText.js';
import { downloadExport, downloadOrderPdf } from '../helpers/quoteExport.js';
import {
  FORMAT_1_FIXTURE,
  getDocumentsByPath,
  listContentWords,
  seedFixtureProject,
} from '../helpers/services/format1.js';
import {
  auth,
  buildActivity,
  buildAttachment,
  buildCompanySettings,
  buildDeck,
  buildLead,
  buildOrder,
  buildPriceList,
  buildProduct,
  buildQuote,
  buildQuoteLine,
  buildTask,
  buildUser,
  callFunction,
  findDocument,
  firestore,
  openPhone,
  resetBackend,
} from '../helpers/services/index.js';

const { documents, pdfTexts } = FORMAT_1_FIXTURE;
let migratedDocuments;
let usersById;

// The migration dominates the time, so each test starts from a copy of one run's result.
beforeAll(async () => {
  await resetBackend();
  await seedFixtureProject(documents);
  await migrateProject({ auth, firestore });
  migratedDocuments = await getDocumentsByPath();
});

beforeEach(async () => {
  usersById = await seedFixtureProject(migratedDocuments);
});

test('every format 1 field outside the read models and search tokens has its value', async () => {
  const sourceEntries = Object.entries(documents)
    .filter(([path]) => !/^(CatalogueShard|SalesFigures)\//.test(path))
    .map(([path, data]) => [path, omitFields(data, ['searchTokens'])]);

  expect(await getDocumentsByPath()).toMatchObject(Object.fromEntries(sourceEntries));
});

test('every record has the fields of a new one', async () => {
  const newRecordsByCollection = {
    Activity: buildActivity(),
    Attachment: buildAttachment(),
    CompanySettings: buildCompanySettings(),
    Deck: buildDeck(),
    Lead: buildLead(),
    Order: buildOrder(),
    PriceList: buildPriceList(),
    Product: buildProduct(),
    Quote: buildQuote(),
    QuoteLine: buildQuoteLine(),
    Task: buildTask(),
    User: buildUser(),
  };

  const missingFields = Object.entries(await getDocumentsByPath()).flatMap(([path, data]) =>
    Object.keys(newRecordsByCollection[path.split('/')[0]] ?? {})
      .filter((fieldName) => fieldName !== 'id' && !(fieldName in data))
      .map((fieldName) => `${path}.${fieldName}`),
  );

  expect(missingFields).toEqual([]);
});

test('a lead is found by a word of its address', async () => {
  const { services } = await openPhone(usersById['user-1']);

  const { items } = await services.leads.listLeads({ ownerId: 'user-1', searchText: 'pune' });

  expect(items).toMatchObject([{ siteAddress: '7 Lake Road, Pune' }]);
});

test('the app opens every kind of record', async () => {
  const { services } = await openPhone(usersById['user-1']);
  const ownerId = 'user-1';

  expect(await services.account.getSession()).toMatchObject({
    formatVersion: 2,
    company: { taxRatePct: '18' },
  });
  expect(await services.catalogue.listProducts()).toMatchObject([{ version: 1 }, { version: 1 }]);
  expect(await services.leads.getLead({ leadId: 'lead-1', ownerId })).toMatchObject({
    status: 'won',
    nextTask: { id: 'task-1' },
  });
  expect(await services.decks.getDeck('deck-1')).toMatchObject({ items: [{ productId: 'product-1' }] });
  expect(await services.quotes.getQuote({ quoteId: 'draft', ownerId })).toMatchObject({
    total: '16000.00',
    lines: [{ areaM2: '20' }],
  });
  expect(await services.quotes.getQuote({ quoteId: 'superseded', ownerId })).toMatchObject({
    supersededBy: { number: 'Q-2627-0003', total: '30172.48' },
  });
  expect(await services.orders.getOrder(documents['Quote/ordered'].orderId)).toMatchObject({
    number: 'SO-2627-0001',
  });
});

test('the app saves an edit', async () => {
  const { services } = await openPhone(usersById['user-1']);
  const record = await services.leads.getLead({ leadId: 'lead-1', ownerId: 'user-1' });

  await services.leads.saveLead({ id: 'lead-1', record, values: { name: 'Banyan Studio' } });

  expect(await findDocument('Lead/lead-1')).toMatchObject({ name: 'Banyan Studio', version: 2 });
});

test.each(['superseded', 'revision', 'ordered'])(
  'quote "%s" prints as it did, whatever changes later',
  async (quoteId) => {
    await firestore.doc('CompanySettings/company').update({ quoteTerms: 'Pay in full.' });
    await firestore.doc('Product/product-1').update({ name: 'Statuario Silver' });

    const pdfBytes = await downloadExport('exportQuotePdf', { quoteId }, usersById['user-1']);

    expect(listContentWords(extractPdfText(pdfBytes))).toEqual(
      listContentWords(pdfTexts[`Quote/${quoteId}`]),
    );
  },
);

test.each(['ordered', 'cancelled'])('the order of quote "%s" prints as it did', async (quoteId) => {
  const { orderId } = documents[`Quote/${quoteId}`];

  const pdfText = extractPdfText(await downloadOrderPdf(orderId, usersById['user-1']));

  expect(listContentWords(pdfText)).toEqual(listContentWords(pdfTexts[`Order/${orderId}`]));
});

test('an approved quote converts at its total', async () => {
  const request = { quoteId: 'revision', expectedVersion: documents['Quote/revision'].version };

  const { orderId } = await callFunction('convertQuote', request, usersById['user-1']);

  expect(await findDocument(`Order/${orderId}`)).toMatchObject({ status: 'confirmed', total: '30172.48' });
});

test('the amount payable is the total with tax', async () => {
  expect(await findDocument('Quote/revision')).toMatchObject({ amountPayable: '35603.53' });
});

test('an order is not listed as awaiting payment or delivery', async () => {
  const order = await findDocument(`Order/${documents['Quote/ordered'].orderId}`);

  expect(order).toMatchObject({ balanceDue: '18880.00', hasBalanceDue: false, isToDeliver: false });
});

test('the dashboard counts the confirmed order', async () => {
  const figures = await callFunction('salesFigures', { fy: '2026-27' }, usersById['admin-1']);

  expect(figures.currencies[0].quarters[3]).toEqual({ revenue: '16000.00', orders: 1, quotes: 3 });
});

test('the sessions of a disabled user are revoked', async () => {
  const { minAuthTime } = await findDocument('User/user-2');

  expect(minAuthTime).toBeGreaterThan(0);
});
