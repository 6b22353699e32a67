import { getCompanySettings } from '../company/companySettings.js';
import { removeObsoleteFile } from '../media/files.js';
import { getOrder, serializeRecord } from '../records.js';
import { requireOwner } from '../requests/requireOwner.js';
import { requireVersion } from '../requests/versions.js';
import { verifyOrderChanges, writeOrderChanges } from './orderChanges.js';

/** Changes an order's details, payments or delivery dates, none of which affects revenue. Returns { order }. */
export async function updateOrder({ firestore, mediaStore, caller }, { orderId, expectedVersion, changes }) {
  const company = await getCompanySettings({ firestore });
  const { order, obsoleteUrl } = await firestore.runTransaction(async (transaction) => {
    const context = { firestore, transaction };
    const storedOrder = await getOrder(context, orderId);
    requireOwner(caller, 'Order', storedOrder);
    requireVersion('Order', storedOrder, expectedVersion);
    verifyOrderChanges(storedOrder, changes, { company, instant: new Date() });
    return { order: writeOrderChanges(context, storedOrder, changes), obsoleteUrl: storedOrder.documentUrl };
  });
  if (obsoleteUrl) await removeObsoleteFile(mediaStore, obsoleteUrl);
  return { order: serializeRecord(order) };
}
