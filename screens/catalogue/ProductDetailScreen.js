import { useState } from 'react';
import { View } from 'react-native';
import { ProductAttributes } from '../../components/catalogue/ProductAttributes.js';
import { ProductGallery } from '../../components/catalogue/ProductGallery.js';
import { ProductPriceCard } from '../../components/catalogue/ProductPriceCard.js';
import { SimilarProducts } from '../../components/catalogue/SimilarProducts.js';
import { useAddToDeck } from '../../components/decks/useAddToDeck.js';
import { useAddToQuote } from '../../components/quotes/useAddToQuote.js';
import {
  ActionBar,
  Badge,
  Button,
  Column,
  DetailHeader,
  IconButton,
  Notice,
  OverlayHeader,
  PendingScreen,
  Row,
  ScrollContent,
  Text,
} from '../../components/ui/index.js';
import { useProductsById } from '../../hooks/useCatalogue.js';
import { useGetProductQuery } from '../../store/catalogueApi.js';
import { createThemedStyles, radii, readableWidth, spacing } from '../../theme/index.js';

// Past this offset a floating Back button could cover text, so a solid header replaces it.
const SOLID_HEADER_SCROLL_OFFSET = 150;

export function ProductDetailScreen({ navigation, route }) {
  const styles = useStyles();
  const addToDeck = useAddToDeck();
  const addToQuote = useAddToQuote();
  const [isScrolled, setIsScrolled] = useState(false);
  const productQuery = useGetProductQuery(route.params.productId);
  // The catalogue entry has every field but imageUrls, so the screen opens without waiting.
  const catalogueEntry = useProductsById().get(route.params.productId);
  const product = productQuery.currentData ?? catalogueEntry;

  if (!product) return <PendingScreen title="Product" query={productQuery} />;

  return (
    <Column fill>
      <ScrollContent
        isFullBleed
        onScroll={({ nativeEvent }) =>
          setIsScrolled(nativeEvent.contentOffset.y > SOLID_HEADER_SCROLL_OFFSET)
        }
      >
        <ProductGallery product={product} imageUrls={product.imageUrls ?? []} />
        <View style={styles.panel}>
          <Column gap="md" style={readableWidth}>
            <Column gap="xs">
              <Row justify="space-between">
                <Text variant="overline" color="primary" fill>
                  {product.brand}
                </Text>
                <Badge label={product.code} />
              </Row>
              <Text role="heading" variant="title">
                {product.name}
              </Text>
            </Column>
            {productQuery.isError && !productQuery.currentData && (
              <Notice
                message="The pictures didn’t load."
                action={{ label: 'Retry', onPress: () => productQuery.refetch() }}
              />
            )}
            {!product.active && <Notice tone="warning" message="This product is no longer sold." />}
            <ProductPriceCard product={product} />
            <Button
              label="See it in a room"
              icon="home"
              variant="tinted"
              onPress={() => navigation.navigate('RoomPreview', { productId: product.id })}
            />
            <ProductAttributes product={product} />
            <SimilarProducts productId={product.id} />
          </Column>
        </View>
      </ScrollContent>
      {isScrolled ? (
        <View style={styles.header}>
          <DetailHeader title={product.name} />
        </View>
      ) : (
        <OverlayHeader>
          <IconButton icon="arrow-left" label="Back" variant="overlay" onPress={() => navigation.goBack()} />
        </OverlayHeader>
      )}
      <ActionBar>
        <Button
          label="Add to deck"
          icon="layers"
          variant="tinted"
          fill
          isDisabled={!product.active}
          onPress={() => addToDeck(product)}
        />
        <Button
          label="Add to quote"
          icon="plus"
          fill
          isDisabled={!product.active}
          onPress={() => addToQuote(product)}
        />
      </ActionBar>
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: { position: 'absolute', top: 0, left: 0, right: 0 },
  panel: {
    marginTop: -radii.xl,
    padding: spacing.lg,
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
    backgroundColor: colors.background,
  },
}));
