// Everything about a scene's pixels that no choice of tile changes.
import {
  buildCameraPlane,
  calculateFresnel,
  calculateRay,
  findNearestPlane,
  intersectPlane,
} from './rays.js';

// A pixel's footprint on its plane is a parallelogram around (x, y), with a major and a minor side, in millimetres.
const SAMPLE_FIELD_NAMES = ['x', 'y', 'majorX', 'majorY', 'minorX', 'minorY', 'log2Footprint', 'fresnel'];

// A longer footprint takes two texture reads along its major side, since one would blur it across.
const MAX_READ_ASPECT_RATIO = 1.6;

function listCoveredPixels(mask, channel) {
  const pixelIndexes = [];
  for (let pixelIndex = 0; pixelIndex < mask.length / 3; pixelIndex += 1) {
    if (mask[3 * pixelIndex + channel] > 0) pixelIndexes.push(pixelIndex);
  }
  return Uint32Array.from(pixelIndexes);
}

function calculateSide(plane, ray, center) {
  const { x, y } = intersectPlane(plane, ray);
  return { x: x - center.x, y: y - center.y, length: Math.sqrt((x - center.x) ** 2 + (y - center.y) ** 2) };
}

/** Returns parallel arrays with an element for each pixel that shows surface. */
function calculateSurfaceSamples(camera, surface, { mask, sizePx }, channel) {
  const planes = surface.planes.map((plane) => buildCameraPlane(plane, camera));
  const pixelIndexes = listCoveredPixels(mask, channel);
  const coverage = new Uint8Array(pixelIndexes.map((pixelIndex) => mask[3 * pixelIndex + channel]));
  const isElongated = new Uint8Array(pixelIndexes.length);
  const samples = Object.fromEntries(
    SAMPLE_FIELD_NAMES.map((name) => [name, new Float32Array(pixelIndexes.length)]),
  );

  pixelIndexes.forEach((pixelIndex, index) => {
    const imageX = ((pixelIndex % sizePx) + 0.5) / sizePx;
    const imageY = (Math.floor(pixelIndex / sizePx) + 0.5) / sizePx;
    const ray = calculateRay(camera, imageX, imageY);
    const plane = findNearestPlane(planes, ray);
    if (!plane) {
      throw new RangeError(`Surface ${surface.id} has no plane at image position ${imageX}, ${imageY}`);
    }

    const center = intersectPlane(plane, ray);
    const across = calculateSide(plane, calculateRay(camera, imageX + 1 / sizePx, imageY), center);
    const down = calculateSide(plane, calculateRay(camera, imageX, imageY + 1 / sizePx), center);
    const major = across.length > down.length ? across : down;
    const minor = major === across ? down : across;
    samples.x[index] = center.x;
    samples.y[index] = center.y;
    samples.majorX[index] = major.x;
    samples.majorY[index] = major.y;
    samples.minorX[index] = minor.x;
    samples.minorY[index] = minor.y;
    isElongated[index] = major.length > MAX_READ_ASPECT_RATIO * minor.length;
    samples.log2Footprint[index] = Math.log2(
      Math.max(minor.length, major.length / (isElongated[index] ? 2 : 1)),
    );
    samples.fresnel[index] = calculateFresnel(plane, ray);
  });
  return { pixelIndexes, coverage, isElongated, ...samples };
}

/** Returns scene with its layers, and with samples in each surface. */
export function prepareScene(scene, layers) {
  const surfaces = scene.surfaces.map((surface, channel) => ({
    ...surface,
    samples: calculateSurfaceSamples(scene.camera, surface, layers, channel),
  }));
  return { ...scene, layers, surfaces };
}
