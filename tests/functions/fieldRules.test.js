// The form, the function and the import must agree on each value.
import { buildPriceSchema, priceListDetailsSchema } from '../../domain/catalogue/priceListSchemas.js';
import { buildProductSchema } from '../../domain/catalogue/productSchemas.js';
import { parseSheet } from '../../functions/imports/parseSheet.js';
import { PRICE_LIST_FIELDS } from '../../functions/priceLists/priceListFields.js';
import { PRODUCT_FIELDS } from '../../functions/products/productFields.js';
import { buildCsv, buildRow, HEADERS } from './imports/sheetFiles.js';

const STRICT = { strict: true };
const formFields = buildProductSchema({ locale: 'en-IN' }).fields;

async function isImportable(cells) {
  const { errors } = await parseSheet({ fileName: 'range.csv', bytes: buildCsv([HEADERS, buildRow(cells)]) });
  return errors.length === 0;
}

test.each([
  ['0', false],
  ['0.0001', true],
  ['1000', true],
  ['1000.0001', false],
  ['999999999', false],
])('the validity of a box of %s m² is %s everywhere', async (coverage, expected) => {
  expect(formFields.boxCoverageM2.isValidSync(coverage)).toBe(expected);
  expect(PRODUCT_FIELDS.boxCoverageM2.isValidSync(coverage, STRICT)).toBe(expected);
  expect(await isImportable({ coverage })).toBe(expected);
});

describe.each([
  [0, false],
  [10_000, true],
  [10_001, false],
])('the validity of %i is %s everywhere', (value, expected) => {
  test('as pieces per box', async () => {
    expect(formFields.piecesPerBox.isValidSync(String(value))).toBe(expected);
    expect(PRODUCT_FIELDS.piecesPerBox.isValidSync(value, STRICT)).toBe(expected);
    expect(await isImportable({ pieces: value })).toBe(expected);
  });

  test('as a side in millimetres', async () => {
    expect(formFields.sizeMm.isValidSync({ w: '600', h: String(value) })).toBe(expected);
    expect(PRODUCT_FIELDS.sizeMm.isValidSync({ w: 600, h: value }, STRICT)).toBe(expected);
    expect(await isImportable({ size: `600 x ${value} mm` })).toBe(expected);
  });
});

test.each([
  ['0.00', false],
  ['0.01', true],
  ['999999999999.99', true],
  ['1000000000000.00', false],
])('the validity of a price of %s is %s everywhere', async (price, expected) => {
  expect(buildPriceSchema('en-IN').isValidSync(price)).toBe(expected);
  expect(PRICE_LIST_FIELDS.priceChanges.isValidSync({ 'product-1': price }, STRICT)).toBe(expected);
  expect(await isImportable({ price })).toBe(expected);
});

test.each([
  ['AED', true],
  ['ZZZ', false],
  ['', false],
])('the validity of currency %j is %s in the form and the function', (currency, expected) => {
  expect(priceListDetailsSchema.fields.currency.isValidSync(currency)).toBe(expected);
  expect(PRICE_LIST_FIELDS.changes.isValidSync({ currency }, STRICT)).toBe(expected);
});

test.each(['1.440', '01.44', '1,44', 1.44])('a function refuses the non-canonical decimal %j', (coverage) => {
  expect(PRODUCT_FIELDS.boxCoverageM2.isValidSync(coverage, STRICT)).toBe(false);
});
