import { calculateBrandTotals } from '../../domain/brandTotals.js';

/** Firestore refuses an empty map key and one that matches __.*__. Removing one leading ~ restores the brand. */
function escapeBrandKey(brand) {
  return /^($|__|~)/.test(brand) ? `~${brand}` : brand;
}

function buildOrderLine({ product, ...line }) {
  const { id, code, name, brand, finish, sizeMm, thumbnailUrl } = product;
  return { ...line, product: { id, code, name, brand, finish, sizeMm, thumbnailUrl } };
}

/** lines come from verifyQuote. The order copies them, so a later product or lead edit does not change it. */
export function buildOrderDocument({ number, quote, lines, lead, confirmedAt }) {
  const brandEntries = Object.entries(calculateBrandTotals({ lines, total: quote.total }));
  return {
    number,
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
    cancelledAt: null,
    cancellationReason: null,
    documentUrl: null,
  };
}
