import isEqual from 'fast-deep-equal';
import { formatProductName, joinDetails } from '../../domain/common/formatting.js';
import { formatDeckRoom } from '../../domain/decks/decks.js';
import { findItemContent, hasSameOrder } from '../../domain/decks/mergeDeckItems.js';
import { useProductsById } from '../../hooks/useCatalogue.js';
import { usePriceLists } from '../../hooks/usePriceLists.js';
import { useSaveDeckMutation } from '../../store/deckApi.js';
import { useConflictResolution } from '../ui/index.js';

/** seenContent and content are results of findItemContent. Returns null for an unchanged product. */
function formatItemChange(productName, seenContent, content) {
  if (isEqual(content, seenContent)) return null;
  if (content === null) return `Removed ${productName}`;
  const { note, room } = content;
  const changeLabel = joinDetails(
    seenContent === null && 'added',
    note !== (seenContent?.note ?? '') && (note ? `“${note}”` : 'no note'),
    !isEqual(room, seenContent?.room ?? null) && (room ? formatDeckRoom(room) : 'no room'),
  );
  return `${productName}: ${changeLabel}`;
}

function formatItemChanges(seenItems, items, productsById) {
  const productIds = new Set([...items, ...seenItems].map(({ productId }) => productId));
  const lines = [...productIds].map((productId) =>
    formatItemChange(
      formatProductName(productsById.get(productId)),
      findItemContent(seenItems, productId),
      findItemContent(items, productId),
    ),
  );
  if (!hasSameOrder(seenItems, items)) {
    lines.push(`New order, starting with ${formatProductName(productsById.get(items[0].productId))}`);
  }
  return lines.filter(Boolean).join('\n') || 'No changes';
}

/** Returns saveDeck({ id, record, values }). A conflict shows how each side's items differ from seenItems. */
export function useSaveDeck(seenItems = []) {
  const productsById = useProductsById();
  const { priceLists } = usePriceLists();
  const [writeDeck] = useSaveDeckMutation();

  function formatPriceList(priceListId) {
    return priceLists.find(({ id }) => id === priceListId)?.name ?? 'Another price list';
  }

  return useConflictResolution((change) => writeDeck(change).unwrap(), {
    title: { label: 'Title' },
    leadId: { label: 'Client', formatValue: (leadId, deck) => deck.clientName },
    clientName: { label: 'Client' },
    priceListId: { label: 'Prices', formatValue: formatPriceList },
    items: { label: 'Products', formatValue: (items) => formatItemChanges(seenItems, items, productsById) },
  });
}
