import { HttpsError } from 'firebase-functions/https';
import { listDesignProductIds } from '../../domain/rooms/designs.js';
import { JOINT_COLOURS } from '../../domain/rooms/joints.js';
import { SCENES } from '../../domain/rooms/scenes/index.js';
import { findRecordsById } from '../records.js';

async function getProductsById(context, productIds) {
  const productsById = await findRecordsById(context, 'Product', productIds);
  const missingId = productIds.find((productId) => !productsById.has(productId));
  if (!missingId) return productsById;
  throw new HttpsError('not-found', `Product ${missingId} does not exist`, {
    userMessage: 'A tile in this room wasn’t found. Choose another.',
  });
}

/**
 * Renders a valid design from the current products, with the renderOptions of renderRoom. Returns the JPEG's bytes,
 * productsById, and missingImageProductIds, whose surfaces stay plain.
 */
export async function renderDesign(context, design, renderOptions) {
  // Imported on first use, so that other functions start without loading sharp.
  const [{ renderRoom }, { findTileTexture }, productsById] = await Promise.all([
    import('./renderRoom.js'),
    import('./textureCache.js'),
    getProductsById(context, listDesignProductIds(design)),
  ]);
  const surfaces = await Promise.all(
    Object.entries(design.surfaces).map(async ([id, surface]) => ({
      ...surface,
      id,
      jointColour: JOINT_COLOURS[surface.jointColour].hex,
      texture: await findTileTexture(context.mediaStore, productsById.get(surface.productId)),
    })),
  );

  const tiledEntries = surfaces.filter(({ texture }) => texture).map((surface) => [surface.id, surface]);
  const bytes = await renderRoom(SCENES[design.sceneId], Object.fromEntries(tiledEntries), renderOptions);
  const missingIds = surfaces.filter(({ texture }) => !texture).map(({ productId }) => productId);
  return { bytes, productsById, missingImageProductIds: [...new Set(missingIds)] };
}

/** The image is in the response, so a change of tile takes one round trip. */
export async function renderPreview(context, { design, sizePx }) {
  const { bytes, missingImageProductIds } = await renderDesign(context, design, { sizePx });
  return { imageBase64: bytes.toString('base64'), missingImageProductIds };
}
