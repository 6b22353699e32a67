import { upsertById } from '../../domain/common/arrays.js';
import { validateNewLine, listOutdatedLines } from '../../domain/quotes/quoteDrafts.js';
import { buildPriceList, buildProduct, buildQuoteLine } from '../helpers/builders.js';

const priceList = buildPriceList();

test('allows the 100th line', () => {
  expect(validateNewLine({ lineCount: 99, priceList, product: buildProduct() })).toBeNull();
});

test('rejects the 101st line', () => {
  expect(validateNewLine({ lineCount: 100, priceList })).toBe('A quote can have up to 100 lines.');
});

test('rejects a product that has no price in the list', () => {
  const product = buildProduct({ id: 'product-2' });

  expect(validateNewLine({ lineCount: 0, priceList, product })).toBe(
    'Statuario Gold has no price in Retail.',
  );
});

test('replacing a line keeps the identity of the others', () => {
  const otherLine = buildQuoteLine({ id: 'line-2' });

  const lines = upsertById([buildQuoteLine(), otherLine], buildQuoteLine({ areaM2: '30' }));

  expect(lines[1]).toBe(otherLine);
});

test('a saved price is not outdated by a change to the list', () => {
  const line = buildQuoteLine({ unitPrice: '900.00' });

  expect(listOutdatedLines([line], [line], priceList)).toEqual([]);
});

test('an unsaved price is outdated by a change to the list', () => {
  const line = buildQuoteLine({ unitPrice: '900.00' });

  expect(listOutdatedLines([line], [], priceList)).toEqual([line]);
});
