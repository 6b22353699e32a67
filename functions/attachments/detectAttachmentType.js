const ATTACHMENT_EXTENSIONS = ['pdf', 'docx', 'xlsx', 'jpg', 'png'];

/** Returns the MIME type of bytes, or null if they are not of a type that can be attached. */
export async function detectAttachmentType(bytes) {
  // Imported on first use, so that the other functions start faster.
  const { fileTypeFromBuffer } = await import('file-type');
  // The parser rejects some damaged files, which have no usable type either.
  const fileType = await fileTypeFromBuffer(bytes).catch(() => null);
  return ATTACHMENT_EXTENSIONS.includes(fileType?.ext) ? fileType.mime : null;
}
