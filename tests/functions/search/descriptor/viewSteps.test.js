import { decodeImage } from '../../../../functions/search/descriptor/decodeImage.js';
import {
  addNoise,
  applyLighting,
  blurView,
  drawGroutLine,
  scaleContrast,
} from '../../../../functions/search/descriptor/photoEffects.js';
import { reflectCoordinate, renderView } from '../../../../functions/search/descriptor/renderView.js';
import { createImage } from '../../../helpers/images.js';

function buildGrayView(intensities) {
  return {
    size: Math.sqrt(intensities.length),
    pixels: Uint8ClampedArray.from(intensities.flatMap((value) => [value, value, value])),
  };
}

const getIntensities = ({ pixels }) => [...pixels].filter((_, index) => index % 3 === 0);

test('decodeImage rotates upright and crops to maxAspectRatio', async () => {
  const imageBuffer = await createImage({ width: 400, height: 20, orientation: 6 });

  const { width, height, pixels } = await decodeImage(imageBuffer, { shortEdgePx: 10, maxAspectRatio: 8 });

  expect([width, height, pixels.length]).toEqual([10, 80, 2400]);
});

test.each([
  [-2, 2],
  [12, 8],
  [23, 3],
])('reflectCoordinate maps %i to %i in 11 pixels', (coordinate, expected) => {
  expect(reflectCoordinate(coordinate, 11)).toBeCloseTo(expected);
});

test('renderView interpolates between pixels', () => {
  const image = { width: 2, height: 2, pixels: buildGrayView([0, 40, 80, 120]).pixels };

  const view = renderView(image, { centerX: 0.5, centerY: 0.5, stepX: 0.5, stepY: 0.5, angle: 0 }, 2);

  expect(getIntensities(view)).toEqual([0, 20, 40, 60]);
});

const DOUBLE_EXPOSURE = {
  gains: [2, 2, 2],
  shadingX: 0,
  shadingY: 0,
  glare: { opacity: 0, x: 0, y: 0, radius: 1 },
};

test.each([
  [
    'drawGroutLine paints a column',
    drawGroutLine,
    { angle: 0, offsetPx: 0, widthPx: 1, intensity: 9 },
    [20, 9, 40, 9],
  ],
  [
    'drawGroutLine blends a line between two rows',
    drawGroutLine,
    { angle: Math.PI / 2, offsetPx: -0.5, widthPx: 1, intensity: 0 },
    [10, 15, 20, 25],
  ],
  ['scaleContrast keeps the mean', scaleContrast, 2, [5, 25, 45, 65]],
  ['applyLighting multiplies by the gain', applyLighting, DOUBLE_EXPOSURE, [40, 60, 80, 100]],
])('%s', (_, applyEffect, options, expectedIntensities) => {
  const view = buildGrayView([20, 30, 40, 50]);

  applyEffect(view, options);

  expect(getIntensities(view)).toEqual(expectedIntensities);
});

test('blurView moves a pixel towards its neighbors', () => {
  const view = buildGrayView([0, 0, 0, 0, 100, 0, 0, 0, 0]);

  blurView(view, 0.25);

  expect(getIntensities(view)[4]).toBe(75);
});

test('addNoise stays within amplitude', () => {
  const view = buildGrayView(Array(100).fill(50));

  addNoise(view, { amplitude: 1, phase: 0.5 });

  expect(new Set(view.pixels)).toEqual(new Set([49, 50, 51]));
});
