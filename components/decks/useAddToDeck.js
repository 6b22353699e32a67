import { useNavigation } from '@react-navigation/native';
import { UserError } from '../../domain/common/UserError.js';
import { buildDeck, upsertDeckItem } from '../../domain/decks/decks.js';
import { useServices } from '../../hooks/useServices.js';
import { useAddToDeckMutation, useLazyGetDeckQuery } from '../../store/deckApi.js';
import { useOpenSheet, useShowToast } from '../ui/index.js';
import { DeckPickerSheet } from './DeckPickerSheet.js';
import { useCreateDeck } from './useCreateDeck.js';

/**
 * Returns addToDeck(product, { room, deckId }), whose options are optional. It picks a deck or starts one.
 * With deckId, it stores room on that deck's item and returns to its editor.
 */
export function useAddToDeck() {
  const navigation = useNavigation();
  const openSheet = useOpenSheet();
  const showToast = useShowToast();
  const { haptics } = useServices().device;
  const createDeck = useCreateDeck();
  const [getDeck] = useLazyGetDeckQuery();
  const [saveItem] = useAddToDeckMutation();

  function showAddedToast(deck) {
    haptics.playSuccess();
    showToast({
      message: `Added to ${deck.title}`,
      action: { label: 'View', onPress: () => navigation.navigate('DeckEditor', { deckId: deck.id }) },
    });
  }

  async function saveRoom(product, room, deckId) {
    if (!Object.values(room.surfaces).some(({ productId }) => productId === product.id)) {
      throw new UserError(
        `room lacks Product ${product.id}`,
        `This slide is about ${product.name}. Put it on one surface first.`,
      );
    }
    const prefersCache = true;
    const deck = await getDeck(deckId, prefersCache).unwrap();
    await saveItem({ deck, product, room }).unwrap();
    haptics.playSuccess();
    showToast({ message: 'Room saved to the deck' });
    navigation.popTo('DeckEditor', { deckId });
  }

  async function pickDeck(product, room) {
    const result = await openSheet(DeckPickerSheet, { product, room });
    if (result?.action === 'create') await createDeck(buildDeck(upsertDeckItem([], product, room)));
    if (result?.action === 'add') showAddedToast(result.deck);
  }

  return (product, { room, deckId } = {}) =>
    deckId ? saveRoom(product, room, deckId) : pickDeck(product, room);
}
