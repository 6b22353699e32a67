import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, spacing } from '../../theme/index.js';
import {
  Icon,
  listOptions,
  OptionSheet,
  Row,
  SecondaryText,
  Text,
  Touchable,
  useOpenSheet,
} from '../ui/index.js';
import { useChangePriceList } from './PriceListSheet.js';

const SORT_LABELS = {
  relevance: 'Best match',
  priceAscending: 'Lowest price',
  priceDescending: 'Highest price',
};

function MenuButton({ label, valueLabel, isValueHidden, style, onPress }) {
  return (
    <Touchable aria-label={`${label}: ${valueLabel}`} onPress={onPress} style={[styles.button, style]}>
      <SecondaryText numberOfLines={1} style={styles.shrinking}>
        {isValueHidden ? label : `${label}: `}
        {!isValueHidden && <Text variant="detailStrong">{valueLabel}</Text>}
      </SecondaryText>
      <Icon name="chevron-down" size={14} />
    </Touchable>
  );
}

/** Names and changes the grid's price list and sort order. */
export function GridToolbar({ priceList, sortOrder, onChangeSortOrder }) {
  const openSheet = useOpenSheet();
  const changePriceList = useChangePriceList(priceList);

  async function changeSortOrder() {
    const chosenOrder = await openSheet(OptionSheet, {
      title: 'Sort by',
      options: listOptions(SORT_LABELS),
      selectedValue: sortOrder,
    });
    if (chosenOrder) onChangeSortOrder(chosenOrder);
  }

  return (
    <Row justify="space-between" style={styles.toolbar}>
      <MenuButton
        label="Prices"
        valueLabel={priceList.name}
        style={styles.shrinking}
        onPress={changePriceList}
      />
      <MenuButton
        label="Sort"
        valueLabel={SORT_LABELS[sortOrder]}
        isValueHidden={sortOrder === 'relevance'}
        onPress={changeSortOrder}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  toolbar: { paddingHorizontal: spacing.md / 2, marginTop: -spacing.sm },
  button: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  shrinking: { flexShrink: 1 },
});
