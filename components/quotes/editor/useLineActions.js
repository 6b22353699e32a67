import { MAX_QUOTE_LINE_COUNT } from '../../../domain/common/limits.js';
import { isQuotable } from '../../../domain/catalogue/priceLists.js';
import { validateNewLine, upsertLine } from '../../../domain/quotes/quoteDrafts.js';
import { usePriceLists } from '../../../hooks/usePriceLists.js';
import { useStableCallback } from '../../../hooks/useStableCallback.js';
import { ProductPickerSheet } from '../../catalogue/ProductPickerSheet.js';
import { useOpenSheet, useShowToast } from '../../ui/index.js';
import { useOpenLineSheet } from '../QuoteLineSheet.js';
import { useMeasureProducts } from '../useMeasureProducts.js';

export function useLineActions({ draft, setLines }) {
  const openSheet = useOpenSheet();
  const openLineSheet = useOpenLineSheet();
  const showToast = useShowToast();
  const measureProducts = useMeasureProducts();
  const priceList = usePriceLists().findValidPriceList(draft.priceListId);

  async function addProducts() {
    const validationError = validateNewLine({ lineCount: draft.lines.length, priceList });
    if (validationError) {
      showToast({ message: validationError, isError: true });
      return;
    }
    const products = await openSheet(ProductPickerSheet, {
      validateProduct: (product) => (isQuotable(product, priceList) ? null : `No price in ${priceList.name}`),
      maxCount: MAX_QUOTE_LINE_COUNT - draft.lines.length,
    });
    if (!products) return;
    const addedLines = await measureProducts(products, priceList, draft.discountPct);
    if (addedLines.length > 0) setLines((lines) => [...lines, ...addedLines]);
  }

  const editLine = useStableCallback(async (line) => {
    const result = await openLineSheet({
      line,
      currency: draft.currency,
      overallDiscountPct: draft.discountPct,
      isExistingLine: true,
    });
    if (result.action === 'submit') setLines((lines) => upsertLine(lines, result.line));
    if (result.action === 'remove') setLines((lines) => lines.filter(({ id }) => id !== line.id));
  });

  return { addProducts, editLine };
}
