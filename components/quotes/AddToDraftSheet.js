import { findUnitPrice } from '../../domain/catalogue/priceLists.js';
import { upsertById } from '../../domain/common/arrays.js';
import { validateNewLine } from '../../domain/quotes/quoteDrafts.js';
import { UserError } from '../../domain/common/UserError.js';
import { usePriceLists } from '../../hooks/usePriceLists.js';
import { useGetQuoteQuery, useSaveDraftMutation } from '../../store/quoteApi.js';
import { QuoteLineSheet } from './QuoteLineSheet.js';

/** Saves line into the stored draft. The draft loads while the user types, and each attempt uses the latest price. */
export function AddToDraftSheet({ draft, product, line, onClose }) {
  const quoteQuery = useGetQuoteQuery({ quoteId: draft.id, ownerId: draft.ownerId });
  const [saveDraft] = useSaveDraftMutation();
  const priceList = usePriceLists().findValidPriceList(draft.priceListId);
  const unitPrice = findUnitPrice(priceList, product.id) ?? line.unitPrice;

  function validateDraft({ status, priceListId, lineIds }) {
    if (status !== 'draft') return 'This quote has been sent, so it can’t be changed.';
    if (priceListId !== line.priceListId) {
      return 'This quote now uses another price list. Add the product again.';
    }
    return validateNewLine({
      lineCount: lineIds.filter((id) => id !== line.id).length,
      priceList,
      product,
    });
  }

  async function addLine(savedQuote, editedLine) {
    const validationError = validateDraft(savedQuote);
    if (validationError) {
      throw new UserError(`Product ${product.id} cannot be added to Quote ${draft.id}`, validationError);
    }
    const lines = upsertById(savedQuote.lines, editedLine);
    await saveDraft({ draft: { ...savedQuote, lines }, savedQuote }).unwrap();
  }

  async function saveLine(editedLine) {
    const rereadQuote = () => quoteQuery.refetch().unwrap();
    try {
      await addLine(quoteQuery.currentData ?? (await rereadQuote()), editedLine);
    } catch (error) {
      if (error.code !== 'conflict') throw error;
      await addLine(await rereadQuote(), editedLine);
    }
  }

  return (
    <QuoteLineSheet
      line={{ ...line, unitPrice }}
      currency={draft.currency}
      overallDiscountPct={draft.discountPct}
      onSubmit={saveLine}
      onClose={onClose}
    />
  );
}
