export const QUOTE_STATUS_LABELS = {
  draft: 'Draft',
  sent: 'Sent',
  approved: 'Approved',
  ordered: 'Ordered',
  rejected: 'Rejected',
  expired: 'Expired',
};

export const EXPIRABLE_STATUSES = ['sent', 'approved'];
export const EXPIRY_WARNING_DAY_COUNT = 3;

/** 'expired' is derived from validUntil and never stored. currentDate is in the company's time zone. */
export function getQuoteStatus({ status, validUntil }, currentDate) {
  return EXPIRABLE_STATUSES.includes(status) && validUntil < currentDate ? 'expired' : status;
}
