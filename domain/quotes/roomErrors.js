// The rules that relate a room's dimensions to each other, for the form and the server.
// Each check returns [path, message] pairs, where a falsy message means that the field is valid.
import { Decimal } from '../common/decimal.js';
import {
  calculateOpeningsWidth,
  calculatePerimeter,
  calculateSize,
  calculateSurfaceArea,
} from './roomGeometry.js';

const ABOVE_CEILING_MESSAGE = 'This is above the ceiling';

function validatePositive(dimension, unit) {
  if (dimension === null) return 'Required';
  return calculateSize(dimension, unit).isZero() && 'Enter more than 0';
}

function validateBelowCeiling(size, { height, unit }) {
  return height !== null && size.greaterThan(calculateSize(height, unit)) && ABOVE_CEILING_MESSAGE;
}

function checkSides(room, surfaces) {
  const needsFloorPlan = surfaces.some(({ kind }) => kind !== 'other');
  const isRequiredBySide = {
    length: needsFloorPlan,
    width: needsFloorPlan,
    height: surfaces.some(({ kind }) => kind === 'wall'),
  };
  return Object.entries(isRequiredBySide)
    .filter(([sideName, isRequired]) => isRequired || room[sideName] !== null)
    .map(([sideName]) => [sideName, validatePositive(room[sideName], room.unit)]);
}

function checkOpening(room, { width, height, sillHeight }, index) {
  const { unit } = room;
  const hasFloorPlan = !validatePositive(room.length, unit) && !validatePositive(room.width, unit);
  const totalWidth = calculateOpeningsWidth(room.openings.slice(0, index + 1), unit);
  const isTooWide = hasFloorPlan && totalWidth.greaterThanOrEqualTo(calculatePerimeter(room));
  const topSize = calculateSize(sillHeight, unit).plus(calculateSize(height, unit));
  return [
    [`openings.${index}.width`, validatePositive(width, unit) || (isTooWide && 'Wider than the walls')],
    [`openings.${index}.height`, validatePositive(height, unit) || validateBelowCeiling(topSize, room)],
  ];
}

function calculateBandEdges({ height, unit }, { bottom, top }) {
  return { bottomSize: calculateSize(bottom, unit), topSize: calculateSize(top ?? height, unit) };
}

function checkBand(room, band, earlierSurfaces) {
  if (validatePositive(room.height, room.unit)) return [];
  const { bottomSize, topSize } = calculateBandEdges(room, band);
  const isOverlapping = earlierSurfaces
    .filter(({ kind }) => kind === 'wall')
    .map((otherBand) => calculateBandEdges(room, otherBand))
    .some((edges) => edges.bottomSize.lessThan(topSize) && bottomSize.lessThan(edges.topSize));
  const startsAtCeiling = bottomSize.greaterThanOrEqualTo(calculateSize(room.height, room.unit));
  if (startsAtCeiling) return [['bottom', 'Start below the ceiling']];
  return [
    ['bottom', isOverlapping && 'Overlaps another band'],
    [
      'top',
      validateBelowCeiling(topSize, room) || (topSize.lessThanOrEqualTo(bottomSize) && 'End above its start'),
    ],
  ];
}

function checkSurface(room, surface, earlierSurfaces) {
  const { kind, height, area } = surface;
  if (kind === 'wall') return checkBand(room, surface, earlierSurfaces);
  if (kind === 'other') return [['area', new Decimal(area).isZero() && 'Enter the area']];
  if (kind === 'floor') return [];
  return [
    [
      'height',
      validatePositive(height, room.unit) || validateBelowCeiling(calculateSize(height, room.unit), room),
    ],
  ];
}

/** Returns { path, message } for each field of room or surfaces that makes an area impossible. */
export function listRoomErrors(room, surfaces) {
  const results = [
    ...checkSides(room, surfaces),
    ...room.openings.flatMap((opening, index) => checkOpening(room, opening, index)),
    ...surfaces.flatMap((surface, index) =>
      checkSurface(room, surface, surfaces.slice(0, index)).map(([name, message]) => [
        `surfaces.${index}.${name}`,
        message,
      ]),
    ),
  ];
  return results.filter(([, message]) => message).map(([path, message]) => ({ path, message }));
}

/** Returns calculateSurfaceArea's result, or null if the dimensions give surface no area. */
export function findSurfaceArea(room, surface) {
  if (listRoomErrors(room, [surface]).length > 0) return null;
  const area = calculateSurfaceArea(room, surface);
  return area === '0' ? null : area;
}
