import { getCalendarDate } from '../../domain/common/calendarDates.js';
import { findRecordsById } from '../records.js';

/** Returns the SentQuote record of each quote, from the current state of its lead and products. */
export async function buildSentQuotes(context, quotes, { timeZone }) {
  const leadIds = quotes.map((quote) => quote.leadId);
  const lineIds = quotes.flatMap((quote) => quote.lineIds);
  const [leadsById, linesById] = await Promise.all([
    findRecordsById(context, 'Lead', leadIds, { fieldMask: ['region', 'channel'] }),
    findRecordsById(context, 'QuoteLine', lineIds, { fieldMask: ['productId', 'alternativeToLineId'] }),
  ]);
  const productIds = [...linesById.values()].map((line) => line.productId);
  const productsById = await findRecordsById(context, 'Product', productIds, { fieldMask: ['brand'] });

  return quotes.map((quote) => {
    const lead = leadsById.get(quote.leadId);
    const products = quote.lineIds
      .map((id) => linesById.get(id))
      .filter((line) => line?.alternativeToLineId === null)
      .map((line) => productsById.get(line.productId))
      .filter(Boolean);
    return {
      id: quote.id,
      ownerId: quote.ownerId,
      sentOn: getCalendarDate(quote.sentAt.toDate(), timeZone),
      currency: quote.currency,
      region: lead?.region ?? '',
      channel: lead?.channel ?? '',
      brands: [...new Set(products.map((product) => product.brand))],
    };
  });
}
