import { getCalendarDate } from '../../domain/common/calendarDates.js';
import { findRecords } from '../records.js';
import { isDocumentId } from '../requests/schemas.js';

/** Omits malformed IDs and missing documents, because the rules cannot validate the items of lineIds. */
async function findRecordsById(context, collectionName, ids, fieldMask) {
  const validIds = [...new Set(ids)].filter(isDocumentId);
  const records = await findRecords(context, collectionName, validIds, { fieldMask });
  return new Map(records.filter(Boolean).map((record) => [record.id, record]));
}

/** Returns the SentQuote record of each quote, from the current state of its lead and products. */
export async function buildSentQuotes(context, quotes, { timeZone }) {
  const leadIds = quotes.map((quote) => quote.leadId);
  const lineIds = quotes.flatMap((quote) => quote.lineIds);
  const [leadsById, linesById] = await Promise.all([
    findRecordsById(context, 'Lead', leadIds, ['region', 'channel']),
    findRecordsById(context, 'QuoteLine', lineIds, ['productId', 'alternativeToLineId']),
  ]);
  const productIds = [...linesById.values()].map((line) => line.productId);
  const productsById = await findRecordsById(context, 'Product', productIds, ['brand']);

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
