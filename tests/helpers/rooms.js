import { applyRooms } from '../../domain/quotes/rooms.js';
import { buildQuoteLine } from './builders.js';

export const buildDimension = (value, inches = 0) => ({ value: String(value), inches: String(inches) });

export const FLOOR = { kind: 'floor' };

/** top is null for a band that reaches the ceiling. */
export function buildBand(bottom, top) {
  return { kind: 'wall', bottom: buildDimension(bottom), top: top === null ? null : buildDimension(top) };
}

export function buildOpening(width, height, sillHeight = 0) {
  return {
    kind: sillHeight === 0 ? 'door' : 'window',
    width: buildDimension(width),
    height: buildDimension(height),
    sillHeight: buildDimension(sillHeight),
    count: 1,
  };
}

/** By default, a bathroom of 8 × 5 × 8 ft. */
export function buildMeasuredRoom({ size = [8, 5, 8], ...overrides } = {}) {
  const [length, width, height = null] = size.map((value) => buildDimension(value));
  return {
    id: 'room-1',
    name: 'Bathroom',
    unit: 'sqft',
    length,
    width,
    height,
    openings: [],
    count: 1,
    ...overrides,
  };
}

/** Each of lineOverrides makes a line, by default on the floor of the first room. */
export function buildRoomDraft(rooms, lineOverrides) {
  const lines = lineOverrides.map((overrides, index) =>
    applyRooms(
      buildQuoteLine({ id: `line-${index + 1}`, roomId: rooms[0].id, surface: FLOOR, ...overrides }),
      rooms,
    ),
  );
  return { currency: 'INR', discountPct: '0', rooms, lines };
}
