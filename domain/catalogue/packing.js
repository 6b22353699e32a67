import { Decimal } from '../common/decimal.js';
import { formatCount, formatTileSize } from '../common/formatting.js';

const MM2_PER_M2 = 1_000_000;
const COVERAGE_TOLERANCE = '0.02';

/** Returns a Decimal. */
export function calculateTileAreaM2({ w, h }, piecesPerBox) {
  return new Decimal(w).times(h).times(piecesPerBox).dividedBy(MM2_PER_M2);
}

/** Returns a message for the user if boxCoverageM2 differs from the area of the box's pieces, or null. */
export function findCoverageWarning({ sizeMm, piecesPerBox, boxCoverageM2 }) {
  const tileAreaM2 = calculateTileAreaM2(sizeMm, piecesPerBox);
  if (tileAreaM2.minus(boxCoverageM2).abs().lessThanOrEqualTo(tileAreaM2.times(COVERAGE_TOLERANCE))) {
    return null;
  }
  return `Box coverage is ${boxCoverageM2} m², but ${formatCount(piecesPerBox, 'piece')} of ${formatTileSize(sizeMm)} would cover ${tileAreaM2.toFixed()} m². Check all three.`;
}
