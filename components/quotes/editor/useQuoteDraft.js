import { yupResolver } from '@hookform/resolvers/yup';
import isEqual from 'fast-deep-equal';
import { useEffect, useMemo, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { formatDecimalInput } from '../../../domain/common/decimalInput.js';
import { findLineOverDiscountLimit } from '../../../domain/quotes/quoteDrafts.js';
import { getDiscountLimitPct } from '../../../domain/company/roles.js';
import { castIfValid } from '../../../domain/common/fields.js';
import { buildQuoteSchema } from '../../../domain/quotes/quoteSchemas.js';
import { UserError } from '../../../domain/common/UserError.js';
import { useProductsById } from '../../../hooks/useCatalogue.js';
import { useSession } from '../../../hooks/useSession.js';
import { useSaveDraftMutation, useVerifyDraftMutation } from '../../../store/quoteApi.js';

function buildInput(
  { leadId, clientName, siteName, priceListId, currency, validUntil, discountPct },
  locale,
) {
  return {
    leadId,
    clientName,
    siteName,
    priceListId,
    currency,
    validUntil,
    discountPct: formatDecimalInput(discountPct, locale),
  };
}

/** The editor's state. Lines are held outside the form, which would copy every line on each change. */
export function useQuoteDraft({ initialDraft, isNew }) {
  const { user, company } = useSession();
  const [writeDraft] = useSaveDraftMutation();
  const [verifyDraft] = useVerifyDraftMutation();
  const productsById = useProductsById();
  const schema = useMemo(
    () => buildQuoteSchema({ role: user.role, locale: company.locale }),
    [user, company],
  );
  const [initialInput] = useState(() => buildInput(initialDraft, company.locale));
  const [lastSave, setLastSave] = useState(() => ({
    quote: isNew ? null : initialDraft,
    input: initialInput,
    lines: isNew ? [] : initialDraft.lines,
  }));
  const form = useForm({ defaultValues: initialInput, resolver: yupResolver(schema), mode: 'onChange' });
  const input = useWatch({ control: form.control });
  const [lines, setLines] = useState(initialDraft.lines);

  const discountPct = castIfValid(schema.fields.discountPct, input.discountPct);
  const hasInvalidDiscount = discountPct === null;
  const hasUnsavedChanges = !isEqual(input, lastSave.input) || !isEqual(lines, lastSave.lines);

  // The form validates a field when it is typed in, and a copied discount was not.
  useEffect(() => {
    if (hasInvalidDiscount) form.trigger('discountPct');
  }, [form, hasInvalidDiscount]);

  function assertLineDiscountsAllowed() {
    const limitPct = getDiscountLimitPct(user.role);
    const line = findLineOverDiscountLimit(lines, limitPct);
    if (!line) return;
    const productName = productsById.get(line.productId)?.name ?? `line ${lines.indexOf(line) + 1}`;
    throw new UserError(
      `discountPct ${line.discountPct} of QuoteLine ${line.id} exceeds limitPct ${limitPct}`,
      `Your discount limit is ${limitPct}%. Lower the discount on ${productName}.`,
    );
  }

  /** Resolves with the saved quote. */
  async function saveDraft() {
    if (lastSave.quote && !hasUnsavedChanges) {
      const quote = await verifyDraft(lastSave.quote).unwrap();
      setLastSave({ ...lastSave, quote });
      return quote;
    }
    assertLineDiscountsAllowed();
    await form.trigger(undefined, { shouldFocus: true });
    const values = await schema.validate(input).catch((error) => {
      throw new UserError(`Quote field ${error.path} is invalid`, error.message);
    });
    const draft = { ...initialDraft, ...values, lines };
    // A failed save may have committed, so restoring the earlier input must still count as a change.
    setLastSave({ ...lastSave, input: null });
    const quote = await writeDraft({ draft, savedQuote: lastSave.quote }).unwrap();
    setLastSave({ quote, input, lines });
    return quote;
  }

  return {
    form,
    draft: { ...initialDraft, ...input, discountPct: discountPct ?? '0', lines },
    savedQuote: lastSave.quote,
    hasUnsavedChanges,
    hasInvalidDiscount,
    setLines,
    saveDraft,
  };
}
