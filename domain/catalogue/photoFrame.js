// A frame is a square, { centerX, centerY, edge }, on a photo that is shown at bounds, { width, height }.

const INITIAL_EDGE_RATIO = 0.8;
const MIN_EDGE_RATIO = 0.15;

/** Returns the largest size with photo's aspect ratio that fits maxSize. */
export function fitPhoto(photo, maxSize) {
  const scale = Math.min(maxSize.width / photo.width, maxSize.height / photo.height);
  return { width: photo.width * scale, height: photo.height * scale };
}

export function buildInitialFrame({ width, height }) {
  return { centerX: width / 2, centerY: height / 2, edge: Math.min(width, height) * INITIAL_EDGE_RATIO };
}

/** Returns frame moved and scaled, but still inside bounds. Gestures call it on the UI thread. */
export function transformFrame(frame, { offsetX = 0, offsetY = 0, scale = 1 }, { width, height }) {
  'worklet';
  const clamp = (value, min, max) => Math.min(Math.max(value, min), max);
  const maxEdge = Math.min(width, height);
  const edge = clamp(frame.edge * scale, maxEdge * MIN_EDGE_RATIO, maxEdge);
  return {
    centerX: clamp(frame.centerX + offsetX, edge / 2, width - edge / 2),
    centerY: clamp(frame.centerY + offsetY, edge / 2, height - edge / 2),
    edge,
  };
}

/** Returns the pixels of photo inside frame. */
export function calculateFrameCrop(photo, { frame, bounds }) {
  const scale = photo.width / bounds.width;
  const edgePx = Math.min(Math.max(1, Math.round(frame.edge * scale)), photo.width, photo.height);
  const calculateOrigin = (center, lengthPx) =>
    Math.min(Math.max(0, Math.round(center * scale - edgePx / 2)), lengthPx - edgePx);
  return {
    originX: calculateOrigin(frame.centerX, photo.width),
    originY: calculateOrigin(frame.centerY, photo.height),
    width: edgePx,
    height: edgePx,
  };
}
