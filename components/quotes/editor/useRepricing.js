import { formatCount } from '../../../domain/common/formatting.js';
import { listOutdatedLines, listUnpricedLines, repriceLine } from '../../../domain/quotes/quoteDrafts.js';
import { useProductsById } from '../../../hooks/useCatalogue.js';
import { usePriceLists } from '../../../hooks/usePriceLists.js';
import { PriceListSheet } from '../../catalogue/PriceListSheet.js';
import { ConfirmSheet, useOpenSheet, useShowToast } from '../../ui/index.js';

export function useRepricing({ form, draft, savedQuote, setLines }) {
  const openSheet = useOpenSheet();
  const showToast = useShowToast();
  const productsById = useProductsById();
  const currentPriceList = usePriceLists().findValidPriceList(draft.priceListId);
  const outdatedLines = currentPriceList
    ? listOutdatedLines(draft.lines, savedQuote?.lines ?? [], currentPriceList)
    : [];

  /** Returns false and shows an error toast if priceList lacks a price for one of lines. */
  function checkPricesExist(lines, priceList) {
    const [unpricedLine] = listUnpricedLines(lines, priceList);
    if (!unpricedLine) return true;
    const productName = productsById.get(unpricedLine.productId)?.name ?? 'A product';
    showToast({
      message: `${productName} has no price in ${priceList.name}. Remove it first.`,
      isError: true,
    });
    return false;
  }

  function confirmRepricing(priceList) {
    return openSheet(ConfirmSheet, {
      title: 'Change the prices?',
      message: `${formatCount(draft.lines.length, 'line')} will take prices from ${priceList.name}, in ${priceList.currency}.`,
      confirmLabel: 'Reprice',
    });
  }

  async function changePriceList() {
    const priceList = await openSheet(PriceListSheet, { selectedId: draft.priceListId });
    if (!priceList || priceList.id === draft.priceListId || !checkPricesExist(draft.lines, priceList)) return;
    if (draft.lines.length > 0 && !(await confirmRepricing(priceList))) return;
    form.setValue('priceListId', priceList.id);
    form.setValue('currency', priceList.currency);
    setLines((lines) => lines.map((line) => repriceLine(line, priceList)));
  }

  function updateOutdatedPrices() {
    if (!checkPricesExist(outdatedLines, currentPriceList)) return;
    setLines((lines) =>
      lines.map((line) => (outdatedLines.includes(line) ? repriceLine(line, currentPriceList) : line)),
    );
  }

  return { changePriceList, hasOutdatedPrices: outdatedLines.length > 0, updateOutdatedPrices };
}
