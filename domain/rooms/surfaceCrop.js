import { findSurfaceId } from './findSurfaceId.js';

const SAMPLE_COUNT = 20;
const SAMPLE_POSITIONS = Array.from({ length: SAMPLE_COUNT }, (_, index) => (index + 0.5) / SAMPLE_COUNT);
// A floor's crop is raised by this fraction of the picture, to include the furniture that gives it scale.
const FLOOR_CROP_RISE = 0.17;

/** Returns where a crop of aspectRatio shows surface in the square picture, from 0 (top) to 1 (bottom). */
export function calculateCropPosition(sceneId, surface, aspectRatio) {
  const sampleYs = SAMPLE_POSITIONS.flatMap((x) =>
    SAMPLE_POSITIONS.filter((y) => findSurfaceId(sceneId, { x, y }) === surface.id),
  );
  const meanY = sampleYs.reduce((sum, y) => sum + y, 0) / sampleYs.length;
  const centerY = surface.kind === 'floor' ? meanY - FLOOR_CROP_RISE : meanY;
  const cropHeight = 1 / aspectRatio;
  return Math.min(Math.max((centerY - cropHeight / 2) / (1 - cropHeight), 0), 1);
}
