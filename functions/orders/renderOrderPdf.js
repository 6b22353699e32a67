import { calculateQuoteTotals } from '../../domain/quotes/pricing.js';
import { drawBanner } from '../documents/letterhead.js';
import { drawLoadingList } from '../documents/loadingList.js';
import { drawNotes } from '../documents/notes.js';
import { drawDeliveryDetails, drawPayments, drawSignature } from '../documents/orderDetails.js';
import { drawParties } from '../documents/parties.js';
import {
  drawItems,
  drawPayableItems,
  formatTimestampDate,
  listNotes,
  listParties,
  renderSalesDocument,
} from '../documents/renderSalesDocument.js';

function drawConfirmedOrder(pdf, records) {
  drawParties(pdf, listParties(records));
  drawDeliveryDetails(pdf, records);
  drawPayableItems(pdf, records);
  drawPayments(pdf, records);
  drawNotes(pdf, listNotes(records));
  drawSignature(pdf, records);
  drawLoadingList(pdf, records);
}

/** Omits the amount payable, terms and bank details, so that it cannot be read as a request for payment. */
function drawCancelledOrder(pdf, records) {
  const { sale: order, company } = records;
  drawBanner(pdf, `This order was cancelled on ${formatTimestampDate(order.cancelledAt, company.timeZone)}`);
  drawParties(pdf, listParties(records));
  drawItems(pdf, records, { payableLabel: 'Order value', taxNote: '' });
  drawPayments(pdf, records);
  drawNotes(pdf, [{ label: 'Cancellation', text: order.cancellationReason }]);
}

const CONTENT_BY_STATUS = {
  confirmed: { title: 'Order confirmation', drawBody: drawConfirmedOrder },
  cancelled: { title: 'Cancelled order', drawBody: drawCancelledOrder },
};

/** Returns the bytes of the PDF. records are those of renderSalesDocument, and signatureStrokes or null. */
export function renderOrderPdf({ order, ...records }) {
  const fields = [
    { label: 'Date', value: formatTimestampDate(order.confirmedAt, records.company.timeZone) },
    { label: 'Quotation', value: order.quoteNumber },
  ];
  return renderSalesDocument(
    { ...records, sale: order, totals: calculateQuoteTotals(order), isOrder: true },
    { ...CONTENT_BY_STATUS[order.status], fields },
  );
}
