import { MAX_NAME_LENGTH } from '../../domain/common/limits.js';
import { cleanText } from '../../domain/common/textInput.js';

const SAMPLED_ROW_COUNT = 1000;
// Spreadsheets show 15 significant digits; the rest is floating-point noise.
const SIGNIFICANT_DIGIT_COUNT = 15;
// Most cells are printable ASCII with single spaces, which needs no cleaning.
const CLEAN_TEXT_PATTERN = /^[!-~]+( [!-~]+)*$/;

/** Returns a cell (string, number, boolean, Date or null) as one trimmed line. */
export function formatCell(cell) {
  if (typeof cell === 'string' && cell.length <= MAX_NAME_LENGTH && CLEAN_TEXT_PATTERN.test(cell)) {
    return cell;
  }
  if (typeof cell === 'number') return String(Number(cell.toPrecision(SIGNIFICANT_DIGIT_COUNT)));
  if (cell instanceof Date) return cell.toDateString();
  return cleanText(String(cell ?? '').replace(/\p{Cc}/gu, ' ')).replace(/\s+/g, ' ');
}

export function listNonEmptyTexts(cells) {
  return cells.map(formatCell).filter(Boolean);
}

/** Returns { header, sample } for each column of a table. sample is its first value, or ''. */
export function listColumnSamples({ headers, records }) {
  const firstRecords = records.slice(0, SAMPLED_ROW_COUNT);
  return headers.map((header, index) => {
    const sampleRecord = firstRecords.find(({ cells }) => formatCell(cells[index]));
    return { header, sample: formatCell(sampleRecord?.cells[index]) };
  });
}
