// An image is { bytes, format, width, height }, or null when it is missing.
import { buildSlideImagePath } from '../../domain/media/mediaPaths.js';
import { loadImage } from '../documents/loadDocumentImages.js';
import { readImageSize } from '../media/images.js';
import { createSlideImage } from '../products/createSlideImage.js';
import { putJpeg } from '../products/productImages.js';

async function parseImage(bytes, format) {
  return bytes && { bytes, format, ...(await readImageSize(bytes)) };
}

async function restoreSlideImage(mediaStore, imageUrl) {
  const galleryImage = await loadImage(mediaStore, imageUrl);
  if (!galleryImage) return null;
  const bytes = await createSlideImage(galleryImage);
  await putJpeg(mediaStore, { bytes, url: buildSlideImagePath(imageUrl) });
  return bytes;
}

export async function loadSlideImage(mediaStore, { imageUrls: [imageUrl] }) {
  if (!imageUrl) return null;
  const storedBytes = await loadImage(mediaStore, buildSlideImagePath(imageUrl));
  return parseImage(storedBytes ?? (await restoreSlideImage(mediaStore, imageUrl)), 'jpeg');
}

export async function loadLogo(mediaStore, { logoUrl }) {
  return parseImage(await loadImage(mediaStore, logoUrl), 'png');
}
