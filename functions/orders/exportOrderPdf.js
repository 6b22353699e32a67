import { buildFileName } from '../../domain/media/fileNames.js';
import { buildOrderPdfPath } from '../../domain/media/mediaPaths.js';
import { getDocumentImages } from '../documents/documentImages.js';
import { removeObsoleteFile } from '../media/files.js';
import { getQuoteSnapshot } from '../quotes/quoteSnapshots.js';
import { findRecord, getOrder } from '../records.js';
import { requireOwnerOrSuperAdmin } from '../requests/requireOwner.js';

async function storeOrderPdf(context, order) {
  const { mediaStore } = context;
  const { company, client, salesperson } = await getQuoteSnapshot(context, order.quoteId);
  const lines = [...order.lines, ...order.alternatives];
  const images = await getDocumentImages(mediaStore, company, lines);
  const signature = order.signedAt && (await findRecord(context, 'OrderSignature', order.id));
  const signatureStrokes = signature?.strokes ?? null;
  // Imported on first use, so that other functions start without loading pdfkit.
  const { renderOrderPdf } = await import('./renderOrderPdf.js');
  const bytes = await renderOrderPdf({
    order,
    lines,
    client,
    salesperson,
    company,
    signatureStrokes,
    ...images,
  });
  const { url } = await mediaStore.put({ bytes, contentType: 'application/pdf' }, buildOrderPdfPath(order));
  return url;
}

/** Returns false, and writes nothing, if the stored version is no longer order.version. */
function setDocumentUrl({ firestore }, order, documentUrl) {
  return firestore.runTransaction(async (transaction) => {
    const storedOrder = await getOrder({ firestore, transaction }, order.id);
    const isCurrent = storedOrder.version === order.version;
    if (isCurrent) transaction.update(firestore.collection('Order').doc(order.id), { documentUrl });
    return isCurrent;
  });
}

/** Returns the URL of the document for the order's current version, generating the file if it is missing. */
export async function ensureOrderPdf(context, orderId) {
  const order = await getOrder(context, orderId);
  if (order.documentUrl && (await context.mediaStore.get(order.documentUrl))) return order.documentUrl;

  const url = await storeOrderPdf(context, order);
  if (await setDocumentUrl(context, order, url)) return url;
  // The order changed during rendering.
  await removeObsoleteFile(context.mediaStore, url);
  return ensureOrderPdf(context, orderId);
}

export async function exportOrderPdf(context, { orderId }) {
  const order = await getOrder(context, orderId);
  requireOwnerOrSuperAdmin(context.caller, 'Order', order);
  const prefix = order.status === 'cancelled' ? `${order.number} Cancelled` : order.number;
  return {
    url: await ensureOrderPdf(context, orderId),
    fileName: buildFileName(`${prefix} ${order.clientName}`, 'pdf'),
  };
}
