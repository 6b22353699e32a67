import { useSelector } from 'react-redux';
import { isPriceListValid, sortPriceLists } from '../domain/catalogue/priceLists.js';
import { useListPriceListsQuery } from '../store/catalogueApi.js';
import { useSession } from './useSession.js';

/** selectedPriceList prices the catalogue and new quotes. It is null when the user has no valid list. */
export function usePriceLists() {
  const { user, currentDate } = useSession();
  const selectedId = useSelector((state) => state.preferences.priceListId);
  const priceListsQuery = useListPriceListsQuery({ role: user.role, priceListIds: user.priceListIds });
  const allPriceLists = sortPriceLists(priceListsQuery.data ?? [], currentDate);
  const priceLists = allPriceLists.filter(({ isArchived }) => !isArchived);
  const validPriceLists = priceLists.filter((priceList) => isPriceListValid(priceList, currentDate));
  const findValidPriceList = (priceListId) => validPriceLists.find(({ id }) => id === priceListId) ?? null;
  const selectedPriceList =
    findValidPriceList(selectedId) ?? findValidPriceList(user.priceListIds[0]) ?? validPriceLists[0] ?? null;

  return { priceListsQuery, allPriceLists, priceLists, selectedPriceList, findValidPriceList };
}
