import { HttpsError } from 'firebase-functions/https';
import { readRecord } from '../readRecords.js';

export async function loadOrder(context, orderId) {
  const order = await readRecord(context, 'Order', orderId);
  if (!order) {
    throw new HttpsError('not-found', `Order ${orderId} does not exist`, {
      userMessage: "This order wasn't found.",
    });
  }
  return order;
}

export function requireOrderOwner(caller, order) {
  if (order.ownerId !== caller.id) {
    throw new HttpsError('permission-denied', `User ${caller.id} does not own Order ${order.id}`, {
      userMessage: 'This order belongs to someone else.',
    });
  }
}
