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

/**
 * The editor's state. Lines are held outside the form, which would copy every line on each change.
 * saveStatus is 'new' before the first write, 'unconfirmed' from the start of a write until one succeeds,
 * and 'saved' after that.
 */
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
  const [saveStatus, setSaveStatus] = useState(isNew ? 'new' : 'saved');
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
  const draft = useMemo(
    () => ({ ...initialDraft, ...input, discountPct: discountPct ?? '0', lines }),
    [initialDraft, input, discountPct, lines],
  );
  const isEdited = !isEqual(input, lastSave.input) || !isEqual(lines, lastSave.lines);
  // An unconfirmed write may have committed, so input that equals lastSave can differ from what is stored.
  const hasUnsavedChanges = isEdited || saveStatus === 'unconfirmed';

  // The form validates on change only, and a copied or stored discountPct can be invalid from the start.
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

  async function validateDraft() {
    assertLineDiscountsAllowed();
    await form.trigger(undefined, { shouldFocus: true });
    const values = await schema.validate(input).catch((error) => {
      const value = JSON.stringify(input[error.path]);
      throw new UserError(`${error.path} ${value} of Quote ${draft.id} is invalid`, error.message);
    });
    return { ...draft, ...values };
  }

  /** Resolves with the saved quote. */
  async function saveDraft() {
    if (saveStatus === 'saved' && !isEdited) {
      const quote = await verifyDraft(lastSave.quote).unwrap();
      setLastSave({ ...lastSave, quote });
      return quote;
    }
    const validDraft = await validateDraft();
    setSaveStatus('unconfirmed');
    const quote = await writeDraft({ draft: validDraft, savedQuote: lastSave.quote }).unwrap();
    setSaveStatus('saved');
    setLastSave({ quote, input, lines });
    return quote;
  }

  return {
    form,
    draft,
    savedQuote: lastSave.quote,
    hasUnsavedChanges,
    hasInvalidDiscount,
    setLines,
    saveDraft,
  };
}
