import { useNavigation } from '@react-navigation/native';
import { buildLine } from '../../domain/quotes/quoteDrafts.js';
import { useOpenSheet, useShowToast } from '../ui/index.js';
import { AddToDraftSheet } from './AddToDraftSheet.js';
import { DraftPickerSheet } from './DraftPickerSheet.js';
import { useOpenLineSheet } from './QuoteLineSheet.js';

/** Returns addToQuote(product), which asks for a draft and an area without leaving the screen. */
export function useAddToQuote() {
  const navigation = useNavigation();
  const openSheet = useOpenSheet();
  const openLineSheet = useOpenLineSheet();
  const showToast = useShowToast();

  async function addToDraft(product, draft, priceList) {
    const result = await openSheet(AddToDraftSheet, {
      draft,
      product,
      line: buildLine(product, priceList),
    });
    if (result?.action !== 'submit') return;
    showToast({
      message: `Added to ${draft.number ?? 'the draft'}`,
      action: { label: 'View', onPress: () => navigation.navigate('Quote', { quoteId: draft.id }) },
    });
  }

  async function addToNewQuote(product, priceList) {
    const { action, line } = await openLineSheet({
      line: buildLine(product, priceList),
      currency: priceList.currency,
    });
    if (action === 'submit') {
      navigation.navigate('NewQuote', { priceListId: priceList.id, initialFields: { lines: [line] } });
    }
  }

  return async function addToQuote(product) {
    const target = await openSheet(DraftPickerSheet, { product });
    if (target?.draft) await addToDraft(product, target.draft, target.priceList);
    else if (target) await addToNewQuote(product, target.priceList);
  };
}
