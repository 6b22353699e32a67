import { useState } from 'react';
import { listFacetOptions, searchCatalogue } from '../../domain/catalogue/catalogueSearch.js';
import { formatCount } from '../../domain/common/formatting.js';
import { Button } from '../ui/index.js';

/** The state and footer of a sheet that selects values of facetName. Each change applies at once through onChange. */
export function useLiveFilters({ facetName, catalogueIndex, search, onChange, onClose }) {
  const [filters, setFilters] = useState(search.filters);
  const { products } = searchCatalogue(catalogueIndex, { ...search, filters });
  const options = listFacetOptions(catalogueIndex, facetName, { ...search, filters });
  const selectedValues = filters[facetName];

  function selectValues(values) {
    const nextFilters = { ...filters, [facetName]: values };
    setFilters(nextFilters);
    onChange(nextFilters);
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

  return { options, selectedValues, selectValues, footer };
}
