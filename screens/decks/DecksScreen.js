import { useOwnerFilter } from '../../components/account/useOwnerFilter.js';
import { DeckCard } from '../../components/decks/DeckCard.js';
import { useCreateDeck } from '../../components/decks/useCreateDeck.js';
import {
  ActionBar,
  Button,
  ChipBar,
  Column,
  DetailLayout,
  EmptyState,
  PagedList,
} from '../../components/ui/index.js';
import { buildDeck } from '../../domain/decks/decks.js';
import { useListDecksInfiniteQuery } from '../../store/deckApi.js';

export function DecksScreen() {
  const { ownerId, ownerChip } = useOwnerFilter();
  const decksQuery = useListDecksInfiniteQuery({ ownerId });
  const createDeck = useCreateDeck();

  return (
    <DetailLayout title="Decks">
      {ownerChip && <ChipBar>{ownerChip}</ChipBar>}
      <Column fill>
        <PagedList
          query={decksQuery}
          topGap={ownerChip ? 'xs' : 'md'}
          renderItem={(deck) => <DeckCard deck={deck} />}
          emptyState={
            <EmptyState
              icon="layers"
              title="No decks yet"
              message="Pick tiles for a client and share them as a PDF or PowerPoint."
            />
          }
        />
      </Column>
      <ActionBar>
        <Button label="New deck" icon="plus" fill onPress={() => createDeck(buildDeck())} />
      </ActionBar>
    </DetailLayout>
  );
}
