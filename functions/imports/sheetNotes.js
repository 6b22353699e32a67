// A note is text that describes the rows below it: the sheet's name, a title, or a row with one filled cell.
import { formatCell, listNonEmptyTexts } from './cellText.js';
import { listHeadingCurrencySigns } from './currencySigns.js';
import { isUnitText, listPriceBases } from './units.js';

const CLAUSE_SEPARATOR_PATTERN = /[;|]|, |(?<=\p{L}{4}|ft|box)\. /u;
const PRICE_WORD_PATTERN = /\b(price[sd]?|pricing|pricelist|rates?|mrp)\b/i;
const OTHER_CHARGE_PATTERN =
  /\b(freight|transport|(un)?loading|laying|packing|insurance|delivery|discount|add|less)\b.*/i;
const SIDE = String.raw`\d+(?:\.\d+)?\s*(?:mm|cm|inch(?:es)?|ft|feet|["'’”])?`;
const SIZE_PATTERN = new RegExp(String.raw`${SIDE}\s*[x×*]\s*${SIDE}`, 'gi');

/** The unit in 'Freight Rs 2 per sq ft' is not that of the prices. */
function listStatedBases(text) {
  const clauses = text
    .split(CLAUSE_SEPARATOR_PATTERN)
    .map((clause) => clause.replace(OTHER_CHARGE_PATTERN, ''));
  const isAboutPrices = clauses.some(
    (clause) => PRICE_WORD_PATTERN.test(clause) || listHeadingCurrencySigns(clause).length > 0,
  );
  return isAboutPrices || isUnitText(text) ? listPriceBases(clauses.join(' ')) : [];
}

/** Returns { row, text } for each title above the headings and each row with one filled cell. */
export function listNoteRows({ titleRecords, records }) {
  const noteRecords = records.filter(({ cells }) => listNonEmptyTexts(cells).length === 1);
  return [...titleRecords, ...noteRecords].map(({ row, cells }) => ({
    row,
    text: listNonEmptyTexts(cells).join(' '),
  }));
}

/** Returns { row, priceBases, sizeTexts } for each note, in order. */
export function listNotes(table) {
  return [{ row: 0, text: formatCell(table.sheetName) }, ...listNoteRows(table)].map(({ row, text }) => ({
    row,
    priceBases: listStatedBases(text),
    sizeTexts: text.match(SIZE_PATTERN) ?? [],
  }));
}

/** Returns a function that gives a row the values under key of the nearest note above it that has any, or null. */
export function createNoteLookup(notes, key) {
  const relevantNotes = notes.filter((note) => note[key].length > 0);
  return (row) => relevantNotes.findLast((note) => note.row < row)?.[key] ?? null;
}
