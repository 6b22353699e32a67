import { blurImage, downsampleImage, subtractImages } from './luminanceImage.js';

// The difference-of-Gaussians detector of Lowe, "Distinctive Image Features from Scale-Invariant Keypoints".
const BASE_SIGMA = 1.1;
const LEVELS_PER_OCTAVE = 3;
const MIN_OCTAVE_SIZE_PX = 20;
const BORDER_PX = 5;
const MAX_CURVATURE_RATIO = 20;
// Below this response, in luminance levels, an extremum is rounding error.
const MIN_RESPONSE = 0.03;
// Coarse blobs survive blur, noise and distance, so they outrank fine blobs of equal contrast.
const SCALE_WEIGHT_EXPONENT = 0.75;

function calculateLevelSigma(level) {
  return BASE_SIGMA * 2 ** (level / LEVELS_PER_OCTAVE);
}

/** baseImage has a blur of BASE_SIGMA. Each searched response level has a neighbor on both sides. */
function buildOctave(baseImage) {
  const blurredImages = [baseImage];
  const responses = [];
  for (let level = 0; level < LEVELS_PER_OCTAVE + 2; level += 1) {
    const addedSigma = Math.sqrt(calculateLevelSigma(level + 1) ** 2 - calculateLevelSigma(level) ** 2);
    blurredImages.push(blurImage(blurredImages[level], addedSigma));
    responses.push(subtractImages(blurredImages[level], blurredImages[level + 1]));
  }
  return { blurredImages, responses };
}

/** Whether no value in the 3 × 3 window at index lies further from zero than value, on its side of zero. */
function isWindowExtremum({ data, width }, index, value) {
  for (let rowCenter = index - width; rowCenter <= index + width; rowCenter += width) {
    for (let neighbor = rowCenter - 1; neighbor <= rowCenter + 1; neighbor += 1) {
      if (value > 0 ? data[neighbor] > value : data[neighbor] < value) return false;
    }
  }
  return true;
}

/** A straight line, such as grout, curves in one direction only and fixes no position along its length. */
function isOnStraightLine({ data, width }, index) {
  const curvatureX = data[index - 1] - 2 * data[index] + data[index + 1];
  const curvatureY = data[index - width] - 2 * data[index] + data[index + width];
  const curvatureXY =
    (data[index + width + 1] - data[index + width - 1] - data[index - width + 1] + data[index - width - 1]) /
    4;
  const determinant = curvatureX * curvatureY - curvatureXY ** 2;
  const trace = curvatureX + curvatureY;
  return trace ** 2 * MAX_CURVATURE_RATIO >= determinant * (MAX_CURVATURE_RATIO + 1) ** 2;
}

function isBlobCenter(responses, level, index) {
  const value = responses[level].data[index];
  return (
    Math.abs(value) >= MIN_RESPONSE &&
    isWindowExtremum(responses[level], index, value) &&
    isWindowExtremum(responses[level - 1], index, value) &&
    isWindowExtremum(responses[level + 1], index, value) &&
    !isOnStraightLine(responses[level], index)
  );
}

/** Returns the vertex, from -0.5 to 0.5, of the parabola through an extremum and its two neighbors. */
function interpolatePeakOffset(previous, peak, next) {
  const curvature = previous - 2 * peak + next;
  return curvature === 0 ? 0 : (previous - next) / (2 * curvature);
}

function detectLevelKeypoints({ blurredImages, responses }, level, stridePx) {
  const { data, width, height } = responses[level];
  const keypoints = [];
  for (let y = BORDER_PX; y < height - BORDER_PX; y += 1) {
    for (let x = BORDER_PX; x < width - BORDER_PX; x += 1) {
      const index = y * width + x;
      if (!isBlobCenter(responses, level, index)) continue;
      const peak = data[index];
      const levelOffset = interpolatePeakOffset(
        responses[level - 1].data[index],
        peak,
        responses[level + 1].data[index],
      );
      const sigma = calculateLevelSigma(level + levelOffset) * stridePx;
      keypoints.push({
        x: (x + interpolatePeakOffset(data[index - 1], peak, data[index + 1])) * stridePx,
        y: (y + interpolatePeakOffset(data[index - width], peak, data[index + width])) * stridePx,
        sigma,
        isBright: peak > 0,
        strength: Math.abs(peak) * sigma ** SCALE_WEIGHT_EXPONENT,
        octaveImage: blurredImages[level - 1],
        stridePx,
      });
    }
  }
  return keypoints;
}

/**
 * Returns the maxCount strongest blobs, with x, y and sigma in pixels of image. They are ranked and not
 * thresholded, so faint veins yield as many as bold ones. One pixel of octaveImage spans stridePx.
 */
export function detectKeypoints(image, maxCount) {
  const keypoints = [];
  let baseImage = blurImage(image, BASE_SIGMA);
  for (let stridePx = 1; Math.min(baseImage.width, baseImage.height) >= MIN_OCTAVE_SIZE_PX; stridePx *= 2) {
    const octave = buildOctave(baseImage);
    for (let level = 1; level <= LEVELS_PER_OCTAVE; level += 1) {
      keypoints.push(...detectLevelKeypoints(octave, level, stridePx));
    }
    baseImage = downsampleImage(octave.blurredImages[LEVELS_PER_OCTAVE]);
  }
  return keypoints.sort((first, second) => second.strength - first.strength).slice(0, maxCount);
}
