import fc from 'fast-check';
import { DEMO_PRODUCTS } from '../../dev/seed/demoProducts.js';
import {
  buildCatalogueIndex,
  buildProductIndex,
  listFacetOptions,
  searchCatalogue,
} from '../../domain/catalogue/catalogueSearch.js';
import { findRateRange } from '../../domain/catalogue/priceIndex.js';
import { calculateAreaRate } from '../../domain/quotes/pricing.js';
import { buildProduct } from '../helpers/builders.js';

const PRODUCTS = [
  ['calacatta', 'MV-6012-CORO', 'Calacatta Oro', 'Polished', 600, 1200, 'White', ['Marble', 'Floor']],
  ['statuario', 'MV-6112', 'Statuario', 'polished', 1220, 610, 'White', ['Marble', 'Wall']],
  ['driftwood', 'TL-2012', 'Driftwood', 'Matt', 200, 1200, 'Grey', []],
  ['woodland', 'TL-2013', 'Woodland Coral', 'Polished', 300, 450, 'Green', ['floor']],
  ['oak', 'TL-2014', 'Oak', 'Anti-skid', 300, 300, 'Brown', ['Wood', 'Floor', 'Bathroom']],
  ['aged-oak', 'TL-2015', 'Aged Oak', 'Matte', 120, 120, 'Gray', []],
].map(([id, code, name, finish, w, h, colour, tags]) =>
  buildProduct({
    id,
    code,
    name,
    finish,
    sizeMm: { w, h },
    colour,
    tags,
    boxCoverageM2: id === 'oak' ? '1' : '2',
  }),
);
const catalogueIndex = buildCatalogueIndex(PRODUCTS);
const PRICING = {
  areaUnit: 'm2',
  priceList: { prices: { calacatta: '3000.00', driftwood: '1000.00', oak: '900.00' } },
};

const listIds = (criteria) => searchCatalogue(catalogueIndex, criteria).products.map(({ id }) => id);

test.each([
  '2x4',
  '4x2',
  "2'x4'",
  '2’ × 4’',
  '2ft by 4ft',
  '2x4 feet',
  '2x4 fe',
  '24x48',
  '24"x48"',
  '48 x 24 in',
  '२x४',
  '\u200e２ｘ４',
])('%j finds the nominal size', (searchText) => {
  expect(listIds({ searchText })).toEqual(['calacatta', 'statuario']);
});

test.each([
  ['600 by 1200', ['calacatta']],
  ['600x1200x9 mm', ['calacatta']],
  ['600x1200 in white', ['calacatta']],
  ['1x1.5', ['woodland']],
  ['1½ x 1', ['woodland']],
  ['8x48', ['driftwood']],
  ['1x1', ['oak']],
  ['12x12', ['aged-oak', 'oak']],
  ['12"x12"', ['oak']],
])('reads the size %j', (searchText, expectedIds) => {
  expect(listIds({ searchText })).toEqual(expectedIds);
});

test.each([
  ['wood', ['oak', 'woodland', 'driftwood']],
  ['oak', ['oak', 'aged-oak']],
  ['antiskid', ['oak']],
  ['calacattaoro', ['calacatta']],
  ['drift wood', ['driftwood']],
  ['gray', ['aged-oak', 'driftwood']],
  ['matte', ['aged-oak', 'driftwood']],
  ['bathroom tiles', ['oak']],
])('ranks the matches of %j without a correction', (searchText, expectedIds) => {
  expect(listIds({ searchText })).toEqual(expectedIds);
  expect(searchCatalogue(catalogueIndex, { searchText }).correctedText).toBeUndefined();
});

test.each([
  ['calcatta', 'calacatta', ['calacatta']],
  ['calcat', 'calacatta', ['calacatta']],
  ['kalacata oro', 'calacatta oro', ['calacatta']],
  ['satuario 2x4', 'statuario 2x4', ['statuario']],
  ['mrable flor', 'marble floor', ['calacatta']],
])('corrects %j to %j', (searchText, correctedText, expectedIds) => {
  expect(searchCatalogue(catalogueIndex, { searchText })).toMatchObject({
    correctedText,
    products: expectedIds.map((id) => ({ id })),
  });
});

test.each([
  'MV-6013',
  'mv6012cora',
  'TL-2013-CORA1',
  'TL-2013-CORL',
  '012',
  '600x1300',
  '2x2',
  '1x2',
  'oro matt',
  'ork',
])('corrects nothing in %j', (searchText) => {
  expect(searchCatalogue(catalogueIndex, { searchText })).toMatchObject({
    products: [],
    correctedText: undefined,
  });
});

test('accepts any text', () => {
  const characters = fc.constantFrom(...'12x×*by\'"., #(\\½oak');

  fc.assert(
    fc.property(fc.string({ unit: characters }), (searchText) => {
      const ids = listIds({ searchText });
      expect([...new Set(ids)]).toEqual(ids);
    }),
    { seed: 1 },
  );
});

test.each([
  '2x4',
  '24x48',
  'bathroom',
  'marble',
  'wood',
  'antiskid',
  'calcatta',
  'satuario',
  'gray',
  'matte',
])('%j finds demo tiles', (searchText) => {
  expect(searchCatalogue(buildProductIndex(DEMO_PRODUCTS), { searchText }).products).not.toEqual([]);
});

test('values that differ only in case are one option', () => {
  const search = { filters: { finish: ['Polished'] } };
  const { products } = searchCatalogue(catalogueIndex, search);
  const options = listFacetOptions(catalogueIndex, 'finish', search);

  expect(products).toHaveLength(3);
  expect(options.filter(({ value }) => /polished/i.test(value))).toEqual([{ value: 'Polished', count: 3 }]);
});

test('requires every selected tag', () => {
  expect(listIds({ filters: { tags: ['Marble', 'Floor'] } })).toEqual(['calacatta']);
});

test('counts tags within the selected ones', () => {
  expect(listFacetOptions(catalogueIndex, 'tags', { filters: { tags: ['Marble'] } })).toEqual([
    { value: 'Bathroom', count: 0 },
    { value: 'Floor', count: 1 },
    { value: 'Marble', count: 2 },
    { value: 'Wall', count: 1 },
    { value: 'Wood', count: 0 },
  ]);
});

test.each([
  [{ min: '500', max: '900' }, ['driftwood', 'oak']],
  [{ min: '900.01', max: null }, ['calacatta']],
  [{ min: null, max: '499.99' }, []],
])('filters by the rate %j', (price, expectedIds) => {
  expect(listIds({ ...PRICING, filters: { price } })).toEqual(expectedIds);
});

test.each([
  ['priceAscending', ['driftwood', 'oak', 'calacatta']],
  ['priceDescending', ['calacatta', 'oak', 'driftwood']],
])('%s orders by rate, with unpriced products last', (sortOrder, pricedIds) => {
  expect(listIds({ ...PRICING, sortOrder })).toEqual([...pricedIds, 'aged-oak', 'statuario', 'woodland']);
});

test('the indexed rate equals the rate that a card shows', () => {
  const amounts = fc.integer({ min: 1, max: 999_999 }).map((cents) => (cents / 100).toFixed(2));

  fc.assert(
    fc.property(
      amounts,
      fc.constantFrom('0.8', '1.44', '2'),
      fc.constantFrom('m2', 'sqft'),
      (unitPrice, boxCoverageM2, areaUnit) => {
        const index = buildCatalogueIndex([buildProduct({ boxCoverageM2 })]);

        const { min } = findRateRange(index, { priceList: { prices: { 'product-1': unitPrice } }, areaUnit });

        expect(min).toBe(calculateAreaRate({ unitPrice, boxCoverageM2 }, areaUnit));
      },
    ),
    { seed: 1, numRuns: 500 },
  );
});
