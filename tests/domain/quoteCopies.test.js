import { buildRevisionFields, copyLines } from '../../domain/quotes/quoteCopies.js';
import { buildLead, buildPriceList, buildProduct, buildQuote, buildQuoteLine } from '../helpers/builders.js';

function copyOneLine({ priceList = buildPriceList(), product = buildProduct(), line = buildQuoteLine() }) {
  const quote = { ...buildQuote(), lines: [line], extras: [{ name: 'Freight' }] };
  return copyLines(quote, { priceList, productsById: new Map([[product.id, product]]) });
}

test('takes the current price', () => {
  const { lines } = copyOneLine({ priceList: buildPriceList({ prices: { 'product-1': '1100.00' } }) });

  expect(lines).toMatchObject([{ unitPrice: '1100.00' }]);
});

test('records the previous price when it has changed', () => {
  const { lines } = copyOneLine({ priceList: buildPriceList({ prices: { 'product-1': '1100.00' } }) });

  expect(lines).toMatchObject([{ previousUnitPrice: '1000.00' }]);
});

test('records no previous price in another currency', () => {
  const { lines } = copyOneLine({
    priceList: buildPriceList({ currency: 'USD', prices: { 'product-1': '14.00' } }),
  });

  expect(lines).toMatchObject([{ unitPrice: '14.00', previousUnitPrice: null }]);
});

test.each([
  ['an unpriced', { priceList: buildPriceList({ prices: {} }) }],
  ['an inactive', { product: buildProduct({ active: false }) }],
])('omits %s product', (description, options) => {
  expect(copyOneLine(options)).toMatchObject({ lines: [], omittedProducts: [{ id: 'product-1' }] });
});

test('a revision of a revision names the first quote', () => {
  const revision = buildQuote({ id: 'quote-2', rootQuoteId: 'quote-1' });

  expect(buildRevisionFields(revision, {}, buildLead()).rootQuoteId).toBe('quote-1');
});

describe('a line with an agreed rate of 900 a box', () => {
  const line = buildQuoteLine({ netRate: { amount: '900.00', unit: 'box' }, discountPct: '10' });

  test('keeps the rate at a new list price', () => {
    const { lines } = copyOneLine({
      line,
      priceList: buildPriceList({ prices: { 'product-1': '1200.00' } }),
    });

    expect(lines).toMatchObject([{ netRate: { amount: '900.00' }, discountPct: '25' }]);
  });

  test('loses the rate, and the quote its extras, in another currency', () => {
    const priceList = buildPriceList({ currency: 'USD', prices: { 'product-1': '14.00' } });

    expect(copyOneLine({ line, priceList })).toMatchObject({
      lines: [{ netRate: null, discountPct: '10' }],
      extras: [],
      omittedExtras: [{ name: 'Freight' }],
    });
  });
});
