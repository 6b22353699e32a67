import { formatCalendarDate } from '../../domain/common/formatting.js';
import { drawNotes } from '../documents/notes.js';
import { drawParties } from '../documents/parties.js';
import {
  drawPayableItems,
  formatTimestampDate,
  listNotes,
  listParties,
  renderSalesDocument,
} from '../documents/renderSalesDocument.js';

function drawQuote(pdf, records) {
  drawParties(pdf, listParties(records));
  drawPayableItems(pdf, records);
  drawNotes(pdf, listNotes(records));
}

/** Returns the bytes of the PDF. renderSalesDocument describes records. */
export function renderQuotePdf({ quote, ...records }) {
  const { company, replacedNumber } = records;
  const fields = [
    { label: 'Date', value: formatTimestampDate(quote.sentAt ?? quote.updatedAt, company.timeZone) },
    { label: 'Valid until', value: formatCalendarDate(quote.validUntil) },
  ];
  if (replacedNumber) fields.push({ label: 'Replaces', value: replacedNumber });
  return renderSalesDocument(
    { ...records, sale: quote },
    { title: 'Quotation', fields, drawBody: drawQuote },
  );
}
