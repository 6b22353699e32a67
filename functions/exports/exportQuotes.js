import { getCalendarDate } from '../../domain/common/calendarDates.js';
import { Decimal } from '../../domain/common/decimal.js';
import { isQuoteOpen } from '../../domain/quotes/quoteChains.js';
import { EXPIRABLE_STATUSES, getQuoteStatus, QUOTE_STATUS_LABELS } from '../../domain/quotes/quoteStatus.js';
import { getCompanySettings } from '../company/companySettings.js';
import { filterByPeriod } from '../periods.js';
import { getUsersById } from '../users/getUsersById.js';
import { buildOwnedQuery, listExportRecords } from './exportQueries.js';
import { saveWorkbook } from './workbook.js';

const COLUMNS = [
  { header: 'Quote', type: 'text', key: 'number' },
  { header: 'Status', type: 'text', key: 'statusLabel' },
  { header: 'Client', type: 'text', key: 'clientName' },
  { header: 'Company', type: 'text', key: 'clientCompany' },
  { header: 'Site', type: 'text', key: 'siteName' },
  { header: 'Salesperson', type: 'text', key: 'ownerName' },
  { header: 'Created', type: 'date', key: 'createdOn' },
  { header: 'Sent', type: 'date', key: 'sentOn' },
  { header: 'Valid until', type: 'date', key: 'validUntil' },
  { header: 'Currency', type: 'text', key: 'currency' },
  { header: 'Subtotal', type: 'money', key: 'subtotal' },
  { header: 'Discount', type: 'money', key: 'discountAmount' },
  { header: 'Total', type: 'money', key: 'total' },
  { header: 'Amount payable', type: 'money', key: 'amountPayable' },
  { header: 'Open value', type: 'money', key: 'openValue' },
  { header: 'Replaced by', type: 'text', key: 'newerNumber' },
  { header: 'Order', type: 'text', key: 'confirmedOrderNumber' },
  { header: 'Rejection reason', type: 'text', key: 'rejectionReason' },
];
// Omits rooms and searchTokens, which are most of a quote's size.
const FIELD_NAMES = [
  'number',
  'status',
  'clientName',
  'clientCompany',
  'siteName',
  'ownerId',
  'createdAt',
  'sentAt',
  'validUntil',
  'currency',
  'subtotal',
  'total',
  'amountPayable',
  'supersededBy',
  'confirmedOrderId',
  'confirmedOrderNumber',
  'orderCancelledAt',
  'rejectionReason',
];

function buildRow(quote, { timeZone, currentDate, usersById }) {
  const status = getQuoteStatus(quote, currentDate);
  const convertTimestamp = (timestamp) => timestamp && getCalendarDate(timestamp.toMillis(), timeZone);
  return {
    ...quote,
    statusLabel: quote.orderCancelledAt ? 'Order cancelled' : QUOTE_STATUS_LABELS[status],
    ownerName: usersById.get(quote.ownerId)?.name,
    createdOn: convertTimestamp(quote.createdAt),
    sentOn: convertTimestamp(quote.sentAt),
    discountAmount: new Decimal(quote.subtotal).minus(quote.total).toFixed(2),
    openValue: EXPIRABLE_STATUSES.includes(status) && isQuoteOpen(quote) ? quote.total : null,
    newerNumber: quote.supersededBy?.number,
  };
}

/** Exports the quotes created in period, or all of them if it is null. */
export async function exportQuotes(context, { ownerId, period }) {
  const ownedQuery = buildOwnedQuery(context, 'Quote', ownerId).orderBy('createdAt');
  const [{ timeZone }, usersById] = await Promise.all([getCompanySettings(context), getUsersById(context)]);
  const currentDate = getCalendarDate(Date.now(), timeZone);
  const query = period ? filterByPeriod(ownedQuery, 'createdAt', period, timeZone) : ownedQuery;
  const quotes = await listExportRecords(query.select(...FIELD_NAMES));
  const rows = quotes.map((quote) => buildRow(quote, { timeZone, currentDate, usersById }));

  return saveWorkbook(context, {
    kind: 'quotes',
    title: period ? `Quotes ${period.startDate} to ${period.endDate}` : `Quotes ${currentDate}`,
    sheets: [{ name: 'Quotes', rows, columns: COLUMNS }],
  });
}
