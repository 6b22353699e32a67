import { where } from 'firebase/firestore/lite';
import { addCalendarDays } from '../domain/common/calendarDates.js';
import { hasChanges } from '../domain/common/changes.js';
import { mergePayments } from '../domain/orders/payments.js';
import { searchPage } from './paging.js';
import { filterByOwner, getRecord } from './records.js';
import { ServiceError } from './ServiceError.js';

const CONDITIONS_BY_FILTER = {
  confirmed: ['status', '==', 'confirmed'],
  toDeliver: ['isToDeliver', '==', true],
  balanceDue: ['hasBalanceDue', '==', true],
  cancelled: ['status', '==', 'cancelled'],
};

/** Selects by the list's own sort field, with a day's margin for any time zone. confirmedOn then decides. */
function filterNearPeriod({ startDate, endDate }) {
  return [
    where('confirmedAt', '>=', new Date(addCalendarDays(startDate, -1))),
    where('confirmedAt', '<', new Date(addCalendarDays(endDate, 2))),
  ];
}

function hasConversionInput(order, { details = {}, advance, signature }) {
  return !hasChanges(order, {
    ...details,
    payments: advance ? [advance] : [],
    signedBy: signature?.name ?? null,
  });
}

export function createOrderService({ firestore, callBackend, callFunction, saveRecord }) {
  const getOrder = (orderId) => callBackend(() => getRecord(firestore, 'Order', orderId));

  function listOrders({ ownerId, filterName, searchText = '', period, cursor }) {
    return searchPage(firestore, {
      collectionName: 'Order',
      filters: [
        ...filterByOwner(ownerId),
        where(...CONDITIONS_BY_FILTER[filterName]),
        ...(period ? filterNearPeriod(period) : []),
      ],
      isMatch: ({ confirmedOn }) =>
        !period || (confirmedOn >= period.startDate && confirmedOn <= period.endDate),
      orderField: 'confirmedAt',
      searchText,
      cursor,
    });
  }

  /** hasIgnoredInput is true when an earlier request made the order, with other details, advance or signer. */
  async function convertQuote({ quote, ...input }) {
    const request = { ...input, quoteId: quote.id, expectedVersion: quote.version };
    const result = await saveRecord({
      collectionName: 'Quote',
      id: quote.id,
      record: quote,
      values: { status: 'ordered' },
      isRepeatable: false,
      writeChanges: () => callFunction('convertQuote', request, { isLongRunning: true }),
    });
    // After a lost response, result is the reread quote.
    const order = result.order ?? (await getOrder(result.orderId));
    return { orderId: order.id, hasIgnoredInput: !hasConversionInput(order, input) };
  }

  function updateOrder({ id, record, values }) {
    return saveRecord({
      collectionName: 'Order',
      id,
      record,
      values,
      mergeFunctions: { payments: mergePayments },
      writeChanges: async (changes, { version }) =>
        (await callFunction('updateOrder', { orderId: id, expectedVersion: version, changes })).order,
    });
  }

  /** The server accepts a repeated cancellation and keeps the first reason, which may be another device's. */
  async function cancelOrder({ order, reason }) {
    const request = { orderId: order.id, reason: reason.trim(), expectedVersion: order.version };
    const result = await saveRecord({
      collectionName: 'Order',
      id: order.id,
      record: order,
      values: { status: 'cancelled', cancellationReason: request.reason },
      isRepeatable: false,
      writeChanges: () => callFunction('cancelOrder', request),
    });
    if ((result.order ?? result).cancellationReason !== request.reason) {
      throw new ServiceError(
        'stale-version',
        `Order ${order.id} has another cancellationReason`,
        'This order was already cancelled, with another reason.',
      );
    }
  }

  return {
    listOrders: (options) => callBackend(() => listOrders(options)),
    getOrder,
    updateOrder,
    convertQuote,
    cancelOrder,
    exportPdf: (orderId) => callFunction('exportOrderPdf', { orderId }, { isLongRunning: true }),
  };
}
