import { blurImage, downsampleImage, sampleImage } from './luminanceImage.js';

// The shading is a wide blur of the image, which is much faster to calculate at a reduced size.
const DOWNSAMPLING_FACTOR = 8;
const SIGMA_PER_EDGE = 1 / 8;

/**
 * Returns image less its shading and glare. On a faint pattern their gradients are steeper than the pattern's own,
 * and would decide each keypoint's orientation and descriptor.
 */
export function removeShading(image) {
  const { data, width, height } = image;
  let reduced = image;
  for (let factor = 1; factor < DOWNSAMPLING_FACTOR; factor *= 2) {
    reduced = downsampleImage(blurImage(reduced, 1));
  }
  const shading = blurImage(reduced, SIGMA_PER_EDGE * Math.sqrt(reduced.width * reduced.height));
  const pattern = data.map((level, index) => {
    const x = (index % width) / DOWNSAMPLING_FACTOR;
    const y = Math.floor(index / width) / DOWNSAMPLING_FACTOR;
    return level - sampleImage(shading, x, y);
  });
  return { data: pattern, width, height };
}
