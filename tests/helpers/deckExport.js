import { buildPriceListDocument } from '../../functions/priceLists/buildPriceListDocument.js';
import { seedDocuments } from './backend.js';
import { buildDeck, buildPriceList } from './builders.js';
import { downloadExport } from './quoteExport.js';

export function buildDeckItem(overrides) {
  return { ...buildDeck().items[0], ...overrides };
}

export function seedDeck(overrides) {
  return seedDocuments('Deck', [buildDeck(overrides)]);
}

/** Seeds a price list, and deck-1 with its prices turned on. */
export async function seedPricedDeck(priceListOverrides) {
  const priceList = buildPriceList(priceListOverrides);
  await seedDocuments('PriceList', [
    { id: priceList.id, ...buildPriceListDocument(priceList, 'Asia/Kolkata') },
  ]);
  await seedDeck({ priceListId: priceList.id });
}

export function downloadDeck(functionName, user) {
  return downloadExport(functionName, { deckId: 'deck-1' }, user);
}
