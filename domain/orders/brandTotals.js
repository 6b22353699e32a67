import { Decimal, sumDecimals } from '../common/decimal.js';

const MINOR_UNITS_PER_UNIT = 100;

function sumLineTotals(lines) {
  return sumDecimals(lines.map((line) => line.lineTotal));
}

/**
 * Returns brand → money, summing to total exactly. total is allocated in proportion to lineTotal by largest
 * remainder, and a tie goes to the brand that comes first in lines.
 */
export function calculateBrandTotals({ lines, total }) {
  const brands = [...new Set(lines.map((line) => line.product.brand))];
  const subtotal = sumLineTotals(lines);
  if (subtotal.isZero()) return Object.fromEntries(brands.map((brand) => [brand, '0.00']));

  const totalMinorUnits = new Decimal(total).times(MINOR_UNITS_PER_UNIT);
  const shares = brands.map((brand) => {
    const numerator = sumLineTotals(lines.filter((line) => line.product.brand === brand)).times(
      totalMinorUnits,
    );
    return {
      brand,
      minorUnits: numerator.dividedToIntegerBy(subtotal),
      remainder: numerator.modulo(subtotal),
    };
  });
  const unallocatedCount = totalMinorUnits
    .minus(sumDecimals(shares.map((share) => share.minorUnits)))
    .toNumber();
  const roundedUpShares = [...shares]
    .sort((first, second) => second.remainder.comparedTo(first.remainder))
    .slice(0, unallocatedCount);

  return Object.fromEntries(
    shares.map((share) => {
      const minorUnits = share.minorUnits.plus(roundedUpShares.includes(share) ? 1 : 0);
      return [share.brand, minorUnits.dividedBy(MINOR_UNITS_PER_UNIT).toFixed(2)];
    }),
  );
}
