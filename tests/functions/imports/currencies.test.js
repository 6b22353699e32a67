import { parseSheet } from '../../../functions/imports/parseSheet.js';
import { buildCsv, buildRow, buildXlsx, HEADERS } from './sheetFiles.js';

function buildPricedCsv({ title = '', header = 'Price', price = 14, currencyCell = '', note = '' }) {
  const headers = [...HEADERS.slice(0, -1), header, 'Currency'];
  return buildCsv([[title], headers, buildRow({ price, currencyCell }), buildRow({ code: 'B' }), [note]]);
}

function buildFormattedXlsx(numberFormat, field = 'price') {
  return buildXlsx([HEADERS, buildRow({ [field]: { value: 14, isFormatted: true } })], { numberFormat });
}

async function parsePrices(bytes, currency) {
  const { entries, errors } = await parseSheet({ fileName: 'range', bytes }, { currency });
  return { prices: entries.map(({ product }) => product.unitPrice), errors };
}

function buildExpectedError(expectedText) {
  const message = expect.stringContaining(`${expectedText}, but the price list is in INR.`);
  return { prices: [], errors: [{ row: null, message }] };
}

test.each([
  [{ price: '$14' }, 'Row 3 gives prices in $'],
  [{ price: '14,00 €' }, 'Row 3 gives prices in €'],
  [{ price: 'AED 14' }, 'Row 3 gives prices in AED'],
  [{ header: 'Price (USD)' }, 'The heading “Price (USD)” gives prices in USD'],
  [{ header: 'price_usd' }, 'The heading “price_usd” gives prices in usd'],
  [{ header: 'Rate in Euros' }, 'The heading “Rate in Euros” gives prices in Euros'],
  [{ header: 'Price (INR)', price: 'US$14' }, 'Row 3 gives prices in US$'],
  [{ currencyCell: 'GBP' }, 'Row 3 gives prices in GBP'],
  [{ title: 'Export range, FOB in USD' }, 'Row 1 gives prices in USD'],
  [{ note: 'All prices are in €' }, 'Row 5 gives prices in €'],
])('refuses every price of the sheet %j for an INR list', async (sheet, expectedText) => {
  expect(await parsePrices(buildPricedCsv(sheet), 'INR')).toEqual(buildExpectedError(expectedText));
});

test.each([
  [{ price: '₹14' }, 'INR'],
  [{ price: 'Rs. 14/-' }, 'INR'],
  [{ price: 'Rs 14' }, 'LKR'],
  [{ price: '$14' }, 'AUD'],
  [{ price: 'S$14' }, 'SGD'],
  [{ header: 'Price (USD)', price: 'US$14' }, 'USD'],
  [{ header: 'STD RATE (ALL TAXES INCLUDED)' }, 'INR'],
  [{ title: 'Converted at 1 USD = 83 INR' }, 'INR'],
  [{ header: 'Price (₹)', note: 'Sea freight is USD 200' }, 'INR'],
])('reads the sheet %j for a list in %s', async (sheet, currency) => {
  expect(await parsePrices(buildPricedCsv(sheet), currency)).toEqual({
    prices: ['14.00', '1000.00'],
    errors: [],
  });
});

test.each([
  ['&quot;$&quot;#,##0.00', '$'],
  ['[$$-409]#,##0.00', '$'],
  ['#,##0.00\\ [$€-407]', '€'],
])('refuses the number format %s for an INR list', async (numberFormat, expectedSign) => {
  expect(await parsePrices(buildFormattedXlsx(numberFormat), 'INR')).toEqual(
    buildExpectedError(`The cell format under “Price” gives prices in ${expectedSign}`),
  );
});

test.each(['[$₹-4009]\\ #,##0.00', '[$-409]0.00', '#,##0.00\\ _€'])(
  'reads the number format %s for an INR list',
  async (numberFormat) => {
    expect(await parsePrices(buildFormattedXlsx(numberFormat), 'INR')).toEqual({
      prices: ['14.00'],
      errors: [],
    });
  },
);

test('ignores the currency format of another column', async () => {
  const bytes = buildFormattedXlsx('[$$-409]0.00', 'colour');

  expect(await parsePrices(bytes, 'INR')).toEqual({ prices: ['1000.00'], errors: [] });
});
