import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { findUnitPrice } from '../../domain/catalogue/priceLists.js';
import { formatPrice } from '../../domain/common/formatting.js';
import { useSession } from '../../hooks/useSession.js';
import { createThemedStyles, radii, spacing } from '../../theme/index.js';
import { MediaImage } from '../media/MediaImage.js';
import { Card, Column, IconButton, Row, SecondaryText, Text } from '../ui/index.js';
import { PriceListRate } from './PriceListRate.js';

const OUTLINE_LENGTH = 12;
const MIN_OUTLINE_HEIGHT = 4;

function TileSize({ sizeMm: { w, h } }) {
  const height = Math.max(MIN_OUTLINE_HEIGHT, (OUTLINE_LENGTH * Math.min(w, h)) / Math.max(w, h));

  return (
    <Row gap="xs">
      <View style={[useStyles().outline, { height }]} />
      <SecondaryText variant="caption">{`${w} × ${h}`}</SecondaryText>
    </Row>
  );
}

export const ProductCard = memo(function ProductCard({ product, priceList, onPress, onAddToQuote }) {
  const styles = useStyles();
  const { locale } = useSession().company;
  const unitPrice = priceList && findUnitPrice(priceList, product.id);

  return (
    <View style={styles.cell}>
      <Card gap="none" onPress={() => onPress(product)} style={styles.card}>
        <MediaImage url={product.thumbnailUrl} style={styles.image} />
        <Column gap="xxs" style={styles.details}>
          <Text variant="bodyStrong" numberOfLines={2}>
            {product.name}
          </Text>
          <Row gap="none" wrap>
            <SecondaryText variant="caption" numberOfLines={1} style={styles.brand}>
              {product.brand}
            </SecondaryText>
            <TileSize sizeMm={product.sizeMm} />
          </Row>
        </Column>
        <Column style={styles.prices}>
          {priceList && <PriceListRate product={product} priceList={priceList} variant="amount" />}
          <Column justify="center" style={styles.footer}>
            {unitPrice !== null && (
              <SecondaryText variant="caption">{`${formatPrice(unitPrice, priceList.currency, locale)} / box`}</SecondaryText>
            )}
            <SecondaryText variant="caption" numberOfLines={1}>
              {product.finish}
            </SecondaryText>
          </Column>
        </Column>
      </Card>
      {/* A sibling of the card, because screen readers cannot reach a button inside a button. */}
      <IconButton
        icon="plus"
        label={`Add ${product.name} to quote`}
        variant="tinted"
        onPress={() => onAddToQuote(product)}
        style={styles.addButton}
      />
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
  details: { flexGrow: 1, paddingTop: spacing.sm, paddingLeft: spacing.md, paddingRight: spacing.xs },
  outline: { width: OUTLINE_LENGTH, borderWidth: 1, borderColor: colors.secondaryText },
  brand: { flexShrink: 1, marginRight: spacing.xs + spacing.xxs },
  prices: { paddingTop: spacing.xxs, paddingBottom: spacing.sm, paddingHorizontal: spacing.md },
  footer: { minHeight: spacing.xxl, marginRight: spacing.xxl },
  // The border makes the circle smaller than its touch target.
  addButton: {
    position: 'absolute',
    right: spacing.xs,
    bottom: spacing.xxs,
    borderWidth: spacing.xs,
    borderColor: colors.card,
  },
}));
