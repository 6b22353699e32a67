// docs/data/quotes.md describes a room and a line's surface.
import isEqual from 'fast-deep-equal';
import { sumDecimals } from '../common/decimal.js';
import { AREA_DECIMAL_PLACES, MAX_NAME_LENGTH } from '../common/limits.js';
import { AREA_UNIT_LABELS, convertAreaToM2 } from './area.js';
import { findSurfaceArea, listRoomErrors } from './roomErrors.js';
import { calculateSurfaceArea } from './roomGeometry.js';

export const MAX_REPEAT_COUNT = 9999;
export const MAX_DIMENSION = 9999;
export const MAX_OTHER_AREA = 9_999_999;
export const MAX_OPENING_COUNT = 10;

export function findRoom(rooms, roomId) {
  return rooms.find(({ id }) => id === roomId) ?? null;
}

/** Returns the { roomId, surface } pairs that line covers: several if it is pooled, and none without a surface. */
export function listLineParts({ roomId, surface }) {
  if (surface === null) return [];
  return surface.kind === 'pooled' ? surface.parts : [{ roomId, surface }];
}

export function calculateLineMeasurement(line, rooms) {
  const parts = listLineParts(line);
  const areas = parts.map(({ roomId, surface }) => calculateSurfaceArea(findRoom(rooms, roomId), surface));
  return { unit: findRoom(rooms, parts[0].roomId).unit, area: sumDecimals(areas).toFixed(), surfaces: [] };
}

/** Returns line with the roomName, measurement and areaM2 that follow from rooms, or line itself if it has them. */
export function applyRooms(line, rooms) {
  const measurement = line.surface && calculateLineMeasurement(line, rooms);
  const updatedLine = {
    ...line,
    ...(line.roomId !== null && { roomName: findRoom(rooms, line.roomId).name }),
    ...(measurement && { measurement, areaM2: convertAreaToM2(measurement.area, measurement.unit) }),
  };
  return isEqual(updatedLine, line) ? line : updatedLine;
}

// Rules cannot inspect a list's elements, so the checks below accept any stored value.

const DECIMAL_PATTERN = new RegExp(`^\\d{1,7}(\\.\\d{1,${AREA_DECIMAL_PLACES}})?$`);

const isDecimalUpTo = (value, maxValue) =>
  typeof value === 'string' && DECIMAL_PATTERN.test(value) && Number(value) <= maxValue;
const isDimension = (dimension) =>
  isDecimalUpTo(dimension?.value, MAX_DIMENSION) && isDecimalUpTo(dimension.inches, MAX_DIMENSION);
const isOptionalDimension = (dimension) => dimension === null || isDimension(dimension);
const isRepeatCount = (count) => Number.isInteger(count) && count >= 1 && count <= MAX_REPEAT_COUNT;
const isName = (text) => typeof text === 'string' && text.trim() !== '' && text.length <= MAX_NAME_LENGTH;

function isOpening(opening) {
  return (
    ['door', 'window'].includes(opening?.kind) &&
    [opening.width, opening.height, opening.sillHeight].every(isDimension) &&
    isRepeatCount(opening.count)
  );
}

function isSurface(surface) {
  if (surface?.kind === 'wall') return isDimension(surface.bottom) && isOptionalDimension(surface.top);
  if (surface?.kind === 'skirting') return isDimension(surface.height);
  if (surface?.kind === 'other') return isDecimalUpTo(surface.area, MAX_OTHER_AREA);
  return surface?.kind === 'floor';
}

export function isValidRoom(room) {
  return (
    isName(room?.id) &&
    isName(room.name) &&
    Object.keys(AREA_UNIT_LABELS).includes(room.unit) &&
    [room.length, room.width, room.height].every(isOptionalDimension) &&
    isRepeatCount(room.count) &&
    Array.isArray(room.openings) &&
    room.openings.length <= MAX_OPENING_COUNT &&
    room.openings.every(isOpening) &&
    listRoomErrors(room, []).length === 0
  );
}

/** line has a surface, and each of rooms is valid. */
export function isValidSurface(line, rooms) {
  const parts = listLineParts({ roomId: line.roomId, surface: line.surface ?? null });
  if (!Array.isArray(parts) || parts.length === 0) return false;
  const partRooms = parts.map((part) => findRoom(rooms, part?.roomId));
  return partRooms.every(
    (room, index) =>
      room !== null &&
      room.unit === partRooms[0].unit &&
      isSurface(parts[index].surface) &&
      findSurfaceArea(room, parts[index].surface) !== null,
  );
}
