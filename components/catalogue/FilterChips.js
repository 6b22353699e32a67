import { FACET_NAMES } from '../../domain/catalogue/facets.js';
import { joinDetails } from '../../domain/common/formatting.js';
import { useSession } from '../../hooks/useSession.js';
import { Chip, ChipBar, ListItem, SecondaryText, Text, useOpenSheet } from '../ui/index.js';
import { FilterSheet } from './FilterSheet.js';
import { formatRateRange, PriceFilterSheet } from './PriceFilterSheet.js';
import { TagFilterSheet } from './TagFilterSheet.js';

const FACET_LABELS = { brand: 'Brand', finish: 'Finish', size: 'Size', colour: 'Colour', tags: 'Tags' };

export const NO_FILTERS = { brand: [], finish: [], size: [], colour: [], tags: [], price: null };

/** search holds the options of searchCatalogue. The price chip needs its priceList. */
export function FilterChips({ catalogueIndex, search, onChange }) {
  const openSheet = useOpenSheet();
  const { locale } = useSession().company;
  const { filters } = search;
  const sheetProps = { catalogueIndex, search, onChange };

  function openFacet(facetName) {
    openSheet(facetName === 'tags' ? TagFilterSheet : FilterSheet, {
      ...sheetProps,
      facetName,
      title: FACET_LABELS[facetName],
    });
  }

  // The empty bar keeps the margin below the header.
  if (catalogueIndex.products.length === 0) return <ChipBar />;

  return (
    <ChipBar>
      {FACET_NAMES.map((facetName) => (
        <Chip
          key={facetName}
          label={joinDetails(FACET_LABELS[facetName], filters[facetName].length)}
          isSelected={filters[facetName].length > 0}
          hasMenu
          onPress={() => openFacet(facetName)}
        />
      ))}
      {search.priceList && (
        <Chip
          label={filters.price ? formatRateRange(filters.price, search, locale) : 'Price'}
          isSelected={filters.price !== null}
          hasMenu
          onPress={() => openSheet(PriceFilterSheet, sheetProps)}
        />
      )}
    </ChipBar>
  );
}

export function CorrectionNotice({ correctedText }) {
  if (!correctedText) return null;

  return (
    <ListItem gap="xs">
      <SecondaryText aria-live="polite">
        Showing results for <Text variant="detailStrong">{correctedText}</Text>
      </SecondaryText>
    </ListItem>
  );
}
