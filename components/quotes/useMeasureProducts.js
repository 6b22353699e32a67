import { buildLine } from '../../domain/quotes/quoteDrafts.js';
import { useOpenLineSheet } from './QuoteLineSheet.js';

/**
 * Returns measureProducts(products, priceList, overallDiscountPct), which asks for each product's area in turn
 * and resolves with the lines. Dismissing a sheet keeps the lines entered so far.
 */
export function useMeasureProducts() {
  const openLineSheet = useOpenLineSheet();

  return async function measureProducts(products, priceList, overallDiscountPct = '0') {
    const lines = [];
    for (const [index, product] of products.entries()) {
      const stepLabel = products.length > 1 ? `Product ${index + 1} of ${products.length}` : null;
      const { action, line } = await openLineSheet({
        line: buildLine(product, priceList),
        currency: priceList.currency,
        overallDiscountPct,
        stepLabel,
      });
      if (action === 'dismiss') break;
      if (action === 'submit') lines.push(line);
    }
    return lines;
  };
}
