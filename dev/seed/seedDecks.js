import { DEMO_DECKS } from './demoDecks.js';
import { getRelativeInstant } from './relativeDates.js';
import { getDemoRecord } from './seedQuotes.js';
import { writeDocuments } from './writeDocuments.js';

function buildDeck({ leadId, title, ageDays, priceListId = null, notesByProductId }, { leads, products }) {
  const lead = getDemoRecord(leads, leadId);
  const items = Object.entries(notesByProductId).map(([productId, note], position) => ({
    productId: getDemoRecord(products, productId).id,
    note,
    position,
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
