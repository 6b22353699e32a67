import { getCalendarDate } from '../../domain/common/calendarDates.js';
import { Decimal } from '../../domain/common/decimal.js';
import { getQuoteStatus, QUOTE_STATUS_LABELS } from '../../domain/quotes/quoteStatus.js';
import { getCompanySettings } from '../company/companySettings.js';
import { calculateValidityRange } from '../priceLists/buildPriceListDocument.js';
import { buildOwnedQuery, listExportRecords, listUserNames } from './exportQueries.js';
import { saveWorkbook } from './workbook.js';

/** A column reads only its fieldNames, which keeps rooms and search tokens out of the query's result. */
function buildColumn(header, type, fieldNames, convertValues = (value) => value) {
  return {
    header,
    type,
    fieldNames,
    getValue: (quote) => convertValues(...fieldNames.map((name) => quote[name])),
  };
}

function buildColumns({ timeZone, currentDate, userNames }) {
  const convertTimestamp = (timestamp) => timestamp && getCalendarDate(timestamp.toMillis(), timeZone);

  function formatStatus(status, validUntil, orderCancelledAt) {
    return orderCancelledAt
      ? 'Order cancelled'
      : QUOTE_STATUS_LABELS[getQuoteStatus({ status, validUntil }, currentDate)];
  }

  return [
    buildColumn('Quote', 'text', ['number']),
    buildColumn('Status', 'text', ['status', 'validUntil', 'orderCancelledAt'], formatStatus),
    buildColumn('Client', 'text', ['clientName']),
    buildColumn('Company', 'text', ['clientCompany']),
    buildColumn('Site', 'text', ['siteName']),
    buildColumn('Salesperson', 'text', ['ownerId'], (ownerId) => userNames.get(ownerId)),
    buildColumn('Created', 'date', ['createdAt'], convertTimestamp),
    buildColumn('Sent', 'date', ['sentAt'], convertTimestamp),
    buildColumn('Valid until', 'date', ['validUntil']),
    buildColumn('Currency', 'text', ['currency']),
    buildColumn('Subtotal', 'money', ['subtotal']),
    buildColumn('Discount', 'money', ['subtotal', 'total'], (subtotal, total) =>
      new Decimal(subtotal).minus(total).toFixed(2),
    ),
    buildColumn('Total', 'money', ['total']),
    buildColumn('Amount payable', 'money', ['amountPayable']),
    buildColumn('Replaced by', 'text', ['supersededBy'], (newerQuote) => newerQuote?.number),
    buildColumn('Order', 'text', ['confirmedOrderNumber']),
    buildColumn('Rejection reason', 'text', ['rejectionReason']),
  ];
}

function filterByPeriod(query, { startDate, endDate }, timeZone) {
  const { startsAt, endsAt } = calculateValidityRange({ validFrom: startDate, validTo: endDate }, timeZone);
  return query.where('createdAt', '>=', startsAt).where('createdAt', '<', endsAt);
}

/** Exports the quotes created in period, or all of them if it is null. */
export async function exportQuotes(context, { ownerId, period }) {
  const ownedQuery = buildOwnedQuery(context, 'Quote', ownerId).orderBy('createdAt');
  const [{ timeZone }, userNames] = await Promise.all([getCompanySettings(context), listUserNames(context)]);
  const currentDate = getCalendarDate(Date.now(), timeZone);
  const columns = buildColumns({ timeZone, currentDate, userNames });
  const query = period ? filterByPeriod(ownedQuery, period, timeZone) : ownedQuery;
  const rows = await listExportRecords(
    query.select(...new Set(columns.flatMap(({ fieldNames }) => fieldNames))),
  );

  return saveWorkbook(context, {
    kind: 'quotes',
    title: period ? `Quotes ${period.startDate} to ${period.endDate}` : `Quotes ${currentDate}`,
    sheets: [{ name: 'Quotes', rows, columns }],
  });
}
