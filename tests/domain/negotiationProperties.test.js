import { array, assert, boolean, constantFrom, integer, pre, property, record } from 'fast-check';
import { Decimal } from '../../domain/common/decimal.js';
import { validateDiscounts } from '../../domain/quotes/draftIssues.js';
import {
  calculateMaxOverallDiscountPct,
  calculateTargetRange,
  resolveNetRate,
  resolveTargetAmount,
} from '../../domain/quotes/negotiation.js';
import { calculateLineTotals, calculateNetRate, calculateQuoteTotals } from '../../domain/quotes/pricing.js';

const RUN_OPTIONS = { seed: 2627, numRuns: 300 };
const OPTIONS = { role: 'executive', locale: 'en-IN', currency: 'INR' };

function generateHundredths(min, max) {
  return integer({ min, max }).map((value) => new Decimal(value).dividedBy(100).toFixed());
}

const lineArbitrary = record({
  areaM2: generateHundredths(1, 500_000),
  wastePct: generateHundredths(0, 3000),
  boxCoverageM2: generateHundredths(50, 500),
  unitPrice: generateHundredths(1000, 1_000_000),
  discountPct: generateHundredths(0, 3000),
});
const quoteArbitrary = record({
  lines: array(lineArbitrary, { minLength: 1, maxLength: 4 }),
  extras: array(record({ quantity: generateHundredths(1, 10_000), rate: generateHundredths(0, 500_000) }), {
    maxLength: 3,
  }),
  discountPct: constantFrom('0'),
  currency: constantFrom('INR'),
  taxRatePct: constantFrom(null, '5', '18', '28', '100'),
  isRoundOffEnabled: boolean(),
});
const unitArbitrary = constantFrom('sqft', 'm2', 'box');

function listLimitErrors(lines, overallDiscountPct) {
  return lines.flatMap(
    (line) => validateDiscounts({ lineDiscountPct: line.discountPct, overallDiscountPct }, OPTIONS) ?? [],
  );
}

test('every amount that an allowed discount gives is met exactly', () => {
  assert(
    property(quoteArbitrary, generateHundredths(0, 100), (quote, limitFraction) => {
      const allowedPct = new Decimal(calculateMaxOverallDiscountPct(quote.lines, OPTIONS.role)).times(
        limitFraction,
      );
      const targetAmount = calculateQuoteTotals({
        ...quote,
        discountPct: allowedPct.toFixed(),
      }).amountPayable;

      const { discountPct } = resolveTargetAmount(quote, targetAmount, OPTIONS);

      expect(discountPct).toMatch(/^\d+(\.\d{1,10})?$/);
      expect(calculateQuoteTotals({ ...quote, discountPct }).amountPayable).toBe(targetAmount);
    }),
    RUN_OPTIONS,
  );
});

test("no accepted target near the lowest amount passes the role's limit", () => {
  assert(
    property(quoteArbitrary, constantFrom('-1', '-0.01', '0', '0.01', '1'), (quote, offset) => {
      const targetAmount = new Decimal(calculateTargetRange(quote, OPTIONS.role).minAmount)
        .plus(offset)
        .toFixed();

      const { discountPct } = resolveTargetAmount(quote, targetAmount, OPTIONS);

      pre(discountPct !== undefined);
      expect(listLimitErrors(quote.lines, discountPct)).toEqual([]);
    }),
    RUN_OPTIONS,
  );
});

test("no accepted net rate near the lowest rate passes the role's limit", () => {
  assert(
    property(
      lineArbitrary,
      unitArbitrary,
      generateHundredths(0, 3000),
      generateHundredths(-2, 2),
      (line, unit, overallDiscountPct, offset) => {
        const limitPct = new Decimal(100).minus(
          new Decimal(7000).dividedBy(new Decimal(100).minus(overallDiscountPct)),
        );
        const amount = new Decimal(calculateNetRate({ ...line, discountPct: limitPct }, unit))
          .plus(offset)
          .toFixed();

        const { discountPct } = resolveNetRate(line, { amount, unit }, { ...OPTIONS, overallDiscountPct });

        pre(discountPct !== undefined);
        expect(listLimitErrors([{ discountPct }], overallDiscountPct)).toEqual([]);
      },
    ),
    RUN_OPTIONS,
  );
});

test('a line at a net rate costs its supplied area times that rate', () => {
  assert(
    property(lineArbitrary, generateHundredths(100, 2900), (line, approximatePct) => {
      const amount = calculateNetRate({ ...line, discountPct: approximatePct }, 'm2');

      const { discountPct } = resolveNetRate(
        line,
        { amount, unit: 'm2' },
        { ...OPTIONS, overallDiscountPct: '0' },
      );

      const { boxes, lineTotal } = calculateLineTotals({ ...line, discountPct });
      expect(lineTotal).toBe(new Decimal(line.boxCoverageM2).times(boxes).times(amount).toFixed(2));
    }),
    RUN_OPTIONS,
  );
});
