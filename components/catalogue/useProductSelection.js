import { useState } from 'react';
import { toggleValue } from '../../domain/common/arrays.js';
import { formatCount } from '../../domain/common/formatting.js';
import { useProductsById } from '../../hooks/useCatalogue.js';
import { Button, CheckMark } from '../ui/index.js';

/** Returns the props of a sheet and of its rows for selecting up to maxCount products, which onSubmit receives in order. */
export function useProductSelection(maxCount, onSubmit) {
  const [selectedIds, setSelectedIds] = useState([]);
  const productsById = useProductsById();
  const isOverLimit = selectedIds.length > maxCount;

  function getRowProps({ id }) {
    const isChecked = selectedIds.includes(id);
    return {
      role: 'checkbox',
      'aria-checked': isChecked,
      trailing: <CheckMark isChecked={isChecked} />,
      onPress: () => setSelectedIds((ids) => toggleValue(ids, id)),
    };
  }

  const sheetProps = {
    hasUnsavedInput: selectedIds.length > 1,
    errorMessage: isOverLimit && `There is room for ${formatCount(maxCount, 'more product')}.`,
    footer: (
      <Button
        label={
          selectedIds.length === 0 ? 'Choose products' : `Add ${formatCount(selectedIds.length, 'product')}`
        }
        fill
        isDisabled={selectedIds.length === 0 || isOverLimit}
        onPress={() => onSubmit(selectedIds.map((id) => productsById.get(id)))}
      />
    ),
  };
  return { sheetProps, getRowProps };
}
