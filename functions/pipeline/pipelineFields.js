import { FieldPath, FieldValue } from 'firebase-admin/firestore';
import { Decimal } from '../../domain/common/decimal.js';
import { buildOpenQuoteEntry } from '../../domain/crm/openQuotes.js';
import { getRootQuoteId } from '../../domain/quotes/quoteChains.js';

const MINOR_UNITS_PER_UNIT = 100;

/** Firestore can sum only numbers, and sums integers exactly. */
export function convertToMinorUnits(amount) {
  return new Decimal(amount).times(MINOR_UNITS_PER_UNIT).toNumber();
}

export function convertFromMinorUnits(minorUnits) {
  return new Decimal(minorUnits).dividedBy(MINOR_UNITS_PER_UNIT).toFixed(2);
}

/** Updates the lead's openQuotes in context.transaction. newestVersion is its chain's, as the transaction leaves it. */
export function writeOpenQuote({ firestore, transaction }, newestVersion) {
  transaction.update(
    firestore.collection('Lead').doc(newestVersion.leadId),
    new FieldPath('openQuotes', getRootQuoteId(newestVersion)),
    buildOpenQuoteEntry(newestVersion) ?? FieldValue.delete(),
  );
}
