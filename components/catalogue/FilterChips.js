import { FACET_NAMES } from '../../domain/catalogue/catalogueSearch.js';
import { joinDetails } from '../../domain/common/formatting.js';
import { Chip, ChipBar, useOpenSheet } from '../ui/index.js';
import { FilterSheet } from './FilterSheet.js';

const FACET_LABELS = { brand: 'Brand', finish: 'Finish', size: 'Size', colour: 'Colour' };

export const NO_FILTERS = { brand: [], finish: [], size: [], colour: [] };

export function FilterChips({ catalogueIndex, searchText, filters, onChange }) {
  const openSheet = useOpenSheet();

  function openFilter(facetName) {
    const title = FACET_LABELS[facetName];
    openSheet(FilterSheet, {
      title,
      facetName,
      catalogueIndex,
      searchText,
      initialFilters: filters,
      onChange,
    });
  }

  return (
    <ChipBar>
      {FACET_NAMES.map((facetName) => (
        <Chip
          key={facetName}
          label={joinDetails(FACET_LABELS[facetName], filters[facetName].length)}
          isSelected={filters[facetName].length > 0}
          hasMenu
          onPress={() => openFilter(facetName)}
        />
      ))}
    </ChipBar>
  );
}
