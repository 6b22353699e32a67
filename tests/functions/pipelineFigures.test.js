import { array, assert, asyncProperty, constantFrom, integer, record } from 'fast-check';
import { sumDecimals } from '../../domain/common/decimal.js';
import { listOpenQuoteValues } from '../../domain/crm/openQuotes.js';
import { getPipelineFigures } from '../../functions/pipeline/getPipelineFigures.js';
import { addPipelineFields } from '../../migrations/pipeline.js';
import {
  callFunction,
  findDocument,
  firestore,
  seedDocuments,
  seedQuote,
  seedUser,
} from '../helpers/backend.js';
import { buildLead, buildQuote, buildQuoteLine, getCompanyDate } from '../helpers/builders.js';
import { getAggregationIndex, PIPELINE_INDEXES } from '../helpers/queryIndexes.js';
import { seedQuotePrerequisites } from '../helpers/quoteExport.js';
import { readWorkbook } from '../helpers/workbooks.js';
import { getFinancialPeriod } from '../../domain/orders/financialYear.js';

const JUNE = { startDate: '2026-06-01', endDate: '2026-06-30' };
// In Asia/Kolkata
const START_OF_JUNE = new Date('2026-05-31T18:30Z');
const START_OF_JULY = new Date('2026-06-30T18:30Z');
let owner;

beforeEach(async () => {
  owner = await seedQuotePrerequisites();
});

function getFigures() {
  return getPipelineFigures({ firestore, caller: { role: 'partner' } }, { currency: 'INR', period: JUNE });
}

async function listLeadValues() {
  return listOpenQuoteValues(await findDocument('Lead/lead-1'), getCompanyDate(0));
}

describe('an approved quote with a sent revision', () => {
  beforeEach(async () => {
    await seedQuote({ status: 'approved', number: 'Q-2627-0001', sentAt: START_OF_JUNE });
    const lines = [buildQuoteLine({ id: 'line-2', quoteId: 'quote-2', areaM2: '30' })];
    await seedQuote({ id: 'quote-2', rootQuoteId: 'quote-1', lines });
    await callFunction('sendQuote', { quoteId: 'quote-2', expectedVersion: 1 }, owner);
  });

  function convertFirstQuote() {
    return callFunction('convertQuote', { quoteId: 'quote-1', expectedVersion: 2 }, owner);
  }

  async function expectOnlyRevisionOpen() {
    expect((await getFigures()).openQuotes).toMatchObject({
      count: 1,
      value: '23000.00',
      approved: { count: 0 },
    });
    expect(await listLeadValues()).toEqual([{ currency: 'INR', amount: '23000.00' }]);
  }

  test("is open once, at the revision's value", async () => {
    await expectOnlyRevisionOpen();
  });

  test('is not open after a conversion', async () => {
    await convertFirstQuote();

    expect((await getFigures()).openQuotes).toMatchObject({ count: 0, value: '0.00' });
    expect(await listLeadValues()).toEqual([]);
  });

  test('is open again after the order is cancelled', async () => {
    const { orderId } = await convertFirstQuote();

    await callFunction('cancelOrder', { orderId, expectedVersion: 1, reason: 'Wrong shade' }, owner);

    await expectOnlyRevisionOpen();
  });
});

test('groups the losses of a period by reason, and returns no typed text', async () => {
  const lostLead = { status: 'lost', lostAt: START_OF_JUNE, lossReason: 'Price too high' };
  const rejectedQuote = { status: 'rejected', rejectedAt: START_OF_JUNE, rejectionReason: 'Price too high' };
  const leadOverrides = [{}, { lossReason: null }, { lostAt: START_OF_JULY }];
  const quoteOverrides = [
    {},
    {},
    { rejectionReason: 'Mrs Rao moved' },
    { currency: 'USD' },
    { rejectedAt: START_OF_JULY },
  ];
  await seedDocuments(
    'Lead',
    leadOverrides.map((overrides, index) => buildLead({ ...lostLead, id: `lost-${index}`, ...overrides })),
  );
  await seedDocuments(
    'Quote',
    quoteOverrides.map((overrides, index) =>
      buildQuote({ ...rejectedQuote, id: `quote-${index}`, ...overrides }),
    ),
  );

  expect((await getFigures()).losses).toEqual([
    { reason: 'Price too high', leadCount: 1, quoteCount: 2, value: '32000.00' },
    { reason: 'Not given', leadCount: 1, quoteCount: 0, value: '0.00' },
    { reason: 'Other', leadCount: 0, quoteCount: 1, value: '16000.00' },
  ]);
});

test('the figures and the rebuilt lead equal a recount of the quotes', async () => {
  const quoteArbitrary = record({
    status: constantFrom('draft', 'sent', 'sent', 'approved', 'rejected'),
    total: integer({ min: 100, max: 1e9 }).map((minorUnits) => String(minorUnits).replace(/..$/, '.$&')),
    validUntil: constantFrom(...[-1, 0, 1].map(getCompanyDate)),
    supersededBy: constantFrom(null, null, { id: 'newer' }),
    rejectionReason: constantFrom(null, 'No response', 'Typed reason'),
  });
  const sumValues = (records, fieldName) => sumDecimals(records.map((item) => item[fieldName])).toFixed(2);

  await assert(
    asyncProperty(array(quoteArbitrary, { minLength: 20, maxLength: 20 }), async (quotes) => {
      const buildStoredQuote = (quote, index) =>
        buildQuote({
          ...quote,
          id: `quote-${index}`,
          amountPayable: quote.total,
          totalMinorUnits: 0,
          rejectedAt: quote.status === 'rejected' ? START_OF_JUNE : null,
        });
      await seedDocuments('Quote', quotes.map(buildStoredQuote));
      const rejectedQuotes = quotes.filter(({ status }) => status === 'rejected');
      const openQuotes = quotes.filter(
        (quote) =>
          ['sent', 'approved'].includes(quote.status) &&
          !quote.supersededBy &&
          quote.validUntil >= getCompanyDate(0),
      );

      await addPipelineFields({ firestore });

      const figures = await getFigures();
      expect(figures.openQuotes).toMatchObject({
        count: openQuotes.length,
        value: sumValues(openQuotes, 'total'),
      });
      expect(sumValues(await listLeadValues(), 'amount')).toBe(sumValues(openQuotes, 'total'));
      expect(sumValues(figures.losses, 'value')).toBe(sumValues(rejectedQuotes, 'total'));
    }),
    { seed: 2627, numRuns: 4 },
  );
});

test('the aggregations need exactly PIPELINE_INDEXES', async () => {
  const aggregateQueryPrototype = Object.getPrototypeOf(firestore.collection('Quote').count());
  const serializeSpy = jest.spyOn(aggregateQueryPrototype, 'toProto');

  await getFigures();

  const indexes = serializeSpy.mock.results.map(({ value }) =>
    getAggregationIndex(value.structuredAggregationQuery),
  );
  expect(new Set(indexes.filter(Boolean))).toEqual(new Set(PIPELINE_INDEXES));
});

test('exportFigures writes a sheet for each panel, with no client name', async () => {
  const partner = await seedUser({ id: 'partner', role: 'partner' });
  await seedQuote({ status: 'approved', number: 'Q-2627-0001' });
  await callFunction('convertQuote', { quoteId: 'quote-1', expectedVersion: 1 }, owner);
  await seedDocuments('Quote', [
    buildQuote({ id: 'open', status: 'sent' }),
    buildQuote({ id: 'lost', status: 'rejected', rejectedAt: new Date() }),
  ]);
  const { fy } = getFinancialPeriod(getCompanyDate(0));

  const sheets = await readWorkbook(
    (await callFunction('exportFigures', { fy, currency: 'INR' }, partner)).url,
  );

  expect(sheets).toMatchObject({
    Months: expect.arrayContaining([expect.objectContaining({ Revenue: 16000, Orders: 1 })]),
    Region: [{ Region: 'West', Revenue: 16000 }],
    Brand: [{ Brand: 'Aurelia', Revenue: 16000 }],
    Channel: [{ Channel: 'Architect', Revenue: 16000 }],
    Salesperson: [{ Salesperson: 'Asha Mehta', Revenue: 16000 }],
    'Top tiles': [{ Tile: 'Statuario Gold', Boxes: 16 }],
    'Open quotes': [
      { Status: 'Sent', Value: 16000 },
      { Status: 'Approved', Value: 0 },
    ],
    'Why we lose': [{ Reason: 'Not given', 'Quotes rejected': 1 }],
  });
  expect(JSON.stringify(sheets)).not.toContain('Banyan');
});
