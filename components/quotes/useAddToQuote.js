import { useNavigation } from '@react-navigation/native';
import { buildLine, upsertLine } from '../../domain/quoteDrafts.js';
import { useSaveDraftMutation } from '../../store/quoteApi.js';
import { useOpenSheet, useShowToast } from '../ui/index.js';
import { DraftPickerSheet } from './DraftPickerSheet.js';
import { QuoteLineSheet } from './QuoteLineSheet.js';

/** Returns addToQuote(product), which asks for a draft and an area without leaving the screen. */
export function useAddToQuote() {
  const navigation = useNavigation();
  const openSheet = useOpenSheet();
  const showToast = useShowToast();
  const [saveDraft] = useSaveDraftMutation();

  async function addToDraft(product, savedQuote, priceList) {
    const saveLine = (line) =>
      saveDraft({ draft: { ...savedQuote, lines: upsertLine(savedQuote.lines, line) }, savedQuote }).unwrap();
    const line = buildLine(product, priceList);
    const addedLine = await openSheet(QuoteLineSheet, {
      line,
      currency: priceList.currency,
      onSubmit: saveLine,
    });
    if (!addedLine) return;
    showToast({
      message: `Added to ${savedQuote.number ?? 'the draft'}`,
      action: { label: 'View', onPress: () => navigation.navigate('Quote', { quoteId: savedQuote.id }) },
    });
  }

  async function addToNewQuote(product, priceList) {
    const line = await openSheet(QuoteLineSheet, {
      line: buildLine(product, priceList),
      currency: priceList.currency,
    });
    if (line)
      navigation.navigate('NewQuote', { priceListId: priceList.id, initialFields: { lines: [line] } });
  }

  return async function addToQuote(product) {
    const target = await openSheet(DraftPickerSheet, { product });
    if (target?.draft) await addToDraft(product, target.draft, target.priceList);
    else if (target) await addToNewQuote(product, target.priceList);
  };
}
