import { limit, where } from 'firebase/firestore/lite';
import { listLeadTaskPage } from './leadTasks.js';
import { listPage } from './paging.js';
import { filterByOwner, listRecords } from './records.js';

const ORDER_FIELDS = { Activity: 'at', Attachment: 'uploadedAt', Quote: 'updatedAt' };

const MAX_PRELOADED_ATTACHMENT_COUNT = 25;
const ATTACHMENT_PAGE_SIZE = 10;

/** Returns the attachments of all of a lead's activities, the earliest first, or null if there are too many. */
async function findTimelineAttachments(firestore, leadFilters) {
  const constraints = [where('parentType', '==', 'activity'), limit(MAX_PRELOADED_ATTACHMENT_COUNT + 1)];
  const attachments = await listRecords(firestore, 'Attachment', ...leadFilters, ...constraints);
  if (attachments.length > MAX_PRELOADED_ATTACHMENT_COUNT) return null;
  return attachments.sort((first, second) => first.uploadedAt - second.uploadedAt);
}

/**
 * Reads a page of a lead's records in collectionName in one round trip. An activity has
 * `attachments` unless the lead has too many; listActivityAttachmentPage then reads them.
 */
export async function listLeadRecordPage(firestore, { collectionName, leadId, ownerId, cursor }) {
  const filters = [...filterByOwner(ownerId), where('leadId', '==', leadId)];
  if (collectionName === 'Task') return listLeadTaskPage(firestore, filters, cursor);
  const [page, attachments] = await Promise.all([
    listPage(firestore, { collectionName, filters, orderField: ORDER_FIELDS[collectionName], cursor }),
    collectionName === 'Activity' ? findTimelineAttachments(firestore, filters) : null,
  ]);
  if (!attachments) return page;
  const items = page.items.map((activity) => ({
    ...activity,
    attachments: attachments.filter(({ parentId }) => parentId === activity.id),
  }));
  return { ...page, items };
}

export function listActivityAttachmentPage(firestore, { activityId, ownerId, cursor }) {
  return listPage(firestore, {
    collectionName: 'Attachment',
    filters: [...filterByOwner(ownerId), where('parentId', '==', activityId)],
    orderField: 'uploadedAt',
    direction: 'asc',
    cursor,
    pageSize: ATTACHMENT_PAGE_SIZE,
  });
}
