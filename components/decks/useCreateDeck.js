import { useNavigation } from '@react-navigation/native';
import { useSaveDeckMutation } from '../../store/deckApi.js';
import { useOpenSheet } from '../ui/index.js';
import { DeckDetailsSheet } from './DeckDetailsSheet.js';

/** Returns createDeck(deck), which asks for its details, saves it and opens the editor. */
export function useCreateDeck() {
  const navigation = useNavigation();
  const openSheet = useOpenSheet();
  const [saveDeck] = useSaveDeckMutation();

  return async function createDeck(deck) {
    const onCreate = (details) => saveDeck({ ...deck, ...details }).unwrap();
    if (await openSheet(DeckDetailsSheet, { deck, onCreate })) {
      navigation.push('DeckEditor', { deckId: deck.id });
    }
  };
}
