import { useDispatch, useSelector } from 'react-redux';
import { formatCount } from '../../../domain/common/formatting.js';
import { listPriceChangeMessages } from '../../../domain/quotes/draftUpdates.js';
import {
  buildKeptPriceKey,
  hasSavedPrice,
  listOutdatedLines,
  listUnpricedLines,
  repriceLine,
} from '../../../domain/quotes/quoteDrafts.js';
import { useProductsById } from '../../../hooks/useCatalogue.js';
import { usePriceLists } from '../../../hooks/usePriceLists.js';
import { useSession } from '../../../hooks/useSession.js';
import { saveKeptPriceKey } from '../../../store/preferencesSlice.js';
import { PriceListSheet } from '../../catalogue/PriceListSheet.js';
import { ConfirmSheet, useOpenSheet, useShowToast } from '../../ui/index.js';

/** messages lists the draft's prices that are not current, until the user updates or keeps them. */
export function useRepricing({ draft, savedQuote, updateDraft }) {
  const dispatch = useDispatch();
  const openSheet = useOpenSheet();
  const showToast = useShowToast();
  const productsById = useProductsById();
  const { company, currentDate } = useSession();
  const { priceListsQuery, priceLists, findValidPriceList } = usePriceLists();
  const keptPriceKeys = useSelector((state) => state.preferences.keptPriceKeys);

  const validPriceList = findValidPriceList(draft.priceListId);
  const changeMessages = listPriceChangeMessages(draft, {
    priceList: priceLists.find(({ id }) => id === draft.priceListId),
    productsById,
    currentDate,
    locale: company.locale,
  });
  // Rules accept a price that is not the list's only if it is already saved.
  const savedLines = savedQuote?.lines ?? [];
  const canKeepPrices = validPriceList
    ? listOutdatedLines(draft.lines, savedLines, validPriceList).length === 0
    : savedQuote !== null && draft.lines.every((line) => hasSavedPrice(line, savedLines));
  const keptPriceKey = buildKeptPriceKey(draft, validPriceList);
  const arePricesKept = canKeepPrices && keptPriceKeys.includes(keptPriceKey);
  const messages = priceListsQuery.data && !arePricesKept ? changeMessages : [];

  /** Returns false and shows an error toast if priceList lacks the price of a line. */
  function checkPricesExist(priceList) {
    const [unpricedLine] = listUnpricedLines(draft.lines, priceList);
    if (!unpricedLine) return true;
    const productName = productsById.get(unpricedLine.productId)?.name ?? 'A product';
    showToast({
      message: `${productName} has no price in ${priceList.name}. Remove it first.`,
      isError: true,
    });
    return false;
  }

  function applyPriceList(priceList) {
    const lines = draft.lines.map((line) => repriceLine(line, priceList, draft.currency));
    const extras = priceList.currency === draft.currency ? draft.extras : [];
    updateDraft({ priceListId: priceList.id, currency: priceList.currency, lines, extras });
  }

  function confirmRepricing(priceList) {
    const removesExtras = draft.extras.length > 0 && priceList.currency !== draft.currency;
    const extrasMessage = removesExtras
      ? ` Other items are in ${draft.currency}, so they will be removed.`
      : '';
    return openSheet(ConfirmSheet, {
      title: 'Change the prices?',
      message: `${formatCount(draft.lines.length, 'line')} will take prices from ${priceList.name}, in ${priceList.currency}.${extrasMessage}`,
      confirmLabel: 'Reprice',
    });
  }

  async function changePriceList() {
    const priceList = await openSheet(PriceListSheet, { selectedId: draft.priceListId });
    if (!priceList || priceList.id === draft.priceListId || !checkPricesExist(priceList)) return;
    const isEmpty = draft.lines.length === 0 && draft.extras.length === 0;
    if (isEmpty || (await confirmRepricing(priceList))) applyPriceList(priceList);
  }

  async function updatePrices() {
    if (!validPriceList) {
      await changePriceList();
      return;
    }
    if (!checkPricesExist(validPriceList)) return;
    const isSameCurrency = validPriceList.currency === draft.currency;
    if (isSameCurrency || (await confirmRepricing(validPriceList))) applyPriceList(validPriceList);
  }

  const keepPrices = () => dispatch(saveKeptPriceKey(keptPriceKey));

  /** Resolves with true if the quoted prices stand. After an update it is false, so the user sees the new total first. */
  async function confirmPrices() {
    if (messages.length === 0) return true;
    const remainingCount = messages.length - 1;
    const isConfirmed = await openSheet(ConfirmSheet, {
      title: 'Update the prices first?',
      message:
        remainingCount > 0
          ? `${messages[0]} ${formatCount(remainingCount, 'other price')} also changed.`
          : messages[0],
      confirmLabel: 'Update prices',
      cancelLabel: canKeepPrices ? 'Keep quoted prices' : 'Not now',
    });
    if (isConfirmed) await updatePrices();
    // A dismissed sheet resolves with undefined, which is no decision.
    const isKept = isConfirmed === false && canKeepPrices;
    if (isKept) keepPrices();
    return isKept;
  }

  return { messages, canKeepPrices, changePriceList, updatePrices, keepPrices, confirmPrices };
}
