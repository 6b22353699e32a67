import { doc, setDoc, where } from 'firebase/firestore/lite';
import { deleteRecord, filterByOwner, listRecords } from './records.js';

export function createActivityService({ auth, firestore, callBackend }, attachmentService) {
  function writeActivity({ id, leadId, type, at, notes, outcome }) {
    const ownerId = auth.currentUser.uid;
    return setDoc(doc(firestore, 'Activity', id), {
      ownerId,
      leadId,
      type,
      at: new Date(at),
      notes,
      outcome,
    });
  }

  /** Deletes the attachments first, so a failure never leaves one without its activity. */
  async function deleteActivity({ id, ownerId }) {
    const filters = [...filterByOwner(ownerId), where('parentId', '==', id)];
    const attachments = await callBackend(() => listRecords(firestore, 'Attachment', ...filters));
    await Promise.all(attachments.map(attachmentService.removeAttachment));
    await callBackend(() => deleteRecord(firestore, 'Activity', id));
  }

  return { saveActivity: (activity) => callBackend(() => writeActivity(activity)), deleteActivity };
}
