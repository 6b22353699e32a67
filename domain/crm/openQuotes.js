// A lead's openQuotes copies each open quote by the ID of its chain's root, so a list of leads reads no quote.
import { groupItems } from '../common/arrays.js';
import { sumDecimals } from '../common/decimal.js';
import { isQuoteOpen } from '../quotes/quoteChains.js';
import { EXPIRABLE_STATUSES } from '../quotes/quoteStatus.js';

/** Returns the entry of quote in openQuotes, or null if it has none. An expired quote keeps its entry. */
export function buildOpenQuoteEntry(quote) {
  const { status, amountPayable, currency, validUntil } = quote;
  return EXPIRABLE_STATUSES.includes(status) && isQuoteOpen(quote)
    ? { amountPayable, currency, validUntil }
    : null;
}

/** Returns a { currency, amount } for each currency of the lead's open, unexpired quotes. */
export function listOpenQuoteValues({ openQuotes }, currentDate) {
  const entries = Object.values(openQuotes).filter(({ validUntil }) => validUntil >= currentDate);
  return groupItems(entries, ({ currency }) => currency).map((group) => ({
    currency: group[0].currency,
    amount: sumDecimals(group.map(({ amountPayable }) => amountPayable)).toFixed(2),
  }));
}
