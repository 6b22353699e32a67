import { useDispatch } from 'react-redux';
import { formatPriceListSummary, isPriceListValid } from '../../domain/catalogue/priceLists.js';
import { usePriceLists } from '../../hooks/usePriceLists.js';
import { useSession } from '../../hooks/useSession.js';
import { saveUserPreferences } from '../../store/preferencesSlice.js';
import { Notice, OptionSheet, QueryBoundary, Sheet, useOpenSheet } from '../ui/index.js';

export const NO_PRICE_LIST_MESSAGE =
  'You have no current price list. A super admin adds and assigns them under More.';

export function NoPriceListNotice({ priceListsQuery }) {
  return (
    <QueryBoundary query={priceListsQuery} isCompact>
      {() => <Notice tone="warning" message={NO_PRICE_LIST_MESSAGE} />}
    </QueryBoundary>
  );
}

/** Closes with the chosen price list. A list outside its dates is shown but cannot be chosen. */
export function PriceListSheet({ selectedId, onClose }) {
  const { currentDate } = useSession();
  const { priceListsQuery, priceLists, findValidPriceList } = usePriceLists();
  const options = priceLists.map((priceList) => ({
    value: priceList.id,
    label: priceList.name,
    description: formatPriceListSummary(priceList, currentDate),
    isDisabled: !isPriceListValid(priceList, currentDate),
  }));

  if (options.length === 0) {
    return (
      <Sheet title="Price list">
        <NoPriceListNotice priceListsQuery={priceListsQuery} />
      </Sheet>
    );
  }

  return (
    <OptionSheet
      title="Price list"
      options={options}
      selectedValue={selectedId}
      onClose={(priceListId) => onClose(findValidPriceList(priceListId))}
    />
  );
}

/** Returns a function that lets the user replace selectedPriceList, and remembers the choice on this phone. */
export function useChangePriceList(selectedPriceList) {
  const dispatch = useDispatch();
  const openSheet = useOpenSheet();

  return async function changePriceList() {
    const priceList = await openSheet(PriceListSheet, { selectedId: selectedPriceList.id });
    if (priceList) dispatch(saveUserPreferences({ priceListId: priceList.id }));
  };
}
