// A product row is [productId, revenue, boxes, orders]. A month can have thousands, so they are stored as JSON
// text, which Firestore transfers and Node.js parses many times faster than a list of maps.
import { createHash } from 'node:crypto';
import { Decimal } from '../../domain/common/decimal.js';

// With every one of 20,000 products sold in a month, a document has about 120 KB. A change requires a rebuild.
const SHARD_COUNT = 8;

export function getProductShardIndex(productId) {
  return createHash('sha256').update(productId).digest()[0] % SHARD_COUNT;
}

/** Returns rowsJson with each { productId, revenue, boxes, orders } added. A row without an order is removed. */
export function addProductSales(rowsJson, sales) {
  const rowsById = new Map(JSON.parse(rowsJson).map((row) => [row[0], row]));
  for (const sale of sales) {
    const [productId, revenue, boxes, orders] = rowsById.get(sale.productId) ?? [
      sale.productId,
      '0.00',
      0,
      0,
    ];
    rowsById.set(productId, [
      productId,
      new Decimal(revenue).plus(sale.revenue).toFixed(2),
      boxes + sale.boxes,
      orders + sale.orders,
    ]);
  }
  return JSON.stringify([...rowsById.values()].filter(([, , , orders]) => orders !== 0));
}
