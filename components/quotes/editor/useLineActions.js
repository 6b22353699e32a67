import { buildLine, findAddLineRefusal, upsertLine } from '../../../domain/quoteDrafts.js';
import { usePriceLists } from '../../../hooks/usePriceLists.js';
import { ProductPickerSheet } from '../../catalogue/ProductPickerSheet.js';
import { useOpenSheet, useShowToast, useStableCallback } from '../../ui/index.js';
import { QuoteLineSheet } from '../QuoteLineSheet.js';

export function useLineActions({ draft, setLines }) {
  const openSheet = useOpenSheet();
  const showToast = useShowToast();
  const priceList = usePriceLists().findValidPriceList(draft.priceListId);

  async function openLineSheet(line, onRemove) {
    const editedLine = await openSheet(QuoteLineSheet, { line, currency: draft.currency, onRemove });
    if (editedLine) setLines((lines) => upsertLine(lines, editedLine));
  }

  async function addProduct() {
    const refusal = findAddLineRefusal({ lineCount: draft.lines.length, priceList });
    if (refusal) {
      showToast({ message: refusal, isError: true });
      return;
    }
    const product = await openSheet(ProductPickerSheet, { priceList });
    if (product) await openLineSheet(buildLine(product, priceList));
  }

  const editLine = useStableCallback((line) =>
    openLineSheet(line, () => setLines((lines) => lines.filter(({ id }) => id !== line.id))),
  );

  return { addProduct, editLine };
}
