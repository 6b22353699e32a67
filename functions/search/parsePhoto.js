import { HttpsError } from 'firebase-functions/https';
import { BYTES_PER_MEGABYTE } from '../../domain/limits.js';
import { detectFileType } from '../media/detectFileType.js';
import { convertImage } from '../media/images.js';

const MAX_PHOTO_SIZE_BYTES = 2 * BYTES_PER_MEGABYTE;
const PHOTO_CONTENT_TYPES = ['image/jpeg', 'image/png', 'image/webp'];

/** Returns the bytes of imageBase64 after checking their size and type, and that they decode. */
export async function parsePhoto(imageBase64) {
  const sizeBytes = Buffer.byteLength(imageBase64, 'base64');
  if (sizeBytes > MAX_PHOTO_SIZE_BYTES) {
    throw new HttpsError(
      'invalid-argument',
      `sizeBytes ${sizeBytes} exceeds MAX_PHOTO_SIZE_BYTES ${MAX_PHOTO_SIZE_BYTES}`,
      {
        userMessage: `This photo is too large. The limit is ${MAX_PHOTO_SIZE_BYTES / BYTES_PER_MEGABYTE} MB.`,
      },
    );
  }

  const bytes = Buffer.from(imageBase64, 'base64');
  const contentType = (await detectFileType(bytes))?.mime;
  if (!PHOTO_CONTENT_TYPES.includes(contentType)) {
    throw new HttpsError('invalid-argument', `contentType ${contentType} is not in PHOTO_CONTENT_TYPES`, {
      userMessage: "This file isn't a photo. Choose a JPEG, PNG or WebP.",
    });
  }
  await convertImage(bytes, (image) => image.resize(8, 8, { fit: 'fill' }).raw());
  return bytes;
}
