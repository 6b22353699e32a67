import { ProductRow } from './ProductRow.js';
import { ProductSearchSheet } from './ProductSearchSheet.js';
import { useProductSelection } from './useProductSelection.js';

/**
 * Closes with up to maxCount products, in selection order.
 * validateProduct(product) returns why a product cannot be chosen, or null.
 */
export function ProductPickerSheet({ validateProduct, maxCount, onClose }) {
  const { sheetProps, getRowProps } = useProductSelection(maxCount, onClose);

  function renderProduct(product) {
    const validationError = validateProduct(product);
    if (validationError) {
      return <ProductRow product={product} titleColor="secondaryText" subtitle={validationError} />;
    }
    return <ProductRow product={product} {...getRowProps(product)} />;
  }

  return <ProductSearchSheet title="Add products" renderProduct={renderProduct} {...sheetProps} />;
}
