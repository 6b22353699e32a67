// An image is { bytes, format, width, height }, or null when it is missing.
import { buildSlideImagePath } from '../../domain/media/mediaPaths.js';
import { findImage } from '../documents/documentImages.js';
import { getImageSize } from '../media/images.js';
import { createSlideImage } from '../products/createSlideImage.js';
import { putJpeg } from '../products/productImages.js';

async function parseImage(bytes, format) {
  return bytes && { bytes, format, ...(await getImageSize(bytes)) };
}

async function restoreSlideImage(mediaStore, imageUrl) {
  const galleryImage = await findImage(mediaStore, imageUrl);
  if (!galleryImage) return null;
  const bytes = await createSlideImage(galleryImage);
  await putJpeg(mediaStore, { bytes, url: buildSlideImagePath(imageUrl) });
  return bytes;
}

export async function findSlideImage(mediaStore, { imageUrls: [imageUrl] }) {
  if (!imageUrl) return null;
  const storedBytes = await findImage(mediaStore, buildSlideImagePath(imageUrl));
  return parseImage(storedBytes ?? (await restoreSlideImage(mediaStore, imageUrl)), 'jpeg');
}

export async function findLogo(mediaStore, { logoUrl }) {
  return parseImage(await findImage(mediaStore, logoUrl), 'png');
}
