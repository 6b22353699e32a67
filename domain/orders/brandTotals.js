import { Decimal, sumDecimals } from '../common/decimal.js';

const MINOR_UNITS_PER_UNIT = 100;

function sumLineTotals(lines) {
  return sumDecimals(lines.map((line) => line.lineTotal));
}

/**
 * Returns getKey(line) → money, summing to total exactly. total is allocated in proportion to lineTotal by largest
 * remainder, and a tie goes to the key that comes first in lines.
 */
export function allocateTotal({ lines, total }, getKey) {
  const keys = [...new Set(lines.map(getKey))];
  const subtotal = sumLineTotals(lines);
  if (subtotal.isZero()) return Object.fromEntries(keys.map((key) => [key, '0.00']));

  const totalMinorUnits = new Decimal(total).times(MINOR_UNITS_PER_UNIT);
  const shares = keys.map((key) => {
    const numerator = sumLineTotals(lines.filter((line) => getKey(line) === key)).times(totalMinorUnits);
    return {
      key,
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
      return [share.key, minorUnits.dividedBy(MINOR_UNITS_PER_UNIT).toFixed(2)];
    }),
  );
}

export function calculateBrandTotals(sale) {
  return allocateTotal(sale, (line) => line.product.brand);
}
