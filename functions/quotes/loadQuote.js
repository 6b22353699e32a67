import { readRequiredRecord } from '../readRecords.js';

export function loadQuote(context, quoteId) {
  return readRequiredRecord(context, 'Quote', quoteId, 'This quote wasn’t found. Save it and try again.');
}
