// The input of "Agree the price". context is { role, locale }.
import { ValidationError } from 'yup';
import { Decimal } from '../common/decimal.js';
import { formatPrice } from '../common/formatting.js';
import { calculateTargetRange, resolveTargetAmount } from './negotiation.js';
import { calculateMaxLineDiscountPct, calculateQuoteTotals } from './pricing.js';
import { buildDiscountSchema } from './quoteSchemas.js';
import { listRoundAmounts, listScaledAmounts, parseAmountInput } from './targetAmount.js';

const ROUND_SUGGESTION_COUNT = 3;

function resolveDiscountText(quote, text, context) {
  const lineDiscountPct = calculateMaxLineDiscountPct(quote.lines);
  const schema = buildDiscountSchema(context, (overallDiscountPct) => ({
    lineDiscountPct,
    overallDiscountPct,
  }));
  try {
    return { discountPct: schema.validateSync(text) };
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    return { errorMessage: error.message };
  }
}

function resolveAmountText(quote, text, context) {
  const amount = parseAmountInput(text, context.locale);
  if (amount === null) return { errorMessage: 'Enter an amount' };
  if (new Decimal(amount).decimalPlaces() > 2) return { errorMessage: 'Use up to 2 decimal places' };
  return resolveTargetAmount(quote, amount, context);
}

/** Returns { discountPct } or { errorMessage } for the field editedName, which is null until one is edited. */
export function resolveAgreedPrice(quote, { editedName, amount, discountPct }, context) {
  if (editedName === null) return { discountPct: quote.discountPct };
  return editedName === 'amount'
    ? resolveAmountText(quote, amount, context)
    : resolveDiscountText(quote, discountPct, context);
}

/** Returns a { label, amount } for the roundest reachable amounts near the amount payable. */
export function listRoundSuggestions(quote, context) {
  return listRoundAmounts(calculateQuoteTotals(quote).amountPayable)
    .filter((amount) => resolveTargetAmount(quote, amount, context).discountPct)
    .slice(-ROUND_SUGGESTION_COUNT)
    .map((amount) => ({ label: formatPrice(amount, quote.currency, context.locale), amount }));
}

/** Returns a { label, amount } for each reading of text, such as '2.5 lakh', that is within the role's range. */
export function listScaledSuggestions(quote, text, { role, locale }) {
  const { minAmount, maxAmount } = calculateTargetRange(quote, role);
  return listScaledAmounts(text, locale).filter(({ amount }) =>
    new Decimal(amount).clampedTo(minAmount, maxAmount).equals(amount),
  );
}
