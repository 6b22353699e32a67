import { useNavigation } from '@react-navigation/native';
import { buildDeck } from '../../domain/decks/decks.js';
import { useServices } from '../../hooks/useServices.js';
import { useOpenSheet, useShowToast } from '../ui/index.js';
import { DeckPickerSheet } from './DeckPickerSheet.js';
import { useCreateDeck } from './useCreateDeck.js';

/** Returns addToDeck(product), which picks a deck or starts one. */
export function useAddToDeck() {
  const navigation = useNavigation();
  const openSheet = useOpenSheet();
  const showToast = useShowToast();
  const { haptics } = useServices().device;
  const createDeck = useCreateDeck();

  function showAddedToast(deck) {
    haptics.playSuccess();
    showToast({
      message: `Added to ${deck.title}`,
      action: { label: 'View', onPress: () => navigation.navigate('DeckEditor', { deckId: deck.id }) },
    });
  }

  return async function addToDeck(product) {
    const result = await openSheet(DeckPickerSheet, { product });
    if (result?.action === 'create') await createDeck(buildDeck([product]));
    if (result?.action === 'add') showAddedToast(result.deck);
  };
}
