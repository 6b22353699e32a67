import { COLORS } from './styles.js';

const CORNER_RADIUS = 3;

function drawPlaceholder(pdf, x, y, size) {
  const tileSize = size * 0.18;
  pdf.rect(x, y, size, size).fill(COLORS.panel);
  for (const offsetX of [0.3, 0.52]) {
    for (const offsetY of [0.3, 0.52]) pdf.rect(x + size * offsetX, y + size * offsetY, tileSize, tileSize);
  }
  pdf.fill(COLORS.border);
}

/** Returns a square block showing jpegBytes, or a placeholder when it is null. */
export function createThumbnailBlock(pdf, jpegBytes, size) {
  return {
    height: size,
    draw(x, y) {
      pdf.save().roundedRect(x, y, size, size, CORNER_RADIUS).clip();
      if (jpegBytes) pdf.image(jpegBytes, x, y, { width: size, height: size });
      else drawPlaceholder(pdf, x, y, size);
      // The outline keeps a near-white tile visible on the page.
      pdf.restore().roundedRect(x, y, size, size, CORNER_RADIUS).lineWidth(0.5).stroke(COLORS.border);
    },
  };
}
