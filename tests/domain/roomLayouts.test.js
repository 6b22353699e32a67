import { assert, boolean, constantFrom, integer, property, record } from 'fast-check';
import { JOINT_WIDTHS_MM } from '../../domain/rooms/joints.js';
import {
  createTileLocator,
  getSuggestedWastePct,
  LAYOUT_LABELS,
  listLayouts,
} from '../../domain/rooms/layouts.js';

const RUN_OPTIONS = { seed: 2627, numRuns: 1000 };

function locatePoint(tiling, { x, y }) {
  const location = {};
  createTileLocator(tiling)(x, y, location);
  return location;
}

/** Returns the point of the plane at (u, v) in the cell where point has location. */
function calculateCellPoint(point, location, { u, v }) {
  const { cosine, sine } = location;
  return {
    x: point.x + (u - location.u) * cosine - (v - location.v) * sine,
    y: point.y + (u - location.u) * sine + (v - location.v) * cosine,
  };
}

describe.each(Object.keys(LAYOUT_LABELS))('the %s layout', (layout) => {
  const sideArbitrary = integer({ min: 10, max: 3000 });
  const tilingArbitrary = record({
    layout: constantFrom(layout),
    isTurned: boolean(),
    sizeMm: record({ w: sideArbitrary, h: sideArbitrary }),
    jointWidthMm: constantFrom(...JOINT_WIDTHS_MM),
  });
  const coordinateArbitrary = integer({ min: -200_000, max: 200_000 }).map((tenths) => tenths / 10);
  const pointArbitrary = record({ x: coordinateArbitrary, y: coordinateArbitrary });
  const fractionArbitrary = integer({ min: 1, max: 9999 }).map((value) => value / 10_000);

  test('has no gap: every point is inside a cell of the size of a tile and a joint', () => {
    assert(
      property(tilingArbitrary, pointArbitrary, (tiling, point) => {
        const { sizeMm, jointWidthMm } = tiling;

        const { u, v } = locatePoint(tiling, point);

        expect(Math.min(u, v, sizeMm.w + jointWidthMm - u, sizeMm.h + jointWidthMm - v)).toBeGreaterThan(
          -1e-6,
        );
      }),
      RUN_OPTIONS,
    );
  });

  test("has no overlap: every point of a cell's rectangle belongs to that cell", () => {
    assert(
      property(
        tilingArbitrary,
        pointArbitrary,
        fractionArbitrary,
        fractionArbitrary,
        (tiling, point, uFraction, vFraction) => {
          const location = locatePoint(tiling, point);
          const u = uFraction * (tiling.sizeMm.w + tiling.jointWidthMm);
          const v = vFraction * (tiling.sizeMm.h + tiling.jointWidthMm);

          const otherLocation = locatePoint(tiling, calculateCellPoint(point, location, { u, v }));

          expect(otherLocation).toMatchObject({
            column: expect.closeTo(location.column),
            row: expect.closeTo(location.row),
            u: expect.closeTo(u),
            v: expect.closeTo(v),
          });
        },
      ),
      RUN_OPTIONS,
    );
  });
});

test.each([
  ['straight', { w: 597, h: 297 }, { u: 450, v: 150 }],
  ['halfOffset', { w: 597, h: 297 }, { u: 150, v: 150 }],
  ['thirdOffset', { w: 597, h: 297 }, { u: 250, v: 150 }],
  ['thirdOffset', { w: 297, h: 597 }, { u: 150, v: 250 }],
])('%s shifts the second course of %j along its long side', (layout, sizeMm, expected) => {
  expect(locatePoint({ layout, sizeMm, isTurned: false, jointWidthMm: 3 }, { x: 450, y: 450 })).toMatchObject(
    expected,
  );
});

test.each([
  ['straight', true, [90]],
  ['diagonal', false, [45]],
  ['herringbone', false, [45, 135]],
])('%s with isTurned %s lays tiles at %j degrees', (layout, isTurned, expectedAngles) => {
  const tiling = { layout, isTurned, sizeMm: { w: 200, h: 1200 }, jointWidthMm: 2 };

  const locations = Array.from({ length: 50 }, (_, index) => locatePoint(tiling, { x: index * 100, y: 10 }));

  const angles = locations.map(({ cosine, sine }) => Math.round((Math.atan2(sine, cosine) * 180) / Math.PI));
  expect(new Set(angles)).toEqual(new Set(expectedAngles));
});

test.each([
  [{ w: 600, h: 600 }, false],
  [{ w: 300, h: 450 }, false],
  [{ w: 597, h: 300 }, true],
])('offers herringbone for %j: %s', (sizeMm, expected) => {
  expect(listLayouts(sizeMm).includes('herringbone')).toBe(expected);
});

test('suggests more waste for the angled layouts', () => {
  expect(Object.keys(LAYOUT_LABELS).map(getSuggestedWastePct)).toEqual(['10', '10', '10', '15', '15']);
});
