import { where } from 'firebase/firestore/lite';
import { fetchPage } from './paging.js';
import { filterByOwner, getRecord } from './records.js';

export function createOrderService({ firestore, callBackend, callFunction }) {
  function readOrderPage({ ownerId, status, cursor }) {
    const filters = [...filterByOwner(ownerId), where('status', '==', status)];
    return fetchPage(firestore, { collectionName: 'Order', filters, orderField: 'confirmedAt', cursor });
  }

  return {
    listOrders: (options) => callBackend(() => readOrderPage(options)),
    getOrder: (orderId) => callBackend(() => getRecord(firestore, 'Order', orderId)),
    convertQuote: (quoteId) => callFunction('convertQuote', { quoteId }, { isLongRunning: true }),
    cancelOrder: ({ orderId, reason }) => callFunction('cancelOrder', { orderId, reason }),
    exportPdf: (orderId) => callFunction('exportOrderPdf', { orderId }, { isLongRunning: true }),
  };
}
