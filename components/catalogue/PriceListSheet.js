import { describePriceList, isPriceListValid } from '../../domain/priceLists.js';
import { usePriceLists } from '../../hooks/usePriceLists.js';
import { useSession } from '../../hooks/useSession.js';
import { OptionSheet } from '../ui/index.js';

export const NO_PRICE_LIST_MESSAGE = 'You have no current price list. Ask your admin to assign one.';

/** Closes with the chosen price list. A list outside its dates is shown but cannot be chosen. */
export function PriceListSheet({ selectedId, onClose }) {
  const { currentDate } = useSession();
  const { priceLists, findValidPriceList } = usePriceLists();
  const options = priceLists.map((priceList) => ({
    value: priceList.id,
    label: priceList.name,
    description: describePriceList(priceList, currentDate),
    isDisabled: !isPriceListValid(priceList, currentDate),
  }));

  return (
    <OptionSheet
      title="Price list"
      options={options}
      selectedValue={selectedId}
      onClose={(priceListId) => onClose(findValidPriceList(priceListId))}
    />
  );
}
