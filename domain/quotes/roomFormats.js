import { formatNumber } from '../common/formatting.js';
import { AREA_DECIMAL_PLACES } from '../common/limits.js';
import { calculateSize } from './roomGeometry.js';
import { findRoom, listLineParts } from './rooms.js';

export const SURFACE_KIND_LABELS = {
  floor: 'Floor',
  wall: 'Walls',
  skirting: 'Skirting',
  other: 'Other area',
};

/** Returns '8 × 5 ft', or '8 ft 6 in × 5 ft' when any of dimensions has inches. */
function formatDimensions(dimensions, separator, { unit, locale }) {
  const formatValue = (value) => formatNumber(value, locale, AREA_DECIMAL_PLACES);
  if (dimensions.every(({ inches }) => inches === '0')) {
    return `${dimensions.map(({ value }) => formatValue(value)).join(separator)} ${unit === 'sqft' ? 'ft' : 'm'}`;
  }
  const formatFeetAndInches = ({ value, inches }) =>
    [value !== '0' && `${formatValue(value)} ft`, inches !== '0' && `${formatValue(inches)} in`]
      .filter(Boolean)
      .join(' ');
  return dimensions.map(formatFeetAndInches).join(separator);
}

/** Returns '' for a room that has only typed areas. */
export function formatRoomSize({ length, width, unit }, locale) {
  return length && width ? formatDimensions([length, width], ' × ', { unit, locale }) : '';
}

export function formatRoomSurface({ unit, height }, { kind, bottom, top }, locale) {
  if (kind !== 'wall') return SURFACE_KIND_LABELS[kind];
  if (calculateSize(bottom, unit).isZero()) {
    return top ? `Walls to ${formatDimensions([top], '', { unit, locale })}` : 'Walls';
  }
  return `Walls ${formatDimensions([bottom, top ?? height], ' to ', { unit, locale })}`;
}

/** Names the surface of a room's line, or the rooms of a pooled line. Returns '' for a line without a surface. */
export function formatSurface(line, rooms, locale) {
  if (line.surface === null) return '';
  if (line.surface.kind !== 'pooled') {
    return formatRoomSurface(findRoom(rooms, line.roomId), line.surface, locale);
  }
  const roomLabels = listLineParts(line).map(({ roomId }) => {
    const { name, count } = findRoom(rooms, roomId);
    return count > 1 ? `${name} × ${count}` : name;
  });
  return [...new Set(roomLabels)].join(', ');
}
