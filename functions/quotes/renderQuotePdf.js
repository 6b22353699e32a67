import { formatCalendarDate } from '../../domain/common/formatting.js';
import {
  formatTimestampDate,
  listCompanyNotes,
  renderSalesDocument,
} from '../documents/renderSalesDocument.js';

/** Returns the bytes of the PDF. records.lines and records.totals come from verifyQuote. */
export function renderQuotePdf({ quote, ...records }) {
  const { company } = records;
  const fields = [
    { label: 'Date', value: formatTimestampDate(quote.sentAt ?? quote.updatedAt, company.timeZone) },
    { label: 'Valid until', value: formatCalendarDate(quote.validUntil) },
  ];
  return renderSalesDocument(
    { ...records, sale: quote },
    { title: 'Quotation', fields, notes: listCompanyNotes(company) },
  );
}
