import { HttpsError } from 'firebase-functions/https';
import { formatFileSize } from '../../domain/common/formatting.js';
import { MAX_FILE_SIZE_BYTES } from '../../domain/common/limits.js';
import { detectFileType } from '../media/files.js';

const ATTACHMENT_EXTENSIONS = ['pdf', 'docx', 'xlsx', 'jpg', 'png'];
// PDF readers accept a header anywhere in the first kilobyte.
const PDF_HEADER_RANGE_BYTES = 1024;

const hasPdfHeader = (bytes) => /%PDF-\d\.\d/.test(bytes.toString('latin1', 0, PDF_HEADER_RANGE_BYTES));

/** Returns the MIME type of bytes, or null if they are not of a type that can be attached. */
export async function detectAttachmentType(bytes) {
  const fileType = await detectFileType(bytes);
  if (!fileType) return hasPdfHeader(bytes) ? 'application/pdf' : null;
  return ATTACHMENT_EXTENSIONS.includes(fileType.ext) ? fileType.mime : null;
}

/** Returns { bytes, contentType } for a request body of an allowed size and type, and throws otherwise. */
export async function parseAttachmentFile(bytes) {
  if (!bytes?.length) {
    throw new HttpsError('invalid-argument', 'The request body is empty or has no Content-Type', {
      userMessage: 'This file is empty. Choose another one.',
    });
  }
  if (bytes.length > MAX_FILE_SIZE_BYTES) {
    throw new HttpsError(
      'invalid-argument',
      `sizeBytes ${bytes.length} exceeds MAX_FILE_SIZE_BYTES ${MAX_FILE_SIZE_BYTES}`,
      { userMessage: `This file is too large. The limit is ${formatFileSize(MAX_FILE_SIZE_BYTES)}.` },
    );
  }
  const contentType = await detectAttachmentType(bytes);
  if (!contentType) {
    throw new HttpsError('invalid-argument', 'The request body is not a PDF, DOCX, XLSX, JPEG or PNG file', {
      userMessage: 'This file can’t be attached. It is damaged, or not a PDF, DOCX, XLSX or image.',
    });
  }
  return { bytes, contentType };
}
