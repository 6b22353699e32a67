import { UNCALCULATED_FORMULA_TEXT } from './formulaErrors.js';

/**
 * A merged value is stored in its first cell. It is copied down, but not across, so a band such as "Glossy series"
 * stays one cell. A row with no value of its own is only the lower part of a tall row, and stays empty.
 */
function fillMergedCells(rows, merges) {
  const hasValueByRow = rows.map((cells) => cells.some((cell) => cell !== null));
  for (const { top, bottom, left } of merges) {
    for (let index = top + 1; index <= Math.min(bottom, rows.length - 1); index += 1) {
      if (hasValueByRow[index]) rows[index][left] = rows[top][left];
    }
  }
}

/** Returns { rows, merges } as the sheet shows them. metadata comes from readSheetMetadata. Mutates rows. */
export function buildVisibleCells(rows, { merges, formulaCells, hiddenColumnRanges }) {
  const columnCount = rows[0]?.length ?? 0;
  const usedMerges = merges.filter(({ top, left }) => top < rows.length && left < columnCount);
  for (const { row, column, errorText = UNCALCULATED_FORMULA_TEXT } of formulaCells) {
    if (row <= rows.length && column <= columnCount) rows[row - 1][column - 1] ??= errorText;
  }
  fillMergedCells(rows, usedMerges);
  for (const { min, max } of hiddenColumnRanges) {
    for (const cells of rows) cells.fill(null, min - 1, max);
  }
  return { rows, merges: usedMerges };
}
