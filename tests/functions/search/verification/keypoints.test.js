import {
  calculateDescriptor,
  calculateOrientation,
} from '../../../../functions/search/verification/keypointDescriptor.js';
import { detectKeypoints } from '../../../../functions/search/verification/detectKeypoints.js';

const SIZE_PX = 64;

function renderImage(getLevel) {
  const data = Float32Array.from({ length: SIZE_PX ** 2 }, (_, index) =>
    getLevel(index % SIZE_PX, Math.floor(index / SIZE_PX)),
  );
  return { data, width: SIZE_PX, height: SIZE_PX };
}

function buildKeypoint(getLevel) {
  return { x: 32, y: 32, sigma: 2, stridePx: 1, octaveImage: renderImage(getLevel) };
}

test.each([
  [60, true],
  [-3, false],
])('locates a blob of contrast %d between pixels', (contrast, isBright) => {
  const image = renderImage((x, y) => 128 + contrast * Math.exp(-((x - 30.5) ** 2 + (y - 25) ** 2) / 32));

  expect(detectKeypoints(image, 1)).toMatchObject([
    { x: expect.closeTo(30.5, 1), y: expect.closeTo(25, 1), sigma: expect.closeTo(3.6, 0), isBright },
  ]);
});

test('finds no keypoint on a straight line', () => {
  const image = renderImage((x) => 200 - 80 * Math.exp(-((x - 30) ** 2) / 8));

  expect(detectKeypoints(image, 10)).toHaveLength(0);
});

test.each([
  [1, 0, 0],
  [1, 1, 45],
  [-1, 0, 180],
])('orients a gradient of (%d, %d) at %d degrees', (slopeX, slopeY, expectedDegrees) => {
  const angle = calculateOrientation(buildKeypoint((x, y) => slopeX * x + slopeY * y));

  expect((angle * 180) / Math.PI).toBeCloseTo(expectedDegrees);
});

test.each([
  ['sets', 0, [-1, -1, -1, -1]],
  ['clears', 180, [0, 0, 0, 0]],
])('%s every gradient sign bit of a ramp at %d degrees', (_, angleDegrees, expectedWords) => {
  const keypoint = buildKeypoint((x, y) => x + y);

  expect(calculateDescriptor(keypoint, (angleDegrees * Math.PI) / 180)).toEqual(expectedWords);
});
