import { detectFileType } from '../media/detectFileType.js';

const ATTACHMENT_EXTENSIONS = ['pdf', 'docx', 'xlsx', 'jpg', 'png'];

/** Returns the MIME type of bytes, or null if they are not of a type that can be attached. */
export async function detectAttachmentType(bytes) {
  const fileType = await detectFileType(bytes);
  return ATTACHMENT_EXTENSIONS.includes(fileType?.ext) ? fileType.mime : null;
}
