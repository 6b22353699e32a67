import { calculateQuoteTotals } from '../../domain/quotes/pricing.js';
import {
  formatTimestampDate,
  listCompanyNotes,
  renderSalesDocument,
} from '../documents/renderSalesDocument.js';

/** A cancelled order omits the terms and bank details, so that it cannot be read as a request for payment. */
function buildStatusContent(order, company) {
  if (order.status === 'confirmed') return { title: 'Order confirmation', notes: listCompanyNotes(company) };
  return {
    title: 'Cancelled order',
    bannerText: `This order was cancelled on ${formatTimestampDate(order.cancelledAt, company.timeZone)}`,
    notes: [{ label: 'Cancellation', text: order.cancellationReason }],
  };
}

export function renderOrderPdf({ order, ...records }) {
  const { company } = records;
  const fields = [
    { label: 'Date', value: formatTimestampDate(order.confirmedAt, company.timeZone) },
    { label: 'Quotation', value: order.quoteNumber },
  ];
  return renderSalesDocument(
    { ...records, sale: order, lines: order.lines, totals: calculateQuoteTotals(order) },
    { fields, ...buildStatusContent(order, company) },
  );
}
