import { StyleSheet } from 'react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';
import { OwnerName } from '../../components/account/OwnerName.js';
import { DeckActionBar } from '../../components/decks/DeckActionBar.js';
import { DeckCover } from '../../components/decks/DeckCover.js';
import { DeckItemRow } from '../../components/decks/DeckItemRow.js';
import { useDeckEditor } from '../../components/decks/useDeckEditor.js';
import { useOpenDeckMenu } from '../../components/decks/useOpenDeckMenu.js';
import {
  Column,
  DetailLayout,
  EmptyState,
  ListItem,
  PendingScreen,
  SectionHeader,
  useDiscardGuard,
} from '../../components/ui/index.js';
import { formatCount, joinDetails } from '../../domain/common/formatting.js';
import { useFreshResult } from '../../hooks/useFreshResult.js';
import { useServices } from '../../hooks/useServices.js';
import { useSession } from '../../hooks/useSession.js';
import { useGetDeckQuery } from '../../store/deckApi.js';
import { spacing } from '../../theme/index.js';

// Above the scroll view's touch slop, so the list still scrolls when no row is held.
const DRAG_ACTIVATION_DISTANCE = 20;

function DeckEditor({ storedDeck, navigation }) {
  const { haptics } = useServices().device;
  const isOwner = storedDeck.ownerId === useSession().user.id;
  const editor = useDeckEditor(storedDeck);
  const { deck, hasUnsavedChanges } = editor;
  const disableDiscardGuard = useDiscardGuard(hasUnsavedChanges);
  const openDeckMenu = useOpenDeckMenu(deck, () => {
    disableDiscardGuard();
    navigation.goBack();
  });
  const addAction = isOwner && { label: 'Add products', icon: 'plus', onPress: editor.addProducts };
  const stateLabel = hasUnsavedChanges ? 'unsaved changes' : deck.priceListId && 'with prices';

  function dropItem({ from, to }) {
    if (from === to) return;
    haptics.playImpact();
    editor.moveItem(deck.items[from], to);
  }

  const header = (
    <ListItem>
      <Column gap="md">
        <DeckCover deck={deck} onEdit={isOwner && editor.editDetails} />
        <OwnerName ownerId={deck.ownerId} suffix="read-only" />
        {isOwner && deck.items.length > 0 && (
          <SectionHeader title="Hold and drag to reorder" action={addAction} />
        )}
      </Column>
    </ListItem>
  );

  return (
    <DetailLayout
      title="Deck"
      subtitle={joinDetails(formatCount(deck.items.length, 'product'), stateLabel)}
      action={{ icon: 'more-horizontal', label: 'More actions', onPress: openDeckMenu }}
    >
      <DraggableFlatList
        data={deck.items}
        keyExtractor={(item) => item.productId}
        renderItem={({ item, drag, isActive }) => (
          <ListItem gap="sm">
            <DeckItemRow
              item={item}
              editor={isOwner ? editor : null}
              isDragging={isActive}
              onDragStart={drag}
            />
          </ListItem>
        )}
        activationDistance={DRAG_ACTIVATION_DISTANCE}
        onDragBegin={haptics.playImpact}
        onDragEnd={dropItem}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <EmptyState
            icon="grid"
            title="No products yet"
            message="Each tile you add gets its own slide."
            action={addAction}
            isCompact
          />
        }
        containerStyle={styles.list}
        contentContainerStyle={styles.content}
      />
      <DeckActionBar editor={editor} />
    </DetailLayout>
  );
}

export function DeckEditorScreen({ navigation, route }) {
  const deckQuery = useFreshResult(useGetDeckQuery(route.params.deckId, { refetchOnMountOrArgChange: true }));
  if (!deckQuery.currentData) return <PendingScreen title="Deck" query={deckQuery} />;
  return <DeckEditor key={route.params.deckId} storedDeck={deckQuery.currentData} navigation={navigation} />;
}

const styles = StyleSheet.create({ list: { flex: 1 }, content: { paddingVertical: spacing.md } });
