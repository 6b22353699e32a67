import { where } from 'firebase/firestore/lite';
import { listPage } from './paging.js';
import { filterByOwner, listRecords } from './records.js';

const ORDER_FIELDS = { Activity: 'at', Task: 'dueAt', Attachment: 'uploadedAt', Quote: 'updatedAt' };

async function addAttachments(firestore, ownerId, activities) {
  if (activities.length === 0) return [];
  const parentFilter = where(
    'parentId',
    'in',
    activities.map(({ id }) => id),
  );
  const attachments = await listRecords(firestore, 'Attachment', ...filterByOwner(ownerId), parentFilter);
  return activities.map((activity) => ({
    ...activity,
    attachments: attachments.filter(({ parentId }) => parentId === activity.id),
  }));
}

/** Reads a page of a lead's records in collectionName, the latest first. Activities come with their attachments. */
export async function listLeadRecordPage(firestore, { collectionName, leadId, ownerId, cursor }) {
  const filters = [...filterByOwner(ownerId), where('leadId', '==', leadId)];
  const page = await listPage(firestore, {
    collectionName,
    filters,
    orderField: ORDER_FIELDS[collectionName],
    cursor,
  });
  if (collectionName !== 'Activity') return page;
  return { ...page, items: await addAttachments(firestore, ownerId, page.items) };
}
