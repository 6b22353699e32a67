import { useEffect, useMemo, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { omitFields, pickFields } from '../../../domain/common/changes.js';
import { formatDecimalInput } from '../../../domain/common/decimalInput.js';
import { castIfValid } from '../../../domain/common/fields.js';
import { UserError } from '../../../domain/common/UserError.js';
import { getDiscountLimitPct } from '../../../domain/company/roles.js';
import { calculateMaxLineDiscountPct } from '../../../domain/quotes/pricing.js';
import {
  DRAFT_FIELD_NAMES,
  DRAFT_LIST_NAMES,
  findLineOverDiscountLimit,
} from '../../../domain/quotes/quoteDrafts.js';
import { buildQuoteSchema } from '../../../domain/quotes/quoteSchemas.js';
import { useProductsById } from '../../../hooks/useCatalogue.js';
import { useSession } from '../../../hooks/useSession.js';
import { useStableCallback } from '../../../hooks/useStableCallback.js';
import { createFormResolver } from '../../forms/createFormResolver.js';

/** Returns what the editor holds for draft: the form's input, and the lists of rooms, lines and extras. */
export function buildContent(draft, locale) {
  const input = {
    ...pickFields(draft, DRAFT_FIELD_NAMES),
    discountPct: formatDecimalInput(draft.discountPct, locale),
  };
  return { input, lists: pickFields(draft, DRAFT_LIST_NAMES) };
}

/** The editor's input. The lists are held outside the form, which would copy every line on each change. */
export function useDraftForm(initialDraft) {
  const { user, company, currentDate } = useSession();
  const { role } = user;
  const { locale } = company;
  const productsById = useProductsById();
  const initialContent = buildContent(initialDraft, locale);
  const [lists, setLists] = useState(initialContent.lists);
  const { lines } = lists;
  const lineDiscountPct = useMemo(() => calculateMaxLineDiscountPct(lines), [lines]);
  const schema = useMemo(
    () => buildQuoteSchema({ role, locale, currentDate, lineDiscountPct }),
    [role, locale, currentDate, lineDiscountPct],
  );
  const form = useForm({
    defaultValues: initialContent.input,
    resolver: createFormResolver(schema),
    mode: 'onChange',
  });
  const input = useWatch({ control: form.control });
  const discountPct = castIfValid(schema.fields.discountPct, input.discountPct);
  const draft = useMemo(
    () => ({ ...initialDraft, ...input, discountPct: discountPct ?? '0', ...lists }),
    [initialDraft, input, discountPct, lists],
  );

  // The form validates a field on change only, and the limit of discountPct depends on the lines and the role.
  useEffect(() => {
    form.trigger('discountPct');
  }, [form, schema, discountPct]);

  const updateDraft = useStableCallback((changes) => {
    for (const [fieldName, value] of Object.entries(omitFields(changes, DRAFT_LIST_NAMES))) {
      form.setValue(fieldName, fieldName === 'discountPct' ? formatDecimalInput(value, locale) : value);
    }
    setLists((currentLists) => ({ ...currentLists, ...pickFields(changes, DRAFT_LIST_NAMES) }));
  });

  function setExtras(updateExtras) {
    setLists((currentLists) => ({ ...currentLists, extras: updateExtras(currentLists.extras) }));
  }

  function replaceDraft(newDraft) {
    const content = buildContent(newDraft, locale);
    form.reset(content.input);
    setLists(content.lists);
  }

  function assertLineDiscountsAllowed() {
    const limitPct = getDiscountLimitPct(role);
    const line = findLineOverDiscountLimit(lines, limitPct);
    if (!line) return;
    const productName = productsById.get(line.productId)?.name ?? `line ${lines.indexOf(line) + 1}`;
    throw new UserError(
      `discountPct ${line.discountPct} of QuoteLine ${line.id} exceeds limitPct ${limitPct}`,
      `Your discount limit is ${limitPct}%. Lower the discount on ${productName}.`,
    );
  }

  /** Resolves with the draft to store. */
  async function validateDraft() {
    assertLineDiscountsAllowed();
    await form.trigger(undefined, { shouldFocus: true });
    const values = await schema.validate(input).catch((error) => {
      const value = JSON.stringify(input[error.path]);
      throw new UserError(`${error.path} ${value} of Quote ${draft.id} is invalid`, error.message);
    });
    return { ...draft, ...values };
  }

  return {
    form,
    draft,
    content: { input, lists },
    hasInvalidDiscount: discountPct === null,
    setExtras,
    updateDraft,
    replaceDraft,
    validateDraft,
  };
}
