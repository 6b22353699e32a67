import { ConfirmSheet, useOpenSheet } from '../ui/index.js';

/** Returns confirmOmissions(products, priceList), which resolves with true if the user continues without them. */
export function useConfirmOmissions() {
  const openSheet = useOpenSheet();

  return async (products, priceList) =>
    products.length === 0 ||
    openSheet(ConfirmSheet, {
      title: 'Leave out some products?',
      message: `No longer sold, or not in ${priceList.name}: ${products.map(({ name }) => name).join(', ')}.`,
      confirmLabel: 'Continue',
    });
}
