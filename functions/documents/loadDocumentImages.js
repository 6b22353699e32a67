import { buildPrintThumbnailPath } from '../../domain/media/mediaPaths.js';

export async function loadImage(mediaStore, url) {
  const file = url ? await mediaStore.get(url) : null;
  return file?.bytes ?? null;
}

/** Returns { logo, thumbnails }, where thumbnails is a Map by product ID. A missing image is null. */
export async function loadDocumentImages(mediaStore, company, lines) {
  const thumbnailUrls = new Map(lines.map(({ product }) => [product.id, product.thumbnailUrl]));
  const thumbnailPromises = [...thumbnailUrls].map(async ([productId, url]) => [
    productId,
    await loadImage(mediaStore, url && buildPrintThumbnailPath(url)),
  ]);
  const [logo, ...thumbnailEntries] = await Promise.all([
    loadImage(mediaStore, company.logoUrl),
    ...thumbnailPromises,
  ]);
  return { logo, thumbnails: new Map(thumbnailEntries) };
}
