// A layout divides a plane into cells. A cell is one tile with half a joint around it. Lengths are in millimetres.
import { DEFAULT_WASTE_PCT } from '../quotes/pricing.js';

export const LAYOUT_LABELS = {
  straight: 'Straight',
  halfOffset: 'Half offset',
  thirdOffset: 'Third offset',
  diagonal: 'Diagonal',
  herringbone: 'Herringbone',
};

const OFFSET_RATIO_BY_LAYOUT = { straight: 0, halfOffset: 1 / 2, thirdOffset: 1 / 3, diagonal: 0 };
// Admits a 1:2 tile whose sides are a few millimetres off, such as 300 × 597.
const MIN_HERRINGBONE_ASPECT_RATIO = 1.9;
const ANGLED_LAYOUT_WASTE_PCT = '15';

export function listLayouts({ w, h }) {
  const isElongated = Math.max(w, h) / Math.min(w, h) >= MIN_HERRINGBONE_ASPECT_RATIO;
  return Object.keys(LAYOUT_LABELS).filter((layout) => isElongated || layout !== 'herringbone');
}

/** Such a layout runs at 45° to the walls. */
function isAngledLayout(layout) {
  return layout === 'diagonal' || layout === 'herringbone';
}

export function getSuggestedWastePct(layout) {
  return isAngledLayout(layout) ? ANGLED_LAYOUT_WASTE_PCT : DEFAULT_WASTE_PCT;
}

// A cell locator sets location.{ column, row, u, v }, and returns whether that cell is turned by 90°.

/** Each course runs along the tiles' long side, and is shifted by offsetRatio of it from the one before. */
function createGridLocator(cellWidth, cellHeight, offsetRatio) {
  const rowShift = cellWidth >= cellHeight ? cellWidth * offsetRatio : 0;
  const columnShift = cellWidth >= cellHeight ? 0 : cellHeight * offsetRatio;

  return function locateCell(x, y, location) {
    const shiftedX = x - Math.floor(y / cellHeight) * rowShift;
    const shiftedY = y - Math.floor(x / cellWidth) * columnShift;
    location.column = Math.floor(shiftedX / cellWidth);
    location.row = Math.floor(shiftedY / cellHeight);
    location.u = shiftedX - location.column * cellWidth;
    location.v = shiftedY - location.row * cellHeight;
    return false;
  };
}

/**
 * Horizontal and vertical cells form alternate diagonal bands: column counts the bands, and row the cells in one.
 * The pattern repeats at (short, short) along a band, and at (long, -long) from one pair of bands to the next.
 */
function createHerringboneLocator(cellWidth, cellHeight) {
  const long = Math.max(cellWidth, cellHeight);
  const short = Math.min(cellWidth, cellHeight);
  const isLandscape = cellWidth >= cellHeight;

  return function locateCell(x, y, location) {
    let pairIndex = Math.floor((x - y + short) / (2 * long));
    let row = Math.floor((y + pairIndex * long) / short);
    let cellX = x - pairIndex * long - row * short;
    const isHorizontal = cellX >= 0 && cellX < long;
    if (!isHorizontal) {
      if (cellX < 0) pairIndex -= 1;
      row = Math.floor((x - (pairIndex + 1) * long) / short);
      cellX = x - (pairIndex + 1) * long - row * short;
    }
    const cellY = y + pairIndex * long - row * short + (isHorizontal ? 0 : long - short);

    const isCellTurned = isHorizontal !== isLandscape;
    location.column = 2 * pairIndex + (isHorizontal ? 0 : 1);
    location.row = row;
    location.u = isCellTurned ? cellY : cellX;
    location.v = isCellTurned ? cellHeight - cellX : cellY;
    return isCellTurned;
  };
}

/**
 * Returns locateTile(xMm, yMm, location), which runs per pixel and so writes its result into location:
 * column and row identify the cell, u and v are the position in it along sizeMm.w and sizeMm.h, and
 * (cosine, sine) is the direction of u on the plane. The direction of v is (-sine, cosine).
 */
export function createTileLocator({ layout, isTurned, sizeMm, jointWidthMm }) {
  const cellWidth = sizeMm.w + jointWidthMm;
  const cellHeight = sizeMm.h + jointWidthMm;
  const locateCell =
    layout === 'herringbone'
      ? createHerringboneLocator(cellWidth, cellHeight)
      : createGridLocator(cellWidth, cellHeight, OFFSET_RATIO_BY_LAYOUT[layout]);
  const angle = (isAngledLayout(layout) ? Math.PI / 4 : 0) + (isTurned ? Math.PI / 2 : 0);
  const cosine = Math.cos(angle);
  const sine = Math.sin(angle);

  return function locateTile(xMm, yMm, location) {
    const isCellTurned = locateCell(xMm * cosine + yMm * sine, yMm * cosine - xMm * sine, location);
    location.cosine = isCellTurned ? -sine : cosine;
    location.sine = isCellTurned ? cosine : sine;
  };
}
