import { formatCell } from './cellText.js';
import { listHeadingCurrencySigns } from './currencySigns.js';
import { extractUnit } from './units.js';

// The first match gives a header's field, and among a field's columns the earliest pattern wins.
const HEADER_PATTERNS = [
  [null, /\b(hsn|bar ?code|total|thickness|tax code|(gst|vat|tax|discount) rate|pallet)\b|^price currency$/],
  [null, /\b(colou?r|shade|brand|finish|size) code\b|\b(freight|transport|loading|exchange|absorption)\b/],
  [null, /\b(price|rate) (code|group|band|date|valid\w*|change|increase|diff\w*|of (gst|vat|tax))\b/],
  ['active', /^in the catalogue$/],
  ['priceUnit', /^(uom|per|units?|unit of measure|((price|rate) )?basis|(price|rate) (per|unit|uom))$/],
  ['price', /\b(prices?|rates?|mrp|m r p|rrp|msrp|cost)\b|^(revised|dp|dlp)$/],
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

const PRICE_RANK = HEADER_PATTERNS.findIndex(([field]) => field === 'price');
const CHARGE_PATTERN = /^(gst|vat|tax|discount)\b/;

/** Returns { field, rank }. field is null for a column that is not imported. */
function classifyHeader(header) {
  const words = header
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .replace(/\/ ?unit\b/i, '')
    .toLowerCase()
    .replace(/[^a-z\d]+/g, ' ')
    .trim();
  const rank = HEADER_PATTERNS.findIndex(([, pattern]) => pattern.test(words));
  if (rank >= 0) return { field: HEADER_PATTERNS[rank][0], rank };
  // A heading such as "₹ / sq ft" names its field only by its units.
  if (listHeadingCurrencySigns(header).length > 0 && !CHARGE_PATTERN.test(words)) {
    return { field: 'price', rank: PRICE_RANK };
  }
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

/** Returns the number of fields that cells name, if they are read as headings. */
export function countProductFields(cells) {
  return new Set(cells.map((cell) => classifyHeader(formatCell(cell)).field).filter(Boolean)).size;
}
