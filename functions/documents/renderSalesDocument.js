import { getCalendarDate } from '../../domain/common/calendarDates.js';
import { formatCalendarDate, joinDetails } from '../../domain/common/formatting.js';
import { formatPhoneNumber } from '../../domain/common/phoneNumbers.js';
import { drawBanner, drawLetterhead } from './letterhead.js';
import { drawLineTable } from './lineTable.js';
import { drawNotes } from './notes.js';
import { renderPdf } from './page.js';
import { drawPageFooters } from './pageFooters.js';
import { drawParties } from './parties.js';
import { createTotalsBlock } from './totals.js';

function listContactDetails({ phone, email }) {
  return [phone && formatPhoneNumber(phone), email];
}

function listParties({ sale, client, salesperson }) {
  const companyName = client.company === sale.clientName ? null : client.company;
  return [
    { label: 'Prepared for', name: sale.clientName, details: [companyName, ...listContactDetails(client)] },
    { label: 'Site', name: sale.siteName, details: [client.siteAddress] },
    { label: 'Prepared by', name: salesperson.name, details: listContactDetails(salesperson) },
  ];
}

export function formatTimestampDate(timestamp, timeZone) {
  return formatCalendarDate(getCalendarDate(timestamp.toDate(), timeZone));
}

export function listCompanyNotes(company) {
  return [
    { label: 'Tax', text: company.taxNote },
    { label: 'Terms', text: company.quoteTerms },
    { label: 'Bank details', text: company.bankDetails },
  ];
}

/**
 * Returns the bytes of a PDF. records has the fields of a QuoteSnapshot, sale (a Quote or an Order), its totals,
 * and the result of getDocumentImages. fields is a list of { label, value }, and notes a list of { label, text }.
 */
export function renderSalesDocument(records, { title, fields, notes, bannerText }) {
  const { sale, lines, totals, company, logo, thumbnails } = records;
  const numberedTitle = `${title} ${sale.number}`;

  return renderPdf({ title: numberedTitle, author: company.name }, (pdf) => {
    drawLetterhead(pdf, { company, logo, title, number: sale.number, fields });
    if (bannerText) drawBanner(pdf, bannerText);
    drawParties(pdf, listParties(records));
    const totalsBlock = createTotalsBlock(pdf, { sale, totals, company });
    drawLineTable(pdf, { lines, thumbnails, totalsBlock, currency: sale.currency, locale: company.locale });
    drawNotes(pdf, notes);
    drawPageFooters(pdf, joinDetails(numberedTitle, company.name));
  });
}
