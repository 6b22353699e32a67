import sharp from 'sharp';
import {
  blurImage,
  decodeLuminance,
  downsampleImage,
  sampleImage,
  subtractImages,
} from '../../../../functions/search/verification/luminanceImage.js';

function buildImage(width, values) {
  return { data: Float32Array.from(values), width, height: values.length / width };
}

test('decodes a plank to one channel of pixelCount pixels at its aspect ratio', async () => {
  const plank = sharp({ create: { width: 20, height: 120, channels: 4, background: '#808080' } });

  const image = await decodeLuminance(await plank.png().toBuffer(), 600);

  expect(image).toEqual({ data: new Float32Array(600).fill(128), width: 10, height: 60 });
});

test('blurs an impulse into a Gaussian', () => {
  const { data } = blurImage(buildImage(7, [0, 0, 0, 100, 0, 0, 0]), 1);

  expect(Array.from(data, Math.round)).toEqual([0, 5, 24, 40, 24, 5, 0]);
});

test('downsamples to every second row and column', () => {
  expect(downsampleImage(buildImage(4, [1, 2, 3, 4, 5, 6, 7, 8]))).toEqual(buildImage(2, [1, 3]));
});

test('subtracts images pixel by pixel', () => {
  expect(subtractImages(buildImage(2, [5, 1]), buildImage(2, [2, 3]))).toEqual(buildImage(2, [3, -2]));
});

test.each([
  [0.5, 0, 5],
  [0.5, 0.5, 15],
  [-3, 9, 20],
])('samples position (%d, %d) as %d', (x, y, expectedValue) => {
  expect(sampleImage(buildImage(2, [0, 10, 20, 30]), x, y)).toBe(expectedValue);
});
