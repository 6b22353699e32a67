import { buildDeckCopy } from '../../domain/decks/decks.js';
import { useSession } from '../../hooks/useSession.js';
import { useDeleteDeckMutation } from '../../store/deckApi.js';
import { useDeletionConflict } from '../forms/useDeletionConflict.js';
import { MenuSheet, useConfirmDeletion, useOpenSheet, useToastAction } from '../ui/index.js';
import { useCreateDeck } from './useCreateDeck.js';
import { useQuoteDeck } from './useQuoteDeck.js';

/** Returns a function that opens deck's menu. onDeleted is optional. */
export function useOpenDeckMenu(deck, onDeleted) {
  const openSheet = useOpenSheet();
  const confirmDeletion = useConfirmDeletion();
  const isOwner = deck.ownerId === useSession().user.id;
  const quoteDeck = useQuoteDeck(deck);
  const createDeck = useCreateDeck();
  const [requestDeletion] = useDeleteDeckMutation();
  const deleteDeck = useDeletionConflict(requestDeletion, 'deck');

  async function removeDeck() {
    if (!(await confirmDeletion('deck'))) return;
    if (await deleteDeck(deck)) onDeleted?.();
  }

  const actions = [
    isOwner && {
      label: 'Create quote',
      icon: 'file-text',
      isDisabled: deck.items.length === 0,
      onPress: quoteDeck,
    },
    { label: 'Duplicate', icon: 'copy', onPress: () => createDeck(buildDeckCopy(deck)) },
    isOwner && { label: 'Delete deck', icon: 'trash-2', isDestructive: true, onPress: removeDeck },
  ];
  return useToastAction(() => openSheet(MenuSheet, { title: deck.title, actions })).run;
}
