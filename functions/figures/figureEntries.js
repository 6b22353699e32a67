import { groupBy } from '../../domain/common/arrays.js';
import { Decimal } from '../../domain/common/decimal.js';
import { allocateTotal } from '../../domain/orders/brandTotals.js';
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
  'lines',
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

/** The products share the overall discount, so their revenues sum to the order's total. */
function listProductSales(order) {
  const getProductId = (line) => line.productId;
  const revenues = allocateTotal(order, getProductId);
  return Array.from(groupBy(order.lines, getProductId), ([productId, lines]) => ({
    productId,
    revenue: revenues[productId],
    boxes: lines.reduce((sum, line) => sum + line.boxes, 0),
    orders: 1,
  }));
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
    products: listProductSales(order),
    brands: Object.entries(order.brandTotals).map(([brandKey, revenue]) => ({
      brand: unescapeBrandKey(brandKey),
      revenue,
    })),
  };
}

export function buildCancellationEntry(order) {
  const entry = buildOrderEntry(order);
  const products = entry.products.map((sale) => ({ ...negateRevenue(sale), boxes: -sale.boxes, orders: -1 }));
  return { ...negateRevenue(entry), orders: -1, brands: entry.brands.map(negateRevenue), products };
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
    products: [],
    brands: sentQuote.brands.map((brand) => ({ brand, revenue: '0.00' })),
  };
}
