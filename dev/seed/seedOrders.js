import { addDays } from 'date-fns/addDays';
import { recordCancellation } from '../../functions/orders/cancelOrder.js';
import { confirmOrder } from '../../functions/orders/convertQuote.js';
import { DEMO_ORDERS } from './demoOrders.js';
import { applyOrderProgress } from './orderProgress.js';
import { getRelativeInstant } from './relativeDates.js';
import { getDemoRecord, seedQuote } from './seedQuotes.js';

const QUOTE_TO_ORDER_DAYS = 4;
const QUOTE_VALIDITY_DAYS = 15;
const ORDER_TO_CANCELLATION_DAYS = 3;

/** Converts an approved quote per demo order. Each document is generated on its first download. */
export async function seedOrders(context, seededRecords) {
  for (const [index, { ageDays, cancellationReason, ...quoteFields }] of DEMO_ORDERS.entries()) {
    const quoteAgeDays = ageDays + QUOTE_TO_ORDER_DAYS;
    const demoQuote = {
      ...quoteFields,
      id: `demo-ordered-quote-${index + 1}`,
      status: 'approved',
      ageDays: quoteAgeDays,
      remainingDays: QUOTE_VALIDITY_DAYS - quoteAgeDays,
    };
    const ownerId = await seedQuote(context.firestore, demoQuote, seededRecords);
    const ownerContext = { ...context, caller: { id: ownerId } };
    const confirmedAt = getRelativeInstant(-ageDays);
    const orderId = await confirmOrder(ownerContext, {
      quoteId: demoQuote.id,
      expectedVersion: 1,
      instant: confirmedAt,
    });
    if (cancellationReason) {
      const instant = addDays(confirmedAt, ORDER_TO_CANCELLATION_DAYS);
      await recordCancellation(ownerContext, {
        orderId,
        expectedVersion: 1,
        reason: cancellationReason,
        instant,
      });
    } else {
      const snapshot = await context.firestore.collection('Order').doc(orderId).get();
      await snapshot.ref.set(
        applyOrderProgress(snapshot.data(), getDemoRecord(seededRecords.leads, demoQuote.leadId)),
      );
    }
  }
}
