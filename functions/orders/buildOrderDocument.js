import { calculateBrandTotals } from '../../domain/orders/brandTotals.js';
import { getCalendarDate } from '../../domain/common/calendarDates.js';
import { escapeBrandKey } from './brandKeys.js';

function buildOrderLine({ product, ...line }) {
  const { id, code, name, brand, finish, sizeMm, thumbnailUrl } = product;
  return { ...line, product: { id, code, name, brand, finish, sizeMm, thumbnailUrl } };
}

/**
 * Returns every Order field but number. lines come from verifyQuote. The order copies them, so a later product
 * or lead edit does not change it.
 */
export function buildOrderDocument({ quote, lines, lead, confirmedAt, timeZone }) {
  const brandEntries = Object.entries(calculateBrandTotals({ lines, total: quote.total }));
  return {
    status: 'confirmed',
    quoteId: quote.id,
    quoteNumber: quote.number,
    ownerId: quote.ownerId,
    leadId: quote.leadId,
    clientName: quote.clientName,
    siteName: quote.siteName,
    currency: quote.currency,
    region: lead.region,
    channel: lead.channel,
    lines: lines.map(buildOrderLine),
    previewProductIds: quote.previewProductIds,
    discountPct: quote.discountPct,
    subtotal: quote.subtotal,
    total: quote.total,
    taxLabel: quote.taxLabel,
    taxRatePct: quote.taxRatePct,
    brandTotals: Object.fromEntries(brandEntries.map(([brand, amount]) => [escapeBrandKey(brand), amount])),
    confirmedAt,
    confirmedOn: getCalendarDate(confirmedAt, timeZone),
    cancelledAt: null,
    cancellationReason: null,
    documentUrl: null,
  };
}
