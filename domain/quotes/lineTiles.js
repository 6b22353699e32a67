import { pickFields } from '../common/changes.js';
import { buildLine } from './quoteDrafts.js';

const TILE_FIELD_NAMES = [
  'productId',
  'priceListId',
  'unitPrice',
  'previousUnitPrice',
  'boxCoverageM2',
  'piecesPerBox',
];
const AREA_FIELD_NAMES = ['measurement', 'areaM2', 'wastePct', 'roomId', 'roomName', 'surface'];

/** Returns line with product at its price in priceList. A rate agreed for the former tile is dropped. */
export function replaceLineTile(line, product, priceList) {
  return {
    ...line,
    ...pickFields(buildLine(product, priceList), TILE_FIELD_NAMES),
    netRate: null,
    discountPct: line.netRate ? '0' : line.discountPct,
  };
}

/** Returns a line that offers product for line's area. It takes a typed discount, but not an agreed rate. */
export function buildAlternativeLine(line, product, priceList) {
  const alternative = { ...buildLine(product, priceList), ...pickFields(line, AREA_FIELD_NAMES) };
  return { ...alternative, alternativeToLineId: line.id, discountPct: line.netRate ? '0' : line.discountPct };
}
