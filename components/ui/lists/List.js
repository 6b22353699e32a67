import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import { readableWidth, spacing } from '../../../theme/index.js';
import { useTabBarClearance } from '../layout/FloatingTabBar.js';
import { UnreadableRow } from './UnreadableRow.js';

const STALE_INDEX_MESSAGE = 'index out of bounds, not enough layouts';

/** FlashList throws for a layout event that arrives after its data has shrunk: github.com/Shopify/flash-list/issues/2291 */
function ListCell({ ref, style, onLayout, children }) {
  function handleLayout(event) {
    try {
      onLayout(event);
    } catch (error) {
      if (error.message !== STALE_INDEX_MESSAGE) throw error;
    }
  }

  return (
    <View ref={ref} style={style} onLayout={handleLayout}>
      {children}
    </View>
  );
}

export const LIST_BEHAVIOR_PROPS = {
  CellRendererComponent: ListCell,
  keyExtractor: (item) => item.id,
  keyboardDismissMode: 'on-drag',
  keyboardShouldPersistTaps: 'handled',
  // A record added at the top must come into view instead of staying above the viewport.
  maintainVisibleContentPosition: { disabled: true },
};

/** Gives content the margins of a list item. */
export function ListItem({ gap = 'md', children }) {
  return <View style={[styles.item, { paddingBottom: spacing[gap] }]}>{children}</View>;
}

/** A virtualised list of records with an `id`: cards on a screen, or plain rows in a sheet. */
export function List({
  items,
  renderItem,
  emptyState,
  isInSheet,
  gap = isInSheet ? 'none' : 'md',
  topGap = 'xs',
  ...listProps
}) {
  const tabBarClearance = useTabBarClearance();

  return (
    <FlashList
      data={items}
      renderItem={({ item, index }) => (
        <ListItem gap={gap}>
          {item.isUnreadable ? <UnreadableRow id={item.id} isInSheet={isInSheet} /> : renderItem(item, index)}
        </ListItem>
      )}
      ListEmptyComponent={emptyState}
      contentContainerStyle={{
        paddingTop: spacing[topGap],
        paddingBottom: isInSheet ? spacing.sm : tabBarClearance,
      }}
      {...LIST_BEHAVIOR_PROPS}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({ item: { ...readableWidth, paddingHorizontal: spacing.lg } });
