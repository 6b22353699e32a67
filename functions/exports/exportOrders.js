import { buildOwnedQuery, listExportRecords, listUserNames } from './exportQueries.js';
import { buildOrderSheets, countOrderRows } from './orderSheets.js';
import { saveWorkbook } from './workbook.js';

/** confirmedOn is also the date under which the dashboard counts an order. */
function filterByPeriod(query, { startDate, endDate }) {
  return query.where('confirmedOn', '>=', startDate).where('confirmedOn', '<=', endDate);
}

/** Exports the orders confirmed in period, or all of them if it is null. */
export async function exportOrders(context, { ownerId, period }) {
  const query = buildOwnedQuery(context, 'Order', ownerId).orderBy('confirmedOn');
  const [orders, userNames] = await Promise.all([
    listExportRecords(period ? filterByPeriod(query, period) : query, { countRows: countOrderRows }),
    listUserNames(context),
  ]);
  orders.sort((first, second) => first.confirmedAt.toMillis() - second.confirmedAt.toMillis());

  return saveWorkbook(context, {
    kind: 'orders',
    title: period ? `Orders ${period.startDate} to ${period.endDate}` : 'Orders',
    sheets: buildOrderSheets(orders, userNames),
  });
}
