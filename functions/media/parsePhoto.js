import { HttpsError } from 'firebase-functions/https';
import { formatFileSize } from '../../domain/common/formatting.js';
import { MAX_FILE_SIZE_BYTES } from '../../domain/common/limits.js';
import { detectFileType } from './files.js';
import { convertImage } from './images.js';

const PHOTO_CONTENT_TYPES = ['image/jpeg', 'image/png', 'image/webp'];

/** Returns the bytes of imageBase64 after checking their size and type, and that they decode. */
export async function parsePhoto(imageBase64, maxSizeBytes = MAX_FILE_SIZE_BYTES) {
  const sizeBytes = Buffer.byteLength(imageBase64, 'base64');
  if (sizeBytes > maxSizeBytes) {
    throw new HttpsError('invalid-argument', `sizeBytes ${sizeBytes} exceeds maxSizeBytes ${maxSizeBytes}`, {
      userMessage: `This photo is too large. The limit is ${formatFileSize(maxSizeBytes)}.`,
    });
  }

  const bytes = Buffer.from(imageBase64, 'base64');
  const contentType = (await detectFileType(bytes))?.mime;
  if (!PHOTO_CONTENT_TYPES.includes(contentType)) {
    throw new HttpsError('invalid-argument', `contentType ${contentType} is not in PHOTO_CONTENT_TYPES`, {
      userMessage: 'This file isn’t a photo. Choose a JPEG, PNG or WebP.',
    });
  }
  await convertImage(bytes, (image) => image.resize(8, 8, { fit: 'fill' }).raw());
  return bytes;
}
