// In the order in which they can happen.
const TIMESTAMP_FIELDS_BY_EVENT_TYPE = {
  sent: 'sentAt',
  approved: 'approvedAt',
  rejected: 'rejectedAt',
  ordered: 'orderedAt',
  cancelled: 'orderCancelledAt',
};

/** Returns { id, eventType, at, quote } for each step that quote has taken, the latest first. */
function listQuoteEvents(quote) {
  return Object.entries(TIMESTAMP_FIELDS_BY_EVENT_TYPE)
    .filter(([, fieldName]) => quote[fieldName])
    .map(([eventType, fieldName]) => ({
      id: `${quote.id}/${eventType}`,
      eventType,
      at: quote[fieldName],
      quote,
    }))
    .reverse();
}

/**
 * Merges activities with the events of quotes, the latest first. With hasOlderActivities, it leaves out
 * the events that belong among activities that have not loaded. Unreadable activities have no time, and come last.
 */
export function buildTimeline({ activities, quotes, hasOlderActivities }) {
  const datedActivities = activities.filter(({ isUnreadable }) => !isUnreadable);
  const startTime = hasOlderActivities ? (datedActivities.at(-1)?.at ?? 0) : 0;
  const events = quotes.flatMap(listQuoteEvents).filter(({ at }) => at >= startTime);
  const datedEntries = [...datedActivities, ...events].sort((first, second) => second.at - first.at);
  return [...datedEntries, ...activities.filter(({ isUnreadable }) => isUnreadable)];
}
