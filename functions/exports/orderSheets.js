import { Decimal } from '../../domain/common/decimal.js';
import { formatTileSize } from '../../domain/common/formatting.js';
import { calculateAmountPaid, PAYMENT_METHOD_LABELS } from '../../domain/orders/payments.js';
import { calculateExtraAmount, calculatePayableAmounts } from '../../domain/quotes/pricing.js';

/** Each column is [header, type, key], and reads that key of its rows. */
function buildColumns(definitions) {
  return definitions.map(([header, type, key]) => ({ header, type, getValue: (row) => row[key] }));
}

const ORDER_COLUMNS = buildColumns([
  ['Order', 'text', 'number'],
  ['Date', 'date', 'confirmedOn'],
  ['Status', 'text', 'statusLabel'],
  ['Client', 'text', 'clientName'],
  ['Site', 'text', 'siteName'],
  ['Currency', 'text', 'currency'],
  ['Subtotal', 'money', 'subtotal'],
  ['Discount', 'money', 'discountAmount'],
  ['Total', 'money', 'total'],
  ['Other items', 'money', 'extrasTotal'],
  ['Tax %', 'number', 'taxRatePct'],
  ['Tax', 'money', 'taxAmount'],
  ['Round-off', 'money', 'roundOff'],
  ['Amount payable', 'money', 'amountPayable'],
  ['Paid', 'money', 'amountPaid'],
  ['Balance', 'money', 'balanceDue'],
  ['Client tax ID', 'text', 'clientTaxId'],
  ['Purchase order', 'text', 'purchaseOrderNumber'],
  ['Delivery address', 'text', 'deliveryAddress'],
  ['Delivery date', 'date', 'deliveryDate'],
  ['Dispatched', 'date', 'dispatchedOn'],
  ['Delivered', 'date', 'deliveredOn'],
  ['Quote', 'text', 'quoteNumber'],
  ['Salesperson', 'text', 'ownerName'],
  ['Region', 'text', 'region'],
  ['Channel', 'text', 'channel'],
  ['Cancelled amount', 'money', 'cancelledAmount'],
  ['Cancellation reason', 'text', 'cancellationReason'],
]);

const LINE_COLUMNS = buildColumns([
  ['Order', 'text', 'number'],
  ['Date', 'date', 'confirmedOn'],
  ['Client', 'text', 'clientName'],
  ['Room', 'text', 'roomName'],
  ['Code', 'text', 'code'],
  ['Item', 'text', 'name'],
  ['Brand', 'text', 'brand'],
  ['Size', 'text', 'size'],
  ['Quantity', 'number', 'quantity'],
  ['Unit', 'text', 'unit'],
  ['Currency', 'text', 'currency'],
  ['Rate', 'money', 'rate'],
  ['Discount %', 'number', 'discountPct'],
  ['Amount', 'money', 'amount'],
]);

const PAYMENT_COLUMNS = buildColumns([
  ['Order', 'text', 'number'],
  ['Order status', 'text', 'statusLabel'],
  ['Client', 'text', 'clientName'],
  ['Date', 'date', 'paidOn'],
  ['Currency', 'text', 'currency'],
  ['Amount', 'money', 'amount'],
  ['Method', 'text', 'methodLabel'],
  ['Reference', 'text', 'reference'],
]);

const NO_AMOUNTS = { subtotal: null, total: null, taxRatePct: null, amountPayable: null, balanceDue: null };

const isCancelled = (order) => order.status === 'cancelled';

function buildCommonFields(order) {
  const { number, confirmedOn, clientName, currency } = order;
  return {
    number,
    confirmedOn,
    clientName,
    currency,
    statusLabel: isCancelled(order) ? 'Cancelled' : 'Confirmed',
  };
}

/** A cancelled order has its amount in a column of its own, so that the sum of Total is the revenue. */
function calculateAmounts(order) {
  if (isCancelled(order)) return { ...NO_AMOUNTS, cancelledAmount: order.amountPayable };
  const total = new Decimal(order.total);
  const { extrasTotal, taxAmount, roundOff } = calculatePayableAmounts(total, order);
  return {
    discountAmount: new Decimal(order.subtotal).minus(total).toFixed(2),
    extrasTotal,
    taxAmount,
    roundOff,
  };
}

function buildOrderRow(order, userNames) {
  return {
    ...order,
    ...buildCommonFields(order),
    ...calculateAmounts(order),
    amountPaid: calculateAmountPaid(order.payments),
    deliveryAddress: order.deliveryAddress?.replace(/,?\s*\n\s*/g, ', '),
    ownerName: userNames.get(order.ownerId),
  };
}

// Rows are written out in full, because spreading into 40,000 of them takes about a second.
function buildTileRow({ number, confirmedOn, clientName, currency }, line) {
  const { code, name, brand, sizeMm } = line.product;
  return {
    number,
    confirmedOn,
    clientName,
    currency,
    code,
    name,
    brand,
    roomName: line.roomName,
    size: formatTileSize(sizeMm),
    quantity: line.boxes,
    unit: 'boxes',
    rate: line.unitPrice,
    discountPct: line.discountPct,
    amount: line.lineTotal,
  };
}

function listLineRows(order) {
  if (isCancelled(order)) return [];
  return [
    ...order.lines.map((line) => buildTileRow(order, line)),
    ...order.extras.map((extra) => ({
      ...buildCommonFields(order),
      ...extra,
      amount: calculateExtraAmount(extra),
    })),
  ];
}

function listPaymentRows(order) {
  return order.payments.map((payment) => ({
    ...buildCommonFields(order),
    ...payment,
    methodLabel: PAYMENT_METHOD_LABELS[payment.method],
  }));
}

export function countOrderRows(order) {
  return 1 + order.payments.length + (isCancelled(order) ? 0 : order.lines.length + order.extras.length);
}

export function buildOrderSheets(orders, userNames) {
  return [
    { name: 'Orders', columns: ORDER_COLUMNS, rows: orders.map((order) => buildOrderRow(order, userNames)) },
    { name: 'Lines', columns: LINE_COLUMNS, rows: orders.flatMap(listLineRows) },
    { name: 'Payments', columns: PAYMENT_COLUMNS, rows: orders.flatMap(listPaymentRows) },
  ];
}
