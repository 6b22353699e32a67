export const SEARCH_PHOTO_EDGE_PX = 512;
export const MIN_CONFIDENT_SCORE = 0.5;

/** Returns the pixels of photo inside a square guide of guideSize, centred in a viewfinder that the photo covers. */
export function calculateGuideCrop(photo, viewfinder) {
  const pixelsPerPoint = Math.min(photo.width / viewfinder.width, photo.height / viewfinder.height);
  const edgePx = Math.floor(viewfinder.guideSize * pixelsPerPoint);

  return {
    originX: Math.floor((photo.width - edgePx) / 2),
    originY: Math.floor((photo.height - edgePx) / 2),
    width: edgePx,
    height: edgePx,
  };
}
