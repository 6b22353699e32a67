// An image is { bytes, format, width, height }, or null when it is missing.
import { listFaceUrls } from '../../domain/catalogue/productFaces.js';
import { buildPrintThumbnailPath, buildSlideImagePath } from '../../domain/media/mediaPaths.js';
import { findImage } from '../documents/documentImages.js';
import { convertImage, encodeJpeg, getImageSize, limitLongEdge } from '../media/images.js';
import { createSlideImage } from '../products/createSlideImage.js';
import { putJpeg } from '../products/productImages.js';

const MAX_FACES_SIZE_BYTES = 50_000;
// Even eight faces of random noise fit MAX_FACES_SIZE_BYTES at the last size.
const FACE_LONG_EDGES_PX = [400, 280, 180, 96];
const MAX_LARGE_THUMBNAIL_COUNT = 24;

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

async function findSlideImageBytes(mediaStore, imageUrl) {
  const storedBytes = await findImage(mediaStore, buildSlideImagePath(imageUrl));
  return storedBytes ?? restoreSlideImage(mediaStore, imageUrl);
}

export async function findSlideImage(mediaStore, { imageUrls: [imageUrl] }) {
  return imageUrl ? parseImage(await findSlideImageBytes(mediaStore, imageUrl), 'jpeg') : null;
}

/** The overview slide of a deck with itemCount products shows this thumbnail. */
export async function findOverviewThumbnail(mediaStore, { thumbnailUrl }, itemCount) {
  if (!thumbnailUrl) return null;
  const url = itemCount <= MAX_LARGE_THUMBNAIL_COUNT ? thumbnailUrl : buildPrintThumbnailPath(thumbnailUrl);
  return parseImage(await findImage(mediaStore, url), 'jpeg');
}

/** Returns product's faces at the first of FACE_LONG_EDGES_PX at which they fit MAX_FACES_SIZE_BYTES together. */
export async function listFaceImages(mediaStore, product) {
  const sources = await Promise.all(listFaceUrls(product).map((url) => findSlideImageBytes(mediaStore, url)));
  let faces;
  for (const longEdgePx of FACE_LONG_EDGES_PX) {
    const resizeFace = (bytes) =>
      convertImage(bytes, (image) => encodeJpeg(limitLongEdge(image, longEdgePx), 72));
    faces = await Promise.all(sources.filter(Boolean).map(resizeFace));
    if (faces.reduce((sum, bytes) => sum + bytes.length, 0) <= MAX_FACES_SIZE_BYTES) break;
  }
  return Promise.all(faces.map((bytes) => parseImage(bytes, 'jpeg')));
}

export async function findLogo(mediaStore, { logoUrl }) {
  return parseImage(await findImage(mediaStore, logoUrl), 'png');
}
