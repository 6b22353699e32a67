// A media path has no host, and is both where a file is stored and its URL in a document.
const ID = '[\\w-]{1,128}';
const HASH = '[0-9a-f]{16}';
const LOGO_PATH = `company/logo-${HASH}\\.png`;

/** An ID is safe as one segment of a Firestore path, a media path and a URL. */
export const ID_PATTERN = new RegExp(`^${ID}$`);
export const LOGO_PATH_PATTERN = new RegExp(`^${LOGO_PATH}$`);

/** The only capturing group of a pattern is the ID of the user who owns the file. */
const MEDIA_PATH_RULES = [
  {
    pattern: `products/${ID}/${HASH}(?:-thumbnail|-print|-slide)?\\.jpg`,
    contentType: 'image/jpeg',
    isImmutable: true,
  },
  { pattern: LOGO_PATH, contentType: 'image/png', isImmutable: true },
  {
    pattern: `documents/(${ID})/quotes/${ID}-v\\d+\\.pdf`,
    contentType: 'application/pdf',
    isImmutable: false,
  },
  {
    // A file from format 1 has no version.
    pattern: `documents/(${ID})/orders/${ID}-(?:confirmed|cancelled)(?:-v\\d+)?\\.pdf`,
    contentType: 'application/pdf',
    isImmutable: false,
  },
  { pattern: `documents/(${ID})/decks/${ID}\\.pdf`, contentType: 'application/pdf', isImmutable: false },
  {
    pattern: `documents/(${ID})/decks/${ID}\\.pptx`,
    contentType: 'application/vnd.openxmlformats-officedocument.presentationml.presentation',
    isImmutable: false,
  },
  {
    pattern: `documents/(${ID})/rooms/(?:priced|unpriced)\\.jpg`,
    contentType: 'image/jpeg',
    isImmutable: false,
  },
  {
    pattern: `documents/(${ID})/exports/[a-z]+\\.xlsx`,
    contentType: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
    isImmutable: false,
  },
  { pattern: `attachments/(${ID})/${ID}`, contentType: null, isImmutable: false, isWritable: true },
  { pattern: `attachments/(${ID})/${ID}-thumbnail\\.jpg`, contentType: 'image/jpeg', isImmutable: false },
];

/**
 * Returns { contentType, isImmutable, isWritable, ownerId }, or null for an invalid path. ownerId is null for
 * a shared file, and contentType when the path does not determine it. isWritable applies to the owner.
 */
export function parseMediaPath(mediaPath) {
  for (const { pattern, contentType, isImmutable, isWritable = false } of MEDIA_PATH_RULES) {
    const match = new RegExp(`^${pattern}$`).exec(mediaPath);
    if (match) return { contentType, isImmutable, isWritable, ownerId: match[1] ?? null };
  }
  return null;
}

export function buildProductImagePath(productId, contentHash) {
  return `products/${productId}/${contentHash}.jpg`;
}

export function buildThumbnailPath(imageUrl) {
  return imageUrl.replace(/\.jpg$/, '-thumbnail.jpg');
}

/** Documents embed this smaller copy of a thumbnail without resizing it. */
export function buildPrintThumbnailPath(thumbnailUrl) {
  return thumbnailUrl.replace(/-thumbnail\.jpg$/, '-print.jpg');
}

/** Decks embed this smaller copy of an image without resizing it. */
export function buildSlideImagePath(imageUrl) {
  return imageUrl.replace(/\.jpg$/, '-slide.jpg');
}

export function buildLogoPath(contentHash) {
  return `company/logo-${contentHash}.png`;
}

export function buildQuotePdfPath({ id, ownerId, version }) {
  return `documents/${ownerId}/quotes/${id}-v${version}.pdf`;
}

export function buildOrderPdfPath({ id, ownerId, status, version }) {
  return `documents/${ownerId}/orders/${id}-${status}-v${version}.pdf`;
}

/** The path has no version, so a user's export replaces their previous one. */
export function buildDeckExportPath(userId, deckId, extension) {
  return `documents/${userId}/decks/${deckId}.${extension}`;
}

/** An image replaces the user's previous one of its kind, so a delayed request cannot add prices to a later one. */
export function buildRoomImagePath(userId, { hasPrices }) {
  return `documents/${userId}/rooms/${hasPrices ? 'priced' : 'unpriced'}.jpg`;
}

/** A workbook replaces the user's previous one of its kind. */
export function buildWorkbookPath(userId, kind) {
  return `documents/${userId}/exports/${kind}.xlsx`;
}

export function buildAttachmentPath(ownerId, attachmentId) {
  return `attachments/${ownerId}/${attachmentId}`;
}

/** An ID has no dot, so this is never the path of another attachment. */
export function buildAttachmentThumbnailPath(url) {
  return `${url}-thumbnail.jpg`;
}
