import { calculateQuoteTotals } from '../../domain/quotes/pricing.js';
import { formatTimestampDate, renderSalesDocument } from '../documents/renderSalesDocument.js';

export function renderOrderPdf({ order, ...records }) {
  const { company } = records;
  const fields = [
    { label: 'Date', value: formatTimestampDate(order.confirmedAt, company.timeZone) },
    { label: 'Quotation', value: order.quoteNumber },
  ];
  return renderSalesDocument(
    { ...records, sale: order, totals: calculateQuoteTotals(order), isOrder: true },
    { title: order.status === 'cancelled' ? 'Cancelled order' : 'Order confirmation', fields },
  );
}
