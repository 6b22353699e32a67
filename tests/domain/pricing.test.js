import { readFileSync } from 'node:fs';
import { assert as assertProperty, integer, property } from 'fast-check';
import { convertAreaToM2 } from '../../domain/quotes/area.js';
import { Decimal } from '../../domain/common/decimal.js';
import {
  calculateAreaRate,
  calculateBoxCount,
  calculateEffectiveDiscountPct,
  calculateQuoteTotals,
  calculateSuppliedQuantity,
} from '../../domain/quotes/pricing.js';
import { buildQuoteLine } from '../helpers/builders.js';

// Computed with exact fractions. Floating point gets the first line of every case wrong.
const EXACT_CASES = JSON.parse(readFileSync(new URL('fixtures/quoteTotals.json', import.meta.url), 'utf8'));

function buildOneBoxLine(overrides) {
  return buildQuoteLine({ areaM2: '1.44', wastePct: '0', ...overrides });
}

describe('calculateBoxCount', () => {
  test.each([
    ['20', 'm2', '10', 16],
    ['30', 'm2', '10', 23],
    ['21.6', 'm2', '0', 15],
    ['21.61', 'm2', '0', 16],
    ['48', 'm2', '5', 35],
    ['0.01', 'm2', '0', 1],
    ['155', 'sqft', '0', 10],
  ])(
    'covers %s %s plus %s percent with %i boxes of 1.44 m²',
    (area, areaUnit, wastePct, expectedBoxCount) => {
      const areaM2 = convertAreaToM2(area, areaUnit);

      expect(calculateBoxCount({ areaM2, wastePct, boxCoverageM2: '1.44' })).toBe(expectedBoxCount);
    },
  );

  test('adds no box when the area is an exact multiple of the coverage', () => {
    assertProperty(
      property(integer({ min: 1, max: 10_000 }), integer({ min: 1, max: 999 }), (boxCount, coverageDm2) => {
        const boxCoverageM2 = new Decimal(coverageDm2).dividedBy(100).toFixed();
        const areaM2 = new Decimal(boxCoverageM2).times(boxCount).toFixed();
        return calculateBoxCount({ areaM2, wastePct: '0', boxCoverageM2 }) === boxCount;
      }),
      { seed: 1 },
    );
  });
});

describe('calculateQuoteTotals', () => {
  test.each(EXACT_CASES)('matches the exact total $expected.total', ({ quote, expected }) => {
    expect(calculateQuoteTotals(quote)).toMatchObject(expected);
  });

  test('rounds each line half up before summing', () => {
    const line = buildQuoteLine({ areaM2: '4.32', wastePct: '0', unitPrice: '840.05', discountPct: '10' });

    expect(calculateQuoteTotals({ lines: [line, line], discountPct: '0' })).toMatchObject({
      lines: [{ lineTotal: '2268.14' }, { lineTotal: '2268.14' }],
      boxCount: 6,
      total: '4536.28',
    });
  });

  test('derives the discount amount from the rounded total', () => {
    const lines = [buildOneBoxLine({ unitPrice: '1000.05' })];

    expect(calculateQuoteTotals({ lines, discountPct: '10' })).toMatchObject({
      total: '900.05',
      discountAmount: '100.00',
    });
  });

  test.each([
    ['18', '162.01', '1062.06'],
    ['0', '0.00', '900.05'],
    [null, null, '900.05'],
  ])('leaves the total unchanged at a tax rate of %s', (taxRatePct, taxAmount, amountPayable) => {
    const quote = { lines: [buildOneBoxLine({ unitPrice: '1000.05' })], discountPct: '10', taxRatePct };

    expect(calculateQuoteTotals(quote)).toMatchObject({ total: '900.05', taxAmount, amountPayable });
  });

  test('returns zero for a quote with no lines', () => {
    expect(calculateQuoteTotals({ lines: [], discountPct: '10' })).toMatchObject({
      boxCount: 0,
      total: '0.00',
    });
  });

  test('stays exact at the largest area and waste', () => {
    const line = buildQuoteLine({
      areaM2: '100000',
      wastePct: '30',
      boxCoverageM2: '0.03',
      unitPrice: '999999999.99',
    });

    expect(calculateQuoteTotals({ lines: [line], discountPct: '0' }).total).toBe('4333333999956666.66');
  });
});

describe('calculateEffectiveDiscountPct', () => {
  test('compounds the line discount and the overall discount', () => {
    const lines = [buildOneBoxLine({ discountPct: '30' })];

    expect(calculateEffectiveDiscountPct({ lines, discountPct: '30' })).toBe('51');
  });

  test('weights line discounts by amount', () => {
    const lines = [buildOneBoxLine({ discountPct: '10' }), buildOneBoxLine({ unitPrice: '2000.00' })];

    expect(calculateEffectiveDiscountPct({ lines, discountPct: '0' })).toBe('3.33');
  });

  test('returns zero for a quote with no lines', () => {
    expect(calculateEffectiveDiscountPct({ lines: [], discountPct: '10' })).toBe('0');
  });
});

test('calculates the pieces and area that the boxes supply', () => {
  expect(calculateSuppliedQuantity({ boxes: 15, piecesPerBox: 2, boxCoverageM2: '1.44' })).toEqual({
    pieceCount: 30,
    suppliedAreaM2: '21.6',
  });
});

test.each([
  ['m2', '667.36'],
  ['sqft', '62.00'],
])('converts 961.00 per box to a rate per %s', (areaUnit, expectedRate) => {
  expect(calculateAreaRate({ unitPrice: '961.00', boxCoverageM2: '1.44' }, areaUnit)).toBe(expectedRate);
});
