// One request stores both the file and its record, so a phone that loses its connection leaves both or neither.
import { Timestamp } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';
import { object, string } from 'yup';
import { MAX_FILE_NAME_LENGTH, METADATA_HEADER } from '../../domain/media/attachments.js';
import { buildAttachmentPath } from '../../domain/media/mediaPaths.js';
import { findRecord, getRecord, serializeRecord } from '../records.js';
import { requireOwner } from '../requests/requireOwner.js';
import { idSchema } from '../requests/schemas.js';
import { DELETION_ID_PREFIX, removeFileAndThumbnail, storeAttachmentFile } from './attachmentFiles.js';

const metadataSchema = object({
  leadId: idSchema,
  parentType: string().required().oneOf(['lead', 'activity']),
  parentId: idSchema,
  fileName: string().required().max(MAX_FILE_NAME_LENGTH),
})
  .required()
  .noUnknown()
  .strict();

function decodeHeader(headerValue) {
  try {
    return JSON.parse(decodeURIComponent(headerValue));
  } catch (error) {
    throw new HttpsError('invalid-argument', `${METADATA_HEADER} is not URL-encoded JSON: ${error.message}`);
  }
}

export function parseAttachmentMetadata(headerValue) {
  return metadataSchema.validateSync(decodeHeader(headerValue));
}

async function getParentLeadId(context, { parentType, parentId }) {
  if (parentType === 'lead') return parentId;
  return (await getRecord(context, 'Activity', parentId, 'This activity no longer exists.')).leadId;
}

/** Throws unless the caller may create the Attachment. Returns it if an earlier request did, or else null. */
async function verifyUpload(context, id, metadata) {
  const [lead, parentLeadId, deletion, storedAttachment] = await Promise.all([
    getRecord(context, 'Lead', metadata.leadId, 'This lead wasn’t found.'),
    getParentLeadId(context, metadata),
    findRecord(context, 'Deletion', DELETION_ID_PREFIX + id),
    findRecord(context, 'Attachment', id),
  ]);
  requireOwner(context.caller, 'Lead', lead);
  if (storedAttachment) requireOwner(context.caller, 'Attachment', storedAttachment);
  if (parentLeadId !== lead.id) {
    throw new HttpsError('invalid-argument', `parentId ${metadata.parentId} is not in Lead ${lead.id}`);
  }
  if (deletion) {
    throw new HttpsError('failed-precondition', `Attachment ${id} was deleted`, {
      userMessage: 'This file was removed. Attach it again.',
    });
  }
  return storedAttachment;
}

function createRecord(context, { id, ...fields }) {
  return context.firestore.runTransaction(async (transaction) => {
    if (await verifyUpload({ ...context, transaction }, id, fields)) return;
    transaction.create(context.firestore.collection('Attachment').doc(id), fields);
  });
}

/** Returns the Attachment, with uploadedAt in milliseconds. A repeated request changes nothing. */
export async function createAttachment(context, { id, metadata, file }) {
  const { caller, mediaStore } = context;
  const storedAttachment = await verifyUpload(context, id, metadata);
  if (storedAttachment) return serializeRecord(storedAttachment);

  const attachment = {
    ...metadata,
    id,
    ownerId: caller.id,
    kind: file.contentType.startsWith('image/') ? 'image' : 'document',
    url: buildAttachmentPath(caller.id, id),
    sizeBytes: file.bytes.length,
    uploadedAt: Timestamp.now(),
  };
  try {
    await storeAttachmentFile(mediaStore, file, attachment.url);
    await createRecord(context, attachment);
  } catch (error) {
    // A concurrent request for id may have created the record, which then needs the files.
    if (!(await findRecord(context, 'Attachment', id))) {
      await removeFileAndThumbnail(mediaStore, attachment.url);
    }
    throw error;
  }
  return serializeRecord(attachment);
}
