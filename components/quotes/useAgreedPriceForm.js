import { useForm, useWatch } from 'react-hook-form';
import { Decimal } from '../../domain/common/decimal.js';
import { formatDecimalInput } from '../../domain/common/decimalInput.js';
import { resolveAgreedPrice } from '../../domain/quotes/agreedPrice.js';
import { calculateQuoteTotals } from '../../domain/quotes/pricing.js';
import { useSession } from '../../hooks/useSession.js';

const LINKED_FIELD_NAMES = { amount: 'discountPct', discountPct: 'amount' };

function formatInput(quote, locale) {
  const formatValue = (value) => formatDecimalInput(new Decimal(value).toDecimalPlaces(2).toFixed(), locale);
  return {
    discountPct: formatValue(quote.discountPct),
    amount: formatValue(calculateQuoteTotals(quote).amountPayable),
  };
}

/**
 * The linked discount and amount fields. The one edited last decides the price, because the other shows a rounded
 * figure. The form submits { discountPct }, and discountPct is undefined while the input is invalid.
 */
export function useAgreedPriceForm(quote) {
  const { user, company } = useSession();
  const context = { role: user.role, locale: company.locale };

  function validateInput(input) {
    const { discountPct, errorMessage: message } = resolveAgreedPrice(quote, input, context);
    if (!message) return { values: { discountPct }, errors: {} };
    return { values: {}, errors: { [input.editedName ?? 'discountPct']: { type: 'validate', message } } };
  }

  const form = useForm({
    defaultValues: { ...formatInput(quote, context.locale), editedName: null },
    resolver: validateInput,
    mode: 'onChange',
  });
  const input = useWatch({ control: form.control });

  function updateLinkedField(editedName, text) {
    const linkedName = LINKED_FIELD_NAMES[editedName];
    const { discountPct } = resolveAgreedPrice(quote, { editedName, [editedName]: text }, context);
    form.setValue('editedName', editedName);
    form.setValue(
      linkedName,
      discountPct ? formatInput({ ...quote, discountPct }, context.locale)[linkedName] : '',
    );
  }

  function selectAmount(amount) {
    const text = formatDecimalInput(amount, context.locale);
    updateLinkedField('amount', text);
    form.setValue('amount', text, { shouldDirty: true, shouldValidate: true });
  }

  return {
    form,
    input,
    context,
    discountPct: resolveAgreedPrice(quote, input, context).discountPct,
    updateLinkedField,
    selectAmount,
  };
}
