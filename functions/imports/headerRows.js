// countFields(cells) returns how many of an import's fields a row names as headings.
import { formatCell, listNonEmptyTexts } from './cellText.js';
import { isUnitText } from './units.js';

export const HEADER_SEARCH_ROW_COUNT = 50;
// A title such as "Price list" names one field.
const MIN_HEADER_FIELD_COUNT = 2;
const MAX_MERGED_HEADER_ROW_COUNT = 3;

function compareHeaderRows(first, second) {
  const isUnrecognized = first.fieldCount === 0 && second.fieldCount === 0;
  return isUnrecognized ? second.cellCount - first.cellCount : second.fieldCount - first.fieldCount;
}

/** Finds the first row that names the most fields or, where none is recognised, has the most cells. */
export function findHeaderRow(rows, countFields) {
  const candidates = rows.slice(0, HEADER_SEARCH_ROW_COUNT).map((cells, headerIndex) => {
    const fieldCount = countFields(cells);
    return {
      headerIndex,
      fieldCount: fieldCount >= MIN_HEADER_FIELD_COUNT ? fieldCount : 0,
      cellCount: listNonEmptyTexts(cells).length,
    };
  });
  return candidates.sort(compareHeaderRows)[0] ?? { headerIndex: 0, fieldCount: 0, cellCount: 0 };
}

/** Returns the sheet ({ rows }) with the best header row. */
export function selectBestSheet(sheets, countFields) {
  const candidates = sheets.map((sheet) => ({ sheet, ...findHeaderRow(sheet.rows, countFields) }));
  return candidates.sort(compareHeaderRows)[0].sheet;
}

/**
 * Returns { headers, top, bottom }, with the indexes of the first and last header row. Those include the rows that
 * a heading is merged over, and a row of units directly below. A heading merged across columns heads each of them.
 */
export function buildHeaders({ rows, merges }, headerIndex) {
  const headerMerges = merges.filter(
    ({ top, bottom }) =>
      top <= headerIndex && headerIndex <= bottom && bottom - top < MAX_MERGED_HEADER_ROW_COUNT,
  );
  const top = Math.min(headerIndex, ...headerMerges.map((merge) => merge.top));
  const mergedBottom = Math.max(headerIndex, ...headerMerges.map((merge) => merge.bottom));
  const hasUnitRow = (rows[mergedBottom + 1] ?? []).map(formatCell).every(isUnitText);
  const bottom = mergedBottom + (hasUnitRow ? 1 : 0);

  const headerRows = rows.slice(top, bottom + 1);
  const groupMerges = merges.filter((merge) => merge.top === top && merge.right > merge.left);
  const headers = (rows[headerIndex] ?? []).map((_, index) => {
    const texts = listNonEmptyTexts(headerRows.map((cells) => cells[index]));
    const group = texts.length > 0 && groupMerges.find(({ left, right }) => left < index && index <= right);
    return [...new Set(listNonEmptyTexts([group ? rows[top][group.left] : null, ...texts]))].join(' ');
  });
  return { headers, top, bottom };
}
