import { calculateUpdatedFigures, writeFigures } from '../figures/figureDocuments.js';
import { buildCancellationEntry } from '../figures/figureEntries.js';
import { removeObsoleteFile } from '../media/files.js';
import { writeOpenQuote } from '../pipeline/pipelineFields.js';
import { listSentVersions, updateSentVersions } from '../quotes/quoteChains.js';
import { getOrder, getQuote, serializeRecord } from '../records.js';
import { requireOwner } from '../requests/requireOwner.js';
import { requireVersion } from '../requests/versions.js';
import { writeOrderChanges } from './orderChanges.js';

/** Reads and writes in context.transaction. */
async function writeCancellation(context, order, { reason, instant }) {
  const sentVersions = await listSentVersions(context, await getQuote(context, order.quoteId));
  writeFigures(context, await calculateUpdatedFigures(context, buildCancellationEntry(order)));
  updateSentVersions(context, sentVersions, {
    chainFields: { confirmedOrderId: null, confirmedOrderNumber: null },
    quoteId: order.quoteId,
    quoteFields: { orderCancelledAt: instant },
  });
  writeOpenQuote(context, { ...sentVersions.at(-1), confirmedOrderId: null });
  writeOrderChanges(context, order, {
    status: 'cancelled',
    cancelledAt: instant,
    cancellationReason: reason.trim(),
  });
}

/** Cancels the order at instant (a Date). An order that is already cancelled is left unchanged. */
export async function recordCancellation(
  { firestore, mediaStore, caller },
  { orderId, expectedVersion, reason, instant },
) {
  const obsoleteUrl = await firestore.runTransaction(async (transaction) => {
    const context = { firestore, transaction };
    const order = await getOrder(context, orderId);
    requireOwner(caller, 'Order', order);
    if (order.status === 'cancelled') return null;
    requireVersion('Order', order, expectedVersion);
    await writeCancellation(context, order, { reason, instant });
    return order.documentUrl;
  });
  if (obsoleteUrl) await removeObsoleteFile(mediaStore, obsoleteUrl);
}

/** Returns { orderId, order }. The order has another reason if an earlier request cancelled it. */
export async function cancelOrder(context, input) {
  await recordCancellation(context, { ...input, instant: new Date() });
  return { orderId: input.orderId, order: serializeRecord(await getOrder(context, input.orderId)) };
}
