import { useNavigation } from '@react-navigation/native';
import { promoteAlternative } from '../../domain/quotes/lineEdits.js';
import {
  buildDuplicateFields,
  buildRevisionFields,
  copyLines,
  hasDiscounts,
} from '../../domain/quotes/quoteCopies.js';
import { UserError } from '../../domain/common/UserError.js';
import { useProductsById } from '../../hooks/useCatalogue.js';
import { usePriceLists } from '../../hooks/usePriceLists.js';
import { useLazyGetClientQuery } from '../../store/quoteApi.js';
import { PriceListSheet } from '../catalogue/PriceListSheet.js';
import { ClientPickerSheet } from '../crm/ClientPickerSheet.js';
import { ConfirmSheet, useOpenSheet } from '../ui/index.js';
import { useConfirmOmissions } from './useConfirmOmissions.js';

/** Each function opens an unsaved draft at current prices, and leaves quote unchanged. */
export function useCopyQuote() {
  const navigation = useNavigation();
  const openSheet = useOpenSheet();
  const confirmOmissions = useConfirmOmissions();
  const productsById = useProductsById();
  const { priceListsQuery, findValidPriceList } = usePriceLists();
  const [getClient] = useLazyGetClientQuery();

  async function openCopy(quote, buildFields) {
    if (!priceListsQuery.data || !quote.lines.every((line) => productsById.has(line.productId))) {
      throw new UserError(
        `The products or price lists of Quote ${quote.id} are not loaded`,
        'Refresh the catalogue, then try again.',
      );
    }
    const priceList = findValidPriceList(quote.priceListId) ?? (await openSheet(PriceListSheet));
    if (!priceList) return;
    const copy = copyLines(quote, { priceList, productsById });
    if (!(await confirmOmissions([...copy.omittedProducts, ...copy.omittedExtras], priceList))) return;
    navigation.push('NewQuote', { priceListId: priceList.id, initialFields: buildFields(copy) });
  }

  async function reviseQuote(quote) {
    const lead = await getClient(quote.leadId).unwrap();
    await openCopy(quote, (copy) => buildRevisionFields(quote, copy, lead));
  }

  function confirmDiscounts(quote, lead) {
    return openSheet(ConfirmSheet, {
      title: 'Keep the discounts?',
      message: `They were agreed with ${quote.clientName}. ${lead.name} can get the same, or start from list prices.`,
      confirmLabel: 'Keep discounts',
      cancelLabel: 'Use list prices',
    });
  }

  async function duplicateQuote(quote) {
    const lead = await openSheet(ClientPickerSheet);
    if (!lead) return;
    const shouldKeepDiscounts = hasDiscounts(quote) && (await confirmDiscounts(quote, lead));
    const isDismissed = shouldKeepDiscounts === undefined;
    if (isDismissed) return;
    await openCopy(quote, (copy) => buildDuplicateFields(quote, copy, { lead, shouldKeepDiscounts }));
  }

  const chooseAlternative = (quote, alternative) =>
    reviseQuote({ ...quote, ...promoteAlternative(quote, alternative) });

  return { reviseQuote, duplicateQuote, chooseAlternative };
}
