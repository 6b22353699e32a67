import { LinearGradient } from 'expo-linear-gradient';
import { toggleValue } from '../../domain/common/arrays.js';
import { formatCount } from '../../domain/common/formatting.js';
import { createThemedStyles, getSwatchGradient, radii, spacing } from '../../theme/index.js';
import { CheckMark, List, ListRow, Row, SecondaryText, Sheet } from '../ui/index.js';
import { useLiveFilters } from './useLiveFilters.js';

const ROW_HEIGHT = 48;

/** A multi-select list of one facet's values. filterProps go to useLiveFilters. */
export function FilterSheet({ title, ...filterProps }) {
  const styles = useStyles();
  const { options, selectedValues, selectValues, footer } = useLiveFilters(filterProps);

  function renderOption({ value, count }) {
    const isChecked = selectedValues.includes(value);
    const label = value || 'Not set';
    return (
      <ListRow
        role="checkbox"
        aria-checked={isChecked}
        aria-label={`${label}, ${formatCount(count, 'product')}`}
        title={label}
        titleColor={count > 0 ? 'text' : 'secondaryText'}
        leading={
          filterProps.facetName === 'colour' && (
            <LinearGradient colors={getSwatchGradient(value)} style={styles.swatch} />
          )
        }
        trailing={
          <Row gap="md">
            <SecondaryText>{count}</SecondaryText>
            <CheckMark isChecked={isChecked} />
          </Row>
        }
        onPress={() => selectValues(toggleValue(selectedValues, value))}
        style={styles.row}
      />
    );
  }

  return (
    <Sheet title={title} listHeight={options.length * ROW_HEIGHT + spacing.lg} footer={footer}>
      <List items={options} keyExtractor={(option) => option.value} renderItem={renderOption} isInSheet />
    </Sheet>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { minHeight: ROW_HEIGHT, paddingVertical: spacing.sm },
  swatch: {
    width: 28,
    height: 28,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.imageBorder,
  },
}));
