import { useNavigation } from '@react-navigation/native';
import { buildDeckCopy } from '../../domain/decks.js';
import { isQuotable } from '../../domain/priceLists.js';
import { UserError } from '../../domain/UserError.js';
import { useProductsById } from '../../hooks/useCatalogue.js';
import { usePriceLists } from '../../hooks/usePriceLists.js';
import { useSession } from '../../hooks/useSession.js';
import { useDeleteDeckMutation } from '../../store/deckApi.js';
import { NO_PRICE_LIST_MESSAGE } from '../catalogue/PriceListSheet.js';
import { useConfirmOmissions } from '../quotes/useCopyQuote.js';
import { useMeasureProducts } from '../quotes/useMeasureProducts.js';
import { MenuSheet, useConfirmDeletion, useOpenSheet, useToastAction } from '../ui/index.js';
import { useCreateDeck } from './useCreateDeck.js';

function useQuoteDeck(deck) {
  const navigation = useNavigation();
  const confirmOmissions = useConfirmOmissions();
  const measureProducts = useMeasureProducts();
  const productsById = useProductsById();
  const { selectedPriceList, findValidPriceList } = usePriceLists();

  return async function quoteDeck() {
    const priceList = findValidPriceList(deck.priceListId) ?? selectedPriceList;
    if (!priceList) throw new UserError('The user has no valid price list', NO_PRICE_LIST_MESSAGE);
    const products = deck.items.map(({ productId }) => productsById.get(productId)).filter(Boolean);
    const omittedProducts = products.filter((product) => !isQuotable(product, priceList));
    if (!(await confirmOmissions(omittedProducts, priceList))) return;

    const quotableProducts = products.filter((product) => isQuotable(product, priceList));
    const lines = await measureProducts(quotableProducts, priceList);
    if (lines.length === 0) return;
    const initialFields = { leadId: deck.leadId ?? '', clientName: deck.clientName ?? '', lines };
    navigation.navigate('NewQuote', { priceListId: priceList.id, initialFields });
  };
}

/** Returns a function that opens deck's menu. onDeleted is optional. */
export function useOpenDeckMenu(deck, onDeleted) {
  const openSheet = useOpenSheet();
  const confirmDeletion = useConfirmDeletion();
  const isOwner = deck.ownerId === useSession().user.id;
  const quoteDeck = useQuoteDeck(deck);
  const createDeck = useCreateDeck();
  const [deleteDeck] = useDeleteDeckMutation();

  async function removeDeck() {
    if (!(await confirmDeletion('deck'))) return;
    await deleteDeck(deck.id).unwrap();
    onDeleted?.();
  }

  const actions = [
    isOwner && {
      label: 'Create quote',
      icon: 'file-text',
      isDisabled: deck.items.length === 0,
      onPress: quoteDeck,
    },
    { label: 'Duplicate', icon: 'copy', onPress: () => createDeck(buildDeckCopy(deck)) },
    isOwner && { label: 'Delete deck', icon: 'trash-2', isDestructive: true, onPress: removeDeck },
  ];
  return useToastAction(() => openSheet(MenuSheet, { title: deck.title, actions })).run;
}
