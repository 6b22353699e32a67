// A chain is a quote and its revisions. The server writes the link fields on each version that has been sent.

export const INITIAL_LINK_FIELDS = {
  supersedes: null,
  supersededBy: null,
  confirmedOrderId: null,
  confirmedOrderNumber: null,
  orderCancelledAt: null,
};

export function getRootQuoteId(quote) {
  return quote.rootQuoteId ?? quote.id;
}

/** Returns false once the quote's chain has a newer sent version or a confirmed order. */
export function isQuoteOpen({ supersededBy, confirmedOrderId }) {
  return supersededBy === null && confirmedOrderId === null;
}

export function hasOrderOnOtherVersion({ orderId, confirmedOrderId }) {
  return confirmedOrderId !== null && confirmedOrderId !== orderId;
}
