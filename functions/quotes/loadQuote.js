import { getRecord } from '../records.js';

export function getQuote(context, quoteId) {
  return getRecord(context, 'Quote', quoteId, 'This quote wasn’t found. Save it and try again.');
}
