// A surface is { kind, length, lengthInches, width, widthInches, count }, with decimal strings.
// Its sides are in metres when areaUnit is 'm2', and in feet and inches when it is 'sqft'.
import { Decimal, sumDecimals } from '../common/decimal.js';
import { AREA_DECIMAL_PLACES } from '../common/limits.js';

const INCHES_PER_FOOT = 12;

function calculateSideLength(length, inches, areaUnit) {
  return areaUnit === 'sqft'
    ? new Decimal(inches).dividedBy(INCHES_PER_FOOT).plus(length)
    : new Decimal(length);
}

function calculateSignedArea({ kind, length, lengthInches, width, widthInches, count }, areaUnit) {
  const area = calculateSideLength(length, lengthInches, areaUnit)
    .times(calculateSideLength(width, widthInches, areaUnit))
    .times(count);
  return kind === 'opening' ? area.negated() : area;
}

/** Returns the floors and walls less the doors and windows, in areaUnit. */
export function calculateRoomArea(surfaces, areaUnit) {
  const areas = surfaces.map((surface) => calculateSignedArea(surface, areaUnit));
  return sumDecimals(areas).toDecimalPlaces(AREA_DECIMAL_PLACES).toFixed();
}
