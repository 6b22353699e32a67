import { buildCancellationEntry, buildOrderEntry } from '../../functions/figures/figureEntries.js';
import { addEntries } from '../../functions/figures/figureRows.js';
import { summarizeFigures } from '../../functions/figures/summarizeFigures.js';
import { buildOrder } from '../helpers/builders.js';

const buildSale = (brandTotals) => buildOrder({ total: '300.00', brandTotals });

function summarizeSales(...brandTotals) {
  const groupings = addEntries({}, brandTotals.map(buildSale).map(buildOrderEntry));
  const records = [
    { collectionName: 'SalesFigures', fy: '2026-27', month: '2026-06', currency: 'INR', groupings },
  ];
  return summarizeFigures(records, { fy: '2026-27', comparisonDate: '2025-06-30', usersById: new Map() })[0];
}

test('spellings of a brand share one row, named as the one with the most revenue', () => {
  const { brands, channels } = summarizeSales(
    { AURELIA: '300.00' },
    { Aurelia: '300.00' },
    { Aurelia: '300.00' },
  );

  expect(brands.map(({ label, quarters }) => [label, quarters[0].revenue])).toEqual([['Aurelia', '900.00']]);
  expect(channels[0].brands).toEqual(brands);
});

test('an order with two spellings of a brand counts once for it', () => {
  const { brands } = summarizeSales({ AURELIA: '100.00', Aurelia: '200.00' });

  expect(brands[0].quarters[0]).toEqual({ revenue: '300.00', orders: 1, quotes: 0 });
});

test('a cancellation removes such an order, whatever the order of its stored keys', () => {
  const groupings = addEntries({}, [buildOrderEntry(buildSale({ Aurelia: '200.00', AURELIA: '100.00' }))]);

  const cancellation = buildCancellationEntry(buildSale({ AURELIA: '100.00', Aurelia: '200.00' }));

  expect(addEntries(groupings, [cancellation]).brands).toEqual([]);
});
