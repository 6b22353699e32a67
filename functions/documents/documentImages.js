import { buildPrintThumbnailPath } from '../../domain/media/mediaPaths.js';

export async function findImage(mediaStore, url) {
  const file = url ? await mediaStore.get(url) : null;
  return file?.bytes ?? null;
}

/** Returns { logo, thumbnails }, where thumbnails is a Map by product ID. A missing image is null. */
export async function getDocumentImages(mediaStore, company, lines) {
  const thumbnailUrls = new Map(lines.map(({ product }) => [product.id, product.thumbnailUrl]));
  const thumbnailPromises = [...thumbnailUrls].map(async ([productId, url]) => [
    productId,
    await findImage(mediaStore, url && buildPrintThumbnailPath(url)),
  ]);
  const [logo, ...thumbnailEntries] = await Promise.all([
    findImage(mediaStore, company.logoUrl),
    ...thumbnailPromises,
  ]);
  return { logo, thumbnails: new Map(thumbnailEntries) };
}
