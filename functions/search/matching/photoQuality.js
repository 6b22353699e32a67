// Each limit is below the lowest value among the usable photos in docs/visual-search.md. Levels are 0 to 255.
import sharp from 'sharp';

const SIZE_PX = 128;
const HIGHLIGHT_QUANTILE = 0.99;
const MIN_HIGHLIGHT_LEVEL = 30;
const COARSE_STEP_PX = 8;
const MIN_COARSE_DETAIL = 1;
const NOISE_VARIANCE = 0.2;
const MIN_FINE_TO_COARSE_RATIO = 0.1;
// A bold pattern with soft edges has a low ratio too, but more fine detail than this.
const MAX_BLURRED_FINE_DETAIL = 2;

/** Returns the RMS difference of a pixel from its four neighbours at stepPx, which ignores even shading. */
function calculateDetail(levels, stepPx) {
  const rowStep = stepPx * SIZE_PX;
  let squareSum = 0;
  for (let y = stepPx; y < SIZE_PX - stepPx; y += 1) {
    for (let x = stepPx; x < SIZE_PX - stepPx; x += 1) {
      const index = y * SIZE_PX + x;
      const neighborSum =
        levels[index - stepPx] + levels[index + stepPx] + levels[index - rowStep] + levels[index + rowStep];
      squareSum += (levels[index] - neighborSum / 4) ** 2;
    }
  }
  return Math.sqrt(squareSum) / (SIZE_PX - 2 * stepPx);
}

/** Returns 'dark', 'blank' or 'blurred' for a photo that cannot be matched, or null. */
export async function findPhotoIssue(imageBuffer) {
  const levels = await sharp(imageBuffer)
    .resize(SIZE_PX, SIZE_PX)
    .flatten({ background: 'white' })
    .greyscale()
    .raw()
    .toBuffer();
  if (levels.toSorted()[Math.floor(levels.length * HIGHLIGHT_QUANTILE)] < MIN_HIGHLIGHT_LEVEL) return 'dark';
  const coarseDetail = calculateDetail(levels, COARSE_STEP_PX);
  if (coarseDetail < MIN_COARSE_DETAIL) return 'blank';
  const fineDetail = Math.sqrt(Math.max(0, calculateDetail(levels, 1) ** 2 - NOISE_VARIANCE));
  const minFineDetail = Math.min(MIN_FINE_TO_COARSE_RATIO * coarseDetail, MAX_BLURRED_FINE_DETAIL);
  return fineDetail < minFineDetail ? 'blurred' : null;
}
