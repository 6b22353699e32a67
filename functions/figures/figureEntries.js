import { Decimal } from '../../domain/common/decimal.js';
import { unescapeBrandKey } from '../orders/brandKeys.js';
import { OTHER_KEY } from './figureRows.js';

/** The Order fields that buildOrderEntry reads. */
export const ORDER_ENTRY_FIELDS = [
  'confirmedOn',
  'currency',
  'figureDimensions',
  'ownerId',
  'total',
  'brandTotals',
];

/** Returns the rows under which a sale counts. A lead can hold any text, so an unlisted value gets no row. */
export function getFigureDimensions({ region, channel }, { regions, channels }) {
  const getRowKey = (value, listedValues) =>
    value === '' || listedValues.includes(value) ? value : OTHER_KEY;
  return { region: getRowKey(region, regions), channel: getRowKey(channel, channels) };
}

function negateRevenue(row) {
  return { ...row, revenue: new Decimal(row.revenue).negated().toFixed(2) };
}

export function buildOrderEntry(order) {
  return {
    ...order.figureDimensions,
    currency: order.currency,
    executiveId: order.ownerId,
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

export function buildSentQuoteEntry(sentQuote, companySettings) {
  return {
    ...getFigureDimensions(sentQuote, companySettings),
    currency: sentQuote.currency,
    executiveId: sentQuote.ownerId,
    date: sentQuote.sentOn,
    revenue: '0.00',
    orders: 0,
    quotes: 1,
    brands: sentQuote.brands.map((brand) => ({ brand, revenue: '0.00' })),
  };
}
