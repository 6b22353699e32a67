import { where } from 'firebase/firestore/lite';
import { listPage } from './paging.js';
import { filterByOwner, getRecord } from './records.js';
import { ServiceError } from './ServiceError.js';

export function createOrderService({ firestore, callBackend, callFunction, saveRecord }) {
  function listOrders({ ownerId, status, cursor }) {
    const filters = [...filterByOwner(ownerId), where('status', '==', status)];
    return listPage(firestore, { collectionName: 'Order', filters, orderField: 'confirmedAt', cursor });
  }

  async function convertQuote(quote) {
    const request = { quoteId: quote.id, expectedVersion: quote.version };
    const { orderId } = await saveRecord({
      collectionName: 'Quote',
      id: quote.id,
      record: quote,
      values: { status: 'ordered' },
      isRepeatable: false,
      writeChanges: () => callFunction('convertQuote', request, { isLongRunning: true }),
    });
    return { orderId };
  }

  /** The server accepts a repeated cancellation and keeps the first reason, which may be another device's. */
  async function cancelOrder({ order, reason }) {
    const request = { orderId: order.id, reason: reason.trim(), expectedVersion: order.version };
    const { cancellationReason } = await saveRecord({
      collectionName: 'Order',
      id: order.id,
      record: order,
      values: { status: 'cancelled', cancellationReason: request.reason },
      isRepeatable: false,
      writeChanges: () => callFunction('cancelOrder', request),
    });
    if (cancellationReason !== request.reason) {
      throw new ServiceError(
        'stale-version',
        `Order ${order.id} has another cancellationReason`,
        'This order was already cancelled, with another reason.',
      );
    }
  }

  return {
    listOrders: (options) => callBackend(() => listOrders(options)),
    getOrder: (orderId) => callBackend(() => getRecord(firestore, 'Order', orderId)),
    convertQuote,
    cancelOrder,
    exportPdf: (orderId) => callFunction('exportOrderPdf', { orderId }, { isLongRunning: true }),
  };
}
