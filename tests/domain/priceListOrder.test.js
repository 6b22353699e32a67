import { sortPriceLists } from '../../domain/catalogue/priceLists.js';

const buildPriceList = (name, validTo = null) => ({ name, validFrom: '2026-04-01', validTo });
const listSortedNames = (priceLists) => sortPriceLists(priceLists, '2026-06-15').map(({ name }) => name);

test('sorts price lists by name, in any letter case', () => {
  const priceLists = [buildPriceList('Retail'), buildPriceList('dealer'), buildPriceList('Project')];

  expect(listSortedNames(priceLists)).toEqual(['dealer', 'Project', 'Retail']);
});

test('puts a list outside its dates after the valid ones', () => {
  const priceLists = [buildPriceList('Clearance', '2026-06-14'), buildPriceList('Retail')];

  expect(listSortedNames(priceLists)).toEqual(['Retail', 'Clearance']);
});
