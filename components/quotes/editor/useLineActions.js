import { MAX_QUOTE_LINE_COUNT } from '../../../domain/common/limits.js';
import { isQuotable } from '../../../domain/catalogue/priceLists.js';
import { validateNewLine, upsertLine } from '../../../domain/quotes/quoteDrafts.js';
import { usePriceLists } from '../../../hooks/usePriceLists.js';
import { ProductPickerSheet } from '../../catalogue/ProductPickerSheet.js';
import { useOpenSheet, useShowToast, useStableCallback } from '../../ui/index.js';
import { QuoteLineSheet } from '../QuoteLineSheet.js';
import { useMeasureProducts } from '../useMeasureProducts.js';

export function useLineActions({ draft, setLines }) {
  const openSheet = useOpenSheet();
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
    const addedLines = await measureProducts(products ?? [], priceList);
    setLines((lines) => [...lines, ...addedLines]);
  }

  const editLine = useStableCallback(async (line) => {
    const onRemove = () => setLines((lines) => lines.filter(({ id }) => id !== line.id));
    const editedLine = await openSheet(QuoteLineSheet, { line, currency: draft.currency, onRemove });
    if (editedLine) setLines((lines) => upsertLine(lines, editedLine));
  });

  return { addProducts, editLine };
}
