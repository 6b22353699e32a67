import { useNavigation } from '@react-navigation/native';
import { ScrollView, StyleSheet } from 'react-native';
import { formatTileSize } from '../../domain/common/formatting.js';
import { useProductsById } from '../../hooks/useCatalogue.js';
import { useFindSimilarProductsQuery } from '../../store/catalogueApi.js';
import { spacing } from '../../theme/index.js';
import { Thumbnail } from '../media/MediaImage.js';
import { SecondaryText, SectionHeader, Text, Touchable } from '../ui/index.js';

const THUMBNAIL_SIZE = 112;

/** A suggestion, so it shows nothing while loading or after a failure. */
export function SimilarProducts({ productId }) {
  const navigation = useNavigation();
  const productsById = useProductsById();
  const { currentData: productIds = [] } = useFindSimilarProductsQuery(productId);
  const products = productIds.map((id) => productsById.get(id)).filter(Boolean);
  if (products.length === 0) return null;

  return (
    <>
      <SectionHeader title="Similar tiles" />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.strip}
        contentContainerStyle={styles.content}
      >
        {products.map(({ id, name, sizeMm, thumbnailUrl }) => (
          <Touchable
            key={id}
            onPress={() => navigation.push('ProductDetail', { productId: id })}
            style={styles.product}
          >
            <Thumbnail url={thumbnailUrl} size={THUMBNAIL_SIZE} />
            <Text variant="detailStrong" numberOfLines={2}>
              {name}
            </Text>
            <SecondaryText variant="caption">{formatTileSize(sizeMm)}</SecondaryText>
          </Touchable>
        ))}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -spacing.lg },
  content: { paddingHorizontal: spacing.lg, gap: spacing.md },
  product: { width: THUMBNAIL_SIZE, gap: spacing.xxs },
});
