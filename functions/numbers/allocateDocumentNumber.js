import { getCalendarDate } from '../../domain/common/calendarDates.js';
import { formatDocumentNumber, getFinancialPeriod } from '../../domain/orders/financialYear.js';

/** Transactions contend for one counter, so the default of 5 attempts can be exhausted under load. */
export const COUNTER_TRANSACTION_OPTIONS = { maxAttempts: 10 };

/**
 * Returns the next number for prefix in the financial year of instant in timeZone. It writes the counter,
 * so call it after the transaction's other reads.
 */
export async function allocateDocumentNumber({ firestore, transaction }, { prefix, instant, timeZone }) {
  const { fy } = getFinancialPeriod(getCalendarDate(instant, timeZone));
  const counterReference = firestore.collection('Counter').doc(`${prefix}-${fy}`);
  const counterSnapshot = await transaction.get(counterReference);
  const sequenceNumber = (counterSnapshot.get('lastSequenceNumber') ?? 0) + 1;
  transaction.set(counterReference, { lastSequenceNumber: sequenceNumber });
  return formatDocumentNumber({ prefix, fy, sequenceNumber });
}
