import {
  callFunction,
  resetBackend,
  seedCompanySettings,
  seedDocuments,
  seedUser,
} from '../helpers/backend.js';
import { buildLead, buildQuote } from '../helpers/builders.js';
import { readWorkbook } from '../helpers/workbooks.js';

const JUNE = { startDate: '2026-06-01', endDate: '2026-06-30' };

let user;

beforeEach(async () => {
  await resetBackend();
  [user] = await Promise.all([seedUser(), seedCompanySettings()]);
});

async function exportSheets(functionName, filters, caller = user) {
  const { url } = await callFunction(functionName, { ownerId: null, ...filters }, caller);
  return readWorkbook(url);
}

test('a lead keeps its phone and a leading = as text, and its date as a date', async () => {
  await seedDocuments('Lead', [
    buildLead({ name: '=1+1', phone: '+919000000001', createdAt: new Date('2026-06-14T19:00Z') }),
  ]);

  expect((await exportSheets('exportLeads')).Leads).toMatchObject([
    {
      Name: '=1+1',
      Phone: '+919000000001',
      Status: 'New',
      Salesperson: 'Asha Mehta',
      Created: new Date('2026-06-15'),
    },
  ]);
});

test('a lost lead has its reason', async () => {
  await seedDocuments('Lead', [buildLead({ status: 'lost', lossReason: 'Price' })]);

  expect((await exportSheets('exportLeads')).Leads).toMatchObject([
    { Status: 'Lost', 'Loss reason': 'Price' },
  ]);
});

test('only an open quote has an open value', async () => {
  const overridesList = [
    {},
    { status: 'draft' },
    { validUntil: '2020-01-31' },
    { supersededBy: { id: 'quote-0', number: 'Q-0' } },
    { confirmedOrderId: 'order-1' },
  ];
  const quotes = overridesList.map((overrides, index) =>
    buildQuote({ id: `quote-${index}`, status: 'sent', createdAt: new Date(index), ...overrides }),
  );
  await seedDocuments('Quote', quotes);

  const { Quotes } = await exportSheets('exportQuotes', { period: null });

  expect(Quotes.map((row) => row['Open value'])).toEqual([16000, null, null, null, null]);
});

test('a quote has numeric amounts and its derived status', async () => {
  await seedDocuments('Quote', [buildQuote({ status: 'sent', validUntil: '2020-01-31', discountPct: '10' })]);

  expect((await exportSheets('exportQuotes', { period: null })).Quotes).toMatchObject([
    {
      Status: 'Expired',
      Subtotal: 16000,
      Discount: 1600,
      Total: 14400,
      'Valid until': new Date('2020-01-31'),
    },
  ]);
});

test('a period of quotes starts and ends at midnight in the company’s time zone', async () => {
  const instants = ['2026-05-31T18:29Z', '2026-05-31T18:30Z', '2026-06-30T18:29Z', '2026-06-30T18:30Z'];
  await seedDocuments(
    'Quote',
    instants.map((instant, index) =>
      buildQuote({ id: `quote-${index}`, number: `Q-${index}`, createdAt: new Date(instant) }),
    ),
  );

  expect((await exportSheets('exportQuotes', { period: JUNE })).Quotes).toMatchObject([
    { Quote: 'Q-1' },
    { Quote: 'Q-2' },
  ]);
});

describe.each([
  ['Lead', buildLead, {}],
  ['Quote', buildQuote, { period: null }],
])('with a %s of each of two users', (collectionName, buildRecord, filters) => {
  test.each([
    ['partner', 1],
    ['super_admin', 2],
  ])('a %s exports %i', async (role, rowCount) => {
    const caller = await seedUser({ id: 'user-2', role });
    await seedDocuments(collectionName, [buildRecord(), buildRecord({ id: 'record-2', ownerId: 'user-2' })]);

    const sheets = await exportSheets(`export${collectionName}s`, filters, caller);

    expect(sheets[`${collectionName}s`]).toHaveLength(rowCount);
  });
});
