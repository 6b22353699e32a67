import { findDeckItem, validateNewDeckItem } from '../../domain/decks/decks.js';
import { formatCount, joinDetails } from '../../domain/common/formatting.js';
import { useSession } from '../../hooks/useSession.js';
import { useAddToDeckMutation, useListDecksInfiniteQuery } from '../../store/deckApi.js';
import {
  Button,
  Chevron,
  EmptyState,
  LoadingState,
  MenuRow,
  PagedList,
  Sheet,
  SHORT_LIST_HEIGHT,
  useAsyncAction,
} from '../ui/index.js';

/**
 * Adds product, in the optional room, to the chosen deck. Closes with { action: 'add', deck } or { action: 'create' }.
 */
export function DeckPickerSheet({ product, room, onClose }) {
  const decksQuery = useListDecksInfiniteQuery({ ownerId: useSession().user.id });
  const [addToDeck] = useAddToDeckMutation();
  const addition = useAsyncAction(async (deck) => {
    await addToDeck({ deck, product, room }).unwrap();
    onClose({ action: 'add', deck });
  });

  function renderDeck(deck) {
    const replacesRoom = Boolean(room && findDeckItem(deck.items, product.id));
    const validationError = replacesRoom ? null : validateNewDeckItem(deck, product);
    const summary = replacesRoom
      ? 'Has this tile; its slide gets this room'
      : joinDetails(formatCount(deck.items.length, 'product'), deck.clientName);
    return (
      <MenuRow
        icon="layers"
        tone={validationError ? 'neutral' : 'primary'}
        title={deck.title}
        subtitle={validationError ?? summary}
        trailing={!validationError && <Chevron />}
        disabled={validationError !== null}
        onPress={() => addition.run(deck)}
      />
    );
  }

  return (
    <Sheet
      title="Add to deck"
      subtitle={product.name}
      listHeight={SHORT_LIST_HEIGHT}
      errorMessage={addition.errorMessage}
      footer={
        <Button
          label="New deck"
          icon="plus"
          fill
          isDisabled={addition.isPending}
          onPress={() => onClose({ action: 'create' })}
        />
      }
    >
      {addition.isPending ? (
        <LoadingState />
      ) : (
        <PagedList
          query={decksQuery}
          renderItem={renderDeck}
          isInSheet
          emptyState={
            <EmptyState icon="layers" title="No decks" message="Start a new deck with this tile." isCompact />
          }
        />
      )}
    </Sheet>
  );
}
