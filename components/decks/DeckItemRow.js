import { formatProductName, formatTileVariant } from '../../domain/common/formatting.js';
import { formatDeckRoom } from '../../domain/decks/decks.js';
import { useProductsById } from '../../hooks/useCatalogue.js';
import { createThemedStyles, shadows, spacing } from '../../theme/index.js';
import { Thumbnail } from '../media/MediaImage.js';
import {
  Badge,
  Card,
  Column,
  Icon,
  MenuSheet,
  Row,
  SecondaryText,
  Text,
  Touchable,
  useOpenSheet,
} from '../ui/index.js';
import { DragHandle } from './DragHandle.js';

/** editor is the result of useDeckEditor. handleProps go to DragHandle. */
export function DeckItemRow({ item, editor, isEditable, ...handleProps }) {
  const styles = useStyles();
  const openSheet = useOpenSheet();
  const product = useProductsById([item.productId]).get(item.productId);
  const productName = formatProductName(product);
  const openItem = isEditable ? editor.editItem : editor.viewItem;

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
    <Card gap="none" style={[styles.card, handleProps.isDragging && styles.dragging]}>
      <Touchable onPress={() => openItem(item, product)} style={styles.row}>
        <Thumbnail url={product?.thumbnailUrl} size={64} />
        <Column gap="xxs" fill>
          <Text variant="bodyStrong" numberOfLines={2}>
            {productName}
          </Text>
          {product && <SecondaryText>{formatTileVariant(product)}</SecondaryText>}
          {item.room && (
            <Row gap="xs">
              <Icon name="home" size={12} color="secondaryText" />
              <SecondaryText numberOfLines={1} fill>
                {formatDeckRoom(item.room)}
              </SecondaryText>
            </Row>
          )}
          {item.note !== '' && (
            <Text variant="detail" numberOfLines={2}>
              {item.note}
            </Text>
          )}
          {item.note === '' && isEditable && <SecondaryText color="primary">Add a note</SecondaryText>}
        </Column>
        {product?.active === false && <Badge tone="warning" label="Not sold" />}
      </Touchable>
      {isEditable && (
        <DragHandle label={`Move or remove ${productName}`} onPress={openMenu} {...handleProps} />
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
  row: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
}));
