import { formatCalendarDate, formatCurrency } from '../common/formatting.js';

/** Returns the message that tells the client about a sent quote. */
export function formatQuoteMessage(quote, { user, company }) {
  const { clientName, number, siteName, amountPayable, currency, validUntil } = quote;
  const subject = siteName ? `${number} for ${siteName}` : number;
  return [
    `Hello ${clientName},`,
    `Our quotation ${subject} comes to ${formatCurrency(amountPayable, currency, company.locale)}. It is valid until ${formatCalendarDate(validUntil)}.`,
    `${user.name}, ${company.name}`,
  ].join('\n');
}
