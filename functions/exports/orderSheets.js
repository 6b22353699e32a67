import { Decimal } from '../../domain/common/decimal.js';
import { formatTileSize } from '../../domain/common/formatting.js';
import { calculateAmountPaid, PAYMENT_METHOD_LABELS } from '../../domain/orders/payments.js';
import { calculateExtraAmount, calculatePayableAmounts } from '../../domain/quotes/pricing.js';

const ORDER_COLUMNS = [
  { header: 'Order', type: 'text', key: 'number' },
  { header: 'Date', type: 'date', key: 'confirmedOn' },
  { header: 'Status', type: 'text', key: 'statusLabel' },
  { header: 'Client', type: 'text', key: 'clientName' },
  { header: 'Site', type: 'text', key: 'siteName' },
  { header: 'Currency', type: 'text', key: 'currency' },
  { header: 'Subtotal', type: 'money', key: 'subtotal' },
  { header: 'Discount', type: 'money', key: 'discountAmount' },
  { header: 'Total', type: 'money', key: 'total' },
  { header: 'Other items', type: 'money', key: 'extrasTotal' },
  { header: 'Tax %', type: 'number', key: 'taxRatePct' },
  { header: 'Tax', type: 'money', key: 'taxAmount' },
  { header: 'Round-off', type: 'money', key: 'roundOff' },
  { header: 'Amount payable', type: 'money', key: 'amountPayable' },
  { header: 'Paid', type: 'money', key: 'amountPaid' },
  { header: 'Balance', type: 'money', key: 'balanceDue' },
  { header: 'Client tax ID', type: 'text', key: 'clientTaxId' },
  { header: 'Purchase order', type: 'text', key: 'purchaseOrderNumber' },
  { header: 'Delivery address', type: 'text', key: 'deliveryAddress' },
  { header: 'Delivery date', type: 'date', key: 'deliveryDate' },
  { header: 'Dispatched', type: 'date', key: 'dispatchedOn' },
  { header: 'Delivered', type: 'date', key: 'deliveredOn' },
  { header: 'Quote', type: 'text', key: 'quoteNumber' },
  { header: 'Salesperson', type: 'text', key: 'ownerName' },
  { header: 'Region', type: 'text', key: 'region' },
  { header: 'Channel', type: 'text', key: 'channel' },
  { header: 'Cancelled amount', type: 'money', key: 'cancelledAmount' },
  { header: 'Cancellation reason', type: 'text', key: 'cancellationReason' },
];

const LINE_COLUMNS = [
  { header: 'Order', type: 'text', key: 'number' },
  { header: 'Date', type: 'date', key: 'confirmedOn' },
  { header: 'Client', type: 'text', key: 'clientName' },
  { header: 'Room', type: 'text', key: 'roomName' },
  { header: 'Code', type: 'text', key: 'code' },
  { header: 'Item', type: 'text', key: 'name' },
  { header: 'Brand', type: 'text', key: 'brand' },
  { header: 'Size', type: 'text', key: 'size' },
  { header: 'Quantity', type: 'number', key: 'quantity' },
  { header: 'Unit', type: 'text', key: 'unit' },
  { header: 'Currency', type: 'text', key: 'currency' },
  { header: 'Rate', type: 'money', key: 'rate' },
  { header: 'Discount %', type: 'number', key: 'discountPct' },
  { header: 'Amount', type: 'money', key: 'amount' },
];

const PAYMENT_COLUMNS = [
  { header: 'Order', type: 'text', key: 'number' },
  { header: 'Order status', type: 'text', key: 'statusLabel' },
  { header: 'Client', type: 'text', key: 'clientName' },
  { header: 'Date', type: 'date', key: 'paidOn' },
  { header: 'Currency', type: 'text', key: 'currency' },
  { header: 'Amount', type: 'money', key: 'amount' },
  { header: 'Method', type: 'text', key: 'methodLabel' },
  { header: 'Reference', type: 'text', key: 'reference' },
];

/** The Order fields that the sheets read. Decoding the others, such as rooms and searchTokens, is slow. */
export const ORDER_FIELD_NAMES = [
  'number',
  'status',
  'confirmedAt',
  'confirmedOn',
  'clientName',
  'siteName',
  'currency',
  'subtotal',
  'total',
  'taxRatePct',
  'isRoundOffEnabled',
  'amountPayable',
  'balanceDue',
  'clientTaxId',
  'purchaseOrderNumber',
  'deliveryAddress',
  'deliveryDate',
  'dispatchedOn',
  'deliveredOn',
  'quoteNumber',
  'ownerId',
  'region',
  'channel',
  'cancellationReason',
  'lines',
  'extras',
  'payments',
];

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

function buildOrderRow(order, usersById) {
  return {
    ...order,
    ...buildCommonFields(order),
    ...calculateAmounts(order),
    amountPaid: calculateAmountPaid(order.payments),
    deliveryAddress: order.deliveryAddress?.replace(/,?\s*\n\s*/g, ', '),
    ownerName: usersById.get(order.ownerId)?.name,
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

export function buildOrderSheets(orders, usersById) {
  return [
    { name: 'Orders', columns: ORDER_COLUMNS, rows: orders.map((order) => buildOrderRow(order, usersById)) },
    { name: 'Lines', columns: LINE_COLUMNS, rows: orders.flatMap(listLineRows) },
    { name: 'Payments', columns: PAYMENT_COLUMNS, rows: orders.flatMap(listPaymentRows) },
  ];
}
