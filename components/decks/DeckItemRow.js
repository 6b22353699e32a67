import { formatProductName } from '../../domain/common/formatting.js';
import { useProductsById } from '../../hooks/useCatalogue.js';
import { createThemedStyles, shadows, spacing } from '../../theme/index.js';
import { Thumbnail } from '../media/MediaImage.js';
import { Badge, Card, Icon, ListRow, MenuSheet, Touchable, useOpenSheet } from '../ui/index.js';

const DRAG_DELAY_MS = 200;

/** editor is the result of useDeckEditor, or null when the deck is read-only. */
export function DeckItemRow({ item, editor, isDragging, onDragStart }) {
  const styles = useStyles();
  const openSheet = useOpenSheet();
  const product = useProductsById([item.productId]).get(item.productId);
  const productName = formatProductName(product);
  const dragProps = { onLongPress: onDragStart, delayLongPress: DRAG_DELAY_MS };

  function openMenu() {
    const { items } = editor.deck;
    const index = items.indexOf(item);
    const actions = [
      {
        label: 'Move up',
        icon: 'arrow-up',
        isDisabled: index === 0,
        onPress: () => editor.moveItem(item, index - 1),
      },
      {
        label: 'Move down',
        icon: 'arrow-down',
        isDisabled: index === items.length - 1,
        onPress: () => editor.moveItem(item, index + 1),
      },
      { label: 'Remove', icon: 'trash-2', isDestructive: true, onPress: () => editor.removeItem(item) },
    ];
    openSheet(MenuSheet, { title: productName, actions });
  }

  return (
    <Card gap="none" style={[styles.card, isDragging && styles.dragging]}>
      <ListRow
        title={productName}
        subtitle={item.note || (editor && 'Add a note')}
        subtitleColor={item.note ? 'secondaryText' : 'primary'}
        leading={<Thumbnail url={product?.thumbnailUrl} size={56} />}
        trailing={product?.active === false && <Badge tone="warning" label="Not sold" />}
        style={styles.row}
        {...(editor && { onPress: () => editor.editNote(item, productName), ...dragProps })}
      />
      {editor && (
        <Touchable
          aria-label={`Move or remove ${productName}`}
          onPress={openMenu}
          style={styles.handle}
          {...dragProps}
        >
          <Icon name="menu" color="secondaryText" />
        </Touchable>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { flexDirection: 'row', padding: 0, borderWidth: 1, borderColor: colors.card },
  dragging: {
    borderColor: colors.primary,
    boxShadow: shadows.floating,
    transform: [{ rotate: '-1deg' }, { scale: 1.02 }],
  },
  row: { flex: 1, paddingHorizontal: spacing.md },
  handle: { paddingLeft: spacing.sm, paddingRight: spacing.lg, justifyContent: 'center' },
}));
