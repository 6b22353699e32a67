import { where } from 'firebase/firestore/lite';
import { listPage } from './paging.js';
import { filterByOwner, getRecord } from './records.js';

export function createOrderService({ firestore, callBackend, callFunction }) {
  function listOrders({ ownerId, status, cursor }) {
    const filters = [...filterByOwner(ownerId), where('status', '==', status)];
    return listPage(firestore, { collectionName: 'Order', filters, orderField: 'confirmedAt', cursor });
  }

  async function convertQuote(quoteId) {
    try {
      return await callFunction('convertQuote', { quoteId }, { isLongRunning: true });
    } catch (error) {
      if (error.code !== 'unconfirmed') throw error;
      const { orderId } = await callBackend(() => getRecord(firestore, 'Quote', quoteId));
      if (!orderId) throw error;
      return { orderId };
    }
  }

  return {
    listOrders: (options) => callBackend(() => listOrders(options)),
    getOrder: (orderId) => callBackend(() => getRecord(firestore, 'Order', orderId)),
    convertQuote,
    cancelOrder: ({ orderId, reason }) => callFunction('cancelOrder', { orderId, reason }),
    exportPdf: (orderId) => callFunction('exportOrderPdf', { orderId }, { isLongRunning: true }),
  };
}
