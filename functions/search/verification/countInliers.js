const MAX_HYPOTHESIS_COUNT = 25;
const MAX_SCALE_RATIO = 1.35;
const MAX_ANGLE_ERROR_RADIANS = 0.45;
// In query pixels. It absorbs the perspective that a similarity transform cannot model.
const MAX_POSITION_ERROR_PX = 10;
// One match gives only a rough scale and rotation, so its error grows with the distance from that match.
const HYPOTHESIS_ERROR_PER_PX = 0.25;

/** A transform maps product positions to query positions: it scales and rotates, and moves source to target. */
function createTransform({ query, product }) {
  return {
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

function selectInliers(matches, { source, target, scale, rotation }, errorPerPx) {
  const scaledCosine = scale * Math.cos(rotation);
  const scaledSine = scale * Math.sin(rotation);
  return matches.filter(({ query, product }) => {
    const scaleRatio = query.sigma / product.sigma / scale;
    if (scaleRatio > MAX_SCALE_RATIO || scaleRatio < 1 / MAX_SCALE_RATIO) return false;
    if (Math.cos(query.angle - product.angle - rotation) < Math.cos(MAX_ANGLE_ERROR_RADIANS)) return false;
    const offsetX = scaledCosine * (product.x - source.x) - scaledSine * (product.y - source.y);
    const offsetY = scaledSine * (product.x - source.x) + scaledCosine * (product.y - source.y);
    const errorPx = Math.hypot(target.x + offsetX - query.x, target.y + offsetY - query.y);
    return errorPx <= MAX_POSITION_ERROR_PX + errorPerPx * Math.hypot(offsetX, offsetY);
  });
}

/** Several query keypoints can match one product keypoint, and they are not independent evidence. */
function countProductKeypoints(matches) {
  return new Set(matches.map(({ product }) => `${Math.round(product.x)},${Math.round(product.y)}`)).size;
}

/** Returns the size of the largest group of two or more matches that agree on a similarity transform, or 0. */
export function countInliers(matches) {
  const hypotheses = matches
    .toSorted((first, second) => first.distance - second.distance)
    .slice(0, MAX_HYPOTHESIS_COUNT)
    .map(createTransform);
  const inlierCounts = hypotheses
    .map((transform) => selectInliers(matches, transform, HYPOTHESIS_ERROR_PER_PX))
    .filter((inliers) => countProductKeypoints(inliers) >= 2)
    .map((inliers) => countProductKeypoints(selectInliers(matches, fitTransform(inliers), 0)));
  return Math.max(0, ...inlierCounts);
}
