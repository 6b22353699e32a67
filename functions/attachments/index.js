import { onDocumentCreated } from 'firebase-functions/firestore';
import { TRIGGER_RUNTIME } from '../requests/runtimeOptions.js';
import { removeAttachmentFiles } from './attachmentFiles.js';

export const DELETION_PATH = 'Deletion/{deletionId}';

export function createAttachmentFunctions(services) {
  return {
    removeAttachmentFiles: onDocumentCreated({ ...TRIGGER_RUNTIME, document: DELETION_PATH }, ({ params }) =>
      removeAttachmentFiles(services, params.deletionId),
    ),
  };
}
