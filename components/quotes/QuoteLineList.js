import { useProductsById } from '../../hooks/useCatalogue.js';
import { ListCard } from '../ui/index.js';
import { QuoteLineRow } from './QuoteLineRow.js';

/** An order's line carries its product as it was when ordered. */
export function QuoteLineList({ lines, currency, onPressLine }) {
  const productsById = useProductsById(lines.map(({ productId }) => productId));

  return (
    <ListCard>
      {lines.map((line) => (
        <QuoteLineRow
          key={line.id}
          line={line}
          product={line.product ?? productsById.get(line.productId)}
          currency={currency}
          onPress={onPressLine}
        />
      ))}
    </ListCard>
  );
}
