// Scene coordinates are POV-Ray's: metres, left-handed, with y up.
const MM_PER_METER = 1000;
const NORMAL_REFLECTANCE = 0.045;

const calculateDotProduct = (first, second) =>
  first[0] * second[0] + first[1] * second[1] + first[2] * second[2];

function calculateCrossProduct(first, second) {
  return [
    first[1] * second[2] - first[2] * second[1],
    first[2] * second[0] - first[0] * second[2],
    first[0] * second[1] - first[1] * second[0],
  ];
}

/** Returns the direction of the ray through an image position, given as fractions from the top left corner. */
export function calculateRay({ yawDegrees, focalLength, shiftY }, imageX, imageY) {
  const yaw = (yawDegrees * Math.PI) / 180;
  const cosine = Math.cos(yaw);
  const sine = Math.sin(yaw);
  const right = imageX - 0.5;
  return [right * cosine + focalLength * sine, 0.5 - imageY + shiftY, focalLength * cosine - right * sine];
}

/** Returns a plane of a scene's surface in the form that intersectPlane takes, relative to camera. */
export function buildCameraPlane({ origin, xAxis, yAxis }, camera) {
  const normal = calculateCrossProduct(xAxis, yAxis);
  const offset = origin.map((coordinate, index) => coordinate - camera.position[index]);
  const [normalOffset, xOffset, yOffset] = [normal, xAxis, yAxis].map((axis) =>
    calculateDotProduct(offset, axis),
  );
  return { normal, xAxis, yAxis, normalOffset, xOffset, yOffset };
}

function calculateDistance(plane, ray) {
  return plane.normalOffset / calculateDotProduct(ray, plane.normal);
}

/** Returns the first of planes that ray meets, or null. */
export function findNearestPlane(planes, ray) {
  let nearestPlane = null;
  let nearestDistance = Infinity;
  for (const plane of planes) {
    const distance = calculateDistance(plane, ray);
    if (distance > 0 && distance < nearestDistance) {
      nearestPlane = plane;
      nearestDistance = distance;
    }
  }
  return nearestPlane;
}

/** Returns the position { x, y } on plane where ray meets it, in millimetres from its origin. */
export function intersectPlane(plane, ray) {
  const distance = calculateDistance(plane, ray);
  return {
    x: MM_PER_METER * (distance * calculateDotProduct(ray, plane.xAxis) - plane.xOffset),
    y: MM_PER_METER * (distance * calculateDotProduct(ray, plane.yAxis) - plane.yOffset),
  };
}

/** Returns Schlick's approximation of the share of light that a polished plane reflects along ray. */
export function calculateFresnel(plane, ray) {
  const cosine = Math.abs(calculateDotProduct(ray, plane.normal)) / Math.sqrt(calculateDotProduct(ray, ray));
  return NORMAL_REFLECTANCE + (1 - NORMAL_REFLECTANCE) * (1 - cosine) ** 5;
}
