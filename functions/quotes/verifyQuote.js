// Security rules have no decimal arithmetic, so the server recalculates a quote before it relies on it.
import { HttpsError } from 'firebase-functions/https';
import { isCanonicalDecimal } from '../../domain/common/decimal.js';
import { convertAreaToM2 } from '../../domain/quotes/area.js';
import { calculateQuoteTotals } from '../../domain/quotes/pricing.js';
import { findRecords } from '../records.js';
import { isDocumentId } from '../requests/schemas.js';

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
  assertFields('Quote', quote, { subtotal: totals.subtotal, total: totals.total });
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
  // Checked first, because the messages of verifyFigures would disclose the figures of another user's line.
  const areLinesOwned = lines.every((line) => line.quoteId === quoteId && line.ownerId === ownerId);
  assertConsistent(areLinesOwned, `Quote ${quoteId} has lineIds of another quote`);
  const totals = verifyFigures(quote, lines);

  const productIds = lines.map((line) => line.productId);
  const products = await listReferencedRecords(context, 'Product', productIds);
  return { lines: lines.map((line, index) => ({ ...line, product: products[index] })), totals };
}
