import { HttpsError } from 'firebase-functions/https';
import { array, number, object } from 'yup';
import { deckNoteSchema } from '../../domain/decks/deckSchemas.js';
import { roomDesignSchema } from '../../domain/rooms/designs.js';
import { getCompanySettings } from '../company/companySettings.js';
import { getUsablePriceList } from '../priceLists/getUsablePriceList.js';
import { findRecord, findRecords, getRecord } from '../records.js';
import { requireOwnerOrSuperAdmin } from '../requests/requireOwner.js';
import { idSchema } from '../requests/schemas.js';
import { findLogo, findOverviewThumbnail, findSlideImage } from './deckImages.js';

const MISSING_DECK_MESSAGE = 'This deck wasn’t found. Save it and try again.';
const INVALID_ITEM_MESSAGE = 'A product in this deck can’t be read. Remove it and try again.';

// Security rules cannot iterate, so they limit only the number of items.
const itemsSchema = array(
  object({
    productId: idSchema,
    note: deckNoteSchema.fields.note,
    position: number().required().integer().min(0),
    room: roomDesignSchema.optional(),
  }),
).strict();

async function getDeck(context, deckId) {
  const deck = await getRecord(context, 'Deck', deckId, MISSING_DECK_MESSAGE);
  requireOwnerOrSuperAdmin(context.caller, 'Deck', deck);
  return deck;
}

function assertPrecondition(isSatisfied, message, userMessage) {
  if (!isSatisfied) throw new HttpsError('failed-precondition', message, { userMessage });
}

function findPriceList(context, priceListId, timeZone) {
  if (priceListId === null) return null;
  return getUsablePriceList(context, priceListId, { timeZone, listLabel: 'This deck’s price list' });
}

async function listDeckItems(context, { id, items }) {
  assertPrecondition(items.length > 0, `Deck ${id} has no items`, 'Add a product to this deck first.');
  assertPrecondition(itemsSchema.isValidSync(items), `Deck ${id} has a malformed item`, INVALID_ITEM_MESSAGE);
  const sortedItems = items.toSorted((first, second) => first.position - second.position);
  const productIds = sortedItems.map(({ productId }) => productId);
  const products = await findRecords(context, 'Product', productIds);
  const missingId = productIds.find((_, index) => products[index] === null);
  assertPrecondition(!missingId, `Product ${missingId} does not exist`, INVALID_ITEM_MESSAGE);

  return Promise.all(
    products.map(async (product, index) => ({
      product,
      note: sortedItems[index].note,
      design: sortedItems[index].room,
      thumbnail: await findOverviewThumbnail(context.mediaStore, product, products.length),
      image: await findSlideImage(context.mediaStore, product),
    })),
  );
}

/** Returns all that the slides show but the rooms. items are { product, note, design, thumbnail, image } in slide order. */
export async function getDeckContent(context, deckId) {
  const [deck, company] = await Promise.all([getDeck(context, deckId), getCompanySettings(context)]);
  const [items, priceList, salesperson, logo] = await Promise.all([
    listDeckItems(context, deck),
    findPriceList(context, deck.priceListId, company.timeZone),
    findRecord(context, 'User', deck.ownerId),
    findLogo(context.mediaStore, company),
  ]);
  return { deck, company, items, priceList, salesperson, logo };
}
