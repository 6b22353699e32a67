import {
  buildLead,
  buildQuoteLine,
  COMMIT_URL_PATTERN,
  findDocument,
  listDocuments,
  openPhone,
  seedCompany,
  seedDocuments,
  seedQuote,
} from '../helpers/services/index.js';

const QUOTE_KEY = { quoteId: 'quote-1', ownerId: 'user-1' };
const SUPERSEDED_BY = { id: 'quote-9', number: 'Q-2627-0009', total: '18000.00', currency: 'INR' };

let phone;

beforeEach(async () => {
  phone = await openPhone(await seedCompany());
});

const findStoredQuote = () => findDocument('Quote/quote-1');

async function seedAndGetQuote(overrides) {
  await seedQuote({ number: 'Q-2627-0001', ...overrides });
  return phone.services.quotes.getQuote(QUOTE_KEY);
}

function saveDraft(savedQuote, changes) {
  return phone.runMutation('saveDraft', { draft: { ...savedQuote, ...changes }, savedQuote });
}

/** Returns the undelivered request of a mutation that has timed out. */
function timeOutMutation(name, argument, urlPattern) {
  return phone.proxy.hangRequest(urlPattern, () => phone.runMutation(name, argument));
}

describe('a request that arrives after its timeout', () => {
  test('does not send a later version', async () => {
    const quote = await seedAndGetQuote();
    const exchange = await timeOutMutation('sendQuote', quote, /sendQuote/);
    await saveDraft(quote, { lines: [buildQuoteLine({ areaM2: '1382' })] }).unwrap();

    expect(await exchange.repeatRequest()).toBe(409);

    expect(await findStoredQuote()).toMatchObject({ status: 'draft', total: '1056000.00' });
  });

  test('does not delete a newer save', async () => {
    const quote = await seedAndGetQuote();
    const exchange = await timeOutMutation('deleteDraft', quote, COMMIT_URL_PATTERN);
    await saveDraft(quote, { siteName: 'Hill House' }).unwrap();

    expect(await exchange.repeatRequest()).toBe(403);

    expect(await findStoredQuote()).toMatchObject({ siteName: 'Hill House' });
    expect(await listDocuments('QuoteLine')).toHaveLength(1);
  });

  test('makes the next save a conflict if it sends the draft first', async () => {
    const quote = await seedAndGetQuote();
    const exchange = await timeOutMutation('sendQuote', quote, /sendQuote/);

    expect(await exchange.repeatRequest()).toBe(200);

    expect(await saveDraft(quote, {})).toMatchObject({ error: { code: 'conflict' } });
  });
});

describe('a lost response', () => {
  test('to a send counts as success', async () => {
    const sendPromise = phone.runMutation('sendQuote', await seedAndGetQuote());

    await phone.proxy.dropResponse(/sendQuote/);

    expect(await sendPromise).toMatchObject({ data: { status: 'sent', number: 'Q-2627-0001' } });
  });

  test('to an approval counts as success', async () => {
    const quote = await seedAndGetQuote({ status: 'sent' });
    const approvalPromise = phone.runMutation('changeQuoteStatus', { quote, status: 'approved' });

    await phone.proxy.dropResponse(COMMIT_URL_PATTERN);

    expect(await approvalPromise).toMatchObject({ data: { status: 'approved' } });
  });

  test('to a conversion returns the order', async () => {
    const conversionPromise = phone.runMutation('convertQuote', {
      quote: await seedAndGetQuote({ status: 'approved' }),
    });

    await phone.proxy.dropResponse(/convertQuote/);

    const { orderId } = await conversionPromise.unwrap();
    expect(await listDocuments('Order')).toMatchObject([{ id: orderId }]);
  });

  test.each([
    ['5000.00', false],
    ['6000.00', true],
  ])(
    'to a conversion, retried with an advance of %s, has hasIgnoredInput %s',
    async (amount, hasIgnoredInput) => {
      const quote = await seedAndGetQuote({ status: 'approved' });
      const advance = {
        id: 'payment-1',
        amount: '5000.00',
        paidOn: '2026-06-01',
        method: 'cash',
        reference: '',
      };
      await phone.runMutation('convertQuote', { quote, advance }).unwrap();

      const result = await phone
        .runMutation('convertQuote', { quote, advance: { ...advance, amount } })
        .unwrap();

      expect(result).toMatchObject({ hasIgnoredInput });
      expect(await listDocuments('Order')).toMatchObject([{ payments: [advance] }]);
    },
  );
});

describe('a sent quote that was superseded after it was read', () => {
  let quote;

  beforeEach(async () => {
    quote = await seedAndGetQuote({ status: 'sent' });
    await seedQuote({ status: 'sent', version: quote.version + 1, supersededBy: SUPERSEDED_BY });
  });

  test('is not approved', async () => {
    const result = await phone.runMutation('changeQuoteStatus', { quote, status: 'approved' });

    expect(result).toMatchObject({ error: { code: 'conflict' } });
  });

  test('can be rejected', async () => {
    await phone
      .runMutation('changeQuoteStatus', { quote, status: 'rejected', rejectionReason: null })
      .unwrap();

    expect(await findStoredQuote()).toMatchObject({ status: 'rejected' });
  });

  test('counts as sent but not as awaiting a reply', async () => {
    await seedQuote({
      id: 'quote-2',
      status: 'sent',
      lines: [buildQuoteLine({ id: 'line-2', quoteId: 'quote-2' })],
    });

    const counts = await phone.services.quotes.countQuotes({ ownerId: 'user-1', currentDate: '2026-06-01' });

    expect(counts).toMatchObject({ sent: 2, awaitingReply: 1 });
  });
});

test('a draft with an invalid line is unreadable, so no save can drop that line', async () => {
  await seedQuote();
  await seedDocuments('QuoteLine', [
    buildQuoteLine({ measurement: { unit: 'm2', area: '20', surfaces: [null] } }),
  ]);

  expect(await phone.runQuery('getQuote', QUOTE_KEY)).toMatchObject({ error: { code: 'unreadable' } });
});

test.each([
  ['the open version', null, []],
  ['a superseded version', SUPERSEDED_BY, ['quote-1']],
])("rejecting %s leaves the lead's open quotes correct", async (_, supersededBy, expectedRootIds) => {
  await seedDocuments('Lead', [buildLead({ openQuotes: { 'quote-1': {} } })]);
  const quote = await seedAndGetQuote({ status: 'sent', supersededBy });

  await phone.services.quotes.changeStatus({ quote, status: 'rejected', rejectionReason: null });

  expect(Object.keys((await findDocument('Lead/lead-1')).openQuotes)).toEqual(expectedRootIds);
});
