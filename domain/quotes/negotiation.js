// Boxes, a net rate and a target amount are other ways to enter an area or a discount. The formulas do not change.
import { Decimal } from '../common/decimal.js';
import { formatPrice } from '../common/formatting.js';
import { DISCOUNT_DECIMAL_PLACES } from '../common/limits.js';
import { getDiscountLimitPct } from '../company/roles.js';
import { AREA_UNIT_LABELS } from './area.js';
import {
  calculateDiscountForRate,
  calculateDiscountForTarget,
  calculateExactRate,
  calculateMaxLineDiscountPct,
  calculateQuoteTotals,
} from './pricing.js';

export const RATE_UNIT_LABELS = { ...AREA_UNIT_LABELS, box: 'box' };

const DISCOUNT_STEP_PCT = new Decimal(10).pow(-DISCOUNT_DECIMAL_PLACES);

/** Returns the highest discountPct that stays within the limit of role when combined with otherDiscountPct. */
function calculateRemainingDiscountPct(role, otherDiscountPct) {
  const limitPct = new Decimal(getDiscountLimitPct(role));
  if (limitPct.lessThanOrEqualTo(otherDiscountPct)) return '0';
  const remainingPct = limitPct
    .minus(otherDiscountPct)
    .times(100)
    .dividedBy(new Decimal(100).minus(otherDiscountPct));
  return remainingPct.toDecimalPlaces(DISCOUNT_DECIMAL_PLACES, Decimal.ROUND_FLOOR).toFixed();
}

export function calculateMaxOverallDiscountPct(lines, role) {
  return calculateRemainingDiscountPct(role, calculateMaxLineDiscountPct(lines));
}

export function applyBoxCount(line, enteredBoxes) {
  const areaM2 = new Decimal(line.boxCoverageM2).times(enteredBoxes).toFixed();
  const measurement = { unit: 'm2', area: areaM2, surfaces: [] };
  return { ...line, enteredBoxes, surface: null, measurement, areaM2, wastePct: '0' };
}

/** Returns whether discountPct follows from netRate. Its last decimal depends on the box count, and may differ. */
export function hasNetRateDiscount(line) {
  const discountPct = calculateDiscountForRate(line, line.netRate.amount, line.netRate.unit);
  return new Decimal(discountPct).minus(line.discountPct).abs().lessThanOrEqualTo(DISCOUNT_STEP_PCT);
}

function applyNetRate(line) {
  const discountPct = calculateDiscountForRate(line, line.netRate.amount, line.netRate.unit);
  if (new Decimal(discountPct).lessThan(0)) return { ...line, netRate: null, discountPct: '0' };
  return discountPct === line.discountPct ? line : { ...line, discountPct };
}

/**
 * Derives the area from enteredBoxes and discountPct from netRate again, after the price, packing or area changed.
 * A rate that is now above the list rate is removed. Returns line itself if nothing changes.
 */
export function updateDerivedFields(line) {
  const boxedLine = line.enteredBoxes === null ? line : applyBoxCount(line, line.enteredBoxes);
  const measuredLine = boxedLine.areaM2 === line.areaM2 ? line : boxedLine;
  return line.netRate === null ? measuredLine : applyNetRate(measuredLine);
}

/** Returns { discountPct, netRate } to store on line, or { errorMessage } in the user's words. */
export function resolveNetRate(line, { amount, unit }, { role, locale, currency, overallDiscountPct }) {
  const formatRate = (rate) => `${formatPrice(rate, currency, locale)} per ${RATE_UNIT_LABELS[unit]}`;
  const rate = new Decimal(amount);
  const listRate = calculateExactRate(line, '0', unit).toFixed(2);
  // The list rate is shown rounded, and typing it back means the list price.
  if (rate.equals(listRate)) return { discountPct: '0', netRate: null };
  if (rate.greaterThan(listRate)) return { errorMessage: `The list rate is ${formatRate(listRate)}` };

  const maxDiscountPct = calculateRemainingDiscountPct(role, overallDiscountPct);
  const minRate = calculateExactRate(line, maxDiscountPct, unit).toDecimalPlaces(2, Decimal.ROUND_CEIL);
  if (rate.lessThan(minRate)) {
    return { errorMessage: `Your lowest rate is ${formatRate(Decimal.min(minRate, listRate).toFixed(2))}` };
  }
  return {
    discountPct: calculateDiscountForRate(line, amount, unit),
    netRate: { amount: rate.toFixed(2), unit },
  };
}

/** Returns the amountPayable of quote at the highest overall discount that role allows, and at none. */
export function calculateTargetRange(quote, role) {
  const calculateAmount = (discountPct) => calculateQuoteTotals({ ...quote, discountPct }).amountPayable;
  return {
    minAmount: calculateAmount(calculateMaxOverallDiscountPct(quote.lines, role)),
    maxAmount: calculateAmount('0'),
  };
}

/** Returns the overall { discountPct } at which the client pays targetAmount, or { errorMessage } in the user's words. */
export function resolveTargetAmount(quote, targetAmount, { role, locale }) {
  const maxDiscountPct = calculateMaxOverallDiscountPct(quote.lines, role);
  const discountPct = calculateDiscountForTarget(quote, targetAmount, maxDiscountPct);
  if (discountPct !== null) return { discountPct };

  const formatAmount = (amount) => formatPrice(new Decimal(amount).toFixed(2), quote.currency, locale);
  const target = new Decimal(targetAmount);
  const { minAmount, maxAmount } = calculateTargetRange(quote, role);
  if (target.greaterThan(maxAmount)) {
    return { errorMessage: `The most, with no overall discount, is ${formatAmount(maxAmount)}` };
  }
  if (target.lessThan(minAmount)) return { errorMessage: `Your lowest amount is ${formatAmount(minAmount)}` };
  if (quote.isRoundOffEnabled && !target.isInteger()) return { errorMessage: 'Enter a whole amount' };
  return { errorMessage: `Rounding skips this amount. Try ${formatAmount(target.minus('0.01'))}` };
}
