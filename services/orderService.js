import { where } from 'firebase/firestore/lite';
import { listPage } from './paging.js';
import { filterByOwner, getRecord } from './records.js';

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

  async function cancelOrder({ order, reason }) {
    await saveRecord({
      collectionName: 'Order',
      id: order.id,
      record: order,
      values: { status: 'cancelled', cancellationReason: reason.trim() },
      isRepeatable: false,
      writeChanges: (changes, { version }) =>
        callFunction('cancelOrder', { orderId: order.id, reason, expectedVersion: version }),
    });
  }

  return {
    listOrders: (options) => callBackend(() => listOrders(options)),
    getOrder: (orderId) => callBackend(() => getRecord(firestore, 'Order', orderId)),
    convertQuote,
    cancelOrder,
    exportPdf: (orderId) => callFunction('exportOrderPdf', { orderId }, { isLongRunning: true }),
  };
}
