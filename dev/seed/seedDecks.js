import { appendDeckItems } from '../../domain/decks/decks.js';
import { DEMO_DECKS } from './demoDecks.js';
import { getRelativeInstant } from './relativeDates.js';
import { getDemoRecord } from './seedQuotes.js';
import { writeDocuments } from './writeDocuments.js';

function buildDeck({ leadId, title, ageDays, priceListId = null, notesByProductId }, { leads, products }) {
  const lead = getDemoRecord(leads, leadId);
  const deckProducts = Object.keys(notesByProductId).map((productId) => getDemoRecord(products, productId));
  const items = appendDeckItems([], deckProducts).map((item) => ({
    ...item,
    note: notesByProductId[item.productId],
  }));
  return {
    id: `${leadId}-deck`,
    ownerId: lead.ownerId,
    leadId,
    clientName: lead.name,
    title,
    items,
    priceListId,
    version: 1,
    updatedAt: getRelativeInstant(-ageDays),
  };
}

export function seedDecks({ firestore }, seededRecords) {
  const decks = DEMO_DECKS.map((demoDeck) => buildDeck(demoDeck, seededRecords));
  return writeDocuments(firestore, 'Deck', decks);
}
