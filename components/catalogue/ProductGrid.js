import { useScrollToTop } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import { useWindowDimensions } from 'react-native';
import { spacing } from '../../theme/index.js';
import { LIST_BEHAVIOR_PROPS, useTabBarClearance } from '../ui/index.js';
import { ProductCard } from './ProductCard.js';

const MIN_COLUMN_WIDTH = 185;

/** A new search scrolls to the top. Reloaded products and prices keep the scroll offset. */
export function ProductGrid({
  products,
  search: { searchText, filters, sortOrder },
  header,
  emptyState,
  refreshControl,
  onScroll,
  ...cardProps
}) {
  const listRef = useRef(null);
  // The expanded header pushes the end of the grid below the window.
  const paddingBottom = useTabBarClearance() + spacing.xxxl;
  const columnCount = Math.max(2, Math.floor(useWindowDimensions().width / MIN_COLUMN_WIDTH));
  useScrollToTop(listRef);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [searchText, filters, sortOrder]);

  return (
    <FlashList
      ref={listRef}
      data={products}
      numColumns={columnCount}
      renderItem={({ item }) => <ProductCard product={item} {...cardProps} />}
      ListHeaderComponent={header}
      onScroll={onScroll}
      ListEmptyComponent={emptyState}
      refreshControl={refreshControl}
      contentContainerStyle={{ paddingHorizontal: spacing.lg - spacing.md / 2, paddingBottom }}
      {...LIST_BEHAVIOR_PROPS}
    />
  );
}
