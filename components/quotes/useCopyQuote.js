import { useNavigation } from '@react-navigation/native';
import { buildDuplicateFields, buildRevisionFields, copyLines } from '../../domain/quotes/quoteCopies.js';
import { UserError } from '../../domain/common/UserError.js';
import { useProductsById } from '../../hooks/useCatalogue.js';
import { usePriceLists } from '../../hooks/usePriceLists.js';
import { useLazyGetClientNameQuery } from '../../store/quoteApi.js';
import { PriceListSheet } from '../catalogue/PriceListSheet.js';
import { ClientPickerSheet } from '../crm/ClientPickerSheet.js';
import { useOpenSheet } from '../ui/index.js';
import { useConfirmOmissions } from './useConfirmOmissions.js';

/** Both functions open an unsaved draft at current prices, and leave quote unchanged. */
export function useCopyQuote() {
  const navigation = useNavigation();
  const openSheet = useOpenSheet();
  const confirmOmissions = useConfirmOmissions();
  const productsById = useProductsById();
  const { priceListsQuery, findValidPriceList } = usePriceLists();
  const [getClientName] = useLazyGetClientNameQuery();

  async function openCopy(quote, buildFields) {
    if (!priceListsQuery.data || !quote.lines.every((line) => productsById.has(line.productId))) {
      throw new UserError(
        `The products or price lists of Quote ${quote.id} are not loaded`,
        'Refresh the catalogue, then try again.',
      );
    }
    const priceList = findValidPriceList(quote.priceListId) ?? (await openSheet(PriceListSheet));
    if (!priceList) return;
    const { lines, omittedProducts } = copyLines(quote, { priceList, productsById });
    if (!(await confirmOmissions(omittedProducts, priceList))) return;
    navigation.push('NewQuote', { priceListId: priceList.id, initialFields: buildFields(lines) });
  }

  return {
    async reviseQuote(quote) {
      const clientName = await getClientName(quote.leadId).unwrap();
      await openCopy(quote, (lines) => buildRevisionFields(quote, lines, clientName));
    },
    async duplicateQuote(quote) {
      const lead = await openSheet(ClientPickerSheet);
      if (lead) await openCopy(quote, (lines) => buildDuplicateFields(quote, lines, lead));
    },
  };
}
