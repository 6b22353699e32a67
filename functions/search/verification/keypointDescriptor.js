import { packBits } from './binaryDescriptor.js';
import { sampleImage } from './luminanceImage.js';

const GRID_SIZE = 8;
const ORIENTATION_CELL_SIGMAS = 0.7;
const DESCRIPTOR_CELL_SIGMAS = 1.6;
const ORIENTATION_WINDOW_CELLS = 4.5;

/** Returns the gradient of each cell in a GRID_SIZE² grid, centered on the keypoint and rotated by angle. */
function sampleGradients({ x, y, sigma, octaveImage, stridePx }, angle, cellSigmas) {
  const stepX = Math.cos(angle) * sigma * cellSigmas;
  const stepY = Math.sin(angle) * sigma * cellSigmas;
  const halfSize = GRID_SIZE / 2;
  const corners = [];
  for (let row = -halfSize; row <= halfSize; row += 1) {
    for (let column = -halfSize; column <= halfSize; column += 1) {
      const cornerX = x + column * stepX - row * stepY;
      const cornerY = y + column * stepY + row * stepX;
      corners.push(sampleImage(octaveImage, cornerX / stridePx, cornerY / stridePx));
    }
  }
  const gradients = [];
  for (let row = 0; row < GRID_SIZE; row += 1) {
    for (let column = 0; column < GRID_SIZE; column += 1) {
      const top = row * (GRID_SIZE + 1) + column;
      const bottom = top + GRID_SIZE + 1;
      gradients.push({
        gradientX: corners[top + 1] - corners[top] + corners[bottom + 1] - corners[bottom],
        gradientY: corners[bottom] - corners[top] + corners[bottom + 1] - corners[top + 1],
        squaredRadius: (row + 0.5 - halfSize) ** 2 + (column + 0.5 - halfSize) ** 2,
      });
    }
  }
  return gradients;
}

/** Returns the main axis of the structure tensor (across a vein), pointing to the brighter side, in radians. */
export function calculateOrientation(keypoint) {
  const sums = { x: 0, y: 0, xx: 0, yy: 0, xy: 0 };
  for (const { gradientX, gradientY, squaredRadius } of sampleGradients(
    keypoint,
    0,
    ORIENTATION_CELL_SIGMAS,
  )) {
    const weight = Math.max(0, 1 - squaredRadius / ORIENTATION_WINDOW_CELLS ** 2);
    sums.x += weight * gradientX;
    sums.y += weight * gradientY;
    sums.xx += weight * gradientX * gradientX;
    sums.yy += weight * gradientY * gradientY;
    sums.xy += weight * gradientX * gradientY;
  }
  const axisAngle = Math.atan2(2 * sums.xy, sums.xx - sums.yy) / 2;
  const gradientAlongAxis = sums.x * Math.cos(axisAngle) + sums.y * Math.sin(axisAngle);
  return gradientAlongAxis >= 0 ? axisAngle : axisAngle + Math.PI;
}

/** Returns the packed signs of the gradients around the keypoint. Signs ignore exposure and local contrast. */
export function calculateDescriptor(keypoint, angle) {
  const bits = [];
  for (const { gradientX, gradientY } of sampleGradients(keypoint, angle, DESCRIPTOR_CELL_SIGMAS)) {
    bits.push(gradientX > 0, gradientY > 0);
  }
  return packBits(bits);
}
