export function buildPlane(size, getValue) {
  return {
    size,
    values: Float32Array.from({ length: size * size }, (_, index) =>
      getValue(index % size, Math.floor(index / size)),
    ),
  };
}
