import { HttpsError } from 'firebase-functions/https';
import { buildFileName } from '../../../domain/media/fileNames.js';
import { buildRoomImagePath } from '../../../domain/media/mediaPaths.js';
import { buildSharedTexts } from '../../../domain/rooms/sharedTexts.js';
import { getCompanySettings } from '../../company/companySettings.js';
import { getUsablePriceList } from '../../priceLists/getUsablePriceList.js';
import { renderDesign } from '../renderDesign.js';

// The room is encoded again with its captions, so its own size hardly matters.
const MAX_ROOM_SIZE_BYTES = 1_000_000;

/** A plain surface captioned with a tile's name would mislead the client. */
function requireImages({ missingImageProductIds: [productId], productsById }) {
  if (!productId) return;
  throw new HttpsError('failed-precondition', `Product ${productId} has no face image`, {
    userMessage: `${productsById.get(productId).name} has no image. Choose another tile before you share.`,
  });
}

/** Stores a captioned image of one room, or a comparison of several. Returns { url, fileName }. */
export async function exportRoomImage(context, { designs, priceListId, areaUnit }) {
  const company = await getCompanySettings(context);
  const priceList =
    priceListId &&
    (await getUsablePriceList(context, priceListId, {
      timeZone: company.timeZone,
      listLabel: 'This price list',
    }));
  const sizePx = designs.length === 1 ? 1080 : 720;
  const rooms = await Promise.all(
    designs.map((design) => renderDesign(context, design, { sizePx, maxSizeBytes: MAX_ROOM_SIZE_BYTES })),
  );
  rooms.forEach(requireImages);

  const productsById = new Map(rooms.flatMap((room) => [...room.productsById]));
  const texts = buildSharedTexts(designs, { company, productsById, priceList, areaUnit });
  // Imported on first use, so that other functions start without loading sharp and fontkit.
  const { composeSharedImage } = await import('./composeSharedImage.js');
  const images = rooms.map((room) => room.bytes);
  const file = { bytes: await composeSharedImage(images, sizePx, texts), contentType: 'image/jpeg' };

  const { url } = await context.mediaStore.put(
    file,
    buildRoomImagePath(context.caller.id, { hasPrices: priceList !== null }),
  );
  const subject =
    designs.length === 1 ? texts.captionLists[0].map(({ name }) => name).join(', ') : 'comparison';
  return { url, fileName: buildFileName(`${texts.title} ${subject}`, 'jpg') };
}
