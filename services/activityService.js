import { where } from 'firebase/firestore/lite';
import { addLastContactWrite } from './lastContact.js';
import { filterByOwner, listRecords } from './records.js';

function buildActivityData(changes) {
  return { ...changes, ...('at' in changes && { at: new Date(changes.at) }) };
}

export function createActivityService(
  { auth, firestore, callBackend, saveDocument, deleteDocument },
  attachmentService,
) {
  function saveActivity({ id, record, values }) {
    async function addWrites(batch, changes, baseActivity) {
      if (!('at' in changes)) return;
      await addLastContactWrite(firestore, batch, {
        ...baseActivity,
        ...changes,
        id,
        ownerId: auth.currentUser.uid,
      });
    }

    return saveDocument({
      collectionName: 'Activity',
      id,
      record,
      values,
      buildData: buildActivityData,
      addWrites,
    });
  }

  /**
   * Deletes the activity first, so a stale deletion removes no file. An attachment that a later
   * failure leaves behind stays in its lead's list, and a retry removes it.
   */
  async function deleteActivity(record) {
    const addWrites = (batch) => addLastContactWrite(firestore, batch, { ...record, at: null });
    await deleteDocument({ collectionName: 'Activity', record, addWrites });
    const filters = [...filterByOwner(record.ownerId), where('parentId', '==', record.id)];
    const attachments = await callBackend(() => listRecords(firestore, 'Attachment', ...filters));
    await Promise.all(attachments.map(attachmentService.removeAttachment));
  }

  return { saveActivity, deleteActivity };
}
