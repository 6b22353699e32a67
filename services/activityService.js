import { where } from 'firebase/firestore/lite';
import { filterByOwner, listRecords } from './records.js';

function buildActivityData(changes) {
  return { ...changes, ...('at' in changes && { at: new Date(changes.at) }) };
}

export function createActivityService(
  { firestore, callBackend, saveDocument, deleteDocument },
  attachmentService,
) {
  function saveActivity({ id, record, values }) {
    return saveDocument({ collectionName: 'Activity', id, record, values, buildData: buildActivityData });
  }

  /**
   * Deletes the activity first, so a stale deletion removes no file. An attachment that a later
   * failure leaves behind stays in its lead's list, and a retry removes it.
   */
  async function deleteActivity(record) {
    await deleteDocument({ collectionName: 'Activity', record });
    const filters = [...filterByOwner(record.ownerId), where('parentId', '==', record.id)];
    const attachments = await callBackend(() => listRecords(firestore, 'Attachment', ...filters));
    await Promise.all(attachments.map(attachmentService.removeAttachment));
  }

  return { saveActivity, deleteActivity };
}
