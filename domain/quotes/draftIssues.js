// What must hold before a draft is printed or sent. The editor checks its cached data, and the server its own.
import { addCalendarDays, isCalendarDate } from '../common/calendarDates.js';
import { Decimal } from '../common/decimal.js';
import { formatPercent } from '../common/formatting.js';
import { MAX_VALIDITY_DAY_COUNT } from '../common/limits.js';
import { getDiscountLimitPct } from '../company/roles.js';
import { calculateCombinedDiscountPct } from './pricing.js';

/** Returns why the two discounts exceed the limit of role, in the user's words, or null. */
export function validateDiscounts(discounts, { role, locale }) {
  const limitPct = getDiscountLimitPct(role);
  const combinedPct = new Decimal(calculateCombinedDiscountPct(discounts));
  if (combinedPct.lessThanOrEqualTo(limitPct)) return null;

  const { lineDiscountPct, overallDiscountPct } = discounts;
  if (combinedPct.equals(lineDiscountPct) || combinedPct.equals(overallDiscountPct)) {
    return `Your discount limit is ${limitPct}%`;
  }
  // Rounded up, so that an excess never reads as equal to the limit.
  const roundedPct = combinedPct.toFixed(2, Decimal.ROUND_UP);
  const [lineText, overallText, combinedText] = [lineDiscountPct, overallDiscountPct, roundedPct].map(
    (percentage) => formatPercent(percentage, locale),
  );
  return `${lineText} and ${overallText} overall make ${combinedText}. Your discount limit is ${limitPct}%`;
}

/** Returns a Map with the result of validateDiscounts for each distinct discountPct of lines. */
function validateLineDiscounts({ lines, discountPct: overallDiscountPct }, context) {
  const lineDiscounts = [...new Set(lines.map((line) => line.discountPct))];
  return new Map(
    lineDiscounts.map((lineDiscountPct) => [
      lineDiscountPct,
      validateDiscounts({ lineDiscountPct, overallDiscountPct }, context),
    ]),
  );
}

function listLineIssues(line, product, discountError) {
  const issues = [];
  if (!product.active) {
    issues.push({ type: 'inactive-product', userMessage: `${product.name} has been withdrawn.` });
  } else if (line.boxCoverageM2 !== product.boxCoverageM2 || line.piecesPerBox !== product.piecesPerBox) {
    issues.push({ type: 'packing', userMessage: `The packing of ${product.name} has changed.` });
  }
  if (discountError) {
    issues.push({ type: 'discount-limit', userMessage: `${product.name}: ${discountError}.` });
  }
  return issues.map((issue) => ({ ...issue, lineId: line.id }));
}

function validateValidity(validUntil, currentDate) {
  if (!isCalendarDate(validUntil)) return 'The validity date doesn’t exist. Choose another.';
  if (validUntil < currentDate) return 'The validity date has passed. Choose a later one.';
  const maxValidUntil = addCalendarDays(currentDate, MAX_VALIDITY_DAY_COUNT);
  return validUntil > maxValidUntil ? 'A quote can be valid for up to a year. Choose an earlier date.' : null;
}

/**
 * Returns a { type, userMessage, lineId } for each reason why draft, with its lines, cannot be printed or sent.
 * role is that of the draft's owner. The 'tax' and 'validity' issues have no lineId.
 */
export function listDraftIssues(draft, { productsById, company, role, currentDate }) {
  const errorsByDiscount = validateLineDiscounts(draft, { role, locale: company.locale });
  const issues = draft.lines.flatMap((line) =>
    listLineIssues(line, productsById.get(line.productId), errorsByDiscount.get(line.discountPct)),
  );
  if (draft.taxRatePct !== company.taxRatePct || draft.taxLabel !== company.taxLabel) {
    issues.push({ type: 'tax', userMessage: 'The company’s tax has changed.' });
  } else if (draft.isRoundOffEnabled !== company.isRoundOffEnabled) {
    issues.push({ type: 'tax', userMessage: 'The company’s round-off has changed.' });
  }
  const validityError = validateValidity(draft.validUntil, currentDate);
  if (validityError) issues.push({ type: 'validity', userMessage: validityError });
  return issues;
}
