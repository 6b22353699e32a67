import { findUnitPrice } from '../../domain/catalogue/priceLists.js';
import { validateNewLine, upsertLine } from '../../domain/quotes/quoteDrafts.js';
import { UserError } from '../../domain/common/UserError.js';
import { usePriceLists } from '../../hooks/usePriceLists.js';
import { useLazyGetQuoteQuery, useSaveDraftMutation } from '../../store/quoteApi.js';
import { QuoteLineSheet } from './QuoteLineSheet.js';

/** Saves line into the stored draft. Each attempt uses the latest draft and price, so a retry keeps the input. */
export function AddToDraftSheet({ draft, product, line, onClose }) {
  const [getQuote] = useLazyGetQuoteQuery();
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

  async function saveLine(editedLine) {
    const savedQuote = await getQuote({ quoteId: draft.id, ownerId: draft.ownerId }).unwrap();
    const validationError = validateDraft(savedQuote);
    if (validationError) {
      throw new UserError(`Product ${product.id} cannot be added to Quote ${draft.id}`, validationError);
    }
    const lines = upsertLine(savedQuote.lines, editedLine);
    await saveDraft({ draft: { ...savedQuote, lines }, savedQuote }).unwrap();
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
