import { StyleSheet } from 'react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';
import { OwnerName } from '../../components/account/OwnerName.js';
import { DeckActionBar } from '../../components/decks/DeckActionBar.js';
import { DeckCover } from '../../components/decks/DeckCover.js';
import { DeckItemRow } from '../../components/decks/DeckItemRow.js';
import { useDeckEditor } from '../../components/decks/useDeckEditor.js';
import { useHandleDragging } from '../../components/decks/useHandleDragging.js';
import { useOpenDeckMenu } from '../../components/decks/useOpenDeckMenu.js';
import { useSaveBeforeLeaving } from '../../components/decks/useSaveBeforeLeaving.js';
import {
  Column,
  DetailLayout,
  EmptyState,
  ListItem,
  PendingScreen,
  SectionHeader,
} from '../../components/ui/index.js';
import { formatCount, joinDetails } from '../../domain/common/formatting.js';
import { useFreshResult } from '../../hooks/useFreshResult.js';
import { useServices } from '../../hooks/useServices.js';
import { useSession } from '../../hooks/useSession.js';
import { useGetDeckQuery } from '../../store/deckApi.js';
import { readableWidth, spacing } from '../../theme/index.js';

function formatDeckState({ deck, hasUnsavedChanges, saveErrorMessage }) {
  if (saveErrorMessage) return 'not saved';
  if (hasUnsavedChanges) return 'saving…';
  return deck.priceListId && 'with prices';
}

function DeckEditor({ storedDeck, navigation }) {
  const { haptics } = useServices().device;
  const isOwner = storedDeck.ownerId === useSession().user.id;
  const editor = useDeckEditor(storedDeck);
  const { deck } = editor;
  const { listProps, onHoldChange } = useHandleDragging();
  const disableLeaveGuard = useSaveBeforeLeaving(editor);
  const openDeckMenu = useOpenDeckMenu(deck, () => {
    disableLeaveGuard();
    navigation.goBack();
  });
  const addAction = isOwner && { label: 'Add products', icon: 'plus', onPress: editor.addProducts };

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
        {isOwner && deck.items.length > 0 && <SectionHeader title="Drag to reorder" action={addAction} />}
      </Column>
    </ListItem>
  );

  return (
    <DetailLayout
      title="Deck"
      subtitle={joinDetails(formatCount(deck.items.length, 'product'), formatDeckState(editor))}
      action={{ icon: 'more-horizontal', label: 'More actions', onPress: openDeckMenu }}
    >
      <DraggableFlatList
        data={deck.items}
        keyExtractor={(item) => item.productId}
        renderItem={({ item, drag, isActive }) => (
          <ListItem gap="sm">
            <DeckItemRow
              item={item}
              editor={editor}
              isEditable={isOwner}
              isDragging={isActive}
              onDragStart={drag}
              onHoldChange={onHoldChange}
            />
          </ListItem>
        )}
        {...listProps}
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

const styles = StyleSheet.create({
  list: { ...readableWidth, flex: 1 },
  content: { paddingVertical: spacing.md },
});
