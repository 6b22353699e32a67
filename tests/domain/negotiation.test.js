import { readFileSync } from 'node:fs';
import {
  applyBoxCount,
  resolveNetRate,
  resolveTargetAmount,
  updateDerivedFields,
} from '../../domain/quotes/negotiation.js';
import {
  calculateDiscountForRate,
  calculateDiscountForTarget,
  calculateLineTotals,
  calculateLoadKg,
  calculatePriceDifference,
  calculateQuoteTotals,
} from '../../domain/quotes/pricing.js';
import { buildQuoteLine } from '../helpers/builders.js';

const CASES = JSON.parse(readFileSync(new URL('fixtures/negotiation.json', import.meta.url), 'utf8'));
const OPTIONS = { role: 'executive', locale: 'en-IN', currency: 'INR' };
// 16 boxes of 1.44 m² at 1,000.00
const LINE = buildQuoteLine();
const QUOTE = { lines: [LINE], discountPct: '0', taxRatePct: '18', currency: 'INR' };

test.each(CASES.totals)('calculates an amountPayable of $expected.amountPayable', ({ quote, expected }) => {
  expect(calculateQuoteTotals(quote)).toMatchObject(expected);
});

test.each(CASES.rates)('prices a line at $netRate per $rateUnit', ({ line, netRate, rateUnit, expected }) => {
  const discountPct = calculateDiscountForRate(line, netRate, rateUnit);

  expect(calculateLineTotals({ ...line, discountPct })).toMatchObject(expected);
});

test.each(CASES.targets)('meets a target of $targetAmount', ({ quote, targetAmount, expected }) => {
  const discountPct = calculateDiscountForTarget(quote, targetAmount);

  expect(calculateQuoteTotals({ ...quote, discountPct })).toMatchObject(expected);
});

test.each([
  ['700', 'box', '0', { discountPct: '30', netRate: { amount: '700.00', unit: 'box' } }],
  ['64.52', 'sqft', '0', { discountPct: '0', netRate: null }],
  ['64.53', 'sqft', '0', { errorMessage: 'The list rate is ₹64.52 per sq ft' }],
  ['45.16', 'sqft', '0', { errorMessage: 'Your lowest rate is ₹45.17 per sq ft' }],
  ['874.99', 'box', '20', { errorMessage: 'Your lowest rate is ₹875 per box' }],
])('resolves %s per %s with an overall discount of %s', (amount, unit, overallDiscountPct, expected) => {
  expect(resolveNetRate(LINE, { amount, unit }, { ...OPTIONS, overallDiscountPct })).toEqual(expected);
});

test.each([
  ['16992', false, { discountPct: '10' }],
  ['13216', false, { discountPct: '30' }],
  ['13215', false, { errorMessage: 'Your lowest amount is ₹13,216' }],
  ['18881', false, { errorMessage: 'The most, with no overall discount, is ₹18,880' }],
  ['17700.03', false, { errorMessage: 'Rounding skips this amount. Try ₹17,700.02' }],
  ['17700.5', true, { errorMessage: 'Enter a whole amount' }],
])('resolves a target of %s when isRoundOffEnabled is %s', (targetAmount, isRoundOffEnabled, expected) => {
  expect(resolveTargetAmount({ ...QUOTE, isRoundOffEnabled }, targetAmount, OPTIONS)).toEqual(expected);
});

describe('updateDerivedFields', () => {
  const ratedLine = { ...LINE, discountPct: '10', netRate: { amount: '900.00', unit: 'box' } };

  test('returns the same object for an unchanged line', () => {
    const line = applyBoxCount(ratedLine, 12);

    expect(updateDerivedFields(line)).toBe(line);
  });

  test('keeps the box count when the packing changes', () => {
    const line = updateDerivedFields({ ...applyBoxCount(LINE, 12), boxCoverageM2: '1.08' });

    expect(calculateLineTotals(line).boxes).toBe(12);
  });

  test('keeps the agreed rate when the price rises', () => {
    expect(updateDerivedFields({ ...ratedLine, unitPrice: '1200.00' }).discountPct).toBe('25');
  });

  test('removes an agreed rate that is above the new price', () => {
    expect(updateDerivedFields({ ...ratedLine, unitPrice: '800.00' })).toMatchObject({
      discountPct: '0',
      netRate: null,
    });
  });
});

describe('an alternative', () => {
  const mainLine = { ...LINE, discountPct: '10', product: { weightKgPerBox: '30.5' } };
  const alternative = {
    ...LINE,
    unitPrice: '1200.00',
    alternativeToLineId: 'line-1',
    product: { weightKgPerBox: null },
  };

  test('is in no total', () => {
    expect(calculateQuoteTotals({ ...QUOTE, lines: [mainLine, alternative] })).toMatchObject({
      boxCount: 16,
      subtotal: '14400.00',
      savingAmount: '1600.00',
      amountPayable: '16992.00',
    });
  });

  test('has a price difference from its main line', () => {
    expect(calculatePriceDifference(alternative, mainLine)).toBe('4800.00');
  });

  test('is not in the load', () => {
    expect(calculateLoadKg([mainLine, alternative])).toBe('488');
  });
});

test('has no load when one tile has no weight', () => {
  const lines = ['30.5', null].map((weightKgPerBox) => ({ ...LINE, product: { weightKgPerBox } }));

  expect(calculateLoadKg(lines)).toBeNull();
});
