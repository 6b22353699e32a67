import { LinearGradient } from 'expo-linear-gradient';
import { useState } from 'react';
import { toggleValue } from '../../domain/common/arrays.js';
import { searchCatalogue } from '../../domain/catalogue/catalogueSearch.js';
import { formatCount } from '../../domain/common/formatting.js';
import { createThemedStyles, getSwatchGradient, radii, spacing } from '../../theme/index.js';
import { Button, CheckMark, List, ListRow, Row, SecondaryText, Sheet } from '../ui/index.js';

const ROW_HEIGHT = 48;

/** A multi-select list of one facet's values. Each change applies at once through onChange(filters). */
export function FilterSheet({
  title,
  facetName,
  catalogueIndex,
  searchText,
  initialFilters,
  onChange,
  onClose,
}) {
  const styles = useStyles();
  const [filters, setFilters] = useState(initialFilters);
  const { products, facets } = searchCatalogue(catalogueIndex, { searchText, filters });
  const options = facets[facetName];
  const selectedValues = filters[facetName];

  function selectValues(values) {
    const nextFilters = { ...filters, [facetName]: values };
    setFilters(nextFilters);
    onChange(nextFilters);
  }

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
          facetName === 'colour' && <LinearGradient colors={getSwatchGradient(value)} style={styles.swatch} />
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

  const footer = (
    <>
      <Button
        label="Clear"
        variant="tinted"
        isDisabled={selectedValues.length === 0}
        onPress={() => selectValues([])}
      />
      <Button label={`Show ${formatCount(products.length, 'product')}`} fill onPress={() => onClose()} />
    </>
  );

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
