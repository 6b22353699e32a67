import { usePriceLists } from '../../hooks/usePriceLists.js';
import { PriceListRate } from '../catalogue/PriceListRate.js';

/** A PriceListRate in the selected price list, if the user has one. */
export function AreaRate(rateProps) {
  const { selectedPriceList } = usePriceLists();
  return selectedPriceList && <PriceListRate priceList={selectedPriceList} {...rateProps} />;
}
