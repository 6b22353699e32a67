import { getRecord } from '../records.js';

export function getOrder(context, orderId) {
  return getRecord(context, 'Order', orderId, 'This order wasn’t found.');
}
