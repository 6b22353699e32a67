import { useNavigation } from '@react-navigation/native';
import { pickDeckValues } from '../../domain/decks/decks.js';
import { useOpenSheet } from '../ui/index.js';
import { DeckDetailsSheet } from './DeckDetailsSheet.js';
import { useSaveDeck } from './useSaveDeck.js';

/** Returns createDeck(deck), which asks for its details, saves it and opens the editor. */
export function useCreateDeck() {
  const navigation = useNavigation();
  const openSheet = useOpenSheet();
  const saveDeck = useSaveDeck();

  return async function createDeck(deck) {
    const onCreate = (details) =>
      saveDeck({ id: deck.id, record: null, values: pickDeckValues({ ...deck, ...details }) });
    if (await openSheet(DeckDetailsSheet, { deck, onCreate })) {
      navigation.push('DeckEditor', { deckId: deck.id });
    }
  };
}
