import {
  buildPriceList,
  buildQuote,
  buildQuoteLine,
  COMMIT_URL_PATTERN,
  findDocument,
  listDocuments,
  openPhone,
  seedCompany,
  seedPriceLists,
  seedQuote,
} from '../helpers/services/index.js';

const QUOTE_KEY = { quoteId: 'quote-1', ownerId: 'user-1' };

let user;
let phone;

beforeEach(async () => {
  user = await seedCompany();
  phone = await openPhone(user);
});

const findStoredQuote = () => findDocument('Quote/quote-1');

/** Commits the pending save and loses its response. The backend is unreachable until the save has failed. */
async function dropResponseInOutage(savePromise) {
  const exchange = await phone.proxy.interceptRequest(COMMIT_URL_PATTERN);
  phone.proxy.setReachable(false);
  await exchange.dropResponse();
  const result = await savePromise;
  phone.proxy.setReachable(true);
  return result;
}

describe('saving a new draft', () => {
  const saveNewDraft = () =>
    phone.runMutation('saveDraft', {
      draft: { ...buildQuote(), lines: [buildQuoteLine()] },
      savedQuote: null,
    });

  test('writes the quote and its line in one commit', async () => {
    await saveNewDraft().unwrap();

    expect(await findStoredQuote()).toMatchObject({ total: '16000.00', version: 1 });
    expect(await listDocuments('QuoteLine')).toMatchObject([{ boxes: 16 }]);
    expect(phone.proxy.countRequests(COMMIT_URL_PATTERN)).toBe(1);
  });

  test('succeeds while the numbering request is still pending', async () => {
    const savePromise = saveNewDraft();

    await phone.proxy.interceptRequest(/assignQuoteNumber/);

    expect(await savePromise).toMatchObject({ data: { number: null, version: 1 } });
  });

  test('is numbered by the next save when the numbering request is refused', async () => {
    const savePromise = saveNewDraft();
    (await phone.proxy.interceptRequest(/assignQuoteNumber/)).refuseRequest();

    phone.runMutation('verifyDraft', await savePromise.unwrap());
    await (await phone.proxy.interceptRequest(/assignQuoteNumber/)).deliverResponse();

    expect((await findStoredQuote()).number).toMatch(/^Q-\d{4}-0001$/);
  });

  test('uses one number when the numbering request arrives twice', async () => {
    saveNewDraft();
    const exchange = await phone.proxy.interceptRequest(/assignQuoteNumber/);

    await exchange.repeatRequest();
    await exchange.deliverResponse();

    expect((await findStoredQuote()).number).toMatch(/-0001$/);
  });

  test('names a changed currency as the cause of a denial', async () => {
    await seedPriceLists([buildPriceList({ currency: 'USD', version: 2 })]);

    expect((await saveNewDraft()).error.userMessage).toMatch(
      /^Retail is now in USD, and this quote is in INR/,
    );
  });

  test('is denied on an archived list', async () => {
    await seedPriceLists([buildPriceList({ isArchived: true, version: 2 })]);

    expect((await saveNewDraft()).error.code).toBe('permission-denied');
  });

  test('explains a denial that a changed price caused', async () => {
    await seedPriceLists([buildPriceList({ prices: { 'product-1': '1100.00' }, version: 2 })]);

    const { error } = await saveNewDraft();

    expect(error).toMatchObject({
      code: 'permission-denied',
      userMessage: 'Your prices or limits have changed. Check them and try again.',
    });
  });
});

describe('saving an edited draft', () => {
  let savedQuote;

  beforeEach(async () => {
    await seedQuote({ number: 'Q-2627-0001' });
    savedQuote = await phone.services.quotes.getQuote(QUOTE_KEY);
  });

  const saveSiteName = (siteName, savingPhone = phone) =>
    savingPhone.runMutation('saveDraft', { draft: { ...savedQuote, siteName }, savedQuote });

  test('succeeds when only the response is lost', async () => {
    const savePromise = saveSiteName('Hill House');

    await phone.proxy.dropResponse(COMMIT_URL_PATTERN);

    expect(await savePromise).toMatchObject({ data: { siteName: 'Hill House', version: 2 } });
  });

  test('fails as unconfirmed when the request times out before it arrives', async () => {
    const { result } = await phone.proxy.hangRequest(COMMIT_URL_PATTERN, () => saveSiteName('Hill House'));

    expect(result).toMatchObject({ error: { code: 'unconfirmed' } });
  });

  test('fails as offline when the response is lost in an outage', async () => {
    const result = await dropResponseInOutage(saveSiteName('Hill House'));

    expect(result).toMatchObject({ error: { code: 'offline' } });
  });

  test('overwrites this phone’s own unconfirmed save', async () => {
    await dropResponseInOutage(saveSiteName('Hill House'));

    await saveSiteName('River House').unwrap();

    expect(await findStoredQuote()).toMatchObject({ siteName: 'River House', version: 3 });
  });

  test('fails as a conflict after another phone’s save', async () => {
    await saveSiteName('River House', await openPhone(user)).unwrap();

    const { error } = await saveSiteName('Hill House');

    expect(error.code).toBe('conflict');
    expect(await findStoredQuote()).toMatchObject({ siteName: 'River House', version: 2 });
  });

  test('fails as not found after another phone’s deletion', async () => {
    const otherPhone = await openPhone(user);
    await otherPhone.runMutation('deleteDraft', savedQuote).unwrap();

    const { error } = await saveSiteName('Hill House');

    expect(error.code).toBe('not-found');
    expect(await listDocuments('Quote')).toEqual([]);
  });

  test('keeps a client name that a lead rename changed meanwhile', async () => {
    await seedQuote({ number: 'Q-2627-0001', clientName: 'Banyan Architects' });

    await saveSiteName('Hill House').unwrap();

    expect(await findStoredQuote()).toMatchObject({
      siteName: 'Hill House',
      clientName: 'Banyan Architects',
    });
  });

  test('is denied when its request arrives again after a newer save', async () => {
    const savePromise = saveSiteName('Hill House');
    const exchange = await phone.proxy.interceptRequest(COMMIT_URL_PATTERN);
    await exchange.deliverResponse();
    savedQuote = await savePromise.unwrap();
    await saveSiteName('River House').unwrap();

    expect(await exchange.repeatRequest()).toBe(403);

    expect(await findStoredQuote()).toMatchObject({ siteName: 'River House', version: 3 });
  });

  test('updates the cached quote on a slow connection', async () => {
    await phone.runQuery('getQuote', QUOTE_KEY).unwrap();
    phone.proxy.setLatency(50);

    await saveSiteName('Hill House').unwrap();

    expect(await phone.getCachedData('getQuote', QUOTE_KEY)).toMatchObject({ siteName: 'Hill House' });
  });

  test('writes nothing in airplane mode', async () => {
    phone.setAirplaneMode(true);

    const { error } = await saveSiteName('Hill House');

    expect(error.code).toBe('offline');
    expect(await findStoredQuote()).toMatchObject({ siteName: 'Lake House', version: 1 });
  });
});
