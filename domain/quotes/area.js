import { Decimal } from '../common/decimal.js';

const M2_PER_AREA_UNIT = { m2: '1', sqft: '0.09290304' };

export const AREA_UNIT_LABELS = { m2: 'm²', sqft: 'sq ft' };

/** The result is exact, so a conversion never changes the box count. */
export function convertAreaToM2(area, areaUnit) {
  return new Decimal(area).times(M2_PER_AREA_UNIT[areaUnit]).toFixed();
}

/** The result is rounded to two decimals, for display. */
export function convertAreaFromM2(areaM2, areaUnit) {
  return new Decimal(areaM2).dividedBy(M2_PER_AREA_UNIT[areaUnit]).toDecimalPlaces(2).toFixed();
}
