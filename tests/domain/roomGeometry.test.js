import { array, assert, constantFrom, integer, property, tuple, uniqueArray } from 'fast-check';
import { sumDecimals } from '../../domain/common/decimal.js';
import { listRoomErrors } from '../../domain/quotes/roomErrors.js';
import { formatRoomSize, formatRoomSurface } from '../../domain/quotes/roomFormats.js';
import { calculateSurfaceArea } from '../../domain/quotes/roomGeometry.js';
import { isValidRoom, isValidSurface } from '../../domain/quotes/rooms.js';
import { buildBand, buildDimension, buildMeasuredRoom, buildOpening, FLOOR } from '../helpers/rooms.js';

const BATHROOMS = buildMeasuredRoom({ openings: [buildOpening(2.5, 7)], count: 2 });
const SKIRTING = { kind: 'skirting', height: buildDimension(0, 4) };

test.each([
  ['Floor', FLOOR, '80'],
  ['Walls to 3 ft', buildBand(0, 3), '141'],
  ['Walls 3 to 4 ft', buildBand(3, 4), '47'],
  ['Walls 4 to 8 ft', buildBand(4, null), '193'],
  ['Other area', { kind: 'other', area: '38' }, '76'],
])('measures "%s" in two bathrooms', (label, surface, area) => {
  expect([formatRoomSurface(BATHROOMS, surface, 'en-IN'), calculateSurfaceArea(BATHROOMS, surface)]).toEqual([
    label,
    area,
  ]);
});

test('skirting stops at doors and passes under windows', () => {
  const room = buildMeasuredRoom({ size: [22, 16], openings: [buildOpening(7, 7), buildOpening(4, 4, 3)] });

  expect(calculateSurfaceArea(room, SKIRTING)).toBe('23');
});

test('a window reduces only the bands that it crosses', () => {
  const room = buildMeasuredRoom({ openings: [buildOpening(2, 2, 5)] });

  expect([buildBand(0, 4), buildBand(4, 6)].map((band) => calculateSurfaceArea(room, band))).toEqual([
    '104',
    '50',
  ]);
});

test('feet and inches give an exact area', () => {
  const room = buildMeasuredRoom({ length: buildDimension(10, 4), width: buildDimension(9), count: 40 });

  expect(calculateSurfaceArea(room, FLOOR)).toBe('3720');
});

test.each([
  [{}, '8 × 5 ft'],
  [{ unit: 'm2' }, '8 × 5 m'],
  [{ length: buildDimension(10, 4) }, '10 ft 4 in × 5 ft'],
  [{ length: null, width: null }, ''],
])('formats the size of a room with %j', (overrides, expected) => {
  expect(formatRoomSize(buildMeasuredRoom(overrides), 'en-IN')).toBe(expected);
});

test('wall bands sum to the wall', () => {
  const buildHundredths = (min, max) => integer({ min, max }).map((value) => value / 100);
  const sizes = tuple(buildHundredths(300, 3000), buildHundredths(300, 3000), buildHundredths(800, 1200));
  const openingSizes = array(
    tuple(buildHundredths(1, 250), buildHundredths(1, 500), buildHundredths(0, 300)),
    { maxLength: 4 },
  );
  const levelSets = uniqueArray(buildHundredths(1, 799), { maxLength: 6 });

  function expectBandsToSum(unit, size, openings, levels, count, typedInches) {
    const inches = unit === 'sqft' ? typedInches : 0;
    const room = buildMeasuredRoom({
      unit,
      size,
      count,
      length: buildDimension(size[0], inches),
      openings: openings.map((opening) => buildOpening(...opening)),
    });
    const edges = [0, ...levels.toSorted((first, second) => first - second), null];
    const bandAreas = edges
      .slice(1)
      .map((top, index) => calculateSurfaceArea(room, buildBand(edges[index], top)));
    const openingArea = openings.reduce((sum, [width, height]) => sum + width * height, 0);

    expect(sumDecimals(bandAreas).toFixed()).toBe(calculateSurfaceArea(room, buildBand(0, null)));
    expect(sumDecimals(bandAreas).toNumber() / count).toBeCloseTo(
      2 * (size[0] + inches / 12 + size[1]) * size[2] - openingArea,
      3,
    );
  }

  assert(
    property(
      constantFrom('m2', 'sqft'),
      sizes,
      openingSizes,
      levelSets,
      integer({ min: 1, max: 80 }),
      integer({ min: 0, max: 11 }),
      expectBandsToSum,
    ),
    { seed: 2627, numRuns: 300 },
  );
});

test.each([
  ['surfaces.0.top', 'This is above the ceiling', {}, [buildBand(0, 9)]],
  ['surfaces.0.top', 'End above its start', {}, [buildBand(4, 3)]],
  ['surfaces.0.bottom', 'Start below the ceiling', {}, [buildBand(8, null)]],
  ['surfaces.1.bottom', 'Overlaps another band', {}, [buildBand(0, 4), buildBand(3, null)]],
  ['height', 'Required', { height: null }, [buildBand(0, 3)]],
  ['width', 'Enter more than 0', { size: [8, 0] }, [FLOOR]],
  ['openings.0.width', 'Wider than the walls', { openings: [buildOpening(90, 7)] }, [FLOOR]],
  ['openings.0.height', 'This is above the ceiling', { openings: [buildOpening(2, 4, 5)] }, [FLOOR]],
])('reports %s: %s', (path, message, overrides, surfaces) => {
  expect(listRoomErrors(buildMeasuredRoom(overrides), surfaces)).toEqual([{ path, message }]);
});

test.each([
  [true, BATHROOMS],
  [false, null],
  [false, { ...BATHROOMS, count: 0 }],
  [false, { ...BATHROOMS, openings: [null] }],
  [false, { ...BATHROOMS, length: { value: '1e9', inches: '0' } }],
])('isValidRoom returns %s for stored room %#', (expected, room) => {
  expect(isValidRoom(room)).toBe(expected);
});

test.each([
  [true, 'room-1', buildBand(0, 8)],
  [false, 'room-1', buildBand(0, 9)],
  [false, 'missing', FLOOR],
  [false, 'room-1', { kind: 'constructor' }],
  [true, null, { kind: 'pooled', parts: [{ roomId: 'room-1', surface: FLOOR }] }],
  [false, null, { kind: 'pooled', parts: [null] }],
  [false, null, { kind: 'pooled' }],
])('isValidSurface returns %s for stored surface %#', (expected, roomId, surface) => {
  expect(isValidSurface({ roomId, surface }, [BATHROOMS])).toBe(expected);
});
