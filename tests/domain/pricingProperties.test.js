import { array, assert, constantFrom, integer, property, record } from 'fast-check';
import { calculateBrandTotals } from '../../domain/orders/brandTotals.js';
import { Decimal, sumDecimals } from '../../domain/common/decimal.js';
import { calculateBoxCount, calculateLineTotals, calculateQuoteTotals } from '../../domain/quotes/pricing.js';

const RUN_OPTIONS = { seed: 2627, numRuns: 500 };

function generateHundredths(min, max) {
  return integer({ min, max }).map((value) => new Decimal(value).dividedBy(100).toFixed());
}

const discountArbitrary = generateHundredths(0, 5000);
const lineArbitrary = record({
  areaM2: generateHundredths(1, 10_000_000),
  wastePct: generateHundredths(0, 3000),
  boxCoverageM2: generateHundredths(1, 500),
  unitPrice: generateHundredths(1, 10_000_000),
  discountPct: discountArbitrary,
  product: record({ brand: constantFrom('Aurelia', 'A.B', '__proto__', 'constructor', '') }),
});

test('boxes cover the area plus waste with no spare box', () => {
  assert(
    property(lineArbitrary, (line) => {
      const requiredArea = new Decimal(line.areaM2).times(line.wastePct).dividedBy(100).plus(line.areaM2);

      const surplusArea = new Decimal(line.boxCoverageM2).times(calculateBoxCount(line)).minus(requiredArea);

      expect(surplusArea.greaterThanOrEqualTo(0)).toBe(true);
      expect(surplusArea.lessThan(line.boxCoverageM2)).toBe(true);
    }),
    RUN_OPTIONS,
  );
});

test('brand totals sum to the total', () => {
  assert(
    property(array(lineArbitrary, { minLength: 1 }), discountArbitrary, (inputLines, discountPct) => {
      const lines = inputLines.map((line) => ({ ...line, ...calculateLineTotals(line) }));
      const { total } = calculateQuoteTotals({ lines, discountPct });

      const brandTotals = calculateBrandTotals({ lines, total });

      expect(sumDecimals(Object.values(brandTotals)).toFixed(2)).toBe(total);
    }),
    RUN_OPTIONS,
  );
});
