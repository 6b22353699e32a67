// Security rules have no decimal arithmetic, so the server recalculates a quote before it relies on it.
import { HttpsError } from 'firebase-functions/https';
import { isCanonicalDecimal } from '../../domain/common/decimal.js';
import { DEFAULT_COMPANY_SETTINGS } from '../../domain/company/companySettings.js';
import { convertAreaToM2 } from '../../domain/quotes/area.js';
import { buildExtraSchema } from '../../domain/quotes/extraSchemas.js';
import { applyBoxCount, hasNetRateDiscount } from '../../domain/quotes/negotiation.js';
import { calculateQuoteTotals, selectMainLines } from '../../domain/quotes/pricing.js';
import { calculateLineMeasurement, isValidRoom, isValidSurface } from '../../domain/quotes/rooms.js';
import { findRecords } from '../records.js';
import { isDocumentId } from '../requests/schemas.js';

const storedExtraSchema = buildExtraSchema({ locale: DEFAULT_COMPANY_SETTINGS.locale }).strict();

function assertConsistent(isConsistent, message) {
  if (isConsistent) return;
  throw new HttpsError('failed-precondition', message, {
    userMessage: 'This quote’s figures don’t add up. Edit it and save it again.',
  });
}

function assertFields(collectionName, record, expectedFields) {
  for (const [fieldName, expected] of Object.entries(expectedFields)) {
    const actual = record[fieldName];
    assertConsistent(
      actual === expected,
      `${collectionName} ${record.id} has ${fieldName} ${actual}, expected ${expected}`,
    );
  }
}

async function listReferencedRecords(context, collectionName, ids) {
  assertConsistent(ids.every(isDocumentId), `A ${collectionName} ID is not a valid document ID`);
  const records = await findRecords(context, collectionName, ids);
  const missingIds = ids.filter((_, index) => records[index] === null);
  assertConsistent(missingIds.length === 0, `${collectionName} ${missingIds.join(', ')} does not exist`);
  return records;
}

function calculateMeasuredAreaM2({ area, unit }) {
  assertConsistent(isCanonicalDecimal(area), `measurement.area ${area} is not a decimal`);
  return convertAreaToM2(area, unit);
}

function verifyItems(quote, fieldName, isValidItem) {
  const items = quote[fieldName];
  const invalidIndex = items.findIndex((item) => !isValidItem(item));
  assertConsistent(invalidIndex === -1, `Quote ${quote.id} has an invalid ${fieldName}[${invalidIndex}]`);
  const ids = new Set(items.map((item) => item.id));
  assertConsistent(ids.size === items.length, `Quote ${quote.id} has duplicate IDs in ${fieldName}`);
}

function verifyLineRoom(line, rooms) {
  if (line.roomId !== null) {
    const room = rooms.find(({ id }) => id === line.roomId);
    assertConsistent(room, `QuoteLine ${line.id} has an unknown roomId ${line.roomId}`);
    assertFields('QuoteLine', line, { roomName: room.name });
  }
  if (line.surface !== null) {
    assertConsistent(isValidSurface(line, rooms), `QuoteLine ${line.id} has an invalid surface`);
    const areaM2 = calculateMeasuredAreaM2(calculateLineMeasurement(line, rooms));
    assertFields('QuoteLine', line, { areaM2 });
  }
}

/** Throws unless the area and discount of line follow from its box count, net rate or main line. */
function verifyDerivedInputs(line, mainLines) {
  if (line.enteredBoxes !== null) {
    const { areaM2, wastePct } = applyBoxCount(line, line.enteredBoxes);
    assertFields('QuoteLine', line, { areaM2, wastePct });
  }
  if (line.netRate !== null) {
    const message = `QuoteLine ${line.id} has discountPct ${line.discountPct}, which is not netRate ${line.netRate.amount}`;
    assertConsistent(hasNetRateDiscount(line), message);
  }
  if (line.alternativeToLineId !== null) {
    const mainLine = mainLines.find(({ id }) => id === line.alternativeToLineId);
    assertConsistent(mainLine, `QuoteLine ${line.id} has no main line ${line.alternativeToLineId}`);
    assertFields('QuoteLine', line, { areaM2: mainLine.areaM2 });
  }
}

/** Returns the totals of quote and its lines, or throws if a stored figure differs from the recalculated one. */
export function verifyFigures(quote, lines) {
  const { id: quoteId, lineIds, priceListId } = quote;
  assertConsistent(
    lines.length === lineIds.length,
    `Quote ${quoteId} has ${lines.length} lines, expected ${lineIds.length}`,
  );
  const totals = calculateQuoteTotals({ ...quote, lines });
  lines.forEach((line, index) => {
    const areaM2 = calculateMeasuredAreaM2(line.measurement);
    assertFields('QuoteLine', line, { priceListId, areaM2, ...totals.lines[index] });
  });
  const { subtotal, total, amountPayable } = totals;
  assertFields('Quote', quote, { subtotal, total, amountPayable });
  return totals;
}

/**
 * Reads the lines of quote and verifies their figures. Returns { lines, totals }, with the lines in order and
 * each with its product. Reads in context.transaction if set.
 */
export async function verifyQuote(context, quote) {
  const { id: quoteId, lineIds, ownerId } = quote;
  if (lineIds.length === 0) {
    throw new HttpsError('failed-precondition', `Quote ${quoteId} has no lineIds`, {
      userMessage: 'Add a product to this quote first.',
    });
  }
  assertConsistent(new Set(lineIds).size === lineIds.length, `Quote ${quoteId} has duplicate lineIds`);

  const lines = await listReferencedRecords(context, 'QuoteLine', lineIds);
  // Checked first, because the later messages would disclose the figures of another user's line.
  const areLinesOwned = lines.every((line) => line.quoteId === quoteId && line.ownerId === ownerId);
  assertConsistent(areLinesOwned, `Quote ${quoteId} has lineIds of another quote`);
  verifyItems(quote, 'rooms', isValidRoom);
  verifyItems(quote, 'extras', (extra) => storedExtraSchema.isValidSync(extra));
  const mainLines = selectMainLines(lines);
  for (const line of lines) {
    verifyLineRoom(line, quote.rooms);
    verifyDerivedInputs(line, mainLines);
  }
  const totals = verifyFigures(quote, lines);

  const productIds = lines.map((line) => line.productId);
  const products = await listReferencedRecords(context, 'Product', productIds);
  return { lines: lines.map((line, index) => ({ ...line, product: products[index] })), totals };
}
