export const VIEW_SIZE_PX = 128;

/** Reflects coordinate into [0, length - 1), so that a view may extend past the image's edge. */
export function reflectCoordinate(coordinate, length) {
  const limit = length - 1.001;
  let reflected = coordinate;
  while (reflected < 0 || reflected > limit) reflected = reflected < 0 ? -reflected : 2 * limit - reflected;
  return reflected;
}

/**
 * Resamples a square RGB view bilinearly. centerX and centerY are in image pixels, stepX and stepY are image
 * pixels per view pixel, and angle is in radians. A positive keystone samples a trapezoid that widens downwards.
 */
export function renderView(
  image,
  { centerX, centerY, stepX, stepY, angle, keystone = 0 },
  size = VIEW_SIZE_PX,
) {
  const { width, height, pixels: source } = image;
  const pixels = new Uint8ClampedArray(3 * size * size);
  const [cosine, sine] = [Math.cos(angle), Math.sin(angle)];
  for (let y = 0; y < size; y += 1) {
    const rowScale = 1 / (1 - keystone * (y / size - 0.5));
    for (let x = 0; x < size; x += 1) {
      const offsetX = (x - size / 2) * stepX * rowScale;
      const offsetY = (y - size / 2) * stepY * rowScale;
      const sourceX = reflectCoordinate(centerX + offsetX * cosine - offsetY * sine, width);
      const sourceY = reflectCoordinate(centerY + offsetX * sine + offsetY * cosine, height);
      const column = sourceX | 0;
      const row = sourceY | 0;
      for (let channel = 0; channel < 3; channel += 1) {
        const top = 3 * (row * width + column) + channel;
        const bottom = top + 3 * width;
        const upper = source[top] + (source[top + 3] - source[top]) * (sourceX - column);
        const lower = source[bottom] + (source[bottom + 3] - source[bottom]) * (sourceX - column);
        pixels[3 * (y * size + x) + channel] = upper + (lower - upper) * (sourceY - row);
      }
    }
  }
  return { size, pixels };
}
