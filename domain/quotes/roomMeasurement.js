// A surface is { kind, length, lengthInches, width, widthInches, count }, with decimal strings.
// Its sides are in metres when areaUnit is 'm2', and in feet and inches when it is 'sqft'.
import { Decimal, sumDecimals } from '../common/decimal.js';
import { AREA_DECIMAL_PLACES } from '../common/limits.js';
import { INCHES_PER_FOOT } from './roomGeometry.js';

const METERS_PER_INCH = '0.0254';

function calculateSideLength(length, inches, areaUnit) {
  return areaUnit === 'sqft'
    ? new Decimal(inches).dividedBy(INCHES_PER_FOOT).plus(length)
    : new Decimal(length);
}

/** Converts a side from the other unit to targetUnit, to the nearest millimetre or hundredth of an inch. */
export function convertSideLength({ length, inches }, targetUnit) {
  if (targetUnit === 'm2') {
    const meters = new Decimal(length).times(INCHES_PER_FOOT).plus(inches).times(METERS_PER_INCH);
    return { length: meters.toDecimalPlaces(3).toFixed(), inches: '0' };
  }
  const totalInches = new Decimal(length).dividedBy(METERS_PER_INCH).toDecimalPlaces(2);
  return {
    length: totalInches.dividedToIntegerBy(INCHES_PER_FOOT).toFixed(),
    inches: totalInches.modulo(INCHES_PER_FOOT).toFixed(),
  };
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
