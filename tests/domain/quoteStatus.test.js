import { getQuoteStatus } from '../../domain/quotes/quoteStatus.js';

test.each([
  ['sent', '2027-06-15', 'sent'],
  ['sent', '2027-06-16', 'expired'],
  ['approved', '2027-06-15', 'approved'],
  ['approved', '2027-06-16', 'expired'],
  ['draft', '2027-06-16', 'draft'],
  ['ordered', '2027-06-16', 'ordered'],
  ['rejected', '2027-06-16', 'rejected'],
])('a quote stored as %s and valid until 15 June is, on %s, %s', (status, currentDate, expectedStatus) => {
  expect(getQuoteStatus({ status, validUntil: '2027-06-15' }, currentDate)).toBe(expectedStatus);
});
