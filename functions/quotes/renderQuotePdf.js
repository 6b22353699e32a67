import { formatCalendarDate } from '../../domain/common/formatting.js';
import { formatTimestampDate, renderSalesDocument } from '../documents/renderSalesDocument.js';

/** Returns the bytes of the PDF. renderSalesDocument describes records. */
export function renderQuotePdf({ quote, ...records }) {
  const { company, replacedNumber } = records;
  const fields = [
    { label: 'Date', value: formatTimestampDate(quote.sentAt ?? quote.updatedAt, company.timeZone) },
    { label: 'Valid until', value: formatCalendarDate(quote.validUntil) },
  ];
  if (replacedNumber) fields.push({ label: 'Replaces', value: replacedNumber });
  return renderSalesDocument({ ...records, sale: quote }, { title: 'Quotation', fields });
}
