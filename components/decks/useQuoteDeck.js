import { useNavigation } from '@react-navigation/native';
import { isQuotable } from '../../domain/catalogue/priceLists.js';
import { UserError } from '../../domain/common/UserError.js';
import { buildClientFields } from '../../domain/quotes/quoteDrafts.js';
import { useProductsById } from '../../hooks/useCatalogue.js';
import { usePriceLists } from '../../hooks/usePriceLists.js';
import { useListProductsQuery } from '../../store/catalogueApi.js';
import { useLazyGetClientQuery } from '../../store/quoteApi.js';
import { NO_PRICE_LIST_MESSAGE } from '../catalogue/PriceListSheet.js';
import { useConfirmOmissions } from '../quotes/useConfirmOmissions.js';
import { useMeasureProducts } from '../quotes/useMeasureProducts.js';
import { ConfirmSheet, useOpenSheet } from '../ui/index.js';

/** Returns quoteDeck(), which asks for the area of each product in deck and opens a new quote. */
export function useQuoteDeck(deck) {
  const navigation = useNavigation();
  const openSheet = useOpenSheet();
  const confirmOmissions = useConfirmOmissions();
  const measureProducts = useMeasureProducts();
  const productsById = useProductsById();
  const { selectedPriceList, findValidPriceList } = usePriceLists();
  const [getClient] = useLazyGetClientQuery();
  const { refetch: reloadProducts } = useListProductsQuery();

  /** Another device may have added a product that is newer than the cached catalogue. */
  async function listDeckProducts() {
    const productIds = deck.items.map(({ productId }) => productId);
    if (productIds.every((id) => productsById.has(id))) return productIds.map((id) => productsById.get(id));
    const products = await reloadProducts().unwrap();
    return productIds.flatMap((productId) => products.filter(({ id }) => id === productId));
  }

  async function confirmPriceList({ id, name }) {
    if (deck.priceListId === null || deck.priceListId === id) return true;
    return openSheet(ConfirmSheet, {
      title: `Quote at ${name} prices?`,
      message: 'This deck’s price list is no longer available, so the quote may differ from the slides.',
      confirmLabel: 'Continue',
    });
  }

  return async function quoteDeck() {
    const priceList = findValidPriceList(deck.priceListId) ?? selectedPriceList;
    if (!priceList) throw new UserError('The user has no valid price list', NO_PRICE_LIST_MESSAGE);
    if (!(await confirmPriceList(priceList))) return;

    const products = await listDeckProducts();
    const omittedProducts = products.filter((product) => !isQuotable(product, priceList));
    if (!(await confirmOmissions(omittedProducts, priceList))) return;

    // Read before the areas are typed, so that a failure loses none of them.
    const clientFields = deck.leadId && buildClientFields(await getClient(deck.leadId).unwrap());
    const quotableProducts = products.filter((product) => isQuotable(product, priceList));
    const lines = await measureProducts(quotableProducts, priceList);
    if (lines.length === 0) return;
    const initialFields = { ...clientFields, lines };
    navigation.navigate('NewQuote', { priceListId: priceList.id, initialFields });
  };
}
