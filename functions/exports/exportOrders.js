import { getUsersById } from '../users/getUsersById.js';
import { buildOwnedQuery, listExportRecords } from './exportQueries.js';
import { buildOrderSheets, countOrderRows, ORDER_FIELD_NAMES } from './orderSheets.js';
import { saveWorkbook } from './workbook.js';

/** confirmedOn is also the date under which the dashboard counts an order. */
function filterByConfirmationDate(query, { startDate, endDate }) {
  return query.where('confirmedOn', '>=', startDate).where('confirmedOn', '<=', endDate);
}

/** Exports the orders confirmed in period, or all of them if it is null. */
export async function exportOrders(context, { ownerId, period }) {
  const query = buildOwnedQuery(context, 'Order', ownerId)
    .orderBy('confirmedOn')
    .select(...ORDER_FIELD_NAMES);
  const [orders, usersById] = await Promise.all([
    listExportRecords(period ? filterByConfirmationDate(query, period) : query, {
      countRows: countOrderRows,
    }),
    getUsersById(context),
  ]);
  orders.sort((first, second) => first.confirmedAt.toMillis() - second.confirmedAt.toMillis());

  return saveWorkbook(context, {
    kind: 'orders',
    title: period ? `Orders ${period.startDate} to ${period.endDate}` : 'Orders',
    sheets: buildOrderSheets(orders, usersById),
  });
}
