import { FieldValue } from 'firebase-admin/firestore';
import { calculateUpdatedFigures, writeFigures } from '../figures/figureDocuments.js';
import { buildCancellationEntry } from '../figures/figureEntries.js';
import { removeObsoleteFile } from '../media/files.js';
import { getOrder, getQuote } from '../records.js';
import { requireOwner } from '../requests/requireOwner.js';

/** Cancels the order at instant (a Date). An order that is already cancelled is left unchanged. */
export async function recordCancellation({ firestore, mediaStore, caller }, { orderId, reason, instant }) {
  const obsoleteUrl = await firestore.runTransaction(async (transaction) => {
    const context = { firestore, transaction };
    const order = await getOrder(context, orderId);
    requireOwner(caller, 'Order', order);
    if (order.status === 'cancelled') return null;

    const quote = await getQuote(context, order.quoteId);
    writeFigures(context, await calculateUpdatedFigures(context, buildCancellationEntry(order)));
    const rootQuoteReference = firestore.collection('Quote').doc(quote.rootQuoteId ?? quote.id);
    transaction.update(rootQuoteReference, { confirmedOrderId: FieldValue.delete() });
    transaction.update(firestore.collection('Order').doc(orderId), {
      status: 'cancelled',
      cancelledAt: instant,
      cancellationReason: reason.trim(),
      documentUrl: null,
    });
    return order.documentUrl;
  });
  if (obsoleteUrl) await removeObsoleteFile(mediaStore, obsoleteUrl);
}

export async function cancelOrder(context, { orderId, reason }) {
  await recordCancellation(context, { orderId, reason, instant: new Date() });
  return { orderId };
}
