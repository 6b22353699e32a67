import { Decimal } from '../../domain/common/decimal.js';
import { findUnitPrice } from '../../domain/catalogue/priceLists.js';
import { buildLine } from './buildLine.js';
import { getDemoRecord, seedQuote } from './seedQuotes.js';

const PRICE_INCREASE = 60;
const SHARED_FIELDS = { leadId: 'sunrise', siteName: 'First-floor extension', priceListId: 'retail' };
const ROOT_QUOTE = {
  ...SHARED_FIELDS,
  id: 'demo-revised-quote',
  status: 'sent',
  ageDays: 42,
  remainingDays: -27,
};
const REVISION = {
  ...SHARED_FIELDS,
  id: 'demo-revision',
  rootQuoteId: ROOT_QUOTE.id,
  status: 'draft',
  ageDays: 4,
  remainingDays: 11,
};
const LINES = [buildLine('amalfi-terrazzo', 'Waiting room', '28'), buildLine('metro-dove', 'Washroom', '19')];

/** Saves an expired quote at earlier prices, and its draft revision at the current ones. */
export async function seedRevision({ firestore }, seededRecords) {
  const priceList = getDemoRecord(seededRecords.priceLists, SHARED_FIELDS.priceListId);
  const rootLines = LINES.map((line) => ({
    ...line,
    unitPrice: new Decimal(findUnitPrice(priceList, line.productId)).minus(PRICE_INCREASE).toFixed(2),
  }));
  const revisionLines = rootLines.map(({ unitPrice, ...line }) => ({
    ...line,
    previousUnitPrice: unitPrice,
  }));
  await seedQuote(firestore, { ...ROOT_QUOTE, lines: rootLines }, seededRecords);
  await seedQuote(firestore, { ...REVISION, lines: revisionLines }, seededRecords);
}
