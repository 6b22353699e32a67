import {
  addAdjustment,
  addPriceChange,
  buildPriceSave,
  NO_PRICE_EDITS,
} from '../../domain/catalogue/priceEdits.js';
import { buildPriceList, findDocument, openPhone, seedCompany } from '../helpers/services/index.js';

const SEEN_LIST = buildPriceList();
const LIST_PATH = 'PriceList/price-list-1';

let phone;
let otherPhone;

beforeEach(async () => {
  const admin = await seedCompany({ role: 'super_admin' });
  [phone, otherPhone] = await Promise.all([openPhone(admin), openPhone(admin)]);
});

function buildPriceEdit(unitPrice, { productId = 'product-1', edits = NO_PRICE_EDITS } = {}) {
  return addPriceChange(edits, SEEN_LIST, { productId, unitPrice });
}

function saveEdits({ runMutation }, edits) {
  return runMutation('savePrices', buildPriceSave(SEEN_LIST, edits));
}

function saveDetails({ runMutation }, values) {
  return runMutation('savePriceList', { id: SEEN_LIST.id, record: SEEN_LIST, values });
}

function importPrice({ runMutation }, unitPrice) {
  const products = [{ code: 'AU-1001', expectedVersion: 1, unitPrice }];
  return runMutation('applyImport', { products, priceListId: SEEN_LIST.id, expectedPriceListVersion: 1 });
}

/** Fails the phone's request, and returns it for a late delivery. */
async function failRequest(urlPattern, sendRequest) {
  const exchangePromise = phone.proxy.interceptRequest(urlPattern);
  const resultPromise = sendRequest();
  const exchange = await exchangePromise;
  exchange.refuseRequest();
  await resultPromise;
  return exchange;
}

const getPrices = async () => (await findDocument(LIST_PATH)).prices;

test('a price saved from a stale list keeps its new name and end date', async () => {
  await saveDetails(otherPhone, { name: 'Dealer', validTo: '2099-03-31' }).unwrap();

  await saveEdits(phone, buildPriceEdit('1100')).unwrap();

  expect(await findDocument(LIST_PATH)).toMatchObject({
    name: 'Dealer',
    validTo: '2099-03-31',
    prices: { 'product-1': '1100.00' },
  });
});

test('a rename from a stale list keeps its new currency', async () => {
  await saveDetails(otherPhone, { currency: 'USD' }).unwrap();

  await saveDetails(phone, { name: 'Export', currency: 'INR' }).unwrap();

  expect(await findDocument(LIST_PATH)).toMatchObject({ name: 'Export', currency: 'USD' });
});

test('a price entered in the former currency is a conflict', async () => {
  await saveDetails(otherPhone, { currency: 'USD' }).unwrap();

  const { error } = await saveEdits(phone, buildPriceEdit('1100'));

  expect(error.conflict.fieldNames).toEqual(['currency']);
});

test('two valid date changes cannot end a list before it starts', async () => {
  await saveDetails(otherPhone, { validFrom: '2099-04-01' }).unwrap();

  const { error } = await saveDetails(phone, { validTo: '2099-03-31' });

  expect(error.userMessage).toBe('The end date can’t be before the start date.');
});

test('prices of different products are merged', async () => {
  await saveEdits(otherPhone, buildPriceEdit('500', { productId: 'product-2' })).unwrap();

  await saveEdits(phone, buildPriceEdit('1100')).unwrap();

  expect(await getPrices()).toEqual({ 'product-1': '1100.00', 'product-2': '500.00' });
});

test('two prices for one product are a conflict', async () => {
  await importPrice(otherPhone, '1400.00').unwrap();

  const { error } = await saveEdits(phone, buildPriceEdit('1100'));

  expect(error.conflict.fieldNames).toEqual(['prices.product-1']);
  expect(await getPrices()).toEqual({ 'product-1': '1400.00' });
});

test('a rise of 5% applies to the price that another admin imported', async () => {
  await importPrice(otherPhone, '1400.00').unwrap();

  await saveEdits(phone, addAdjustment(NO_PRICE_EDITS, '5')).unwrap();

  expect(await getPrices()).toEqual({ 'product-1': '1470.00' });
});

test('a rise applies once after a lost response', async () => {
  const [result] = await Promise.all([
    saveEdits(phone, addAdjustment(NO_PRICE_EDITS, '5')),
    phone.proxy.dropResponse(/savePriceList/),
  ]);

  expect(result.data.prices).toEqual({ 'product-1': '1050.00' });
});

test('a price set back to its stored value after a rise is not raised', async () => {
  await saveEdits(phone, buildPriceEdit('1000', { edits: addAdjustment(NO_PRICE_EDITS, '5') })).unwrap();

  expect(await getPrices()).toEqual({ 'product-1': '1000.00' });
});

test.each(['1200.00', '1000.00'])('a late price does not replace its correction to %s', async (unitPrice) => {
  const lateExchange = await failRequest(/savePriceList/, () => saveEdits(phone, buildPriceEdit('12000')));
  await saveEdits(phone, buildPriceEdit(unitPrice)).unwrap();

  expect(await lateExchange.repeatRequest()).toBe(409);
  expect(await getPrices()).toEqual({ 'product-1': unitPrice });
});

test('a late import does not replace a correction', async () => {
  const lateExchange = await failRequest(/applyImport/, () => importPrice(phone, '14000.00'));
  await saveEdits(phone, buildPriceEdit('1400')).unwrap();

  expect(await lateExchange.repeatRequest()).toBe(409);
  expect(await getPrices()).toEqual({ 'product-1': '1400.00' });
});

test('a duplicate takes the stored prices of its source', async () => {
  await importPrice(otherPhone, '1400.00').unwrap();
  const values = { name: 'Copy', currency: 'INR', validFrom: '2027-04-01', validTo: null };

  const { data } = await phone.runMutation('savePriceList', {
    id: 'copy',
    record: null,
    values,
    source: { sourceId: SEEN_LIST.id },
  });

  expect(data.prices).toEqual({ 'product-1': '1400.00' });
});
