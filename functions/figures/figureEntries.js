import { Decimal } from '../../domain/common/decimal.js';
import { unescapeBrandKey } from '../orders/brandKeys.js';

/** The Order fields that buildOrderEntry reads. */
export const ORDER_ENTRY_FIELDS = [
  'confirmedOn',
  'currency',
  'region',
  'channel',
  'ownerId',
  'total',
  'brandTotals',
];

function getDimensions({ currency, region, channel, ownerId }) {
  return { currency, region, channel, executiveId: ownerId };
}

function negateRevenue(row) {
  return { ...row, revenue: new Decimal(row.revenue).negated().toFixed(2) };
}

export function buildOrderEntry(order) {
  return {
    ...getDimensions(order),
    date: order.confirmedOn,
    revenue: order.total,
    orders: 1,
    quotes: 0,
    brands: Object.entries(order.brandTotals).map(([brandKey, revenue]) => ({
      brand: unescapeBrandKey(brandKey),
      revenue,
    })),
  };
}

export function buildCancellationEntry(order) {
  const entry = buildOrderEntry(order);
  return { ...negateRevenue(entry), orders: -1, brands: entry.brands.map(negateRevenue) };
}

export function buildSentQuoteEntry(sentQuote) {
  return {
    ...getDimensions(sentQuote),
    date: sentQuote.sentOn,
    revenue: '0.00',
    orders: 0,
    quotes: 1,
    brands: sentQuote.brands.map((brand) => ({ brand, revenue: '0.00' })),
  };
}
