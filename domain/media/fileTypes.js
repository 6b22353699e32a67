import { splitFileName } from './fileNames.js';

const OFFICE_MIME_PREFIX = 'application/vnd.openxmlformats-officedocument';

/** uti is the type's identifier on iOS. */
export const FILE_TYPES = {
  pdf: { mimeType: 'application/pdf', uti: 'com.adobe.pdf' },
  docx: {
    mimeType: `${OFFICE_MIME_PREFIX}.wordprocessingml.document`,
    uti: 'org.openxmlformats.wordprocessingml.document',
  },
  xlsx: {
    mimeType: `${OFFICE_MIME_PREFIX}.spreadsheetml.sheet`,
    uti: 'org.openxmlformats.spreadsheetml.sheet',
  },
  pptx: {
    mimeType: `${OFFICE_MIME_PREFIX}.presentationml.presentation`,
    uti: 'org.openxmlformats.presentationml.presentation',
  },
  jpg: { mimeType: 'image/jpeg', uti: 'public.jpeg' },
  jpeg: { mimeType: 'image/jpeg', uti: 'public.jpeg' },
  png: { mimeType: 'image/png', uti: 'public.png' },
};

const UNKNOWN_FILE_TYPE = { mimeType: 'application/octet-stream', uti: 'public.data' };

export function getFileType(fileName) {
  const extension = splitFileName(fileName).extension.toLowerCase();
  return Object.hasOwn(FILE_TYPES, extension) ? FILE_TYPES[extension] : UNKNOWN_FILE_TYPE;
}
