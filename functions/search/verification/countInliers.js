const MAX_HYPOTHESIS_COUNT = 25;
const MIN_GROUP_SIZE = 4;
const MAX_SCALE_RATIO = 1.35;
const MAX_ANGLE_ERROR_RADIANS = 0.45;
// In query pixels. It absorbs the perspective that a similarity transform cannot model.
const MAX_POSITION_ERROR_PX = 10;
// One match gives only a rough scale and rotation, so its error grows with the distance from that match.
const HYPOTHESIS_ERROR_PER_PX = 0.25;

/**
 * Returns the match with the transform that it implies. A transform maps product positions to query positions: it
 * scales and rotates, and moves source to target.
 */
function addTransform({ query, product }) {
  return {
    query,
    product,
    source: product,
    target: query,
    scale: query.sigma / product.sigma,
    rotation: query.angle - product.angle,
  };
}

function calculateCentroid(points) {
  return {
    x: points.reduce((sum, { x }) => sum + x, 0) / points.length,
    y: points.reduce((sum, { y }) => sum + y, 0) / points.length,
  };
}

/** Returns the least-squares similarity transform. matches must hold two distinct product positions. */
export function fitTransform(matches) {
  const source = calculateCentroid(matches.map(({ product }) => product));
  const target = calculateCentroid(matches.map(({ query }) => query));
  let dotSum = 0;
  let crossSum = 0;
  let squaredLengthSum = 0;
  for (const { query, product } of matches) {
    const [sourceX, sourceY] = [product.x - source.x, product.y - source.y];
    const [targetX, targetY] = [query.x - target.x, query.y - target.y];
    dotSum += sourceX * targetX + sourceY * targetY;
    crossSum += sourceX * targetY - sourceY * targetX;
    squaredLengthSum += sourceX ** 2 + sourceY ** 2;
  }
  return {
    source,
    target,
    scale: Math.hypot(dotSum, crossSum) / squaredLengthSum,
    rotation: Math.atan2(crossSum, dotSum),
  };
}

function calculateAngleDifference(first, second) {
  const turnCount = (first - second) / (2 * Math.PI);
  return Math.abs(turnCount - Math.floor(turnCount + 0.5)) * 2 * Math.PI;
}

/** Several times faster than Math.hypot, which guards against overflow. */
function calculateLength(x, y) {
  return Math.sqrt(x * x + y * y);
}

function selectInliers(matches, { source, target, scale, rotation }, errorPerPx) {
  const scaledCosine = scale * Math.cos(rotation);
  const scaledSine = scale * Math.sin(rotation);
  return matches.filter((match) => {
    if (calculateAngleDifference(match.rotation, rotation) > MAX_ANGLE_ERROR_RADIANS) return false;
    if (match.scale > scale * MAX_SCALE_RATIO || match.scale < scale / MAX_SCALE_RATIO) return false;
    const { query, product } = match;
    const offsetX = scaledCosine * (product.x - source.x) - scaledSine * (product.y - source.y);
    const offsetY = scaledSine * (product.x - source.x) + scaledCosine * (product.y - source.y);
    const errorPx = calculateLength(target.x + offsetX - query.x, target.y + offsetY - query.y);
    return errorPx <= MAX_POSITION_ERROR_PX + errorPerPx * calculateLength(offsetX, offsetY);
  });
}

/** Several query keypoints can match one product keypoint, and they are not independent evidence. */
function countProductKeypoints(matches) {
  return new Set(matches.map(({ product }) => `${Math.round(product.x)},${Math.round(product.y)}`)).size;
}

/** Returns the size of the largest group of MIN_GROUP_SIZE or more matches that agree on a similarity transform, or 0. */
export function countInliers(unsortedMatches) {
  const matches = unsortedMatches
    .toSorted((first, second) => first.distance - second.distance)
    .map(addTransform);
  const inlierCounts = matches
    .slice(0, MAX_HYPOTHESIS_COUNT)
    .map((transform) => selectInliers(matches, transform, HYPOTHESIS_ERROR_PER_PX))
    .filter((inliers) => inliers.length >= MIN_GROUP_SIZE && countProductKeypoints(inliers) >= MIN_GROUP_SIZE)
    .map((inliers) => countProductKeypoints(selectInliers(matches, fitTransform(inliers), 0)));
  return Math.max(0, ...inlierCounts);
}
