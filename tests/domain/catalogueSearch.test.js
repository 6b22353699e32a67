import {
  buildCatalogueIndex,
  listFacetOptions,
  searchCatalogue,
} from '../../domain/catalogue/catalogueSearch.js';
import { buildProduct } from '../helpers/builders.js';

const ACTIVE_PRODUCTS = [
  ['statuario', 'AU-1001', 'Statuario Gold', 'Aurelia', 'Polished', 600, 1200, 'White'],
  ['creme', 'AU-1002-B', 'Crème Marfil', 'Aurelia', 'Matt', 1200, 600, 'Beige'],
  ['ebene', 'NV2040', 'Ébène Plank', 'Nova Terra', 'Matt', 200, 1200, 'Black'],
  ['metro', '00417', 'metro Sage', 'Étoile', 'Gloss', 75, 300, 'Green'],
  ['xenon', 'NV 3X5', 'Xenon', 'Nova Terra', 'Polished', 600, 600, 'White'],
].map(([id, code, name, brand, finish, w, h, colour]) =>
  buildProduct({ id, code, name, brand, finish, sizeMm: { w, h }, colour }),
);
const INACTIVE_PRODUCT = buildProduct({ id: 'inactive', brand: 'Discontinued', active: false });
const catalogueIndex = buildCatalogueIndex([...ACTIVE_PRODUCTS, INACTIVE_PRODUCT]);

function findProductIds(criteria) {
  return searchCatalogue(catalogueIndex, criteria).products.map(({ id }) => id);
}

test('indexes the active products by name, ignoring case and accents', () => {
  expect(catalogueIndex.products.map(({ id }) => id)).toEqual([
    'creme',
    'ebene',
    'metro',
    'statuario',
    'xenon',
  ]);
});

test('orders products of the same name by code, before longer names', () => {
  const { products } = buildCatalogueIndex([
    buildProduct({ name: 'Oak Dark', code: 'A' }),
    buildProduct({ name: 'Oak', code: 'Z' }),
    buildProduct({ name: 'Oak', code: 'Y' }),
  ]);

  expect(products.map(({ code }) => code)).toEqual(['Y', 'Z', 'A']);
});

test('returns no products or options for an empty catalogue', () => {
  const emptyIndex = buildCatalogueIndex([]);

  expect(searchCatalogue(emptyIndex, { searchText: 'oak' })).toEqual({ products: [] });
  expect(listFacetOptions(emptyIndex, 'brand', { searchText: 'oak' })).toEqual([]);
});

test.each(['', '  ', '(*'])('returns every product for %j', (searchText) => {
  expect(findProductIds({ searchText })).toHaveLength(5);
});

test.each([
  ['GOLD statu', ['statuario']],
  ['creme', ['creme']],
  ['métro', ['metro']],
  ['etoile', ['metro']],
  ['white terra polished', ['xenon']],
  ['uario', ['statuario']],
  ['statuario matt', []],
  ['discontinued', []],
])('matches %j against each word', (searchText, expectedIds) => {
  expect(findProductIds({ searchText })).toEqual(expectedIds);
});

test.each([
  ['AU-1001', ['statuario']],
  ['au1001', ['statuario']],
  ['AU-10', ['creme', 'statuario']],
  ['1002b', ['creme']],
  ['nv-2040', ['ebene']],
  ['NV 3X5', ['xenon']],
  ['00417', ['metro']],
])('matches the code %j', (searchText, expectedIds) => {
  expect(findProductIds({ searchText })).toEqual(expectedIds);
});

test.each([
  '600x1200',
  '600X1200MM',
  '60 x 120',
  '1200×600',
  '60*120 cm',
  '60cm x 120cm',
  '600 × 1200 mm',
  '600x12',
  '60x120 c',
])('matches %j to 600 × 1200 mm in either orientation', (searchText) => {
  expect(findProductIds({ searchText })).toEqual(['creme', 'statuario']);
});

test.each([
  ['600x', ['creme', 'statuario', 'xenon']],
  ['600 x ', ['creme', 'statuario', 'xenon']],
  ['200', ['ebene']],
  ['7.5 x 30', ['metro']],
  ['600 xenon', ['xenon']],
  ['60x120 matt', ['creme']],
  ['matt 60 x 120', ['creme']],
])('matches the size in %j', (searchText, expectedIds) => {
  expect(findProductIds({ searchText })).toEqual(expectedIds);
});

test.each([
  [{ brand: ['Aurelia', 'Étoile'], finish: [] }, ['creme', 'metro', 'statuario']],
  [{ brand: ['Nova Terra'], colour: ['White'] }, ['xenon']],
  [{ size: ['600 × 1200 mm'] }, ['creme', 'statuario']],
  [{ brand: ['Étoile'], finish: ['Matt'] }, []],
  [{ brand: ['Discontinued'] }, []],
])('requires one selected value of each facet in %j', (filters, expectedIds) => {
  expect(findProductIds({ filters })).toEqual(expectedIds);
});

test("counts a facet's options under the other facets' selections only", () => {
  const filters = { brand: ['Aurelia'], finish: ['Matt'] };

  expect(listFacetOptions(catalogueIndex, 'brand', { filters })).toEqual([
    { value: 'Aurelia', count: 1 },
    { value: 'Étoile', count: 0 },
    { value: 'Nova Terra', count: 1 },
  ]);
});

test('lists sizes by area, counting only the products that match the text', () => {
  expect(listFacetOptions(catalogueIndex, 'size', { searchText: 'aurelia' })).toEqual([
    { value: '75 × 300 mm', count: 0 },
    { value: '200 × 1200 mm', count: 0 },
    { value: '600 × 600 mm', count: 0 },
    { value: '600 × 1200 mm', count: 2 },
  ]);
});

test('counts the middle facet of three under the selections before and after it', () => {
  const filters = { brand: ['Aurelia'], finish: ['Matt'], colour: ['White'] };

  expect(listFacetOptions(catalogueIndex, 'finish', { filters })).toEqual([
    { value: 'Gloss', count: 0 },
    { value: 'Matt', count: 0 },
    { value: 'Polished', count: 1 },
  ]);
});

test('counts every product in the only facet that has a selection', () => {
  expect(listFacetOptions(catalogueIndex, 'finish', { filters: { finish: ['Gloss'] } })).toEqual([
    { value: 'Gloss', count: 1 },
    { value: 'Matt', count: 2 },
    { value: 'Polished', count: 2 },
  ]);
});
