// A picked file is { uri, fileName, mimeType, sizeBytes }.
import { formatFileSize } from '../common/formatting.js';
import { MAX_FILE_SIZE_BYTES } from '../common/limits.js';
import { splitFileName } from './fileNames.js';
import { FILE_TYPES, getFileType } from './fileTypes.js';

const DOCUMENT_EXTENSIONS = ['pdf', 'docx', 'xlsx'];

export const MAX_IMAGE_EDGE_PX = 2000;
export const MAX_FILE_NAME_LENGTH = 255;
/** Carries an upload's record fields as URL-encoded JSON. In the URL, a file name would be logged. */
export const METADATA_HEADER = 'X-File-Metadata';
export const ATTACHMENT_MIME_TYPES = [
  ...DOCUMENT_EXTENSIONS.map((extension) => FILE_TYPES[extension].mimeType),
  'image/*',
];

/** Returns why the file is too large, in the user's words, or null. */
export function validateFileSize({ fileName, sizeBytes }, maxSizeBytes = MAX_FILE_SIZE_BYTES) {
  if (sizeBytes <= maxSizeBytes) return null;
  return `${fileName} is ${formatFileSize(sizeBytes)}. The limit is ${formatFileSize(maxSizeBytes)}.`;
}

/** A PNG stays a PNG, which keeps its transparency. Every other image becomes a JPEG. */
function findStoredExtension({ fileName, mimeType }) {
  if (mimeType.startsWith('image/')) return mimeType === 'image/png' ? 'png' : 'jpg';
  // Some Android document providers report a generic type, and others a name with no extension.
  const reportedTypes = [mimeType, getFileType(fileName).mimeType];
  return [...DOCUMENT_EXTENSIONS, 'jpg', 'png'].find((extension) =>
    reportedTypes.includes(FILE_TYPES[extension].mimeType),
  );
}

/** Returns why pickedFile cannot be attached, in the user's words, or null. */
export function validateAttachment(pickedFile) {
  const sizeError = validateFileSize(pickedFile);
  if (sizeError || findStoredExtension(pickedFile)) return sizeError;
  return `${pickedFile.fileName} can’t be attached. Use an image, PDF, DOCX or XLSX file.`;
}

/** Returns the { kind, mimeType, fileName } that an accepted pickedFile is stored with. */
export function buildAttachmentMetadata(pickedFile) {
  const extension = findStoredExtension(pickedFile);
  const { mimeType } = FILE_TYPES[extension];
  const kind = DOCUMENT_EXTENSIONS.includes(extension) ? 'document' : 'image';
  const { fileName } = pickedFile;
  if (getFileType(fileName).mimeType === mimeType) return { kind, mimeType, fileName };

  // Only an image is converted, so the text after a document's last dot is part of its name.
  const baseName = kind === 'image' ? splitFileName(fileName).baseName : fileName;
  return { kind, mimeType, fileName: `${baseName}.${extension}` };
}
