import { tz } from '@date-fns/tz';
import { format } from 'date-fns/format';
import { formatCalendarDate, formatCurrency, joinDetails } from '../../domain/common/formatting.js';
import { calculateAmountPaid, PAYMENT_METHOD_LABELS } from '../../domain/orders/payments.js';
import { buildSignaturePath, SIGNATURE_SIZE } from '../../domain/orders/signature.js';
import { createRule, createSpacer, stackBlocks } from './blocks.js';
import { drawNotes } from './notes.js';
import { appendBlock, appendGap, CONTENT_WIDTH } from './page.js';
import { drawParties } from './parties.js';
import { COLORS, GAP, TABLE_STYLES, TEXT_STYLES } from './styles.js';
import { createFigureColumn, createTableSummary, createTextColumn, drawTable } from './table.js';
import { createText } from './text.js';

const SIGNATURE_WIDTH = 180;
const STROKE_WIDTH = 1.1;
// A panel cannot span pages and shortens a long text, so a longer address is printed below it.
const MAX_PANEL_ADDRESS = { length: 160, lineCount: 6 };

function isLongAddress(address) {
  return (
    address.length > MAX_PANEL_ADDRESS.length || address.split('\n').length > MAX_PANEL_ADDRESS.lineCount
  );
}

export function drawDeliveryDetails(pdf, { sale: order }) {
  const { deliveryAddress, deliveryDate, dispatchedOn, deliveredOn, purchaseOrderNumber } = order;
  const hasLongAddress = deliveryAddress !== null && isLongAddress(deliveryAddress);
  drawParties(pdf, [
    { label: 'Deliver to', details: hasLongAddress ? [] : [deliveryAddress] },
    {
      label: 'Delivery',
      name: deliveryDate && `Planned for ${formatCalendarDate(deliveryDate)}`,
      details: [
        dispatchedOn && `Dispatched ${formatCalendarDate(dispatchedOn)}`,
        deliveredOn && `Delivered ${formatCalendarDate(deliveredOn)}`,
      ],
    },
    { label: 'Purchase order', name: purchaseOrderNumber, details: [] },
  ]);
  if (hasLongAddress) drawNotes(pdf, [{ label: 'Deliver to', text: deliveryAddress }]);
}

/** A cancelled order lists what was paid, and has no balance. */
export function drawPayments(pdf, { sale: order, company: { locale } }) {
  if (order.payments.length === 0) return;
  const formatAmount = (amount) => formatCurrency(amount, order.currency, locale);
  const columns = [
    { ...createTextColumn('Payments received', ({ paidOn }) => formatCalendarDate(paidOn)), width: 100 },
    { ...createTextColumn('Method', ({ method }) => PAYMENT_METHOD_LABELS[method]), width: 90 },
    createTextColumn('Reference', ({ reference }) => reference),
    createFigureColumn('Amount', 72, ({ amount }) => [formatAmount(amount)], TABLE_STYLES.strong),
  ];
  const records = order.payments.toSorted((first, second) => first.paidOn.localeCompare(second.paidOn));
  const summary = joinDetails(
    `Paid ${formatAmount(calculateAmountPaid(order.payments))}`,
    order.status === 'confirmed' && `Balance due ${formatAmount(order.balanceDue)}`,
  );
  appendGap(pdf, GAP);
  drawTable(pdf, { columns, sections: [{ records }] }, createTableSummary(pdf, summary));
}

function createStrokesBlock(pdf, strokes) {
  const scale = SIGNATURE_WIDTH / SIGNATURE_SIZE.width;
  return {
    height: SIGNATURE_SIZE.height * scale,
    draw(x, y) {
      pdf.save().translate(x, y).scale(scale);
      pdf
        .lineWidth(STROKE_WIDTH / scale)
        .lineCap('round')
        .lineJoin('round')
        .strokeColor(COLORS.text);
      pdf.path(buildSignaturePath(strokes)).stroke().restore();
    },
  };
}

export function drawSignature(pdf, { sale: order, signatureStrokes, company: { timeZone } }) {
  if (!signatureStrokes) return;
  const time = format(order.signedAt.toDate(), 'd MMM yyyy, h:mm aaa (O)', { in: tz(timeZone) });
  const createLine = (text, style) => createText(pdf, text, { ...style, width: CONTENT_WIDTH });
  appendBlock(
    pdf,
    stackBlocks([
      createLine('Accepted by', TEXT_STYLES.label),
      createStrokesBlock(pdf, signatureStrokes),
      createRule(pdf, { width: SIGNATURE_WIDTH, color: COLORS.secondaryText }),
      createSpacer(3),
      createLine(order.signedBy, TEXT_STYLES.strong),
      createLine(`Signed ${time}`, TEXT_STYLES.caption),
    ]),
  );
}
