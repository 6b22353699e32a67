// Each line is rounded up to whole boxes. A pooled line covers surfaces in several rooms and is rounded up once.
import { groupItems } from '../common/arrays.js';
import { Decimal, sumDecimals } from '../common/decimal.js';
import { generateId } from '../common/ids.js';
import { MAX_AREA_M2 } from '../common/limits.js';
import { updateDerivedFields } from './negotiation.js';
import { calculateLineTotals, selectMainLines } from './pricing.js';
import { applyRooms, listLineParts } from './rooms.js';

export const isPooledLine = (line) => line.surface?.kind === 'pooled';

/** Returns the first of lines, extended to the surfaces of all of them. */
export function buildPooledLine(lines, rooms) {
  const surface = { kind: 'pooled', parts: lines.flatMap(listLineParts) };
  return updateDerivedFields(applyRooms({ ...lines[0], roomId: null, roomName: '', surface }, rooms));
}

/** Returns a line with a new ID for each of pooledLine's parts. */
export function buildPartLines(pooledLine, rooms) {
  return listLineParts(pooledLine).map((part) =>
    updateDerivedFields(applyRooms({ ...pooledLine, ...part, id: generateId() }, rooms)),
  );
}

/** Lines can share boxes when they differ only in their surface. */
function getPoolKey({ productId, unitPrice, boxCoverageM2, wastePct, discountPct, netRate, measurement }) {
  const priceTerms = netRate ? [netRate.amount, netRate.unit] : [discountPct];
  return [productId, unitPrice, boxCoverageM2, wastePct, measurement.unit, ...priceTerms].join('/');
}

/** A line with an alternative is not pooled, because the alternative stands for that line's area. */
function groupPoolableLines(lines) {
  const idsWithAlternatives = new Set(lines.map(({ alternativeToLineId }) => alternativeToLineId));
  const isPoolable = (line) => line.surface !== null && !idsWithAlternatives.has(line.id);
  return groupItems(selectMainLines(lines).filter(isPoolable), getPoolKey);
}

function findPoolingOffer(lines, rooms) {
  const roomCount = new Set(lines.flatMap(listLineParts).map(({ roomId }) => roomId)).size;
  if (lines.length < 2 || roomCount < 2) return null;
  // Summing the stored areas avoids the geometry, because the editor calls this after every edit.
  const areaM2 = sumDecimals(lines.map((line) => line.areaM2)).toFixed();
  if (new Decimal(areaM2).greaterThan(MAX_AREA_M2)) return null;

  const pooledTotals = calculateLineTotals(updateDerivedFields({ ...lines[0], areaM2 }));
  const separateTotals = lines.map((line) => calculateLineTotals(line));
  const savedBoxCount = separateTotals.reduce((sum, { boxes }) => sum + boxes, 0) - pooledTotals.boxes;
  if (savedBoxCount === 0) return null;
  return {
    productId: lines[0].productId,
    lineIds: lines.map(({ id }) => id),
    roomCount,
    savedBoxCount,
    savedAmount: sumDecimals(separateTotals.map(({ lineTotal }) => lineTotal))
      .minus(pooledTotals.lineTotal)
      .toFixed(2),
  };
}

/** Returns { productId, lineIds, roomCount, savedBoxCount, savedAmount } for each tile that pooling saves boxes of. */
export function listPoolingOffers({ rooms, lines }) {
  return groupPoolableLines(lines).flatMap((group) => findPoolingOffer(group, rooms) ?? []);
}

/** Returns { rooms, lines }, in which one line replaces those with lineIds. */
export function poolLines({ rooms, lines }, lineIds) {
  const pooledLine = buildPooledLine(
    lines.filter(({ id }) => lineIds.includes(id)),
    rooms,
  );
  const remainingLines = lines.filter(({ id }) => id === pooledLine.id || !lineIds.includes(id));
  return { rooms, lines: remainingLines.map((line) => (line.id === pooledLine.id ? pooledLine : line)) };
}

/** Returns { rooms, lines } with a line for each room again. Each gets a copy of the pooled line's alternatives. */
export function splitPooledLine({ rooms, lines }, lineId) {
  const partLines = buildPartLines(
    lines.find(({ id }) => id === lineId),
    rooms,
  );

  function splitLine(line) {
    if (line.id === lineId) return partLines;
    if (line.alternativeToLineId !== lineId) return [line];
    return buildPartLines(line, rooms).map((part, index) => ({
      ...part,
      alternativeToLineId: partLines[index].id,
    }));
  }

  return { rooms, lines: lines.flatMap(splitLine) };
}
