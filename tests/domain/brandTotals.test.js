import { calculateBrandTotals } from '../../domain/orders/brandTotals.js';

function buildLine(brand, lineTotal) {
  return { product: { brand }, lineTotal };
}

test.each([
  [
    'gives a tied remainder to the first brand',
    ['1000.05', '1000.05'],
    '1800.09',
    { A: '900.05', B: '900.04' },
  ],
  ['rounds up the largest remainder', ['1.00', '2.00'], '1.00', { A: '0.33', B: '0.67' }],
  ['allocates nothing from a zero subtotal', ['0.00', '0.00'], '0.00', { A: '0.00', B: '0.00' }],
])('%s', (_name, [firstAmount, secondAmount], total, expected) => {
  const lines = [buildLine('A', firstAmount), buildLine('B', secondAmount)];

  expect(calculateBrandTotals({ lines, total })).toEqual(expected);
});
