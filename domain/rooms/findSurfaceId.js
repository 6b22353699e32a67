import { SCENES } from './scenes/index.js';

/** Returns the ID of the surface at a point of the picture, or null. x and y run from 0 to 1, from the top left. */
export function findSurfaceId(sceneId, { x, y }) {
  const { tapMap, surfaces } = SCENES[sceneId];
  const surfaceIndex = tapMap[Math.floor(y * tapMap.length)]?.[Math.floor(x * tapMap.length)];
  return surfaces[surfaceIndex]?.id ?? null;
}
