import { splitIntoChunks } from '../../domain/common/arrays.js';
import { LAYOUT_LABELS } from '../../domain/rooms/layouts.js';
import { SCENES } from '../../domain/rooms/scenes/index.js';
import { renderDesign } from '../rooms/renderDesign.js';
import { listFaceImages } from './deckImages.js';
import { buildSlides } from './slides/buildSlides.js';

// With the faces and the other slides, these keep 30 rooms under 8 MB and 100 under the 20 MB file limit.
const MAX_ROOM_SIZE_BYTES = 170_000;
const MAX_TOTAL_ROOM_SIZE_BYTES = 12_000_000;
// A longer deck is rendered at 720 px, so that 30 rooms export within 15 s on a cold instance.
const MAX_FULL_SIZE_ROOM_COUNT = 20;
// One room is composited while sharp decodes and encodes others.
const CONCURRENT_ROOM_COUNT = 3;

/** Returns null if the product has no face image, and its slide then shows no room. */
async function renderItemRoom(context, { product, design }, renderOptions) {
  const faces = await listFaceImages(context.mediaStore, product);
  if (faces.length === 0) return null;
  const { bytes, productsById, missingImageProductIds } = await renderDesign(context, design, renderOptions);
  const shownSurfaces = SCENES[design.sceneId].surfaces
    .map(({ id, name }) => ({ name, ...design.surfaces[id] }))
    .filter(({ productId }) => productId && !missingImageProductIds.includes(productId));
  const ownSurface = shownSurfaces.find(({ productId }) => productId === product.id);

  return {
    image: { bytes, format: 'jpeg', width: renderOptions.sizePx, height: renderOptions.sizePx },
    faces,
    layoutLabel: ownSurface && LAYOUT_LABELS[ownSurface.layout],
    otherTileLabels: shownSurfaces
      .filter(({ productId }) => productId !== product.id)
      .map(({ name, productId }) => `${name}: ${productsById.get(productId).name}`),
  };
}

/** Returns content, a result of getDeckContent, with a rendered `room` on each item that has a design. */
export async function renderDeckRooms(context, content) {
  const roomItems = content.items.filter(({ design }) => design);
  if (roomItems.length === 0) return content;
  // Throws for a deck with too many slides, before the costly rendering.
  buildSlides(content);

  const renderOptions = {
    sizePx: roomItems.length <= MAX_FULL_SIZE_ROOM_COUNT ? 1080 : 720,
    maxSizeBytes: Math.min(MAX_ROOM_SIZE_BYTES, MAX_TOTAL_ROOM_SIZE_BYTES / roomItems.length),
  };
  const roomsByItem = new Map();
  for (const items of splitIntoChunks(roomItems, CONCURRENT_ROOM_COUNT)) {
    await Promise.all(
      items.map(async (item) => roomsByItem.set(item, await renderItemRoom(context, item, renderOptions))),
    );
  }
  return { ...content, items: content.items.map((item) => ({ ...item, room: roomsByItem.get(item) })) };
}
