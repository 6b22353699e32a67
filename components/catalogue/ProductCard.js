import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatTileSize } from '../../domain/common/formatting.js';
import { createThemedStyles, radii, spacing } from '../../theme/index.js';
import { MediaImage } from '../media/MediaImage.js';
import { Card, Column, IconButton, SecondaryText, Text } from '../ui/index.js';
import { BoxPrice } from './BoxPrice.js';

export const ProductCard = memo(function ProductCard({ product, priceList, onPress, onAddToQuote }) {
  const styles = useStyles();

  return (
    <View style={styles.cell}>
      <Card gap="none" onPress={() => onPress(product)} style={styles.card}>
        <MediaImage url={product.thumbnailUrl} style={styles.image} />
        <Column style={styles.details}>
          <Text variant="overline" color="secondaryText" numberOfLines={1}>
            {product.brand}
          </Text>
          <Text variant="bodyStrong" numberOfLines={2}>
            {product.name}
          </Text>
          <SecondaryText numberOfLines={1}>{formatTileSize(product.sizeMm)}</SecondaryText>
          {priceList && <BoxPrice productId={product.id} priceList={priceList} />}
        </Column>
      </Card>
      {/* A sibling of the card, because screen readers cannot reach a button inside a button. */}
      <View style={styles.imageOverlay}>
        <IconButton
          icon="plus"
          label={`Add ${product.name} to quote`}
          variant="solid"
          onPress={() => onAddToQuote(product)}
          style={styles.addButton}
        />
      </View>
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  cell: { flex: 1, marginHorizontal: spacing.md / 2, marginBottom: spacing.md },
  card: { flex: 1, padding: 0 },
  image: {
    aspectRatio: 1.08,
    borderTopLeftRadius: radii.lg,
    borderTopRightRadius: radii.lg,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.imageBorder,
  },
  details: { padding: spacing.md, paddingTop: spacing.sm + spacing.xxs },
  imageOverlay: {
    position: 'absolute',
    width: '100%',
    aspectRatio: 1.08,
    padding: spacing.sm,
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
  addButton: { borderWidth: 1, borderColor: colors.onPrimaryFill },
}));
