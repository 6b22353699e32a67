import { getCalendarDate } from '../../domain/calendarDates.js';
import { formatCalendarDate, joinDetails } from '../../domain/formatting.js';
import { drawLetterhead, drawPageFooters, drawParties } from '../documents/letterhead.js';
import { drawLineTable } from '../documents/lineTable.js';
import { drawNotes } from '../documents/notes.js';
import { renderPdf } from '../documents/page.js';
import { createTotalsBlock } from '../documents/totals.js';

function listDates(quote, timeZone) {
  const issueDate = getCalendarDate((quote.sentAt ?? quote.updatedAt).toDate(), timeZone);
  return [
    { label: 'Date', value: formatCalendarDate(issueDate) },
    { label: 'Valid until', value: formatCalendarDate(quote.validUntil) },
  ];
}

function listParties({ quote, lead, salesperson }) {
  const clientDetails = [lead.name, lead.company, lead.phone, lead.email];
  return [
    {
      label: 'Prepared for',
      name: quote.clientName,
      details: clientDetails.filter((detail) => detail !== quote.clientName),
    },
    { label: 'Site', name: quote.siteName, details: [lead.siteAddress] },
    { label: 'Prepared by', name: salesperson.name, details: [salesperson.phone, salesperson.email] },
  ];
}

/** Returns the bytes of the PDF. lines and totals come from verifyQuote, the images from loadDocumentImages. */
export function renderQuotePdf({ quote, lines, totals, lead, salesperson, company, logo, thumbnails }) {
  const title = `Quotation ${quote.number}`;

  return renderPdf({ title, author: company.name }, (pdf) => {
    const dates = listDates(quote, company.timeZone);
    drawLetterhead(pdf, { company, logo, title: 'Quotation', number: quote.number, dates });
    drawParties(pdf, listParties({ quote, lead, salesperson }));
    const totalsBlock = createTotalsBlock(pdf, { quote, totals, company });
    drawLineTable(pdf, { lines, thumbnails, totalsBlock, currency: quote.currency, locale: company.locale });
    drawNotes(pdf, [
      { label: 'Tax', text: company.taxNote },
      { label: 'Terms', text: company.quoteTerms },
      { label: 'Bank details', text: company.bankDetails },
    ]);
    drawPageFooters(pdf, joinDetails(title, company.name));
  });
}
