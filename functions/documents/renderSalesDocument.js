import { getCalendarDate } from '../../domain/common/calendarDates.js';
import { formatCalendarDate, joinDetails } from '../../domain/common/formatting.js';
import { formatPhoneNumber } from '../../domain/common/phoneNumbers.js';
import { buildExtraTable } from './extraTable.js';
import { drawLetterhead } from './letterhead.js';
import { buildLineTable } from './lineTable.js';
import { appendBlock, appendGap, renderPdf } from './page.js';
import { drawPageFooters } from './pageFooters.js';
import { GAP } from './styles.js';
import { drawTable } from './table.js';
import { createTotalsBlocks, drawAmountPayable } from './totals.js';

function listContactDetails({ phone, email }) {
  return [phone && formatPhoneNumber(phone), email];
}

export function listParties({ sale, client, salesperson }) {
  const companyName = client.company === sale.clientName ? null : client.company;
  return [
    {
      label: 'Prepared for',
      name: sale.clientName,
      details: [companyName, ...listContactDetails(client), sale.clientTaxId && `Tax ID ${sale.clientTaxId}`],
    },
    { label: 'Site', name: sale.siteName, details: [client.siteAddress] },
    { label: 'Prepared by', name: salesperson.name, details: listContactDetails(salesperson) },
  ];
}

export function formatTimestampDate(timestamp, timeZone) {
  return formatCalendarDate(getCalendarDate(timestamp.toDate(), timeZone));
}

export function listNotes({ sale, company }) {
  return [
    { label: 'Note', text: sale.note },
    { label: 'Terms', text: company.quoteTerms },
    { label: 'Bank details', text: company.bankDetails },
  ];
}

export function drawItems(pdf, records, totalsOptions) {
  const [totalsBlock, ...noteLines] = createTotalsBlocks(pdf, records, totalsOptions);
  if (records.sale.extras.length === 0) {
    drawTable(pdf, buildLineTable(records), totalsBlock);
  } else {
    drawTable(pdf, buildLineTable(records));
    appendGap(pdf, GAP);
    drawTable(pdf, buildExtraTable(records), totalsBlock);
  }
  for (const noteLine of noteLines) appendBlock(pdf, noteLine);
}

export function drawPayableItems(pdf, records) {
  drawAmountPayable(pdf, records);
  drawItems(pdf, records, { payableLabel: 'Amount payable', taxNote: records.company.taxNote });
}

/**
 * Returns the bytes of a PDF. records has the fields of a QuoteSnapshot, sale (a Quote or an Order), its totals,
 * and the result of getDocumentImages. fields is a list of { label, value }. drawBody(pdf, records) draws what
 * follows the letterhead.
 */
export function renderSalesDocument(records, { title, fields, drawBody }) {
  const { sale, company, logo } = records;
  const numberedTitle = `${title} ${sale.number}`;

  return renderPdf({ title: numberedTitle, author: company.name }, (pdf) => {
    drawLetterhead(pdf, { company, logo, title, number: sale.number, fields });
    drawBody(pdf, records);
    drawPageFooters(pdf, joinDetails(numberedTitle, company.name));
  });
}
