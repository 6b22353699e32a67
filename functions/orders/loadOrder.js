import { readRequiredRecord } from '../readRecords.js';

export function loadOrder(context, orderId) {
  return readRequiredRecord(context, 'Order', orderId, 'This order wasn’t found.');
}
