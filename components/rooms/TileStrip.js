import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { ScrollView } from 'react-native';
import { formatTileVariant } from '../../domain/common/formatting.js';
import { useProductsById } from '../../hooks/useCatalogue.js';
import { useRecentTiles } from '../../hooks/useRecentTiles.js';
import { useSuggestedTiles } from '../../hooks/useSuggestedTiles.js';
import { createThemedStyles, radii, spacing } from '../../theme/index.js';
import { Thumbnail } from '../media/MediaImage.js';
import { Icon, Row, Touchable, useOpenSheet } from '../ui/index.js';
import { RoomTilePickerSheet } from './RoomTilePickerSheet.js';

const THUMBNAIL_SIZE = 56;
const MAX_TILE_COUNT = 24;

/** Returns firstProducts without repeats, followed by one product of each other design in the catalogue. */
function listStripProducts(firstProducts, productsById) {
  const products = [...new Map(firstProducts.map((product) => [product.id, product])).values()];
  for (const product of productsById.values()) {
    if (products.length >= MAX_TILE_COUNT) break;
    if (product.active && product.thumbnailUrl && products.every(({ name }) => name !== product.name)) {
      products.push(product);
    }
  }
  return products;
}

/** The tiles to try on one surface. selectedProduct is undefined for a plain surface. */
export function TileStrip({ surfaceName, selectedProduct, onSelect }) {
  const styles = useStyles();
  const openSheet = useOpenSheet();
  const scrollViewRef = useRef(null);
  const productsById = useProductsById();
  const { rememberTile } = useRecentTiles();
  // Suggestions follow anchorId, and a tile becomes recent only on unmount, so a tap never reorders the strip.
  const [anchorId, setAnchorId] = useState(selectedProduct?.id ?? null);
  const suggestedProducts = useSuggestedTiles(anchorId);
  const products = listStripProducts(
    [productsById.get(anchorId), ...suggestedProducts].filter(Boolean),
    productsById,
  );
  const rememberSelection = useEffectEvent(() => {
    if (selectedProduct) rememberTile(selectedProduct.id);
  });
  useEffect(() => () => rememberSelection(), []);

  async function searchCatalogue() {
    const product = await openSheet(RoomTilePickerSheet, {
      title: surfaceName,
      productId: selectedProduct?.id,
    });
    if (!product) return;
    onSelect(product);
    setAnchorId(product.id);
    scrollViewRef.current?.scrollTo({ x: 0 });
  }

  return (
    <Row gap="xs">
      <Touchable aria-label="Choose from the catalogue" onPress={searchCatalogue} style={styles.searchButton}>
        <Icon name="search" />
      </Touchable>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.strip}
        contentContainerStyle={styles.content}
      >
        {products.map((product) => (
          <Touchable
            key={product.id}
            role="radio"
            aria-label={`${product.name}, ${formatTileVariant(product)}`}
            aria-checked={product.id === selectedProduct?.id}
            onPress={() => onSelect(product)}
            style={[styles.tile, product.id === selectedProduct?.id && styles.selected]}
          >
            <Thumbnail url={product.thumbnailUrl} size={THUMBNAIL_SIZE} />
          </Touchable>
        ))}
      </ScrollView>
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  searchButton: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    borderRadius: radii.md,
    backgroundColor: colors.card,
    alignItems: 'center',
    justifyContent: 'center',
  },
  strip: { marginRight: -spacing.lg },
  content: { paddingRight: spacing.md },
  tile: { padding: spacing.xxs, borderRadius: radii.lg, borderWidth: 2, borderColor: 'transparent' },
  selected: { borderColor: colors.primary },
}));
