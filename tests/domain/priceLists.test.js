import { findUnitPrice, isPriceListValid } from '../../domain/catalogue/priceLists.js';
import { buildPriceList } from '../helpers/builders.js';

test.each([
  ['2027-06-15', '2027-03-31', false],
  ['2027-06-15', '2027-04-01', true],
  ['2027-06-15', '2027-06-15', true],
  ['2027-06-15', '2027-06-16', false],
  [null, '2099-12-31', true],
])('validity from 2027-04-01 to %s includes %s: %s', (validTo, currentDate, isExpectedValid) => {
  expect(isPriceListValid({ validFrom: '2027-04-01', validTo }, currentDate)).toBe(isExpectedValid);
});

test("returns a product's price per box", () => {
  expect(findUnitPrice(buildPriceList(), 'product-1')).toBe('1000.00');
});

test('returns null for a product that the list omits', () => {
  expect(findUnitPrice(buildPriceList(), 'product-2')).toBeNull();
});

test('returns null when there is no price list', () => {
  expect(findUnitPrice(null, 'product-1')).toBeNull();
});
