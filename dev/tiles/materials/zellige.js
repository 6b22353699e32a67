import { clampUnit, createNoiseField } from '../fields.js';
import { blendColour, parseColour, renderPixels } from '../raster.js';

const HIGHLIGHT_COLOUR = parseColour('#FFFFFF');
const GROUT_HALF_WIDTH = 0.0036;

/** A grid of handmade pieces. palette: [light, dark, grout]. gloss is 1 for zellige and near 0 for cotto. */
export function renderZellige(
  context,
  { palette, columnCount = 5, rowCount = 5, isStaggered = false, gloss = 1 },
) {
  const { widthPx, heightPx, random } = context;
  const [baseColour, darkColour, groutColour] = palette.map(parseColour);
  const [cellWidth, cellHeight] = [widthPx / columnCount, heightPx / rowCount];
  const glaze = createNoiseField(context, { stepPx: 3, frequency: 5, octaves: 5, gain: 0.55 });
  const edgeOffsets = createNoiseField(context, { stepPx: 6, frequency: 8, octaves: 3 });
  const cells = Array.from({ length: (columnCount + 1) * rowCount }, () => ({
    tone: 0.08 + random() * 0.72,
    tilt: random() - 0.5,
    // Each piece reads other rows of the glaze field, so that no pattern continues across a joint.
    glazeOffset: Math.floor(Math.floor(random() * rowCount) * cellHeight) * widthPx,
  }));

  return renderPixels(context, { baseColour, grainLevels: 14 - 11 * gloss }, (pixel, index, x, y) => {
    const row = Math.floor(y / cellHeight);
    const shiftedX = isStaggered ? x + ((row % 2) * cellWidth) / 2 : x;
    const column = Math.floor(shiftedX / cellWidth);
    const cell = cells[row * (columnCount + 1) + column];
    const localX = shiftedX / cellWidth - column - 0.5;
    const localY = y / cellHeight - row - 0.5;
    const marginX = (0.5 - Math.abs(localX)) * cellWidth + 3 * cell.tilt * localY;
    const marginY = (0.5 - Math.abs(localY)) * cellHeight - 3 * cell.tilt * localX;
    const edgeDistance = Math.min(marginX, marginY) + edgeOffsets[index] - GROUT_HALF_WIDTH * widthPx;
    const bevel = clampUnit(1 - edgeDistance / 4);
    const isLitEdge = (marginX < marginY ? localX : localY) < 0;
    const glazeDepth = glaze[(index + cell.glazeOffset) % (widthPx * heightPx)];
    const reflection = clampUnit(-glazeDepth - 1.4 * cell.tilt * (localX + localY) - 0.15);

    blendColour(pixel, darkColour, cell.tone + 0.26 * glazeDepth + 0.4 * cell.tilt * (localX + localY));
    blendColour(pixel, darkColour, 0.3 * clampUnit(1 - edgeDistance / 14) + (isLitEdge ? 0 : 0.7 * bevel));
    blendColour(pixel, HIGHLIGHT_COLOUR, gloss * 0.28 * (reflection * reflection + (isLitEdge ? bevel : 0)));
    blendColour(pixel, groutColour, 0.5 - edgeDistance);
  });
}
