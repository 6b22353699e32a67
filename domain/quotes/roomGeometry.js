// A dimension is { value, inches }, in metres when its room's unit is 'm2', and in feet and inches for 'sqft'.
// Sizes are Decimals in metres or inches, which keeps a size such as 10 ft 4 in exact.
import { Decimal, sumDecimals } from '../common/decimal.js';
import { AREA_DECIMAL_PLACES } from '../common/limits.js';

export const INCHES_PER_FOOT = 12;
export const ZERO_DIMENSION = { value: '0', inches: '0' };

export function calculateSize({ value, inches }, unit) {
  return unit === 'sqft' ? new Decimal(value).times(INCHES_PER_FOOT).plus(inches) : new Decimal(value);
}

function convertToArea(squaredSize, unit) {
  const area = unit === 'sqft' ? squaredSize.dividedBy(INCHES_PER_FOOT ** 2) : squaredSize;
  return area.toDecimalPlaces(AREA_DECIMAL_PLACES);
}

export function calculatePerimeter({ length, width, unit }) {
  return calculateSize(length, unit).plus(calculateSize(width, unit)).times(2);
}

export function calculateOpeningsWidth(openings, unit) {
  return sumDecimals(openings.map(({ width, count }) => calculateSize(width, unit).times(count)));
}

/** Returns the area of the walls from the floor up to level, less the parts of the openings below it. */
function calculateWallAreaBelow(room, level) {
  const { unit, openings } = room;
  const levelSize = calculateSize(level, unit);
  const openingAreas = openings.map((opening) => {
    const heightBelowLevel = levelSize
      .minus(calculateSize(opening.sillHeight, unit))
      .clampedTo(0, calculateSize(opening.height, unit));
    return heightBelowLevel.times(calculateOpeningsWidth([opening], unit));
  });
  return convertToArea(calculatePerimeter(room).times(levelSize).minus(sumDecimals(openingAreas)), unit);
}

function calculateFloorArea({ length, width, unit }) {
  return convertToArea(calculateSize(length, unit).times(calculateSize(width, unit)), unit);
}

/** Each edge is rounded before the subtraction, so adjacent bands sum exactly to the whole wall. */
function calculateBandArea(room, { bottom, top }) {
  return calculateWallAreaBelow(room, top ?? room.height).minus(calculateWallAreaBelow(room, bottom));
}

/** Skirting stops at each opening that reaches the floor. */
function calculateSkirtingArea(room, { height }) {
  const { unit, openings } = room;
  const doorways = openings.filter(({ sillHeight }) => calculateSize(sillHeight, unit).isZero());
  const runLength = calculatePerimeter(room).minus(calculateOpeningsWidth(doorways, unit));
  return convertToArea(runLength.times(calculateSize(height, unit)), unit);
}

const AREA_FUNCTIONS_BY_KIND = {
  floor: calculateFloorArea,
  wall: calculateBandArea,
  skirting: calculateSkirtingArea,
  other: (room, { area }) => new Decimal(area),
};

/** Returns the area of surface in all room.count rooms, in room.unit. */
export function calculateSurfaceArea(room, surface) {
  return AREA_FUNCTIONS_BY_KIND[surface.kind](room, surface).times(room.count).toFixed();
}
