import { formatCell, listNonEmptyTexts } from './cellText.js';
import { extractUnit } from './units.js';

export const HEADER_SEARCH_ROW_COUNT = 50;
// A title such as "Price list" names one field.
const MIN_HEADER_FIELD_COUNT = 2;

// The first match gives a header's field, and among a field's columns the earliest pattern wins.
const HEADER_PATTERNS = [
  [null, /\b(hsn|bar ?code|total|thickness|tax code|(gst|vat|tax|discount) rate|pallet)\b|^price currency$/],
  [null, /\b(price|rate|mrp) (per )?(pcs?|piece|tile)\b|\b(colou?r|shade|brand|finish|size) code\b/],
  ['price', /\b(prices?|rates?|mrp)\b/],
  [null, /\b(weight|wt|kgs?|lbs?)\b.*\b(pcs?|piece|tile|sq\w*|m2?|sft)\b|\b(piece|tile) (weight|wt)\b/],
  ['weight', /\bgross (weight|wt)\b/],
  ['weight', /\b(weight|wt|kgs?|lbs?)\b/],
  ['code', /\b(code|sku)\b|^(item|product)code$/],
  ['piecesPerBox', /\b(pcs|pieces)\b|\b(tiles|qty|quantity|nos) (per )?(box|carton|ctn)\b/],
  [
    'tags',
    /^(tags?|keywords?|uses?|usage|applications?( areas?)?|area of (use|application)|suitable for|look|style|body( type)?|category)$/,
  ],
  ['boxCoverage', /\bcoverage\b|^(box )?area\b/],
  ['size', /\b(size|dimensions?|format)\b/],
  ['brand', /\b(brand|manufacturer|make)\b/],
  ['finish', /\b(finish|surface)\b/],
  ['colour', /\b(colou?r|shade)\b/],
  ['name', /^((product|item|tile|design) ?)?name$/],
  ['code', /^(item|article|product|design|model) (no|number|id)$|^ref(erence)?$/],
  ['name', /\bdescription\b|^(product|item|tile|design|title)$/],
];

/** Returns { field, rank }. field is null for a column that is not imported. */
function classifyHeader(header) {
  const words = header
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .toLowerCase()
    .replace(/[^a-z\d]+/g, ' ')
    .trim();
  const rank = HEADER_PATTERNS.findIndex(([, pattern]) => pattern.test(words));
  if (rank >= 0) return { field: HEADER_PATTERNS[rank][0], rank };
  const field = extractUnit('boxCoverage', header).unit ? 'boxCoverage' : null;
  return { field, rank: HEADER_PATTERNS.length };
}

/** Returns the indexes of the headers that name field equally well. */
export function listFieldColumns(headers, field) {
  const matches = headers
    .map((header, index) => ({ ...classifyHeader(header), index }))
    .filter((match) => match.field === field);
  const bestRank = Math.min(...matches.map(({ rank }) => rank));
  return matches.filter(({ rank }) => rank === bestRank).map(({ index }) => index);
}

function countHeaderFields(cells) {
  const fields = new Set(cells.map((cell) => classifyHeader(formatCell(cell)).field).filter(Boolean));
  return fields.size >= MIN_HEADER_FIELD_COUNT ? fields.size : 0;
}

function compareHeaderRows(first, second) {
  const isUnrecognized = first.fieldCount === 0 && second.fieldCount === 0;
  return isUnrecognized ? second.cellCount - first.cellCount : second.fieldCount - first.fieldCount;
}

/** Finds the first row that names the most fields or, where none is recognised, has the most cells. */
export function findHeaderRow(rows) {
  const candidates = rows.slice(0, HEADER_SEARCH_ROW_COUNT).map((cells, headerIndex) => ({
    headerIndex,
    fieldCount: countHeaderFields(cells),
    cellCount: listNonEmptyTexts(cells).length,
  }));
  return candidates.sort(compareHeaderRows)[0] ?? { headerIndex: 0, fieldCount: 0, cellCount: 0 };
}

/** Returns the table ({ rows }) with the best header row. */
export function selectProductTable(tables) {
  const candidates = tables.map((table) => ({ table, ...findHeaderRow(table.rows) }));
  return candidates.sort(compareHeaderRows)[0].table;
}
