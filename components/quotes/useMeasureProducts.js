import { useContext } from 'react';
import { formatCount } from '../../domain/common/formatting.js';
import { buildLine } from '../../domain/quotes/quoteDrafts.js';
import { ConfirmSheet, ScreenOpenContext, useOpenSheet } from '../ui/index.js';
import { useOpenLineSheet } from './QuoteLineSheet.js';

const DOUBLE_TAP_INTERVAL_MS = 500;

/**
 * Returns measureProducts(products, priceList, overallDiscountPct), which asks for each product's area in turn
 * and resolves with the lines. Ending a series early needs a confirmation, and keeps the lines entered so far.
 */
export function useMeasureProducts() {
  const openSheet = useOpenSheet();
  const openLineSheet = useOpenLineSheet();
  const isScreenOpen = useContext(ScreenOpenContext);

  function confirmEarlyEnd(remainingCount) {
    return openSheet(ConfirmSheet, {
      title: `Leave out ${formatCount(remainingCount, 'product')}?`,
      message: 'Only the products that you gave an area go into the quote.',
      confirmLabel: 'Leave out',
      cancelLabel: 'Keep going',
    });
  }

  return async function measureProducts(products, priceList, overallDiscountPct = '0') {
    const isSeries = products.length > 1;
    const lines = [];
    let lastSkipTime = -Infinity;
    let index = 0;

    while (index < products.length) {
      const { action, line } = await openLineSheet({
        line: buildLine(products[index], priceList),
        currency: priceList.currency,
        overallDiscountPct,
        stepLabel: isSeries ? `Product ${index + 1} of ${products.length}` : null,
        // Each sheet has Skip in the same position, and a delayed second tap can outlast TransitionTouchBlocker.
        minSkipTime: lastSkipTime + DOUBLE_TAP_INTERVAL_MS,
      });
      if (action === 'submit') lines.push(line);
      if (action === 'skip') lastSkipTime = Date.now();
      if (action !== 'dismiss') index += 1;
      else if (!isSeries || !isScreenOpen() || (await confirmEarlyEnd(products.length - index))) break;
    }
    return lines;
  };
}
