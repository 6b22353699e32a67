// savedQuote is the version that the editor started from, and storedQuote another device's newer one.
import isEqual from 'fast-deep-equal';
import { pickChanges, pickFields } from '../common/changes.js';
import {
  formatCalendarDate,
  formatCurrency,
  formatPercent,
  formatProductName,
} from '../common/formatting.js';
import { normalizeLines } from './lineEdits.js';
import { DRAFT_FIELD_NAMES } from './quoteDrafts.js';
import { isValidSurface } from './rooms.js';

const findItem = (items, item) => items.find(({ id }) => id === item.id);

function diffItems(baseItems, items) {
  return {
    upsertedItems: items.filter((item) => !isEqual(findItem(baseItems, item), item)),
    removedItems: baseItems.filter((baseItem) => !findItem(items, baseItem)),
  };
}

function rebaseItems(savedItems, draftItems, storedItems) {
  const { upsertedItems, removedItems } = diffItems(savedItems, draftItems);
  return [
    ...storedItems
      .filter((item) => !findItem(removedItems, item))
      .map((item) => findItem(upsertedItems, item) ?? item),
    ...upsertedItems.filter((item) => !findItem(storedItems, item)),
  ];
}

/** Rates are not converted, so the extras of a side that is not in currency are dropped. */
function rebaseExtras(draft, { savedQuote, storedQuote }, currency) {
  if (draft.currency !== currency) return storedQuote.extras;
  if (storedQuote.currency !== currency) return draft.extras;
  return rebaseItems(savedQuote.extras, draft.extras, storedQuote.extras);
}

/** Returns storedQuote with the edits that turned savedQuote into draft. Where both changed a field or an item, draft wins. */
export function rebaseDraft(draft, { savedQuote, storedQuote }) {
  const rebaseList = (listName) => rebaseItems(savedQuote[listName], draft[listName], storedQuote[listName]);
  const fields = { ...storedQuote, ...pickChanges(savedQuote, pickFields(draft, DRAFT_FIELD_NAMES)) };
  // A room that one side removed stays if a line of the other side needs it.
  const rooms = [...rebaseList('rooms'), ...storedQuote.rooms, ...draft.rooms].filter(
    (room, index, allRooms) => allRooms.findIndex(({ id }) => id === room.id) === index,
  );
  const lines = rebaseList('lines');
  // One side's surface may not fit the other side's dimensions.
  const isConsistent = lines.every((line) => line.surface === null || isValidSurface(line, rooms));
  const content = isConsistent ? normalizeLines({ rooms, lines }) : draft;

  return {
    ...fields,
    rooms: content.rooms,
    // A line from the other list keeps its price here, which the editor then reports as outdated.
    lines: content.lines.map((line) => ({ ...line, priceListId: fields.priceListId })),
    extras: rebaseExtras(draft, { savedQuote, storedQuote }, fields.currency),
  };
}

/** Returns what the other device changed, in the user's words. */
export function listStoredChangeMessages({ savedQuote, storedQuote }, { productsById, locale }) {
  const messagesByField = {
    leadId: `Client: ${storedQuote.clientName}`,
    siteName: `Site: ${storedQuote.siteName || 'none'}`,
    priceListId: 'Another price list',
    currency: `Now in ${storedQuote.currency}. Other items in another currency are removed.`,
    validUntil: `Valid until ${formatCalendarDate(storedQuote.validUntil)}`,
    discountPct: `Overall discount: ${formatPercent(storedQuote.discountPct, locale)}`,
    taxRatePct: 'Updated tax',
    note: 'Changed the note',
    extras: 'Changed the other items',
    total: `Total: ${formatCurrency(storedQuote.total, storedQuote.currency, locale)}`,
  };
  const { upsertedItems, removedItems } = diffItems(savedQuote.lines, storedQuote.lines);
  const formatLineChange = (verb, line) => `${verb} ${formatProductName(productsById.get(line.productId))}`;

  return [
    ...Object.keys(messagesByField)
      .filter((fieldName) => !isEqual(savedQuote[fieldName], storedQuote[fieldName]))
      .map((fieldName) => messagesByField[fieldName]),
    ...upsertedItems.map((line) =>
      formatLineChange(findItem(savedQuote.lines, line) ? 'Changed' : 'Added', line),
    ),
    ...removedItems.map((line) => formatLineChange('Removed', line)),
  ];
}
