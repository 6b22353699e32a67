import {
  buildQuote,
  buildQuoteLine,
  getCompanyDate,
  openPhone,
  seedCompany,
  seedQuote,
} from '../helpers/services/index.js';

const QUOTE_KEY = { quoteId: 'quote-1', ownerId: 'user-1' };
const COUNT_OPTIONS = { ownerId: 'user-1', currentDate: getCompanyDate(0) };
const READ_URL_PATTERN = /:(runQuery|runAggregationQuery|batchGet)/;

let phone;
let initialReadCount;

beforeEach(async () => {
  phone = await openPhone(await seedCompany());
});

/** Seeds a quote, loads it with the counts and two status tabs, and returns it. */
async function loadQuote(overrides) {
  await seedQuote({ number: 'Q-2627-0001', ...overrides });
  const [quote] = await Promise.all([
    phone.runQuery('getQuote', QUOTE_KEY).unwrap(),
    phone.runQuery('countQuotes', COUNT_OPTIONS).unwrap(),
    ...['draft', 'sent'].map((status) => phone.runQuery('listQuotes', { ...COUNT_OPTIONS, status }).unwrap()),
  ]);
  initialReadCount = phone.proxy.countRequests(READ_URL_PATTERN);
  return quote;
}

async function listCachedIds(status) {
  const { pages } = await phone.getCachedData('listQuotes', { ...COUNT_OPTIONS, status });
  return pages.flatMap(({ items }) => items.map(({ id }) => id));
}

async function getCacheState() {
  return {
    draftIds: await listCachedIds('draft'),
    sentIds: await listCachedIds('sent'),
    counts: await phone.getCachedData('countQuotes', COUNT_OPTIONS),
    quote: await phone.getCachedData('getQuote', QUOTE_KEY),
    readCount: phone.proxy.countRequests(READ_URL_PATTERN) - initialReadCount,
  };
}

describe('without a read', () => {
  test('a first save adds the draft to its tab and count', async () => {
    await loadQuote();
    const draft = { ...buildQuote({ id: 'quote-2' }), lines: [buildQuoteLine({ id: 'line-2' })] };

    await phone.runMutation('saveDraft', { draft, savedQuote: null }).unwrap();

    expect(await getCacheState()).toMatchObject({
      draftIds: ['quote-2', 'quote-1'],
      counts: { draft: 2 },
      readCount: 0,
    });
  });

  test('a later save leaves the count unchanged', async () => {
    const savedQuote = await loadQuote();

    await phone
      .runMutation('saveDraft', { draft: { ...savedQuote, discountPct: '10' }, savedQuote })
      .unwrap();

    expect(await getCacheState()).toMatchObject({
      draftIds: ['quote-1'],
      counts: { draft: 1 },
      quote: { total: '14400.00' },
      readCount: 0,
    });
  });

  test('a send moves the quote to the Sent tab, in order of validity', async () => {
    await seedQuote({ id: 'quote-2', status: 'sent', validUntil: getCompanyDate(1), lines: [] });
    const savedQuote = await loadQuote();

    await phone.runMutation('sendQuote', savedQuote).unwrap();

    expect(await getCacheState()).toMatchObject({
      draftIds: [],
      sentIds: ['quote-2', 'quote-1'],
      counts: { draft: 0, sent: 2, awaitingReply: 2 },
      readCount: 0,
    });
  });

  test('an approval updates the open quote', async () => {
    const quote = await loadQuote({ status: 'sent' });

    await phone.runMutation('changeQuoteStatus', { quote, status: 'approved' }).unwrap();

    expect(await getCacheState()).toMatchObject({
      sentIds: [],
      counts: { sent: 0, approved: 1, awaitingReply: 0 },
      quote: { status: 'approved' },
      readCount: 0,
    });
  });

  test('a deletion removes the draft', async () => {
    const savedQuote = await loadQuote();

    await phone.runMutation('deleteDraft', savedQuote).unwrap();

    expect(await getCacheState()).toMatchObject({ draftIds: [], counts: { draft: 0 }, readCount: 0 });
  });
});
